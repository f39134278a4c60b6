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
  const from = names.firstWhere((line) => line >= start);
  const count = names.firstWhere((line) => line > start && !line.startsWith(start)) - from;
  // One number holds a place and its name's line, so that 50,000 of them sort in a few milliseconds.
  const ranked = new Float64Array(count)
    .map((_, at) => names.secondColumn(from + at) * count + at)
    .sort();
  return Array.from(ranked.subarray(0, most), (both) => {
    const [name, number, mark] = names.at(from + (both % count)).split('\t');
    return { name, isAlias: Boolean(mark), city: parseCity(places.at(Number(number))) };
  });
}

/** @param {string} id */
export function cityById(id) {
  const line = /^\d+$/.test(id) ? files().places.lineStarting(`${id}\t`) : undefined;
  return line === undefined ? undefined : parseCity(line);
}
