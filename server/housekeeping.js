import { sql } from 'kysely';
import { MINUTE_MS } from '../src/utils/rules/durations.js';
import { loadFeatures } from './features/features.js';

/** @import { Services } from './services/services.js' */

const EVERY_MS = 15 * MINUTE_MS;

/**
 * Erases what has expired. A sweep that fails does not keep the others from running.
 * @param {Services} services
 */
export async function tidy(services) {
  /** @type {unknown[]} */
  const faults = [];
  for (const { sweep } of await loadFeatures())
    await sweep?.(services).catch((fault) => faults.push(fault));
  // The embedded database has no background workers to do this.
  if (!services.config.databaseUrl) {
    await sql`vacuum analyze`.execute(services.db);
    await sql`checkpoint`.execute(services.db);
  }
  if (faults.length > 0) throw faults[0];
}

/**
 * Does a chore now and at intervals, on one of the servers.
 * @param {Services} services
 * @param {number} everyMs
 * @param {(services: Services, stopped: AbortSignal) => Promise<unknown>} chore
 * @returns {() => Promise<void>} Stops, once any round in progress has finished.
 */
export function repeat(services, everyMs, chore) {
  const stopped = new AbortController();
  async function run() {
    try {
      if (await services.cluster.leads()) await chore(services, stopped.signal);
    } catch (err) {
      services.log.error({ err }, 'housekeeping');
    }
  }
  let round = run();
  const timer = setInterval(() => (round = round.then(run)), everyMs);
  return () => {
    clearInterval(timer);
    stopped.abort();
    return round;
  };
}

/** @param {Services} services */
export const startHousekeeping = (services) => repeat(services, EVERY_MS, tidy);
