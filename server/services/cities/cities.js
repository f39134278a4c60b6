import { foldName } from './cityData.js';
import { cityAt, namesStarting } from './cityIndex.js';

/** @import { CityRecord } from './cityData.js' */

const MOST_RESULTS = 10;

/** @type {Record<string, string[]>} */
const COUNTRY_NICKNAMES = {
  US: ['usa', 'united states of america'],
  GB: ['uk', 'great britain'],
  AE: ['uae'],
  CZ: ['czech republic'],
  TR: ['turkey'],
};

/** @type {Map<string, string[]>} */
const areaCache = new Map();

/**
 * What people call the region and country that a city is in.
 * @param {CityRecord} city
 */
function areaNames({ region, regionCode, country, countryCode }) {
  const key = `${countryCode}.${regionCode}`;
  const names =
    areaCache.get(key) ??
    [region, regionCode, country, countryCode, ...(COUNTRY_NICKNAMES[countryCode] ?? [])].map(
      foldName,
    );
  areaCache.set(key, names);
  return names;
}

/**
 * A whole name ranks the same in any language: "Roma" is Rome before it is Roma, Queensland.
 * @param {{isWhole: boolean, isAlias: boolean}} name
 */
const rank = ({ isWhole, isAlias }) => (isWhole ? 0 : 1 + Number(isAlias));

/**
 * @param {string} name
 * @param {string[]} areas Each must begin a name of the city's region or country.
 */
function findFits(name, areas) {
  /** @type {Map<number, {city: CityRecord, isWhole: boolean}>} */
  const fits = new Map();
  for (const { offset, isWhole } of namesStarting(name).sort((a, b) => rank(a) - rank(b))) {
    if (fits.size === MOST_RESULTS) break;
    const city = cityAt(offset);
    const isInArea = areas.every((area) => areaNames(city).some((full) => full.startsWith(area)));
    if (isInArea && !fits.has(offset)) fits.set(offset, { city, isWhole });
  }
  return [...fits.values()];
}

/** @param {string} query "city", or "city, region or country"; the comma may be left out. */
function interpret(query) {
  const [name = '', ...areas] = query
    .split(/[,，、]/)
    .map(foldName)
    .filter(Boolean);
  const words = name.split(' ');
  for (let length = words.length; length > 0; length--) {
    const rest = length < words.length ? [words.slice(length).join(' ')] : [];
    const fits = findFits(words.slice(0, length).join(' '), [...rest, ...areas]);
    if (fits.length > 0) return fits;
  }
  return [];
}

/**
 * Best match first, then largest.
 * @param {string} query
 */
export const searchCities = (query) => interpret(query).map(({ city }) => city);

/**
 * The city that typed text names, if it names exactly one.
 * @param {string} query
 */
export function resolveCity(query) {
  const fits = interpret(query);
  const named = fits.filter(({ isWhole }) => isWhole);
  return {
    city: named.length === 1 ? named[0].city : undefined,
    candidates: fits.map(({ city }) => city),
  };
}
