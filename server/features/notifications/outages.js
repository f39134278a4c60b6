// A service that keeps failing is sent only a trickle, until it answers again. Otherwise a silent
// one would fill every place in flight, and hold up the notifications that others would deliver.
import { LRUCache } from 'lru-cache';

/** @import { Due } from './due.js' */

const FAILURES_IN_A_ROW = 20;
const TRICKLE = 2;

/** @param {Due} due */
const serviceOf = ({ type, address }) => (type === 'web' ? new URL(String(address)).host : type);

export function watchOutages() {
  /** @type {LRUCache<string, {failures: number, inFlight: number}>} Members name some of the hosts. */
  const services = new LRUCache({ max: 1000, memoMethod: () => ({ failures: 0, inFlight: 0 }) });

  return {
    /** @param {Due} due */
    mustWait(due) {
      const { failures, inFlight } = services.memo(serviceOf(due));
      return failures >= FAILURES_IN_A_ROW && inFlight >= TRICKLE;
    },

    /**
     * @param {Due} due
     * @param {Promise<import('./pushService.js').Outcome>} sending
     */
    async watch(due, sending) {
      const service = services.memo(serviceOf(due));
      service.inFlight++;
      const outcome = await sending;
      service.inFlight--;
      service.failures = outcome.result === 'later' && outcome.cause ? service.failures + 1 : 0;
      return outcome;
    },
  };
}
