import { DEFAULT_FILTERS } from '../../../src/utils/rules/filters.js';

/** @import { FilterChanges, Filters } from '../../../src/utils/rules/schemas/filters.js' */
/** @import { Database } from '../../services/database/database.js' */

/**
 * @param {Database} db
 * @param {string} userId
 * @returns {Promise<Filters>}
 */
export const readFilters = async (db, userId) =>
  (await db.selectFrom('filters').selectAll().where('userId', '=', userId).executeTakeFirst()) ??
  DEFAULT_FILTERS;

/**
 * @param {Database} db
 * @param {string} userId
 * @param {FilterChanges} changes
 * @returns {Promise<Filters>}
 */
export const saveFilters = (db, userId, changes) =>
  db
    .insertInto('filters')
    .values(Object.assign({ userId, ...DEFAULT_FILTERS }, changes))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
