// Broad filters are met by the most recent members, and narrow ones by few members at all. The
// planner cannot tell which it has, so this tries the cheap ways in turn, each at a bounded cost.
import { sql } from 'kysely';
import { GROUP_NAMES } from '../../../src/utils/rules/identities.js';
import { IS_LISTED, THEM, visibleTo } from '../../people/visibility.js';
import { hidden, isInArea, isRoughlyWithin, isStillToCome, isWanted, shown } from './criteria.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Place } from '../../services/cursors.js' */
/** @import { Database } from '../../services/database/database.js' */
/** @import { Area, Searcher } from './criteria.js' */

/** How many members each cheap way may read. */
export const BUDGETS = { nearby: 400, recent: 1000, wider: 20_000, gathered: 100 };

/** The activity and place indexes hold all of these, so reading either never touches the table. */
const COLUMNS = sql.join(
  ['userId', 'lastActiveAt', 'joinNumber', 'lat', 'lng', 'birthDate', 'intent', ...GROUP_NAMES].map(
    (column) => sql.ref(column),
  ),
);

/** Gathering by identity reads the table, which takes this many times as long as the place index. */
const TABLE_READ_COST = 3;

const ORDER = sql`last_active_at desc, join_number desc`;
const PLACE = sql`user_id as id, last_active_at as at, join_number as tie`;

/** @typedef {{area: Area, after?: Place, limit: number, budgets: typeof BUDGETS}} Page */

/**
 * @param {Database} db
 * @param {RawBuilder<unknown>} query
 */
const rowsOf = async (db, query) => /** @type {Place[]} */ ((await query.execute(db)).rows);

/**
 * The first of these that Discover may show. Each "offset 0" holds the planner to testing them in
 * order, so that it stops at a full page.
 * @param {Searcher} searcher
 * @param {RawBuilder<unknown>} places Already in order.
 * @param {number} limit
 */
const firstVisible = ({ userId, now }, places, limit) => sql`
  select * from (${places} offset 0) as fit
  where exists (
    select from profiles where ${THEM} = fit.id and ${visibleTo(userId, now)} and ${IS_LISTED} offset 0
  )
  order by at desc, tie desc limit ${hidden(limit, 'int')}`;

/**
 * Reads everyone in the area, unless there are too many.
 * @param {Database} db
 * @param {Searcher} searcher
 * @param {Page} page
 */
async function amongNearby(db, searcher, { area, after, limit, budgets }) {
  if (!area.withinKm) return undefined;
  const isNear = isRoughlyWithin(searcher, area.withinKm, hidden);
  const most = sql.lit(budgets.nearby);
  const fits = sql`
    select ${PLACE} from (select ${COLUMNS} from profiles where is_few and ${isNear} offset 0) as near
    where ${isWanted(searcher, hidden)} and ${isInArea(searcher, area, hidden)} and ${isStillToCome(searcher, after, hidden)} order by ${ORDER}`;
  const rows = await rowsOf(
    db,
    sql`
    select page.* from (
      select count(*) < ${most} as is_few from (select from profiles where ${isNear} limit ${most}) as near
    ) as census
    left join lateral (${firstVisible(searcher, fits, limit)}) as page on true
    where is_few order by at desc, tie desc`,
  );
  return rows.length > 0 ? rows.filter(({ id }) => id) : undefined;
}

/**
 * Reads the most recently active members, and more of them if the share that fit promises a full page.
 * @param {Database} db
 * @param {Searcher} searcher
 * @param {Page} page
 */
async function amongRecent(db, searcher, { area, after, limit, budgets }) {
  for (const count of [budgets.recent, budgets.wider]) {
    const fits = sql`
      select ${PLACE} from (
        select ${COLUMNS} from profiles where ${isStillToCome(searcher, after, hidden)}
        order by ${ORDER} limit ${hidden(count, 'int')}
      ) as recent
      where ${isRoughlyWithin(searcher, area.withinKm, hidden)}
        and ${isWanted(searcher, hidden)} and ${isInArea(searcher, area, hidden)}
      order by ${ORDER}`;
    const rows = await rowsOf(db, firstVisible(searcher, fits, limit));
    if (rows.length === limit) return rows;
    // With room to spare, as the share is only a sample.
    if ((rows.length / count) * budgets.wider < 2.5 * limit) break;
  }
  return undefined;
}

/**
 * Whether it is quicker to gather by place than by the other filters. The planner takes it that it
 * always is, so this counts among the most recent members.
 * @param {Database} db
 * @param {Searcher} searcher
 * @param {Page} page
 */
async function isPlaceQuicker(db, searcher, { area, budgets }) {
  if (!area.withinKm) return false;
  const { rows } = await sql`
    select from (select ${COLUMNS} from profiles order by ${ORDER} limit ${hidden(budgets.recent, 'int')}) as recent
    having count(*) filter (where ${isRoughlyWithin(searcher, area.withinKm, hidden)})
      <= ${sql.lit(TABLE_READ_COST)} * count(*) filter (where ${isWanted(searcher, hidden)})`.execute(
    db,
  );
  return rows.length > 0;
}

/**
 * Has the planner gather all who fit, through whichever indexes suit these filters. Only that short
 * query is planned for each search: the rule of who is visible would take longer to plan than to run.
 * @param {Database} db
 * @param {Searcher} searcher
 * @param {Page} page
 */
async function amongAll(db, searcher, page) {
  const { area, after, limit, budgets } = page;
  const indexedKm = (await isPlaceQuicker(db, searcher, page)) ? area.withinKm : null;
  for (let count = budgets.gathered; ; count *= 10) {
    const fits = await rowsOf(
      db,
      sql`
      select ${PLACE} from (
        select user_id, last_active_at, join_number from profiles
        where ${isRoughlyWithin(searcher, indexedKm, shown)}
          and ${isWanted(searcher, shown)} and ${isInArea(searcher, area, shown)}
        offset 0
      ) as fits
      where ${isStillToCome(searcher, after, shown)} order by ${ORDER} limit ${sql.lit(count)}`,
    );
    if (fits.length === 0) return fits;

    const given = sql`
      select * from json_to_recordset(${hidden(JSON.stringify(fits), 'text')}::json)
        as given (id uuid, at timestamptz, tie int) order by at desc, tie desc`;
    const rows = await rowsOf(db, firstVisible(searcher, given, limit));
    if (rows.length === limit || fits.length < count) return rows;
  }
}

/**
 * The members of one area that Discover shows next, most recently active first.
 * @param {Database} db
 * @param {Searcher} searcher
 * @param {Page} page
 */
export const searchArea = async (db, searcher, page) =>
  (await amongNearby(db, searcher, page)) ??
  (await amongRecent(db, searcher, page)) ??
  amongAll(db, searcher, page);
