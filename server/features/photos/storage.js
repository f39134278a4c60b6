import { sql } from 'kysely';
import { LIMITS } from '../../../src/utils/rules/limits.js';
import { notFound } from '../../errors.js';
import { visibleTo } from '../../people/visibility.js';

/** @import { Rendition } from '../../services/photoFiles.js' */
/** @import { Services } from '../../services/services.js' */

const UNATTACHED_LIFETIME_MS = 24 * 60 * 60_000;

/**
 * Keeps an upload, unattached. The row comes before the files, so no file is ever unaccounted for.
 * @param {Services} services
 * @param {string} userId
 * @param {Record<Rendition, Buffer>} images
 */
export async function storePhoto(services, userId, images) {
  const { db, clock, photoFiles } = services;
  const { id } = await db
    .insertInto('photos')
    .values({ userId, unattachedAt: clock() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await photoFiles.write(id, images);

  // The account may have been deleted while the files were being written.
  if (!(await db.selectFrom('photos').select('id').where('id', '=', id).executeTakeFirst())) {
    await photoFiles.remove(id);
    throw notFound();
  }

  const surplus = db
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .where('position', 'is', null)
    .orderBy('unattachedAt', 'desc')
    .offset(LIMITS.photos.unattached);
  await db.deleteFrom('photos').where('id', 'in', surplus).where('position', 'is', null).execute();
  await removeDiscardedFiles(services);
  return id;
}

/**
 * @param {Services} services
 * @param {string} viewerId
 * @param {{id: string, rendition: Rendition}} wanted
 */
export async function readPhoto({ db, clock, photoFiles }, viewerId, { id, rendition }) {
  const photo = await db
    .selectFrom('photos')
    .leftJoin('profiles', 'profiles.userId', 'photos.userId')
    .select('photos.id')
    .where('photos.id', '=', id)
    .where((eb) =>
      eb.or([
        eb('photos.userId', '=', viewerId),
        eb.and([eb('photos.position', 'is not', null), visibleTo(viewerId, clock())]),
      ]),
    )
    .executeTakeFirst();
  if (!photo) throw notFound();
  return photoFiles.read(photo.id, rendition);
}

/**
 * Removes the files of photos whose rows have gone.
 * @param {Services} services
 */
export async function removeDiscardedFiles({ db, photoFiles }) {
  const ids = (await db.selectFrom('discardedPhotos').select('id').execute()).map(({ id }) => id);
  if (ids.length === 0) return;
  for (const id of ids) await photoFiles.remove(id);
  await sql`delete from discarded_photos where id = any(${ids})`.execute(db);
}

/** @param {Services} services */
export async function purgeUnattachedPhotos(services) {
  const cutoff = new Date(services.clock().getTime() - UNATTACHED_LIFETIME_MS);
  await services.db.deleteFrom('photos').where('unattachedAt', '<', cutoff).execute();
  await removeDiscardedFiles(services);
}
