import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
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
 * @param {number} points
 * @param {number} duration Seconds.
 * @param {string} reason
 */
function createLimit(points, duration, reason) {
  const limiter = new RateLimiterMemory({ points, duration });
  return {
    /** @param {string} key */
    async spend(key) {
      try {
        await limiter.consume(key);
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        await limiter.reward(key);
        const retryAfter = Math.max(1, Math.ceil(refusal.msBeforeNext / 1000));
        const message = `${reason} Try again in ${describeWait(retryAfter)}.`;
        throw new ApiError({ error: 'rate_limited', message }, { retryAfter });
      }
    },
    /** @param {string} key */
    refund: (key) => limiter.reward(key),
  };
}

/**
 * Counts are kept in memory, so no network address is ever written down.
 * @param {{config: import('../config.js').Config, db: import('./database/database.js').Database, clock: () => Date, key: Buffer}} _shared
 */
export const createRateLimits = (_shared) => ({
  codesPerEmailAndNetwork: createLimit(5, HOUR, 'Too many codes were requested for this email.'),
  codesPerEmail: createLimit(50, 24 * HOUR, 'Too many codes were requested for this email today.'),
  codesPerNetwork: createLimit(100, HOUR, 'Too many codes were requested from this network.'),
  requests: createLimit(1200, MINUTE, 'Too many requests.'),
  messages: createLimit(300, MINUTE, 'Too many messages.'),
  photoDownloads: createLimit(6000, 10 * MINUTE, 'Too many photos were requested.'),
  discoverPages: createLimit(300, 24 * HOUR, 'You have looked through a lot of people today.'),
  reports: createLimit(20, 24 * HOUR, 'You have sent a lot of reports today.'),
});

/**
 * One IPv6 customer holds a whole /64, so it counts as one address.
 * @param {string} address
 */
export function networkOf(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.toByteArray().slice(0, 8).join('.');
}
