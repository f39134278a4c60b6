import { involves } from './matches.js';

/**
 * The one way that a match ends. Both members are told once it is committed.
 * @param {import('../services/database/transaction.js').Transaction} tx
 * @param {string} userId
 * @param {{matchId?: string, otherId?: string}} [only] All of the member's matches by default.
 */
export async function endMatches({ db, clock, afterCommit }, userId, { matchId, otherId } = {}) {
  let update = db
    .updateTable('matches')
    .set({ endedAt: clock() })
    .where(involves(userId))
    .where('endedAt', 'is', null);
  if (matchId) update = update.where('id', '=', matchId);
  if (otherId) update = update.where(involves(otherId));

  const ended = await update.returning(['id', 'userA', 'userB']).execute();
  afterCommit(({ live }) => live.matchesEnded(ended));
  return ended;
}
