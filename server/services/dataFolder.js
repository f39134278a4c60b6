import { hkdfSync, randomBytes } from 'node:crypto';
import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartupError, codeOf } from '../errors.js';

/**
 * Claims the data folder for this process. Two servers on one embedded database would silently
 * lose rows. The kernel holds the lock, so a crash frees it and a paused process keeps it.
 * @param {string} folder
 */
export function openDataFolder(folder) {
  let lock;
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    lock = openSync(join(folder, 'server.lock'), 'a');
  } catch (error) {
    throw new StartupError(`DATA_DIR ${folder} cannot be written to (${codeOf(error)}).`);
  }
  if (!tryLock(lock)) {
    closeSync(lock);
    throw new StartupError(
      `Another server is already using DATA_DIR ${folder}. Stop it, or choose another folder.`,
    );
  }
  return { keys: deriveKeys(readSecret(join(folder, 'secret.key'))), close: () => closeSync(lock) };
}

/** @param {string} file */
function readSecret(file) {
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomBytes(32), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  const secret = readFileSync(file);
  if (secret.length < 32)
    throw new StartupError(`${file} is damaged. Delete it to make a new key.`);
  return secret;
}

/** @param {Buffer} secret */
function deriveKeys(secret) {
  /** @param {string} purpose */
  const key = (purpose) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    accessToken: key('access token'),
    signInCode: key('sign-in code'),
    cursor: key('cursor'),
  };
}
