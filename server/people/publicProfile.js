import { sql } from 'kysely';
import { ageOn } from '../../src/utils/rules/age.js';
import { distanceBand, distanceKm } from '../../src/utils/rules/distance.js';
import { THEM, isLiking, visibleTo } from './visibility.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { PublicProfile } from '../../src/utils/rules/schemas/replies.js' */
/** @import { Services } from '../services/services.js' */

/** What a member says about themselves for others to read. */
export const SHOWN_COLUMNS = /** @type {const} */ ([
  'profiles.displayName',
  'profiles.bio',
  'profiles.intent',
  'profiles.aceIdentities',
  'profiles.aceOther',
  'profiles.romanticIdentities',
  'profiles.sexAttitudes',
]);

/** @type {RawBuilder<string[]>} */
export const attachedPhotoIds = sql`array(
  select id::text from photos where user_id = ${THEM} and position is not null order by position
)`;

/** @param {string} id */
export const photoLinks = (id) => ({
  id,
  url: `/photos/${id}/full`,
  thumbUrl: `/photos/${id}/thumb`,
});

/**
 * @param {string} viewerId
 * @returns {RawBuilder<PublicProfile['relation']>}
 */
const relationTo = (viewerId) => sql`case
  when ${THEM} = ${viewerId} then 'self'
  when ${isLiking(viewerId, THEM)} then
    case when ${isLiking(THEM, viewerId)} then 'matched' else 'liked' end
  when ${isLiking(THEM, viewerId)} then 'likesMe'
  else 'none'
end`;

/**
 * What the viewer may know of these members, in the order asked. Hidden members are left out.
 * Every profile that leaves the server, other than a member's own, is made here.
 * @param {Pick<Services, 'db' | 'clock'>} services
 * @param {string} viewerId
 * @param {string[]} ids
 * @returns {Promise<PublicProfile[]>}
 */
export async function readPublicProfiles({ db, clock }, viewerId, ids) {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('profiles')
    .innerJoin('profiles as viewer', (join) => join.on('viewer.userId', '=', viewerId))
    .select([
      'profiles.userId as id',
      ...SHOWN_COLUMNS,
      'profiles.birthDate',
      'profiles.lat',
      'profiles.lng',
      'viewer.lat as viewerLat',
      'viewer.lng as viewerLng',
      attachedPhotoIds.as('photoIds'),
      relationTo(viewerId).as('relation'),
    ])
    .where('profiles.userId', '=', sql`any(${ids})`.$castTo())
    .where(visibleTo(viewerId))
    .execute();

  const now = clock();
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ birthDate, lat, lng, viewerLat, viewerLng, photoIds, ...shown }) => ({
      ...shown,
      age: ageOn(birthDate, now),
      distanceBand:
        shown.id === viewerId
          ? null
          : distanceBand(distanceKm({ lat, lng }, { lat: viewerLat, lng: viewerLng })),
      photos: photoIds.map(photoLinks),
    }));
}

/**
 * A page of a list of members.
 * @param {Services} services
 * @param {Parameters<Services['readPage']>} list
 */
export async function readProfilePage(services, ...list) {
  const { rows, nextCursor } = await services.readPage(...list);
  const ids = rows.map(({ id }) => id);
  return { items: await readPublicProfiles(services, list[0].viewerId, ids), nextCursor };
}
