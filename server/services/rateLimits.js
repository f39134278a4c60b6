import { ApiError } from '../errors.js';

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** @param {number} seconds */
function describeWait(seconds) {
  if (seconds <= MINUTE) return 'a minute';
  if (seconds <= 2 * HOUR) return `${Math.ceil(seconds / MINUTE)} minutes`;
  return `${Math.ceil(seconds / HOUR)} hours`;
}

/**
 * @param {string} reason
 * @param {number} waitMs
 */
export function rateLimited(reason, waitMs) {
  const retryAfter = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `${reason} Try again in ${describeWait(retryAfter)}.`;
  return new ApiError({ error: 'rate_limited', message }, { retryAfter });
}

/**
 * Counts in fixed windows.
 * @param {() => Date} clock
 * @param {number} points
 * @param {number} seconds
 * @param {string} reason
 */
function createLimit(clock, points, seconds, reason) {
  /** @type {Map<string, {spent: number, endsAt: number}>} In the order that they end. */
  const windows = new Map();

  /** @param {number} now */
  function dropEnded(now) {
    for (const [key, { endsAt }] of windows) {
      if (endsAt > now) return;
      windows.delete(key);
    }
  }

  return {
    /** @param {string} key */
    async spend(key) {
      const now = clock().getTime();
      dropEnded(now);
      const window = windows.get(key) ?? { spent: 0, endsAt: now + seconds * 1000 };
      if (window.spent >= points) throw rateLimited(reason, window.endsAt - now);
      window.spent++;
      windows.set(key, window);
    },
    /** @param {string} key */
    async refund(key) {
      const window = windows.get(key);
      if (window?.spent) window.spent--;
    },
  };
}

/**
 * Each member's limits, which each server counts in its own memory. The limits on signing in are
 * shared, and live with that feature.
 * @param {{clock: () => Date}} services
 */
export const createRateLimits = ({ clock }) => ({
  requests: createLimit(clock, 1200, MINUTE, 'Too many requests.'),
  messages: createLimit(clock, 300, MINUTE, 'Too many messages.'),
  photoDownloads: createLimit(clock, 6000, 10 * MINUTE, 'Too many photos were requested.'),
  discoverPages: createLimit(
    clock,
    300,
    24 * HOUR,
    'You have looked through a lot of people today.',
  ),
  reports: createLimit(clock, 20, 24 * HOUR, 'You have sent a lot of reports today.'),
  exports: createLimit(clock, 10, HOUR, 'You have asked for your data many times.'),
});
