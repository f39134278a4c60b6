import { aimedAtSelf } from '../../errors.js';
import { withPairLock } from '../../people/pairLock.js';
import { endMatchesOf, involves } from '../chat/matches.js';

/**
 * Hides two members from each other and ends their match. It works on a member the blocker cannot
 * see, and does nothing for one who does not exist, so the reply gives neither away.
 * @param {import('../../services/services.js').Services} services
 * @param {{fromId: string, toId: string}} pair
 */
export async function block(services, { fromId, toId }) {
  if (fromId === toId) throw aimedAtSelf();

  const ended = await withPairLock(services.db, [fromId, toId], async (trx, bothExist) => {
    if (!bothExist) return [];
    await trx
      .insertInto('blocks')
      .values({ fromId, toId, createdAt: services.clock() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return endMatchesOf({ ...services, db: trx }, fromId)
      .where(involves(toId))
      .execute();
  });
  services.live.matchesEnded(ended);
}
