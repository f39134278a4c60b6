import { THEM, isLiking, visibleTo } from '../../people/visibility.js';
import { newestFirst } from '../../services/database/newestFirst.js';

/** @import { Place } from '../../services/cursors.js' */
/** @import { Database } from '../../services/database/database.js' */

/**
 * Members with an unanswered like to or from the viewer, newest like first. Filters do not apply.
 * @param {Database} db
 * @param {string} viewerId
 * @param {{direction: 'received' | 'sent', after?: Place, limit: number}} page
 * @returns {Promise<Place[]>}
 */
export function listLikes(db, viewerId, { direction, after, limit }) {
  const received = direction === 'received';
  const [mine, theirs] = /** @type {('likes.toId' | 'likes.fromId')[]} */ (
    received ? ['likes.toId', 'likes.fromId'] : ['likes.fromId', 'likes.toId']
  );
  const { remaining, order } = newestFirst('likes.createdAt', theirs, after);

  return (
    db
      .selectFrom('likes')
      .innerJoin('profiles', 'profiles.userId', theirs)
      .select(['profiles.userId as id', 'likes.createdAt as at'])
      .where(mine, '=', viewerId)
      .where((eb) => eb.not(eb.ref('likes.answered')))
      .where(remaining)
      // The like has not been taken back.
      .where(received ? isLiking(THEM, viewerId) : isLiking(viewerId, THEM))
      // I have not said "Not for me" to them.
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('passes')
              .select('toId')
              .where('passes.fromId', '=', viewerId)
              .whereRef('passes.toId', '=', theirs),
          ),
        ),
      )
      .where(visibleTo(viewerId))
      .orderBy(order)
      .limit(limit)
      .execute()
  );
}
