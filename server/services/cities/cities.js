import { foldName, readCities } from './cityData.js';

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

/** How well a query fits a city, best first. */
const FIT = { name: 0, alias: 1, nameStart: 2, aliasStart: 3 };

/** @typedef {{name: string, isAlias: boolean, city: CityRecord}} Entry */

/** @type {ReturnType<typeof buildIndex> | undefined} */
let loaded;
const index = () => (loaded ??= buildIndex());

function buildIndex() {
  const cities = readCities();
  /** @type {Map<string, Entry[]>} */
  const byStart = new Map();
  for (const city of cities) {
    [foldName(city.name), ...city.aliases].forEach((name, position) => {
      const start = name.slice(0, 2);
      if (!byStart.has(start)) byStart.set(start, []);
      byStart.get(start)?.push({ name, isAlias: position > 0, city });
    });
  }
  return { byId: new Map(cities.map((city) => [city.id, city])), byStart };
}

/** Reads the list now, so that no member's first search waits for it. */
export const loadCities = () => void index();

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
 * @param {string} name
 * @param {string[]} areas Each must begin a name of the city's region or country.
 */
function findFits(name, areas) {
  /** @type {Map<CityRecord, number>} */
  const fits = new Map();
  for (const { name: known, isAlias, city } of index().byStart.get(name.slice(0, 2)) ?? []) {
    if (!known.startsWith(name)) continue;
    if (!areas.every((area) => areaNames(city).some((full) => full.startsWith(area)))) continue;
    const fit = (known === name ? FIT.name : FIT.nameStart) + Number(isAlias);
    fits.set(city, Math.min(fit, fits.get(city) ?? fit));
  }
  return [...fits]
    .map(([city, fit]) => ({ city, fit }))
    .sort((a, b) => rank(a) - rank(b) || b.city.population - a.city.population);
}

/**
 * A whole name ranks the same in any language: "Roma" is Rome before it is Roma, Queensland.
 * @param {{fit: number}} found
 */
const rank = ({ fit }) => Math.max(fit, FIT.alias);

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

/** @param {{city: CityRecord}[]} fits */
const best = (fits) => fits.slice(0, MOST_RESULTS).map(({ city }) => city);

/**
 * Best match first, then largest.
 * @param {string} query
 */
export const searchCities = (query) => best(interpret(query));

/**
 * The city that typed text names, if it names exactly one.
 * @param {string} query
 */
export function resolveCity(query) {
  const fits = interpret(query);
  const named = fits.filter(({ fit }) => fit <= FIT.alias);
  return { city: named.length === 1 ? named[0].city : undefined, candidates: best(fits) };
}

/** @param {string} id */
export const cityById = (id) => index().byId.get(id);
