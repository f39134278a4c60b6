import { sql } from 'kysely';
import { newestFirst } from '../services/database/newestFirst.js';
import { inTransaction } from '../services/database/transaction.js';
import { readPublicProfiles } from './publicProfile.js';

/** @import { Match } from '../../src/utils/rules/schemas/replies.js' */
/** @import { Database } from '../services/database/database.js' */
/** @import { Services } from '../services/services.js' */

/**
 * A member's matches that have not ended. Whatever hides two matched members from each other also
 * ends their match, so a match here is always with someone visible.
 * @param {Database} db
 * @param {string} userId
 */
export const activeMatchesOf = (db, userId) =>
  db
    .selectFrom('matchSides')
    .where('matchSides.userId', '=', userId)
    .where('matchSides.endedAt', 'is', null);

/**
 * Adds the last message of each, once the matches have been chosen.
 * @param {Database} db
 * @param {ReturnType<typeof activeMatchesOf>} matches
 */
const selectMatches = (db, matches) =>
  db
    .selectFrom(matches.selectAll().as('side'))
    .leftJoin('messages as last', (join) =>
      join.onRef('last.matchId', '=', 'side.id').onRef('last.seq', '=', 'side.lastSeq'),
    )
    .select(['side.id', 'activeAt as at', 'otherId', 'createdAt', 'unread'])
    .select(['last.id as messageId', 'last.senderId', 'last.text', 'last.sentAt', 'lastSeq'])
    .orderBy('at', 'desc')
    .orderBy('side.id', 'desc');

/**
 * @param {Services} services
 * @param {string} userId
 * @param {import('kysely').InferResult<ReturnType<typeof selectMatches>>} rows
 * @returns {Promise<Match[]>}
 */
async function withProfiles(services, userId, rows) {
  const profiles = await readPublicProfiles(
    services,
    userId,
    rows.map(({ otherId }) => otherId),
  );
  return rows.flatMap(
    ({ id, otherId, createdAt, unread, messageId, senderId, text, sentAt, lastSeq }) => {
      const profile = profiles.find((candidate) => candidate.id === otherId);
      if (!profile) return [];
      const lastMessage =
        messageId && senderId && text && sentAt
          ? {
              id: messageId,
              matchId: id,
              senderId,
              text,
              sentAt: sentAt.toISOString(),
              seq: lastSeq,
            }
          : null;
      return { id, profile, createdAt: createdAt.toISOString(), lastMessage, unreadCount: unread };
    },
  );
}

/**
 * @param {Services} services
 * @param {string} userId
 * @param {string} matchId
 * @returns {Promise<Match | undefined>}
 */
export async function readMatch(services, userId, matchId) {
  const match = activeMatchesOf(services.db, userId).where('id', '=', matchId);
  const rows = await selectMatches(services.db, match).execute();
  return (await withProfiles(services, userId, rows))[0];
}

/**
 * @param {Database} db
 * @param {string} userId
 */
export async function countUnread(db, userId) {
  const { total } = await activeMatchesOf(db, userId)
    .select(sql`coalesce(sum(unread), 0)::int`.as('total'))
    .executeTakeFirstOrThrow();
  return Number(total);
}

/**
 * @param {Services} services
 * @param {string} userId
 * @param {string} [cursor]
 */
export async function readMatchPage(services, userId, cursor) {
  const [{ rows, nextCursor }, unreadTotal] = await Promise.all([
    services.readPage({ list: 'matches', viewerId: userId, cursor }, (after, limit) => {
      const { remaining, order } = newestFirst('matchSides.activeAt', 'matchSides.id', after);
      const page = activeMatchesOf(services.db, userId)
        .where(remaining)
        .orderBy(order)
        .limit(limit);
      return selectMatches(services.db, page).execute();
    }),
    countUnread(services.db, userId),
  ]);
  return { items: await withProfiles(services, userId, rows), nextCursor, unreadTotal };
}

/**
 * True of a `matches` row that has this member on either side.
 * @param {string} userId
 * @returns {import('kysely').RawBuilder<boolean>}
 */
export const involves = (userId) => sql`(user_a = ${userId} or user_b = ${userId})`;

/**
 * Tells both members of a match that has been committed, unless it has ended since. The lock makes
 * an ending wait, so that `match:new`, with its profile, can never follow `match:ended`.
 * @param {Services} services
 * @param {string} matchId
 */
export const announceMatch = (services, matchId) =>
  inTransaction(services, async (tx) => {
    const sides = await tx.db
      .selectFrom('matches')
      .select(['userA', 'userB'])
      .where('id', '=', matchId)
      .forShare()
      .executeTakeFirst();
    for (const userId of Object.values(sides ?? {})) {
      const match = await readMatch(tx, userId, matchId);
      if (match) tx.live.matchMade(userId, match);
    }
    // The ending may be on another server.
    await tx.cluster.flush();
  });
