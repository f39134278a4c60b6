import { sql } from 'kysely';
import { aimedAtSelf, notFound } from '../../errors.js';
import { withPairLock } from '../../people/pairLock.js';
import { THEM, isLiking, visibleTo } from '../../people/visibility.js';
import { readMatch } from '../chat/matches.js';

/** @import { Database } from '../../services/database/database.js' */
/** @import { Services } from '../../services/services.js' */

/** @typedef {{fromId: string, toId: string}} Pair */

/**
 * @param {Database} db
 * @param {Pair} pair
 */
const selectVisible = (db, { fromId, toId }) =>
  db.selectFrom('profiles').select('userId').where('userId', '=', toId).where(visibleTo(fromId));

/**
 * @param {Database} trx
 * @param {'likes' | 'passes'} table
 * @param {Pair} pair
 * @param {Date} createdAt
 */
async function record(trx, table, pair, createdAt) {
  if (pair.fromId === pair.toId) throw aimedAtSelf();
  if (!(await selectVisible(trx, pair).executeTakeFirst())) throw notFound();
  await trx
    .insertInto(table)
    .values({ ...pair, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * @param {Database} trx
 * @param {Pair} pair
 */
const deletePass = (trx, { fromId, toId }) =>
  trx.deleteFrom('passes').where('fromId', '=', fromId).where('toId', '=', toId).execute();

/**
 * @param {Database} trx
 * @param {Pair} pair
 * @param {Date} now
 * @returns {Promise<{id: string, isNew: boolean} | undefined>}
 */
async function matchIfMutual(trx, pair, now) {
  const { fromId, toId } = pair;
  const mutual = await selectVisible(trx, pair)
    .where(isLiking(fromId, THEM))
    .where(isLiking(THEM, fromId))
    .executeTakeFirst();
  if (!mutual) return undefined;

  const [userA, userB] = [fromId, toId].sort();
  const existing = await trx
    .selectFrom('matches')
    .select('id')
    .where('userA', '=', userA)
    .where('userB', '=', userB)
    .executeTakeFirst();
  if (existing) return { id: existing.id, isNew: false };

  await sql`update likes set answered = true
    where (from_id, to_id) in ((${userA}, ${userB}), (${userB}, ${userA}))`.execute(trx);
  const { id } = await trx
    .insertInto('matches')
    .values({ userA, userB, createdAt: now, activeAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isNew: true };
}

/**
 * Applies a change that may leave two members liking each other, and tells both of a new match.
 * @param {Services} services
 * @param {Pair} pair
 * @param {(trx: Database) => Promise<unknown>} change
 */
async function changeAndMatch(services, pair, change) {
  const members = /** @type {[string, string]} */ ([pair.fromId, pair.toId]);
  const made = await withPairLock(services.db, members, async (trx) => {
    await change(trx);
    return matchIfMutual(trx, pair, services.clock());
  });
  if (!made) return null;

  const views = await Promise.all(members.map((userId) => readMatch(services, userId, made.id)));
  if (made.isNew)
    views.forEach((view, side) => view && services.live.matchMade(members[side], view));
  return views[0] ?? null;
}

/**
 * Liking someone also takes back a "Not for me".
 * @param {Services} services
 * @param {Pair} pair
 */
export const like = (services, pair) =>
  changeAndMatch(services, pair, async (trx) => {
    await record(trx, 'likes', pair, services.clock());
    await deletePass(trx, pair);
  });

/**
 * @param {Services} services
 * @param {Pair} pair
 */
export const pass = ({ db, clock }, pair) =>
  withPairLock(db, [pair.fromId, pair.toId], (trx) => record(trx, 'passes', pair, clock()));

/**
 * Undoing a pass revives the like it suspended, which may have been answered meanwhile.
 * @param {Services} services
 * @param {Pair} pair
 */
export const undoPass = (services, pair) =>
  changeAndMatch(services, pair, (trx) => deletePass(trx, pair));
