import { createHmac, randomInt } from 'node:crypto';
import { LIMITS } from '../../../src/utils/rules/limits.js';
import { invalid } from '../../errors.js';
import { networkOf } from '../../services/rateLimits.js';

/** @import { Services } from '../../services/services.js' */

const LIFETIME_MS = 10 * 60_000;
const TRIES = 5;

/**
 * Keyed, because six digits or an email address could be found from a plain hash.
 * @param {Services} services
 * @param {...string} parts
 */
const hash = ({ codeKey }, ...parts) =>
  createHmac('sha256', codeKey).update(parts.join('\n')).digest('base64url');

/**
 * Sends a new code, which replaces any earlier one. It never looks at whether the address has joined.
 * @param {Services} services
 * @param {string} email
 * @param {string} address The caller's network address.
 */
export async function issueCode(services, email, address) {
  const { db, clock, limits, mail } = services;
  const emailHash = hash(services, email);
  const network = networkOf(address);
  const allowances = [
    { limit: limits.codesPerEmailAndNetwork, key: `${emailHash} ${network}` },
    { limit: limits.codesPerNetwork, key: network },
    { limit: limits.codesPerEmail, key: emailHash },
  ];
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');

  const spent = [];
  try {
    for (const allowance of allowances) {
      await allowance.limit.spend(allowance.key);
      spent.push(allowance);
    }
    // Stored only once sent: a code that costs no allowance must never be open to guessing.
    await mail.sendCode(email, code);
  } catch (error) {
    await Promise.all(spent.map(({ limit, key }) => limit.refund(key)));
    throw error;
  }

  const fresh = {
    codeHash: hash(services, email, code),
    expiresAt: new Date(clock().getTime() + LIFETIME_MS),
    triesLeft: TRIES,
  };
  await db
    .insertInto('signInCodes')
    .values({ emailHash, ...fresh })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
}

/**
 * Uses up the code if it is right, or one of its tries if not. One statement does both, so
 * simultaneous guesses cannot share a try.
 * @param {Services} services
 * @param {string} email
 * @param {string} code
 */
export async function spendCode(services, email, code) {
  const codeHash = hash(services, email, code);
  const stored = await services.db
    .updateTable('signInCodes')
    .set((eb) => ({
      triesLeft: eb
        .case()
        .when('codeHash', '=', codeHash)
        .then(0)
        .else(eb('triesLeft', '-', 1))
        .end(),
    }))
    .where('emailHash', '=', hash(services, email))
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', services.clock())
    .returning('codeHash')
    .executeTakeFirst();

  // One message for every cause: a difference would show that the address has just been used here.
  if (stored?.codeHash !== codeHash) {
    throw invalid({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });
  }
}

/**
 * @param {Services} services
 * @param {string} email
 */
export const forgetCode = (services, email) =>
  services.db.deleteFrom('signInCodes').where('emailHash', '=', hash(services, email)).execute();

/** @param {Services} services */
export const purgeExpiredCodes = ({ db, clock }) =>
  db.deleteFrom('signInCodes').where('expiresAt', '<=', clock()).execute();
