import { NAMES_FILE, PLACES_FILE, parseCity } from './cityData.js';
import { openLineFile } from './lineFile.js';

/** @type {Record<'places' | 'names', ReturnType<typeof openLineFile>> | undefined} */
let opened;
const files = () =>
  (opened ??= { places: openLineFile(PLACES_FILE), names: openLineFile(NAMES_FILE) });

/**
 * The largest places with a name that starts this way.
 * @param {string} start Folded. A tab at its end asks for that whole name.
 * @param {number} most
 */
export function placesNamed(start, most) {
  const { names, places } = files();
  const lines = names.slice(
    names.firstWhere((line) => line >= start),
    names.firstWhere((line) => line > start && !line.startsWith(start)),
  );
  return lines
    .map((line) => line.split('\t'))
    .map(([name, number, mark]) => ({ name, number: Number(number), isAlias: Boolean(mark) }))
    .sort((a, b) => a.number - b.number)
    .slice(0, most)
    .map(({ number, ...known }) => ({ ...known, city: parseCity(places.at(number)) }));
}

/** @param {string} id */
export function cityById(id) {
  const line = /^\d+$/.test(id) ? files().places.lineStarting(`${id}\t`) : undefined;
  return line === undefined ? undefined : parseCity(line);
}
