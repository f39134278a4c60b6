import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { ApiError } from '../../errors.js';
import { loadFeatures } from '../features.js';

/** @import { Services } from '../../services/services.js' */

/**
 * What each feature holds of a member, by table.
 * @param {Services} services
 * @param {string} userId
 */
async function collect(services, userId) {
  /** @type {Record<string, unknown>} */
  const data = {};
  for (const { exported = {} } of await loadFeatures()) {
    for (const [table, read] of Object.entries(exported))
      data[table] = await read(services, userId);
  }
  return data;
}

/**
 * Adds one photo at a time, as fast as the download is read.
 * @param {ZipFile} zip
 * @param {Services} services
 * @param {{id: string}[]} photos
 */
async function addPhotos(zip, { photoFiles }, photos) {
  for (const { id } of photos) {
    const bytes = await photoFiles.read(id, 'full').catch((error) => {
      // It was removed meanwhile.
      if (!(error instanceof ApiError && error.status === 404)) throw error;
    });
    if (!bytes) continue;
    const stream = Readable.from(bytes);
    zip.addReadStream(stream, `photos/${id}.jpg`, { compress: false });
    await finished(stream);
  }
}

/**
 * A ZIP of `data.json` and the member's photos.
 * @param {Services} services
 * @param {string} userId
 */
export async function exportAccount(services, userId) {
  const data = await collect(services, userId);
  const photos = await services.db
    .selectFrom('photos')
    .select('id')
    .where('userId', '=', userId)
    .execute();

  const zip = new ZipFile();
  const output = /** @type {Readable} */ (zip.outputStream);
  // A download that breaks off cannot be mistaken for a whole one.
  zip.on('error', (error) => output.destroy(error));
  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
  addPhotos(zip, services, photos).then(
    () => zip.end(),
    (error) => output.destroy(error),
  );
  return output;
}
