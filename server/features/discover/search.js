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

const RECENT_WINDOW = 500;
// Gathering one fit through the indexes takes about as long as reading this many recent members.
const GATHER_COST = 2;

/** @type {RawBuilder<number>} PostgreSQL's own estimate, which costs nothing to read. */
const memberCount = sql`(select reltuples from pg_class where oid = 'profiles'::regclass)`;

/**
 * The members that Discover shows next, most recently active first.
 *
 * Broad filters are met by the most recent members, and narrow ones by few members at all. The
 * planner cannot tell which it has, so this tries a window of the most recent. If the page comes up
 * short, the share that fit shows which is quicker: a wider window, or gathering every fit through
 * the place, identity and birth-date indexes.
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
      .select(['intent', 'lat', 'lng', memberCount.as('members')])
      .where('userId', '=', viewerId)
      .executeTakeFirst(),
    readFilters(db, viewerId),
  ]);
  if (!searcher) throw profileRequired();

  const wanted = criteria(searcher, filters, clock());
  const { remaining, order } = newestFirst('lastActiveAt', 'joinNumber', after);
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
      select ${planEachTime} user_id as id, last_active_at as at, join_number as tie
      from (${candidates}) as profiles
      where ${test} and ${visibleTo(viewerId, clock())}
      order by ${order} limit ${limit}`.execute(db);
    return /** @type {Place[]} */ (rows);
  }

  /** @param {number} size */
  const amongRecent = (size) =>
    firstPassing(
      sql`select * from profiles where ${remaining} and ${undecided} order by ${order} limit ${size}`,
      wanted,
    );

  const recent = await amongRecent(window);
  if (recent.length === limit) return recent;

  const share = recent.length / window;
  const readsNeeded = limit / share;
  if (readsNeeded < GATHER_COST * share * searcher.members) {
    // Twice, as the share is only a sample. The query stops at a full page.
    const wider = await amongRecent(Math.ceil(2 * readsNeeded));
    if (wider.length === limit) return wider;
  }

  // "offset 0" keeps the planner from walking the activity index to save a sort.
  return firstPassing(
    sql`select * from (select * from profiles where ${wanted} offset 0) as fits
      where ${remaining} order by ${order}`,
    undecided,
  );
}
