// The cities are held as a few long strings. As half a million objects they would lengthen every
// full garbage collection, and that shows in chat's slowest deliveries.
import { foldName, parseCity, readCityText } from './cityData.js';

/** @type {ReturnType<typeof buildIndex> | undefined} */
let loaded;
const index = () => (loaded ??= buildIndex());

function buildIndex() {
  const text = `\n${readCityText()}\n`;
  /** @type {Map<string, string[]>} */
  const groups = new Map();
  for (const { 0: line, index: offset } of text.matchAll(/[^\n]+/g)) {
    const { name, aliases } = parseCity(line);
    [foldName(name), ...aliases].forEach((known, position) => {
      const start = known.slice(0, 2);
      if (!groups.has(start)) groups.set(start, []);
      groups.get(start)?.push(`\n${known}\t${position}\t${offset}`);
    });
  }
  return {
    text,
    namesByStart: new Map([...groups].map(([start, names]) => [start, names.join('')])),
  };
}

/** Reads the list now, so that no member's first search waits for it. */
export const loadCities = () => void index();

/**
 * Every name that starts this way, largest city first.
 * @param {string} start Folded, so it holds nothing that is special in a pattern.
 */
export function namesStarting(start) {
  const names = index().namesByStart.get(start.slice(0, 2)) ?? '';
  return Array.from(
    names.matchAll(new RegExp(`\\n${start}(.*)\\t(\\d+)\\t(\\d+)`, 'g')),
    ([, rest, position, offset]) => ({
      isWhole: rest === '',
      isAlias: position !== '0',
      offset: Number(offset),
    }),
  );
}

/** @param {number} offset */
export function cityAt(offset) {
  const { text } = index();
  return parseCity(text.slice(offset, text.indexOf('\n', offset)));
}

/** @param {string} id */
export function cityById(id) {
  const found = /^\d+$/.test(id) ? index().text.indexOf(`\n${id}\t`) : -1;
  return found === -1 ? undefined : cityAt(found + 1);
}
