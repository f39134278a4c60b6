import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** An extract of GeoNames (https://www.geonames.org, CC BY 4.0), written by scripts/build-cities.js. */
export const CITIES_FILE = new URL('cities.tsv.gz', import.meta.url);

/**
 * Letters that Unicode does not split into a base letter and an accent.
 * @type {Record<string, string>}
 */
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/**
 * A name without case, accents or punctuation, so that spellings of one place compare equal.
 * @param {string} name
 */
export const foldName = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘ʻ`.]/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bsaint /g, 'st ')
    .trim();

const countries = new Intl.DisplayNames('en', { type: 'region' });
/** @type {Record<string, string>} */
const countryNames = {};

/** @param {string} line */
export function parseCity(line) {
  const [id, name, region, regionCode, countryCode, lat, lng, population, aliases] =
    line.split('\t');
  return {
    id,
    name,
    region,
    regionCode,
    country: (countryNames[countryCode] ??= countries.of(countryCode) ?? countryCode),
    countryCode,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    aliases: aliases ? aliases.split(',') : [],
  };
}

/** A line for each city, largest first. */
export const readCityText = () => gunzipSync(readFileSync(CITIES_FILE)).toString();

export const readCities = () => readCityText().split('\n').map(parseCity);

/** @typedef {ReturnType<typeof parseCity>} CityRecord */
