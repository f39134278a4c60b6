import { isTown } from './cityData.js';
import { placesNamed } from './cityIndex.js';
import { foldName } from './foldName.js';
import { readQualifiers } from './qualifiers.js';

const MOST_RESULTS = 10;
const MOST_WORDS = 8;
/** Of the places whose names only begin with what was typed, just the largest are looked at. */
const MOST_CONSIDERED = 200;
/** Below this, a place's other names are too little known to count against another's usual one. */
const FAMOUS_POPULATION = 100_000;
/** The files give 0 where they do not know, as for many districts. Those still come before hamlets. */
const UNKNOWN_POPULATION = 1_000;

/** @param {string} text Postcodes and house numbers say nothing that the files could use. */
const wordsOf = (text) =>
  foldName(text)
    .split(' ')
    .filter((word) => word && !/\d/.test(word));

/**
 * Every place that the query could mean, with any number of its first words as the name.
 * @param {string} query "city", or "city, region, country"; the commas may be left out.
 */
function findFits(query) {
  const [first = [], ...parts] = query
    .split(/[,，、،]/)
    .map(wordsOf)
    .filter((words) => words.length > 0);

  return first.slice(0, MOST_WORDS).flatMap((_, last) => {
    const typed = first.slice(0, last + 1).join(' ');
    const judge = readQualifiers([...first.slice(last + 1), ...parts.flat()].slice(0, MOST_WORDS));
    // Only the last word before a comma may be unfinished.
    const start = last === first.length - 1 && typed.length > 1 ? typed : `${typed} `;
    return [...placesNamed(`${typed}\t`, Infinity), ...placesNamed(start, MOST_CONSIDERED)].map(
      ({ name, isAlias, city }) => ({ city, isAlias, isWhole: name === typed, ...judge(city) }),
    );
  });
}

/**
 * How likely it is that this is the place meant. "Roma" is Rome before it is Roma, Queensland.
 * @param {ReturnType<typeof findFits>[number]} fit
 */
const weight = ({ city, isWhole, isAlias, isGuess }) =>
  (((city.population || UNKNOWN_POPULATION) + 500) * (isWhole ? 1000 : 1)) /
  (isAlias ? 4 : 1) /
  (isGuess ? 100 : 1);

/**
 * The fits that leave the fewest words unexplained, so an unknown word never discards a good name.
 * @param {string} query
 */
function bestFits(query) {
  const fits = findFits(query);
  const fewest = Math.min(...fits.map(({ unexplained }) => unexplained));
  const best = fits
    .filter(({ unexplained }) => unexplained === fewest)
    .sort((a, b) => weight(b) - weight(a));
  const seen = new Set();
  return best.filter(({ city }) => !seen.has(city.id) && seen.add(city.id));
}

/** @param {ReturnType<typeof findFits>} fits */
const results = (fits) => fits.slice(0, MOST_RESULTS).map(({ city }) => city);

/**
 * Best match first, then largest.
 * @param {string} query
 */
export const searchCities = (query) => results(bestFits(query));

/**
 * The place that typed text names, if it names exactly one. Villages do not count against a town.
 * @param {string} query
 */
export function resolveCity(query) {
  const fits = bestFits(query);
  const whole = fits.filter(({ isWhole, unexplained }) => isWhole && unexplained === 0);
  const exact = whole.filter(({ isGuess }) => !isGuess);
  const named = exact.length > 0 ? exact : whole;
  const known = named.filter(({ city, isAlias }) =>
    isAlias ? city.population >= FAMOUS_POPULATION : isTown(city),
  );
  const meant = known.length > 0 ? known : named;
  return { city: meant.length === 1 ? meant[0].city : undefined, candidates: results(fits) };
}
