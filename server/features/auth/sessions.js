import { createHash, randomBytes } from 'node:crypto';
import { unauthorized } from '../../errors.js';
import { describeUser, suspensionReason } from '../../people/standing.js';
import { inTransaction } from '../../services/database/transaction.js';
import { signAccessToken } from './accessTokens.js';

/** @import { Tokens } from '../../../src/utils/rules/schemas/replies.js' */
/** @import { Database } from '../../services/database/database.js' */
/** @import { Transaction } from '../../services/database/transaction.js' */
/** @import { Services } from '../../services/services.js' */

const IDLE_LIFETIME_MS = 90 * 24 * 60 * 60_000;

/** @param {string} token */
const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** @param {Services} services */
const idleCutoff = ({ clock }) => new Date(clock().getTime() - IDLE_LIFETIME_MS);

/**
 * @param {Transaction} tx
 * @param {{sessionId: string, userId: string, parentHash: string | null}} session
 * @returns {Promise<Tokens>}
 */
async function issueTokens(tx, { sessionId, userId, parentHash }) {
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.db
    .insertInto('refreshTokens')
    .values({ hash: hashToken(refreshToken), sessionId, parentHash, createdAt: tx.clock() })
    .execute();
  const { suspendedFor, profileId } = await tx.db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select([suspensionReason.as('suspendedFor'), 'profiles.userId as profileId'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    accessToken: await signAccessToken(tx, sessionId),
    expiresIn: tx.accessTokens.seconds,
    refreshToken,
    user: describeUser(userId, suspendedFor),
    hasProfile: profileId !== null,
  };
}

/**
 * Signs in an address that has proved itself, making its account if it is new.
 * @param {Services} services
 * @param {string} email
 */
export const startSession = (services, email) =>
  inTransaction(services, async (tx) => {
    const now = services.clock();
    const user = await tx.db
      .insertInto('users')
      .values({ email, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const session = await tx.db
      .insertInto('sessions')
      .values({ userId: user.id, renewedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueTokens(tx, { sessionId: session.id, userId: user.id, parentHash: null });
  });

/**
 * @param {Database} db
 * @param {string} refreshToken
 */
const selectByToken = (db, refreshToken) =>
  db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['hash', 'parentHash', 'sessionId', 'userId', 'lastUsedHash', 'renewedAt'])
    .where('hash', '=', hashToken(refreshToken));

/**
 * Rotates a refresh token. Replies get lost on phones, so the last token used still works until a
 * successor is used. Any other token of the session must be a copy, and ends it.
 * @param {Services} services
 * @param {string} refreshToken
 */
export async function renewSession(services, refreshToken) {
  const outcome = await inTransaction(services, async (tx) => {
    const found = await selectByToken(tx.db, refreshToken).forUpdate('sessions').executeTakeFirst();
    if (!found) throw unauthorized();

    const { hash, parentHash, sessionId, userId, lastUsedHash, renewedAt } = found;
    const isCurrent = lastUsedHash === hash || lastUsedHash === parentHash;
    if (!isCurrent || renewedAt < idleCutoff(services)) return { sessionId };

    await tx.db
      .updateTable('sessions')
      .set({ lastUsedHash: hash, renewedAt: services.clock() })
      .where('id', '=', sessionId)
      .execute();
    return {
      sessionId,
      tokens: await issueTokens(tx, { sessionId, userId, parentHash: hash }),
    };
  });

  if (outcome.tokens) return outcome.tokens;
  await endSession(services, outcome.sessionId);
  throw unauthorized();
}

/**
 * @param {Services} services
 * @param {string} refreshToken
 */
export const findSessionId = async ({ db }, refreshToken) =>
  (await selectByToken(db, refreshToken).executeTakeFirst())?.sessionId;

/**
 * @param {Services} services
 * @param {string} sessionId
 */
export async function endSession({ db, live }, sessionId) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  live.dropSession(sessionId);
}

/** @param {Services} services */
export async function purgeIdleSessions(services) {
  const cutoff = idleCutoff(services);
  await services.db.deleteFrom('sessions').where('renewedAt', '<', cutoff).execute();
  await services.db.deleteFrom('refreshTokens').where('createdAt', '<', cutoff).execute();
}
