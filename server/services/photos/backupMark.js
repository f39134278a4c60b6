// A backup copies the rows first and the photos after. Its mark asks the servers to put off removing
// files meanwhile. It names the time at which it lapses, so one that a crash left does no harm.

/** @import { PhotoFiles } from './photoFiles.js' */

const START = 'backup-until-';
const RENEW_MS = 60_000;

/**
 * @param {PhotoFiles} photoFiles
 * @returns {Promise<() => Promise<unknown>>} Takes the mark away.
 */
export async function markBackup({ marks }) {
  /** @type {string[]} */
  const names = [];
  function renew() {
    const name = START + (Date.now() + 5 * RENEW_MS);
    names.push(name);
    // A store that is full or read-only is still worth backing up.
    return marks.add(name).catch(() => {});
  }
  await renew();
  const timer = setInterval(renew, RENEW_MS);
  return () => {
    clearInterval(timer);
    return Promise.allSettled(names.map(marks.remove));
  };
}

/** @param {PhotoFiles} photoFiles */
export async function isBackupRunning({ marks }) {
  const names = await marks.startingWith(START);
  const lapsed = names.filter((name) => Number(name.replace(START, '')) < Date.now());
  await Promise.all(lapsed.map(marks.remove));
  return names.length > lapsed.length;
}
