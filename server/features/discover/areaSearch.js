// Broad filters are met by the most recent members, and narrow ones by few members at all. The
// planner cannot tell which it has, so this looks first, at a bounded cost.
import { amongAll, amongNearby, amongRecent, sample } from './ways.js';

/** @import { Place } from '../../services/cursors.js' */
/** @import { Database } from '../../services/database/database.js' */
/** @import { Searcher } from './criteria.js' */
/** @import { Page } from './ways.js' */

/** @typedef {(db: Database, searcher: Searcher, page: Page) => Promise<Place[]>} Search */

/**
 * How many members each way may read. Past a thirtieth of them, gathering beats reading down the list.
 * @param {number} members
 */
export const budgetsFor = (members) => ({
  nearby: 500,
  recent: 1000,
  wider: Math.max(2000, Math.round(members / 30)),
  gathered: 80,
});

/** Gathering by identity merges long lists and reads the table, so each fit costs this many by place. */
const IDENTITY_COST = 3;
/** With fewer in the sample, the place index is quicker than reading down the list. */
const WORTH_READING_ON = 6;

/** @type {Search} */
async function searchAnywhere(db, searcher, page) {
  for (const most of [page.budgets.recent, page.budgets.wider]) {
    const rows = await amongRecent(db, searcher, page, most);
    if (rows.length === page.limit) return rows;
    if (rows.length === 0) break;
  }
  return amongAll(db, searcher, page, 'identity');
}

/** @type {Search} */
async function searchWithin(db, searcher, page) {
  const few = await amongNearby(db, searcher, page);
  if (few) return few;

  const { near, wanted, fitting } = await sample(db, searcher, page);
  if (fitting >= WORTH_READING_ON) {
    const rows = await amongRecent(db, searcher, page, page.budgets.wider);
    if (rows.length === page.limit) return rows;
  }
  return amongAll(db, searcher, page, near <= IDENTITY_COST * wanted ? 'place' : 'identity');
}

/** @type {Search} The members of one area that Discover shows next, most recently active first. */
export const searchArea = (db, searcher, page) =>
  (page.area.withinKm ? searchWithin : searchAnywhere)(db, searcher, page);
