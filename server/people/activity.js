// Discover is ordered by activity, and a second account could time any single change to that order.
// So activity waits in a table of its own, and takes effect for everyone when the hour turns.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { HOUR_MS } from '../../src/utils/rules/durations.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Services } from '../services/services.js' */

const BATCH = 2000;
const LONGEST_WAIT_MS = 1000;

/** @param {Date} now */
export const startOfHour = (now) => new Date(now.getTime() - (now.getTime() % HOUR_MS));

/** @param {Date} now */
const nextHour = (now) => new Date(startOfHour(now).getTime() + HOUR_MS);

/**
 * Whether the member in the query's `users` row has been active in this hour already.
 * @param {Date} now
 * @returns {RawBuilder<boolean>}
 */
export const isNotedActive = (now) =>
  sql`exists (select from activity where user_id = users.id and counts_from = ${nextHour(now)})`;

/**
 * @param {Pick<Services, 'db' | 'clock'>} services
 * @param {string} userId
 */
export const noteActive = ({ db, clock }, userId) =>
  sql`insert into activity select id, ${nextHour(clock())} from users where id = ${userId} for key share
    on conflict do nothing`.execute(db);

/**
 * Applies the activity of hours that have ended. In batches, so that no profile stays locked for long.
 * @param {Pick<Services, 'db' | 'clock'>} services
 */
export async function publishActivity({ db, clock }) {
  for (let taken = BATCH; taken === BATCH;) {
    const { rows } = await sql`
      with due as (
        delete from activity where (user_id, counts_from) in (
          select user_id, counts_from from activity where counts_from <= ${clock()}
          limit ${sql.lit(BATCH)} for update skip locked
        ) returning *
      ), published as (
        update profiles set last_active_at = latest.hour
        from (select user_id, max(counts_from) as hour from due group by user_id) as latest
        where profiles.user_id = latest.user_id and last_active_at < latest.hour
      )
      select count(*)::int as taken from due`.execute(db);
    ({ taken } = /** @type {{taken: number}} */ (rows[0]));
  }
}

/**
 * Makes a function to await before reading Discover. Its first call in each hour publishes the
 * activity. Where that takes long, readers go on without it.
 * @param {Services} services
 */
export function followTheHour(services) {
  let hour = 0;
  /** @type {Promise<unknown> | undefined} */
  let published;
  return function catchUp() {
    const current = startOfHour(services.clock()).getTime();
    if (current === hour) return published;
    hour = current;
    const publishing = publishActivity(services).catch((err) => {
      hour = 0;
      services.log.error({ err }, 'activity');
    });
    return (published = Promise.race([publishing, sleep(LONGEST_WAIT_MS, null, { ref: false })]));
  };
}
