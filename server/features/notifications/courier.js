// Sends what is due. Any number of servers may run one: each takes rows under a lease, so a row
// that fails, or whose server dies, is taken again. One that then arrives twice replaces itself.
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../../../src/utils/rules/durations.js';
import { dropTaken, isStillNews, takeDue } from './due.js';
import { createEmail } from './email.js';
import { createFcm } from './fcm.js';
import { watchOutages } from './outages.js';
import { createWebPush } from './webPush.js';

/** @import { Services } from '../../services/services.js' */
/** @import { Due } from './due.js' */
/** @import { Outcome } from './pushService.js' */

const EVERY_MS = 1_000;
const MOST_IN_FLIGHT = 200;

/** @param {Services} services */
export function createCourier(services) {
  const { db, clock, log } = services;
  const stopping = new AbortController();
  setMaxListeners(MOST_IN_FLIGHT + 1, stopping.signal);
  const senders = {
    fcm: createFcm(services),
    web: createWebPush(services),
    email: createEmail(services),
  };
  /** @type {Set<Promise<unknown>>} */
  const inFlight = new Set();
  const outages = watchOutages();
  // Hundreds can be answered together, and they must not take every connection from the chat.
  const oneAtATime = pLimit(1);

  /**
   * @param {Due} due
   * @param {Outcome} outcome
   */
  async function record({ id, channelId, address, dueAt }, outcome) {
    if (outcome.result === 'gone') {
      // Unless the device has been given a new address meanwhile, which the retry will use.
      const gone = db.deleteFrom('channels').where('id', '=', channelId);
      return gone.where('address', '=', address).execute();
    }
    const retryAt = new Date(clock().getTime() + (outcome.waitMs ?? 0));
    if (outcome.result === 'later' && retryAt <= dueAt) return undefined;
    const change =
      outcome.result === 'later' ? { dueAt: retryAt } : { dueAt: null, sentAt: clock() };
    // A row that has lost its lease was queued again meanwhile, and is left as it is.
    const row = db.updateTable('notifications').where('id', '=', id).where('dueAt', '=', dueAt);
    return row.set(change).execute();
  }

  let loggedAt = -Infinity;
  /**
   * An outage fails every row, so it is logged once a minute.
   * @param {unknown} err
   */
  function report(err) {
    if (stopping.signal.aborted || performance.now() - loggedAt < MINUTE_MS) return;
    loggedAt = performance.now();
    log.warn({ err }, 'a notification was not sent');
  }

  /** @param {Due} due */
  async function deliver(due) {
    const sending = senders[due.type](due, stopping.signal).catch(
      (cause) => /** @type {Outcome} */ ({ result: 'later', cause }),
    );
    const outcome = await outages.watch(due, sending);
    if (outcome.cause) report(outcome.cause);
    await oneAtATime(record, due, outcome);
  }

  /** Starts sending what is due, and says whether more may be. It waits for no push service. */
  async function round() {
    const room = Math.min(MOST_IN_FLIGHT - inFlight.size, 50);
    if (room === 0) return false;
    const taken = await takeDue(services, room);
    const stale = [];
    for (const due of taken) {
      if (outages.mustWait(due)) continue;
      if (!(await isStillNews(services, due))) {
        stale.push(due);
        continue;
      }
      const sending = deliver(due)
        .catch(report)
        .finally(() => inFlight.delete(sending));
      inFlight.add(sending);
    }
    if (stale.length > 0) await dropTaken(services, stale);
    return taken.length === room;
  }

  return {
    /** Sends everything that is due now, and waits for the answers. */
    async flush() {
      for (let isMore = true; isMore;) {
        isMore = await round();
        await Promise.all(inFlight);
      }
    },

    /** @returns {() => Promise<void>} Stops. What was cut short is sent again later. */
    start() {
      const { signal } = stopping;
      const running = (async () => {
        while (!signal.aborted) {
          const isMore = await round().catch(report);
          if (!isMore) await sleep(EVERY_MS, undefined, { signal }).catch(() => {});
        }
      })();
      return () => {
        stopping.abort();
        return running;
      };
    },
  };
}
