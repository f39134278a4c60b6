import { MINUTE_MS } from './durations.js';
import { LIMITS } from './limits.js';

/**
 * @param {Date} instant
 * @returns {string} Its UTC calendar date, as YYYY-MM-DD.
 */
export const utcDate = (instant) => instant.toISOString().slice(0, 10);

/**
 * Whole years lived. A 29 February birthday falls on 1 March in other years.
 * @param {string} birthDate YYYY-MM-DD
 * @param {Date} now
 */
export function ageOn(birthDate, now) {
  const today = utcDate(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/**
 * The latest birth date of someone who has reached `age`, so that an index can serve an age range.
 * @param {number} age
 * @param {Date} now
 */
export function latestBirthDate(age, now) {
  const date = new Date(now);
  date.setUTCFullYear(now.getUTCFullYear() - age);
  // 29 February has rolled into March of a common year: step back to the 28th.
  if (date.getUTCMonth() !== now.getUTCMonth()) date.setUTCDate(0);
  return utcDate(date);
}

/**
 * East of Greenwich a birthday begins before it does in UTC. For someone who is 18 by their own
 * calendar alone, this is when they may join.
 * @param {string} birthDate YYYY-MM-DD
 * @param {Date} now
 * @param {number} offset Minutes behind UTC, as `getTimezoneOffset` gives them.
 */
export function comesOfAgeAt(birthDate, now, offset) {
  const local = new Date(now.getTime() - offset * MINUTE_MS);
  const isEarly =
    ageOn(birthDate, now) < LIMITS.age.min && ageOn(birthDate, local) >= LIMITS.age.min;
  return isEarly ? new Date(utcDate(local)) : undefined;
}
