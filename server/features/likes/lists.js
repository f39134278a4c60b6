import { sql } from 'kysely';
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
export async function listLikes(db, viewerId, { direction, after, limit }) {
  const received = direction === 'received';
  const [mine, theirs] = (received ? ['toId', 'fromId'] : ['fromId', 'toId']).map((column) =>
    sql.ref(column),
  );
  const { remaining, order } = newestFirst('at', 'id', after);

  // The planner expects a few likes each, and would test them all before sorting. Each "offset 0"
  // holds it to testing them in order, so that it stops at a full page.
  const { rows } = await sql`
    select id, at from (
      select * from (
        select ${theirs} as id, created_at as at from likes where ${mine} = ${viewerId} and not answered
      ) as unanswered
      where ${remaining} order by ${order} offset 0
    ) as newest
    where exists (
      select from profiles
      where ${THEM} = newest.id and ${visibleTo(viewerId)}
        -- The like has not been taken back.
        and ${received ? isLiking(THEM, viewerId) : isLiking(viewerId, THEM)}
        -- I have not said "Not for me" to them.
        and not exists (select from passes where from_id = ${viewerId} and to_id = ${THEM})
      offset 0
    )
    order by ${order} limit ${limit}`.execute(db);
  return /** @type {Place[]} */ (rows);
}
