// What FCM and the browsers' push services have in common.
import { DAY_MS, MINUTE_MS } from '../../../src/utils/rules/durations.js';
import { DISCREET_NAME, NOTIFICATIONS } from '../../../src/utils/rules/notifications.js';

/**
 * @typedef {object} Outcome
 * @property {'done' | 'later' | 'gone'} result `done`: sent, or never will be. `gone`: the address is dead.
 * @property {number} [waitMs] The least wait before another try.
 * @property {unknown} [cause] A fault to log.
 */

/** @typedef {(due: import('./due.js').Due, stop: AbortSignal) => Promise<Outcome>} Sender Throws to be tried again. */

/** How long a service keeps a push for a device that is off. */
export const LIFETIME_SECONDS = DAY_MS / 1000;

const TIMEOUT_MS = 10_000;

/**
 * Everything that a push holds. One with the same `tag` replaces the last on the device.
 * @param {import('./due.js').Due} due
 */
export const describePush = ({ kind, matchId }) => ({
  title: DISCREET_NAME,
  body: NOTIFICATIONS[kind].text,
  tag: matchId ?? kind,
  data: { kind, ...(matchId && { matchId }) },
});

/**
 * Runs requests that end at the time limit, or when the server stops.
 * @template T
 * @param {AbortSignal | undefined} stop
 * @param {(signal: AbortSignal) => Promise<T>} requests
 */
export async function withDeadline(stop, requests) {
  const deadline = new AbortController();
  const abort = () =>
    deadline.abort(Object.assign(new Error('No answer in 10 seconds'), { code: 'ETIMEDOUT' }));
  const timer = setTimeout(abort, TIMEOUT_MS);
  stop?.addEventListener('abort', abort);
  try {
    stop?.throwIfAborted();
    return await requests(deadline.signal);
  } finally {
    clearTimeout(timer);
    stop?.removeEventListener('abort', abort);
  }
}

/**
 * `Retry-After` holds seconds or a date. Without one, FCM asks for a minute after a 429.
 * @param {Response} response
 * @param {Date} now
 */
function waitAskedBy({ headers, status }, now) {
  const asked = headers.get('retry-after') ?? '';
  const ms = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - now.getTime();
  if (Number.isNaN(ms)) return status === 429 ? MINUTE_MS : 0;
  return Math.min(ms, DAY_MS);
}

/**
 * @param {Response} response
 * @param {(response: Response) => boolean | Promise<boolean>} isGone Whether it says that the address is dead.
 * @param {Date} now
 * @returns {Promise<Outcome>}
 */
export async function outcomeOf(response, isGone, now) {
  const { ok, status } = response;
  const isDead = await isGone(response);
  if (!response.bodyUsed) await response.body?.cancel();
  if (ok) return { result: 'done' };
  if (isDead) return { result: 'gone' };

  const cause = Object.assign(new Error('The push service refused'), { code: `HTTP ${status}` });
  // The fault may lie with this push and not with the device, so only the push is dropped.
  if (status === 400 || status === 413) return { result: 'done', cause };
  return { result: 'later', waitMs: waitAskedBy(response, now), cause };
}
