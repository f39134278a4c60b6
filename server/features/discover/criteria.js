import { sql } from 'kysely';
import { latestBirthDate } from '../../../src/utils/rules/age.js';
import { EARTH_RADIUS_KM, boundingBoxes, radians } from '../../../src/utils/rules/distance.js';
import { GROUP_NAMES, admittedCodes } from '../../../src/utils/rules/identities.js';
import { admittedIntents } from '../../../src/utils/rules/intent.js';
import { LIMITS } from '../../../src/utils/rules/limits.js';

/** @import { Position } from '../../../src/utils/rules/distance.js' */
/** @import { Filters } from '../../../src/utils/rules/schemas/filters.js' */
/** @import { Intent } from '../../../src/utils/rules/intent.js' */

/**
 * @param {Position} centre
 * @param {number} km
 */
function within({ lat, lng }, km) {
  // The boxes are for the index. The haversine then decides.
  const boxes = boundingBoxes({ lat, lng }, km).map(
    ({ west, south, east, north }) =>
      sql`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
  return sql`(${sql.join(boxes, sql` or `)})
    and sin(radians(lat - ${lat}) / 2) ^ 2
      + ${Math.cos(radians(lat))} * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2
      <= ${Math.sin(km / EARTH_RADIUS_KM / 2) ** 2}`;
}

/**
 * What a searcher asks of a profile, as SQL over its columns.
 * @param {Position & {intent: Intent}} searcher
 * @param {Filters} filters
 * @param {Date} now
 */
export function criteria(searcher, filters, now) {
  const { ageMin, ageMax, maxDistanceKm } = filters;

  // Their intent fits mine, and my filter.
  const tests = [sql`intent = any(${admittedIntents(searcher.intent, filters.intents)})`];

  // They share an entry with each list that I filled in.
  for (const group of GROUP_NAMES) {
    if (filters[group].length > 0)
      tests.push(sql`${sql.ref(group)} && ${admittedCodes(group, filters[group])}`);
  }

  // Their age is in my range, whose top means "and over".
  tests.push(sql`birth_date <= ${latestBirthDate(ageMin, now)}`);
  if (ageMax < LIMITS.ageFilter.max)
    tests.push(sql`birth_date > ${latestBirthDate(ageMax + 1, now)}`);

  // They are near enough.
  if (maxDistanceKm !== null) tests.push(within(searcher, maxDistanceKm));

  return sql.join(tests, sql` and `);
}
