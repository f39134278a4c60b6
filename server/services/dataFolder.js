import { chmodSync, closeSync, existsSync, mkdirSync, openSync, statSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { StartupError, codeOf } from '../errors.js';

const STICKY = 0o1000;
const SPARE_BYTES = 64 * 1024 * 1024;

export class FolderInUse extends StartupError {}

/**
 * Shuts other users out. A folder that is everybody's, like /tmp, or somebody else's, like a
 * container's volume, is left as it is: what we keep in it is closed as well.
 * @param {string} path
 */
function makePrivate(path) {
  const { uid, mode } = statSync(path);
  if (uid === process.getuid?.() && !(mode & STICKY)) chmodSync(path, mode & 0o700);
}

/**
 * Claims the data folder. Two processes on one embedded database would silently lose rows, so only
 * those on PostgreSQL share it. The kernel holds the lock: a crash frees it, and a pause does not.
 * @param {Pick<import('../config.js').Config, 'dataDir' | 'databaseUrl'>} config
 * @returns {() => void} Gives it up.
 */
export function claimDataFolder({ dataDir, databaseUrl }) {
  let lock;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // Windows refuses to lock a file that is open only for appending.
    lock = openSync(join(dataDir, 'server.lock'), 'a+', 0o600);
    const paths = ['', 'database', 'photos', 'secret.key'].map((name) => join(dataDir, name));
    paths.filter((path) => existsSync(path)).forEach(makePrivate);
  } catch (error) {
    throw new StartupError(`DATA_DIR ${dataDir} cannot be written to (${codeOf(error)}).`);
  }
  if (tryLock(lock, { shared: Boolean(databaseUrl) })) return () => closeSync(lock);
  closeSync(lock);
  throw new FolderInUse(
    `Another server is already using DATA_DIR ${dataDir}. Stop it, or choose another folder.`,
  );
}

/**
 * Throws when a disk is nearly full. What is left is for the database, which halts without any.
 * @param {string} folder
 * @returns {Promise<number>} The bytes that are free.
 */
export async function requireRoom(folder) {
  const { bavail, blocks, bsize } = await statfs(folder);
  const free = bavail * bsize;
  if (free >= Math.min(SPARE_BYTES, (blocks * bsize) / 20)) return free;
  throw Object.assign(new Error(`The disk of ${folder} is full.`), { code: 'ENOSPC' });
}
