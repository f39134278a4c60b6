import { GROUP_NAMES, byGroup } from './identities.js';
import { LIMITS } from './limits.js';

/** @import { Filters } from './schemas/filters.js' */

export const ORDERS = /** @type {const} */ (['recent', 'near']);

/** @type {Filters} */
export const DEFAULT_FILTERS = {
  intents: [],
  ...byGroup(() => []),
  ageMin: LIMITS.ageFilter.min,
  ageMax: LIMITS.ageFilter.max,
  maxDistanceKm: null,
  twoWay: false,
  order: 'recent',
};

/**
 * How many filters narrow the list. The age range counts as one.
 * @param {Filters} chosen
 */
export const countActiveFilters = (chosen) =>
  [
    chosen.intents.length > 0,
    ...GROUP_NAMES.map((name) => chosen[name].length > 0),
    chosen.ageMin > DEFAULT_FILTERS.ageMin || chosen.ageMax < DEFAULT_FILTERS.ageMax,
    chosen.maxDistanceKm !== null,
  ].filter(Boolean).length;
