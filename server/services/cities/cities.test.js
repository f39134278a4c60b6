import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cityLabel } from '../../../src/utils/rules/cityLabel.js';
import { resolveCity, searchCities } from './cities.js';
import { NAMES_FILE, PLACES_FILE, describeCity, parseCity } from './cityData.js';
import { cityById } from './cityIndex.js';
import { openLineFile } from './lineFile.js';

const labelOf = (city) => city && cityLabel(describeCity(city));

test('a place is found first, however people write it', () => {
  const expected = {
    'Sydney NSW': 'Sydney, New South Wales, Australia',
    'Sydney, Nova Scotia': 'Sydney, Nova Scotia, Canada',
    'Brisbane QLD 4000': 'Brisbane, Queensland, Australia',
    'Perth WA': 'Perth, Western Australia, Australia',
    'Berlin, Deutschland': /^Berlin, .*Germany$/,
    '10115 Berlin': /^Berlin, .*Germany$/,
    'Köln NRW': /^Köln, North Rhine-Westphalia/,
    'Seattle, WA 98101': 'Seattle, Washington, United States',
    'Portland, ME': 'Portland, Maine, United States',
    'springfield ma': 'Springfield, Massachusetts, United States',
    'Washington, D.C.': /^Washington, District of Columbia/,
    'Victoria BC': 'Victoria, British Columbia, Canada',
    'Ft Worth': 'Fort Worth, Texas, United States',
    'San Fran': 'San Francisco, California, United States',
    Lond: 'London, England, United Kingdom',
    Marfa: 'Marfa, Texas, United States',
    Ναύπλιο: /^Náfplio, .*Greece$/,
    Geneva: /Switzerland$/,
    'Halle (Saale)': /^Halle.*Germany$/,
    Shibuya: /Tokyo, Japan$/,
    Hackney: /^Hackney, .*England/,
    Roma: 'Rome, Lazio, Italy',
    'Москва, Россия': /^Moscow, /,
    'Scarborough, Ontario': /^Scarborough.*, Ontario, Canada$/,
    'Scarborough Toronto': /^Scarborough.*, Ontario, Canada$/,
    'Kreuzberg, Berlin': /^Kreuzberg, .*Berlin, Germany$/,
    'Camden, London': /^Camden Town, England/,
    'Manchester M1 1AE': 'Manchester, England, United Kingdom',
    'Munich, Oberbayern': 'Munich, Bavaria, Germany',
    'Lyon Rhône': /^Lyon, .*France$/,
    Hanoi: 'Hanoi, Vietnam',
  };
  for (const [query, label] of Object.entries(expected)) {
    const found = labelOf(searchCities(query)[0]) ?? 'nothing';
    if (label instanceof RegExp) assert.match(found, label, query);
    else assert.equal(found, label, query);
  }
});

test('typed text is taken as a place only if every word fits just one', () => {
  assert.equal(labelOf(resolveCity('Marfa TX').city), 'Marfa, Texas, United States');
  for (const query of ['Springfield', 'Munich, Narnia', 'Scarborough, Ontario']) {
    const { city, candidates } = resolveCity(query);
    assert.deepEqual([city, candidates.length > 0], [undefined, true], query);
  }
});

test('no two places on offer read the same, and each is found by its id', () => {
  const [names, places] = [NAMES_FILE, PLACES_FILE].map(openLineFile);
  const lines = names.slice(
    0,
    names.firstWhere(() => false),
  );
  const offered = [...new Set(lines.map((line) => Number(line.split('\t')[1])))];
  const labels = offered.map((number) => labelOf(parseCity(places.at(number))));
  assert.equal(new Set(labels).size, labels.length);

  for (const city of [0, 1, 150_000].map((number) => parseCity(places.at(number))))
    assert.deepEqual(cityById(city.id), city);
});
