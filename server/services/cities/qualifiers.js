// The words that follow a place's name: its region, its country, or a city that it is part of.
import { distanceKm } from '../../../src/utils/rules/distance.js';
import { placesNamed } from './cityIndex.js';
import { foldName } from './foldName.js';

/** @import { CityRecord } from './cityData.js' */

const PART_OF = { km: 40, population: 100_000 };
const LONGEST_ABBREVIATION = 3;
const LONGEST_PHRASE = 4;
const WIDELY_SPOKEN = ['en', 'ar', 'de', 'es', 'fr', 'it', 'ja', 'ko', 'nl', 'pt', 'ru', 'zh'];

/** @type {Record<string, string[]>} */
const COUNTRY_NICKNAMES = {
  US: ['usa', 'america', 'united states of america'],
  GB: ['uk', 'britain', 'great britain'],
  AE: ['uae'],
  CZ: ['czech republic'],
  NL: ['holland', 'the netherlands'],
  TR: ['turkey'],
};

/** @type {Record<string, string[]>} */
const countryCache = {};

/** @param {string} code */
function namesOfCountry(code) {
  const { language } = new Intl.Locale(`und-${code}`).maximize();
  const names = [...WIDELY_SPOKEN, language].map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region' }).of(code) ?? code,
  );
  return [...new Set([...names, code, ...(COUNTRY_NICKNAMES[code] ?? [])].map(foldName))];
}

/** @type {Record<string, string>} */
const regionCache = {};

/**
 * "nsw" abbreviates "new south wales", and "qld" "queensland".
 * @param {string} short
 * @param {string} full
 */
function abbreviates(short, full) {
  if (short.length > LONGEST_ABBREVIATION || short[0] !== full[0]) return false;
  let at = 0;
  return [...short].every((letter) => (at = full.indexOf(letter, at) + 1) > 0);
}

/**
 * Makes a function that says how well these words describe a place.
 * @param {string[]} words Folded.
 */
export function readQualifiers(words) {
  /** @type {Map<string, CityRecord | undefined>} */
  const cities = new Map();
  const phrasesFrom = words.map((_, from) =>
    words
      .slice(from, from + LONGEST_PHRASE)
      .map((_word, last, run) => run.slice(0, last + 1).join(' ')),
  );

  /**
   * @param {string} phrase
   * @param {CityRecord} city
   */
  function isPartOf(phrase, city) {
    if (!cities.has(phrase)) cities.set(phrase, placesNamed(`${phrase}\t`, 1)[0]?.city);
    const named = cities.get(phrase);
    return named && named.population >= PART_OF.population && distanceKm(named, city) <= PART_OF.km;
  }

  /** @param {CityRecord} city */
  return function judge(city) {
    const verdict = { unexplained: 0, isGuess: false };
    if (words.length === 0) return verdict;
    const { region, regionCode, countryCode, within } = city;
    const foldedRegion = (regionCache[region] ??= foldName(region));
    const areas = [
      foldedRegion,
      regionCode.toLowerCase(),
      within && foldName(within),
      ...(countryCache[countryCode] ??= namesOfCountry(countryCode)),
    ];
    /** @param {string} phrase */
    const isExact = (phrase) => areas.includes(phrase) || isPartOf(phrase, city);
    /** @param {string} phrase */
    const isLikely = (phrase) =>
      areas.some((area) => area.startsWith(phrase)) ||
      foldedRegion.endsWith(` ${phrase}`) ||
      abbreviates(phrase, foldedRegion);

    for (let from = 0; from < words.length;) {
      const phrases = phrasesFrom[from];
      const last = phrases.findLastIndex((phrase) => isExact(phrase) || isLikely(phrase));
      if (last === -1) verdict.unexplained++;
      else verdict.isGuess ||= !isExact(phrases[last]);
      from += Math.max(last, 0) + 1;
    }
    return verdict;
  };
}
