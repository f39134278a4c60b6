// An extract of GeoNames (https://www.geonames.org, CC BY 4.0), written by scripts/build-cities.js.

/** A line for each place, largest first. */
export const PLACES_FILE = new URL('places.tsv.br', import.meta.url);
/** A line for each folded name, sorted: the name, its place's line, and a mark if it is not the usual one. */
export const NAMES_FILE = new URL('names.tsv.br', import.meta.url);

const TOWN_POPULATION = 5_000;

const countries = new Intl.DisplayNames('en', { type: 'region' });
/** @type {Record<string, string>} */
const countryNames = {};

/**
 * What a client is told of a place. `within` tells it from namesakes in the same region.
 * @param {{id: string, name: string, within: string, region: string, countryCode: string}} city
 */
export const describeCity = ({ id, name, within, region, countryCode }) => ({
  id,
  name,
  region: [...new Set([within, region])].filter(Boolean).join(', '),
  country: (countryNames[countryCode] ??= countries.of(countryCode) ?? countryCode),
});

/** @param {string} line */
export function parseCity(line) {
  const [id, name, within, region, regionCode, countryCode, lat, lng, people] = line.split('\t');
  return {
    ...{ id, name, within, region, regionCode, countryCode },
    lat: Number(lat),
    lng: Number(lng),
    population: Number(people),
  };
}

/** @typedef {ReturnType<typeof parseCity>} CityRecord */

/** @param {CityRecord} city */
export const isTown = ({ population }) => population >= TOWN_POPULATION;
