import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { codeOf, notFound } from '../errors.js';

export const RENDITIONS = /** @type {const} */ (['full', 'thumb']);

/** @typedef {(typeof RENDITIONS)[number]} Rendition */

/** @param {string} root */
export function createPhotoFiles(root) {
  /**
   * @param {string} id
   * @param {Rendition} rendition
   */
  const pathOf = (id, rendition) => join(root, id.slice(0, 2), `${id}.${rendition}.jpg`);

  return {
    /**
     * @param {string} id
     * @param {Record<Rendition, Buffer>} images
     */
    async write(id, images) {
      await mkdir(dirname(pathOf(id, 'full')), { recursive: true, mode: 0o700 });
      await Promise.all(
        RENDITIONS.map((name) => writeFile(pathOf(id, name), images[name], { flush: true })),
      );
    },

    /**
     * @param {string} id
     * @param {Rendition} rendition
     */
    read: (id, rendition) =>
      readFile(pathOf(id, rendition)).catch((error) => {
        throw codeOf(error) === 'ENOENT' ? notFound() : error;
      }),

    /** @param {string} id */
    async remove(id) {
      await Promise.all(RENDITIONS.map((name) => rm(pathOf(id, name), { force: true })));
    },
  };
}
