import { existsSync, statSync } from 'node:fs';
import { connectDatabase, databaseOn } from '../services/database/database.js';
import { openRelay } from '../services/database/relay.js';
import { FolderInUse, claimDataFolder } from '../services/dataFolder.js';

/** @import { Config } from '../config.js' */

/**
 * The server could not write to the files and folders that root made among its own.
 * @param {Config} config
 */
export function refuseRoot({ dataDir }) {
  if (process.getuid?.() === 0 && existsSync(dataDir) && statSync(dataDir).uid !== 0)
    throw new Error(`Run this as the user who owns ${dataDir}, and not as root.`);
}

/**
 * Opens the database as it is, with no server running on the embedded one. The folder stays claimed
 * until the command ends.
 * @param {Config} config
 */
export function openDirectly(config) {
  claimDataFolder(config);
  return connectDatabase(config);
}

/**
 * Reaches the database as it is, whether or not a server is running.
 * @param {Config} config
 */
export async function reachDatabase(config) {
  try {
    return await openDirectly(config);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return config.databaseUrl ? connectDatabase(config) : databaseOn(openRelay(config.dataDir));
  }
}
