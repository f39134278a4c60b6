import { sql } from 'kysely';
import { MEMBER_COUNT } from '../../people/memberCount.js';
import { daysAgo } from '../../services/daysAgo.js';

/** @import { Counts } from './replies.js' */

/**
 * Members are counted exactly up to `mostRead`, and past that from a sample of about that many.
 * @param {import('../../services/services.js').Services} services
 */
export async function readCounts(services, mostRead = 50_000) {
  const share = sql`(${mostRead}::float8 / greatest(${MEMBER_COUNT}, ${mostRead}::float8))`;
  const { rows } = await sql`
    select ${share} < 1 as is_estimate,
      (count(*) / ${share})::int as members,
      (count(*) filter (where last_active_at > ${daysAgo(services, 7)}) / ${share})::int as active_this_week,
      (select count(*)::int from reports where state = 'open') as open_reports
    from profiles tablesample system (100 * ${share}) repeatable (0)`.execute(services.db);
  return /** @type {Counts} */ (rows[0]);
}
