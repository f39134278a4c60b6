import { SignJWT, jwtVerify } from 'jose';
import { unauthorized } from '../../errors.js';

/** @import { Services } from '../../services/services.js' */

/** @typedef {{userId: string, sessionId: string, expiresAt: number}} Member Whoever is signed in. */

// Discover's order needs no finer grain, and each update rewrites the profile's index entries.
const ACTIVITY_GRAIN_MS = 60_000;

/**
 * @param {Services} services
 * @param {string} sessionId
 */
export const signAccessToken = ({ accessTokens, clock }, sessionId) =>
  new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.ceil(clock().getTime() / 1000) + accessTokens.seconds)
    .sign(accessTokens.key);

/**
 * Checks the session as well as the signature, so that sign-out takes effect at once.
 * Also records that the member is active.
 * @param {Services} services
 * @param {unknown} token
 * @returns {Promise<Member>}
 */
export async function authenticate({ accessTokens, clock, db }, token) {
  if (typeof token !== 'string') throw unauthorized();
  const now = clock();
  const { payload } = await jwtVerify(token, accessTokens.key, {
    algorithms: ['HS256'],
    currentDate: now,
  }).catch(() => Promise.reject(unauthorized()));

  const sessionId = String(payload.sid);
  const session = await db
    .selectFrom('sessions')
    .leftJoin('profiles', 'profiles.userId', 'sessions.userId')
    .select(['sessions.userId', 'profiles.lastActiveAt'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw unauthorized();

  const { userId, lastActiveAt } = session;
  if (lastActiveAt && now.getTime() - lastActiveAt.getTime() >= ACTIVITY_GRAIN_MS) {
    await db
      .updateTable('profiles')
      .set({ lastActiveAt: now })
      .where('userId', '=', userId)
      .execute();
  }
  return { userId, sessionId, expiresAt: Number(payload.exp) * 1000 };
}
