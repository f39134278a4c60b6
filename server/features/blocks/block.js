import { aimedAtSelf } from '../../errors.js';
import { endMatches } from '../../people/endMatches.js';
import { lockPair } from '../../people/pairLock.js';

/**
 * Hides two members from each other and ends their match. It works on a member the blocker cannot
 * see, and does nothing for one who does not exist, so the reply gives neither away.
 * @param {import('../../services/database/transaction.js').Transaction} tx
 * @param {{fromId: string, toId: string}} pair
 */
export async function block(tx, { fromId, toId }) {
  if (fromId === toId) throw aimedAtSelf();
  if (!(await lockPair(tx, { fromId, toId }))) return;
  await tx.db
    .insertInto('blocks')
    .values({ fromId, toId, createdAt: tx.clock() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await endMatches(tx, fromId, { otherId: toId });
}
