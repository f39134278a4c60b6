/**
 * Makes changes to how two members relate take turns. Without the lock, two simultaneous likes would
 * each miss the other, and a like could slip past a block or a deletion.
 * @param {import('../services/database/transaction.js').Transaction} tx
 * @param {{fromId: string, toId: string}} pair
 * @returns {Promise<boolean>} Whether both exist.
 */
export async function lockPair({ db }, { fromId, toId }) {
  // Always in id order, so that two changes cannot wait for each other.
  const locked = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [fromId, toId])
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return locked.length === 2;
}
