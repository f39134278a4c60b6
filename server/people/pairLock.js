/** @import { Database } from '../services/database/database.js' */

/**
 * Runs a change to how two members relate, one change per pair at a time. Without the lock, two
 * simultaneous likes would each miss the other, and a like could slip past a block or a deletion.
 * @template T
 * @param {Database} db
 * @param {[string, string]} pair
 * @param {(trx: Database, bothExist: boolean) => Promise<T>} change
 */
export const withPairLock = (db, pair, change) =>
  db.transaction().execute(async (trx) => {
    // Always in id order, so that two changes cannot wait for each other.
    const locked = await trx
      .selectFrom('users')
      .select('id')
      .where('id', 'in', pair)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    return change(trx, locked.length === 2);
  });
