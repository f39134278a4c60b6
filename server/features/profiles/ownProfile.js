import { invalid } from '../../errors.js';
import { SHOWN_COLUMNS, attachedPhotoIds, photoLinks } from '../../people/publicProfile.js';
import { attachPhotos } from '../photos/storage.js';

/** @import { ProfileInput } from '../../../src/utils/rules/schemas/profile.js' */
/** @import { Me } from '../../../src/utils/rules/schemas/replies.js' */
/** @import { Services } from '../../services/services.js' */

/** @typedef {Omit<ProfileInput, 'location'> & {place: ReturnType<import('./place.js').toPlace>}} NewProfile */

export const profileRequired = () => invalid({ profile: 'Finish your profile first.' });

/**
 * @param {Services} services
 * @param {string} userId
 * @returns {Promise<Me>}
 */
export async function readMe({ db }, userId) {
  const row = await db
    .selectFrom('profiles')
    .select([
      ...SHOWN_COLUMNS,
      'birthDate',
      'incognito',
      'city',
      'locationUpdatedAt',
      attachedPhotoIds.as('photoIds'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirst();

  const user = /** @type {const} */ ({ id: userId, status: 'active' });
  if (!row) return { user, profile: null };

  const { city, locationUpdatedAt, photoIds, ...fields } = row;
  const source = city === null ? 'device' : 'city';
  return {
    user,
    profile: {
      ...fields,
      photos: photoIds.map(photoLinks),
      location: { source, city, updatedAt: locationUpdatedAt.toISOString() },
    },
  };
}

/**
 * Safe to repeat. A repeat that leaves out a field, such as `incognito`, does not reset it.
 * @param {Services} services
 * @param {string} userId
 * @param {NewProfile} profile
 */
export const createProfile = (services, userId, { photoIds, place, ...fields }) =>
  services.db.transaction().execute(async (trx) => {
    const now = services.clock();
    const values = { ...fields, ...place, locationUpdatedAt: now, lastActiveAt: now };
    await trx
      .insertInto('profiles')
      .values({ userId, ...values })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
      .execute();
    await attachPhotos({ ...services, db: trx }, userId, photoIds);
  });

/**
 * @param {Services} services
 * @param {string} userId
 * @param {Partial<NewProfile>} changes
 */
export const updateProfile = (services, userId, { photoIds, place, ...fields }) =>
  services.db.transaction().execute(async (trx) => {
    const now = services.clock();
    // Always a write: its row lock makes two edits of the photos take turns.
    const updated = await trx
      .updateTable('profiles')
      .set({ ...fields, ...(place && { ...place, locationUpdatedAt: now }), lastActiveAt: now })
      .where('userId', '=', userId)
      .returning('userId')
      .executeTakeFirst();
    if (!updated) throw profileRequired();
    if (photoIds) await attachPhotos({ ...services, db: trx }, userId, photoIds);
  });
