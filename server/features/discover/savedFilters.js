import { DEFAULT_FILTERS } from '../../../src/utils/rules/schemas/filters.js';

/** @import { Filters } from '../../../src/utils/rules/schemas/filters.js' */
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
 * @param {Filters} filters
 */
export const saveFilters = (db, userId, filters) =>
  db
    .insertInto('filters')
    .values({ userId, ...filters })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(filters))
    .execute();
