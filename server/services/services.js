import { join } from 'node:path';
import { createPaging } from './cursors.js';
import { openDatabase } from './database/database.js';
import { openDataFolder } from './dataFolder.js';
import { createLive } from './live.js';
import { createCodeSender } from './mail.js';
import { createPhotoFiles } from './photoFiles.js';
import { createRateLimits } from './rateLimits.js';

/** @import { Config } from '../config.js' */

/**
 * @typedef {object} Surroundings What the server takes from its process, unless a caller supplies it.
 * @property {() => Date} [clock]
 * @property {(line: string) => void} [print] Standard output: the log and local sign-in codes.
 * @property {number} [accessTokenSeconds]
 */

/**
 * Opens what the features share.
 * @param {Config} config
 * @param {Surroundings} surroundings
 */
export async function openServices(
  config,
  { clock = () => new Date(), print = console.log, accessTokenSeconds = 15 * 60 },
) {
  const folder = openDataFolder(config.dataDir);
  const db = await openDatabase(config).catch((error) => {
    folder.close();
    throw error;
  });
  const { keys } = folder;
  const hmac = { name: 'HMAC', hash: 'SHA-256' };

  return {
    config,
    clock,
    print,
    db,
    codeKey: keys.signInCode,
    accessTokens: {
      key: await crypto.subtle.importKey('raw', keys.accessToken, hmac, false, ['sign', 'verify']),
      seconds: accessTokenSeconds,
    },
    readPage: createPaging(keys.cursor),
    photoFiles: createPhotoFiles(join(config.dataDir, 'photos')),
    sendCode: createCodeSender(config, print),
    limits: createRateLimits(),
    live: createLive(),
    async close() {
      await db.destroy();
      folder.close();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openServices>>} Services */
