import { sql } from 'kysely';
import { RINGS_KM } from '../../../src/utils/rules/distance.js';
import { DEFAULT_FILTERS } from '../../../src/utils/rules/filters.js';
import { MEMBER_COUNT } from '../../people/memberCount.js';
import { readPublicProfiles } from '../../people/publicProfile.js';
import { profileRequired } from '../profiles/ownProfile.js';
import { searchMembers } from './search.js';

/** @import { Filters } from '../../../src/utils/rules/schemas/filters.js' */
/** @import { Services } from '../../services/services.js' */

/**
 * @param {Services} services
 * @param {string} userId
 * @returns {Promise<import('./criteria.js').Searcher>}
 */
export async function readSearcher({ db, clock }, userId) {
  /** @type {import('kysely').RawBuilder<Filters | null>} */
  const saved = sql`(select to_json(filters) from filters where user_id = profiles.user_id)`;
  const row = await db
    .selectFrom('profiles')
    .select(['userId', 'intent', 'lat', 'lng', saved.as('filters'), MEMBER_COUNT.as('members')])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw profileRequired();
  return { ...row, filters: row.filters ?? DEFAULT_FILTERS, now: clock() };
}

/**
 * Who is on a page of Discover.
 * @param {Services} services
 * @param {string} viewerId
 * @param {string} [cursor]
 */
export async function findPage(services, viewerId, cursor) {
  const searcher = await readSearcher(services, viewerId);
  const { order } = searcher.filters;
  // A place in one order means nothing in the other.
  const list = { list: `discover ${order}`, viewerId, cursor };
  const page = await services.readPage(list, (after, limit) =>
    searchMembers(services.db, searcher, { after, limit }),
  );
  return { ...page, order };
}

/**
 * @param {Services} services
 * @param {string} viewerId
 * @param {string} [cursor]
 * @returns {Promise<import('../../../src/utils/rules/schemas/replies.js').DiscoverPage>}
 */
export async function readDiscoverPage(services, viewerId, cursor) {
  const { rows, nextCursor, order } = await findPage(services, viewerId, cursor);
  const rings = new Map(rows.map(({ id, ring }) => [id, RINGS_KM[ring]]));
  const profiles = await readPublicProfiles(services, viewerId, [...rings.keys()]);
  return {
    items:
      order === 'near'
        ? profiles.map((profile) => ({ ...profile, withinKm: rings.get(profile.id) ?? null }))
        : profiles,
    nextCursor,
  };
}
