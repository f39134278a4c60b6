// The one way that a match ends. Whatever the cause, both members hear the same event and find the
// same entry among their ended chats.
import { sql } from 'kysely';
import { announceMatch, involves } from './matches.js';
import { isSuspended } from './standing.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Transaction } from '../services/database/transaction.js' */

/** @param {string[]} ids */
const involvesAny = (ids) => sql`(user_a = any(${ids}) or user_b = any(${ids}))`;

/**
 * Ends the open matches among these, and seals the last messages of each.
 * @param {Transaction} tx
 * @param {RawBuilder<unknown>} which
 * @param {{isPaused: boolean}} how A paused match keeps its messages.
 */
async function end({ db, clock, afterCommit }, which, { isPaused }) {
  const { rows } = await sql`
    update matches set ended_at = ${clock()}, is_paused = ${isPaused}
    where ${which} and ended_at is null returning id, user_a, user_b`.execute(db);
  const ended = /** @type {{id: string, userA: string, userB: string}[]} */ (rows);
  if (ended.length === 0) return ended;

  // A statement of its own, so that it sees any message that the update had to wait for.
  const ids = ended.map(({ id }) => id);
  await sql`select seal_chats(${ids})`.execute(db);
  if (!isPaused) await sql`delete from messages where match_id = any(${ids})`.execute(db);
  afterCommit(({ live }) => live.matchesEnded(ended));
  return ended;
}

/**
 * Ends these matches for good, even those that were only paused.
 * @param {Transaction} tx
 * @param {RawBuilder<unknown>} which
 */
async function endForGood(tx, which) {
  // The paused come first, so that one which is being resumed is waited for, and then found open.
  await sql`
    with ended as (update matches set is_paused = false where ${which} and is_paused returning id)
    delete from messages where match_id in (select id from ended)`.execute(tx.db);
  await end(tx, which, { isPaused: false });
}

/**
 * @param {Transaction} tx
 * @param {string} userId
 * @param {string} matchId
 */
export const unmatch = (tx, userId, matchId) =>
  end(tx, sql`${involves(userId)} and id = ${matchId}`, { isPaused: false });

/**
 * @param {Transaction} tx
 * @param {string} userId
 */
export const endMatchesOf = (tx, userId) => endForGood(tx, involves(userId));

/**
 * @param {Transaction} tx
 * @param {string[]} some Accounts.
 * @param {string[]} others
 */
export const endMatchesBetween = (tx, some, others) =>
  endForGood(
    tx,
    sql`(user_a = any(${some}) and user_b = any(${others}) or user_a = any(${others}) and user_b = any(${some}))`,
  );

/**
 * Ends these members' matches in a way that `resumeMatches` can undo.
 * @param {Transaction} tx
 * @param {string[]} userIds
 */
export const pauseMatches = (tx, userIds) => end(tx, involvesAny(userIds), { isPaused: true });

/**
 * Brings back these members' paused matches, unless either side is still suspended.
 * @param {Transaction} tx
 * @param {string[]} userIds
 */
export async function resumeMatches({ db, afterCommit }, userIds) {
  const { rows } = await sql`
    with resumed as (
      update matches set ended_at = null, is_paused = false
      where ${involvesAny(userIds)} and is_paused
        and not ${isSuspended(sql.ref('userA'))} and not ${isSuspended(sql.ref('userB'))}
      returning id
    ), unsealed as (delete from ended_chats where match_id in (select id from resumed))
    select id from resumed`.execute(db);
  for (const { id } of /** @type {{id: string}[]} */ (rows))
    afterCommit((services) => announceMatch(services, id));
}
