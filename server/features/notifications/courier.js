// Sends what is due. Any number of servers may run one: each takes rows under a lease, so a row
// whose server dies is taken again. A notification may then arrive twice, and replaces itself.
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../../../src/utils/rules/durations.js';
import { isStillNews, takeDue } from './due.js';
import { createEmail } from './email.js';
import { createFcm } from './fcm.js';
import { createWebPush } from './webPush.js';

/** @import { Services } from '../../services/services.js' */
/** @import { Due } from './due.js' */
/** @import { Outcome } from './pushService.js' */

const EVERY_MS = 1_000;
const MOST_IN_FLIGHT = 200;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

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
  // An outage fails hundreds together, and they must not take every connection from the chat.
  const oneAtATime = pLimit(1);

  /**
   * @param {Due} due
   * @param {Outcome} outcome
   */
  async function record({ id, channelId, address, dueAt, tries }, outcome) {
    if (outcome.result === 'gone') {
      // Unless the device has been given a new address meanwhile, which the retry will use.
      const gone = db.deleteFrom('channels').where('id', '=', channelId);
      return gone.where('address', '=', address).execute();
    }
    const backOff = Math.min(FIRST_RETRY_MS * 2 ** (tries - 1), LONGEST_RETRY_MS);
    const retryAt = new Date(clock().getTime() + Math.max(backOff, outcome.waitMs ?? 0));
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
    const outcome = await senders[due.type](due, stopping.signal).catch(
      (cause) => /** @type {Outcome} */ ({ result: 'later', cause }),
    );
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
      if (!(await isStillNews(services, due))) {
        stale.push(due.id);
        continue;
      }
      const sending = deliver(due)
        .catch(report)
        .finally(() => inFlight.delete(sending));
      inFlight.add(sending);
    }
    if (stale.length > 0) {
      await sql`delete from notifications where id in (
        select id from notifications where id = any(${stale}) and due_at = ${taken[0].dueAt}
        for update skip locked
      )`.execute(db);
    }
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
