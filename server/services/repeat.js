/** @import { Services } from './services.js' */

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
