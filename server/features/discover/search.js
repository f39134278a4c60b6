import { sql } from 'kysely';
import { visibleTo } from '../../people/visibility.js';
import { newestFirst } from '../../services/database/newestFirst.js';
import { planEachTime } from '../../services/database/postgres.js';
import { profileRequired } from '../profiles/ownProfile.js';
import { criteria } from './criteria.js';
import { readFilters } from './savedFilters.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Place } from '../../services/cursors.js' */
/** @import { Services } from '../../services/services.js' */

const RECENT_WINDOW = 1000;

/**
 * The members that Discover shows next, most recently active first.
 *
 * Broad filters are met by the most recent members, and narrow ones by few members at all. The
 * planner cannot tell which it has, so this tries a window of the most recent, and if the page
 * comes up short, gathers every fit through the place, identity and birth-date indexes.
 * @param {Pick<Services, 'db' | 'clock'>} services
 * @param {string} viewerId
 * @param {{after?: Place, limit: number, window?: number}} page
 * @returns {Promise<Place[]>}
 */
export async function searchMembers(
  { db, clock },
  viewerId,
  { after, limit, window = RECENT_WINDOW },
) {
  const [searcher, filters] = await Promise.all([
    db
      .selectFrom('profiles')
      .select(['intent', 'lat', 'lng'])
      .where('userId', '=', viewerId)
      .executeTakeFirst(),
    readFilters(db, viewerId),
  ]);
  if (!searcher) throw profileRequired();

  const wanted = criteria(searcher, filters, clock());
  const { remaining, order } = newestFirst('lastActiveAt', 'userId', after);
  // Not me, and nobody I have decided on. A match is always someone I liked.
  const undecided = sql`user_id <> ${viewerId} and user_id not in (
    select to_id from likes where from_id = ${viewerId}
    union all select to_id from passes where from_id = ${viewerId}
  )`;

  /**
   * @param {RawBuilder<unknown>} candidates
   * @param {RawBuilder<unknown>} test
   */
  async function firstPassing(candidates, test) {
    const { rows } = await sql`
      select ${planEachTime} user_id as id, last_active_at as at
      from (${candidates}) as profiles
      where ${test} and ${visibleTo(viewerId)}
      order by ${order} limit ${limit}`.execute(db);
    return /** @type {Place[]} */ (rows);
  }

  const recent = await firstPassing(
    sql`select * from profiles where ${remaining} and ${undecided} order by ${order} limit ${window}`,
    wanted,
  );
  if (recent.length === limit) return recent;

  // "offset 0" keeps the planner from walking the activity index to save a sort.
  return firstPassing(
    sql`select * from (select * from profiles where ${wanted} offset 0) as fits
      where ${remaining} order by ${order}`,
    undecided,
  );
}
