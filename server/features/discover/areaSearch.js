// Broad filters are met by the most recent members, and narrow ones by few members at all. The
// planner cannot tell which it has, so this tries the cheap ways in turn, each at a bounded cost.
import { sql } from 'kysely';
import { GROUP_NAMES } from '../../../src/utils/rules/identities.js';
import { IS_LISTED, THEM, visibleTo } from '../../people/visibility.js';
import { newestFirst } from '../../services/database/newestFirst.js';
import { planEachTime } from '../../services/database/postgres.js';
import { criteria, hidden, isRoughlyWithin, shown } from './criteria.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Place } from '../../services/cursors.js' */
/** @import { Database } from '../../services/database/database.js' */
/** @import { Area, Searcher } from './criteria.js' */

/** How many members each cheap way may read. */
export const BUDGETS = { nearby: 1500, recent: 2000, wider: 40_000 };

/** The activity and place indexes hold all of these, so reading either never touches the table. */
const COLUMNS = sql.join(
  ['userId', 'lastActiveAt', 'joinNumber', 'lat', 'lng', 'birthDate', 'intent', ...GROUP_NAMES].map(
    (column) => sql.ref(column),
  ),
);

/**
 * The members of one area that Discover shows next, most recently active first.
 * @param {Database} db
 * @param {Searcher} searcher
 * @param {{area: Area, after?: Place, limit: number, budgets: typeof BUDGETS}} page
 * @returns {Promise<Place[]>}
 */
export async function searchArea(db, searcher, { area, after, limit, budgets }) {
  const { userId, now } = searcher;
  const me = hidden(userId, 'uuid');
  const { remaining, order } = newestFirst('lastActiveAt', 'joinNumber', after);
  const wanted = criteria(searcher, area, hidden);
  // Not me, and nobody I have decided on. A match is always someone I liked.
  const undecided = sql`user_id <> ${me} and user_id not in (
    select to_id from likes where from_id = ${me} union all select to_id from passes where from_id = ${me}
  )`;

  /**
   * Each "offset 0" holds the planner to testing members in order, so that it stops at a full page.
   * @param {RawBuilder<unknown>} members
   * @param {RawBuilder<unknown>} test
   */
  const firstPassing = (members, test) => sql`
    select user_id as id, last_active_at as at, join_number as tie
    from (
      select user_id, last_active_at, join_number from (${members}) as members
      where ${test} order by ${order} offset 0
    ) as fit
    where exists (
      select from profiles where ${THEM} = fit.user_id and ${visibleTo(userId, now)} and ${IS_LISTED} offset 0
    )
    order by ${order} limit ${hidden(limit, 'int')}`;

  /** @param {RawBuilder<unknown>} query */
  const rowsOf = async (query) => /** @type {Place[]} */ ((await query.execute(db)).rows);

  /** @param {number} count */
  const amongRecent = (count) =>
    rowsOf(
      firstPassing(
        sql`select ${COLUMNS} from profiles where ${remaining} and ${undecided}
          order by ${order} limit ${hidden(count, 'int')}`,
        wanted,
      ),
    );

  // Where few people live, read them all.
  if (area.withinKm) {
    const isNear = isRoughlyWithin(searcher, area.withinKm, hidden);
    const most = sql.lit(budgets.nearby);
    const everyone = sql`select ${COLUMNS} from profiles where is_few and ${isNear} offset 0`;
    const rows = await rowsOf(sql`
      select page.* from (
        select count(*) < ${most} as is_few from (select from profiles where ${isNear} limit ${most}) as near
      ) as census
      left join lateral (${firstPassing(everyone, sql`${wanted} and ${remaining} and ${undecided}`)}) as page on true
      where is_few order by at desc, tie desc`);
    if (rows.length > 0) return rows.filter(({ id }) => id);
  }

  // Otherwise the most recent members may fill the page, or show how many more would.
  const recent = await amongRecent(budgets.recent);
  if (recent.length === limit) return recent;
  const needed = (budgets.recent * limit) / recent.length;
  if (needed < budgets.wider) {
    const wider = await amongRecent(budgets.wider);
    if (wider.length === limit) return wider;
  }

  // Few fit, so the planner gathers them all through whichever indexes suit these filters.
  const fits = sql`select ${planEachTime} user_id, last_active_at, join_number from profiles
    where ${criteria(searcher, area, shown)} offset 0`;
  return rowsOf(firstPassing(fits, sql`${remaining} and ${undecided}`));
}
