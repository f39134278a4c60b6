import { sql } from 'kysely';
import { loadFeatures } from './features/features.js';

/** @import { Services } from './services/services.js' */

const EVERY_MS = 15 * 60_000;

/** @param {Services} services */
export async function tidy(services) {
  for (const { sweep } of await loadFeatures()) await sweep?.(services);
  // The embedded database has no background workers to do this.
  if (!services.config.databaseUrl) {
    await sql`vacuum analyze`.execute(services.db);
    await sql`checkpoint`.execute(services.db);
  }
}

/**
 * Tidies now and at intervals.
 * @param {Services} services
 * @param {(error: unknown) => void} onError
 * @returns {() => Promise<void>} Stops, once any round in progress has finished.
 */
export function startHousekeeping(services, onError) {
  const run = () => tidy(services).catch(onError);
  let round = run();
  const timer = setInterval(() => (round = round.then(run)), EVERY_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
