import { join } from 'node:path';
import { createLog } from '../http/logging.js';
import { createPaging } from './cursors.js';
import { openDatabase } from './database/database.js';
import { openDataFolder } from './dataFolder.js';
import { createLive } from './live.js';
import { createMail } from './mail.js';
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
  /** With PORT 0, the port is known only once the server listens. */
  const listening = { port: config.port };
  const hmac = { name: 'HMAC', hash: 'SHA-256' };

  return {
    config,
    clock,
    print,
    log: createLog(print),
    listening,
    /** The address that members use, if it is known. */
    publicUrl: () =>
      config.publicUrl ?? (config.smtpUrl ? undefined : `http://localhost:${listening.port}`),
    db,
    codeKey: keys.signInCode,
    accessTokens: {
      key: await crypto.subtle.importKey('raw', keys.accessToken, hmac, false, ['sign', 'verify']),
      seconds: accessTokenSeconds,
    },
    readPage: createPaging(keys.cursor),
    photoFiles: createPhotoFiles(join(config.dataDir, 'photos')),
    mail: createMail(config, print),
    limits: createRateLimits({ config, db, clock, key: keys.signInCode }),
    live: createLive(),
    async close() {
      await db.destroy();
      folder.close();
    },
  };
}

/** @typedef {Awaited<ReturnType<typeof openServices>>} Services */
