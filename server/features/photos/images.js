import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { LIMITS } from '../../../src/utils/rules/limits.js';
import { invalid, tooLarge } from '../../errors.js';

const ACCEPTED = ['jpg', 'png', 'apng'];
const THUMB_PIXELS = 640;
// Only a picture of pure noise needs more than the first.
const QUALITIES = [82, 60, 30];

// Node has four worker threads, which token checks and file reads need too.
const twoAtATime = pLimit(2);

// libvips would otherwise keep recent uploads in memory.
sharp.cache(false);

/** @param {Buffer} bytes */
async function checkFormat(bytes) {
  if (bytes.length === 0)
    throw invalid({ photo: 'This file is empty. Choose a JPEG or PNG photo.' });

  const type = await fileTypeFromBuffer(bytes);
  if (type && ACCEPTED.includes(type.ext)) return;
  // SVG is text, so it has no signature to find.
  const format = bytes.subarray(0, 1024).includes('<svg') ? 'svg' : type?.ext;
  throw invalid({
    photo: format
      ? `This file is in ${format.toUpperCase()} format. Save it as a JPEG or PNG and try again.`
      : 'This file is not a picture. Choose a JPEG or PNG photo.',
  });
}

/** @returns {never} */
function refuseDamaged() {
  throw invalid({ photo: 'This photo is damaged or incomplete. Choose another.' });
}

/** @param {ReturnType<typeof sharp>} upload */
async function encode(upload) {
  const { pixels, bytes: maxBytes } = LIMITS.storedPhoto;
  const { data, info } = await upload
    .autoOrient()
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  const picture = () => sharp(data, { raw: info });

  /** @returns {Promise<Buffer>} */
  async function encodeFull(attempt = 0) {
    const jpeg = await picture().jpeg({ quality: QUALITIES[attempt] }).toBuffer();
    return jpeg.length <= maxBytes || attempt === QUALITIES.length - 1
      ? jpeg
      : encodeFull(attempt + 1);
  }

  // Lists show a square, so the thumbnail keeps that many pixels on its shorter side.
  const thumbnail = picture()
    .resize(THUMB_PIXELS, THUMB_PIXELS, { fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: 72 });
  return { full: await encodeFull(), thumb: await thumbnail.toBuffer() };
}

/**
 * Makes the stored renditions from an upload: upright, in sRGB, and with no metadata, since they
 * are encoded from bare pixels. The type comes from the bytes, never from a name or header.
 * @param {Buffer} bytes
 */
export async function renderPhoto(bytes) {
  await checkFormat(bytes);

  // Some cameras write harmless flaws that the default, 'warning', would refuse.
  const upload = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await upload.metadata().catch(refuseDamaged);
  const { megapixels } = LIMITS.upload;
  // Counted as cameras do: a "64 MP" sensor has a little over 64 million pixels.
  if (Math.round((width * height) / 1e6) > megapixels) {
    throw tooLarge('photo', `This photo is over ${megapixels} megapixels. Choose a smaller one.`);
  }

  return twoAtATime(() => encode(upload));
}
