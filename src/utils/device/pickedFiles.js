// The picker leaves its files wherever it made them. Here they are gathered, so they can be erased.
import { Directory, File, Paths } from 'expo-file-system';

/** On Android it also keeps a copy of each original, GPS tags and all, under this name. */
const ORIGINALS_PREFIX = 'rn_image_picker_lib_temp_';

const folder = () => new Directory(Paths.cache, 'picked');

/** @param {File | Directory} entry */
export const erase = (entry) => void (entry.exists && entry.delete());

/** @param {string} uri */
export function gather(uri) {
  const file = new File(uri);
  folder().create({ idempotent: true });
  file.moveSync(folder());
  return file;
}

export const clearOriginals = () =>
  Paths.cache
    .list()
    .filter(({ name }) => name.startsWith(ORIGINALS_PREFIX))
    .forEach(erase);

export function clearPickedFiles() {
  clearOriginals();
  erase(folder());
}
