import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { plainCode } from './digits.js';
import { LIMITS } from './limits.js';
import { text } from './schemas/fields.js';
import { profileInput } from './schemas/profile.js';
import { tidyName, tidyText } from './text.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });
const madeOf = (units, lengths) => fc.string({ unit: fc.constantFrom(...units), ...lengths });

const BLANKS = [
  ...'\u3164\u200b\u115f\u1160\uffa0\u2800\u2060\u00ad\u034f\ufe0f\u180e\u{e0020} \u3000',
];
const CONTROLS = [...'\u061c\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069'];
const MARKS = [...'\u0301\u0336\u0489\u0e49\u20dd\u1dc4'];

const { displayName, pronouns, bio } = profileInput(() => new Date()).shape;
const message = text(LIMITS.message);

test('text is measured in code points, after trimming', () => {
  const schema = text({ min: 2, max: 5 });
  holds(madeOf(['a', 'é', '王', '🍰', 'e\u0301'], { maxLength: 7 }), (typed) => {
    const fits = [...typed].length >= 2 && [...typed].length <= 5;
    assert.equal(schema.safeParse(` ${typed}\n`).data, fits ? typed : undefined);
  });
});

test('a name or message needs something visible, and optional text without it is empty', () => {
  holds(madeOf([...BLANKS, ...CONTROLS], { maxLength: 20 }), (blank) => {
    assert.equal(displayName.safeParse(blank).success, false);
    assert.equal(message.safeParse(blank).success, false);
    assert.equal(message.safeParse(`${blank}.`).success, true);
    assert.deepEqual([bio.parse(blank), pronouns.parse(blank)], ['', '']);
  });
  assert.match(displayName.safeParse('\u3164\u3164').error.issues[0].message, /can see/);
});

test('real writing and emoji are kept as they are', () => {
  const samples = ['Nguyễn'.normalize('NFD'), 'בְּרֵאשִׁ֖ית', 'မြွှို့', 'བསྒྲུབས', 'น้ำผึ้ง', 'क्\u200dष'];
  for (const typed of [...samples, 'علی\u200cرضا', '👩🏽‍🤝‍👩🏻', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '1️⃣', '❤️']) {
    assert.deepEqual([displayName.parse(typed), message.parse(typed)], [typed, typed]);
  }
  assert.equal(message.parse('שלום!\u200f\nHow are you?'), 'שלום!\u200f\nHow are you?');
});

test('no letter keeps more than five marks, whatever joins them', () => {
  holds(madeOf([...MARKS, '\u200d', '\u200e'], { maxLength: 60, size: 'max' }), (pile) => {
    const count = (value) => [...value].filter((point) => MARKS.includes(point)).length;
    const kept = message.parse(`a${pile}b`);
    assert.equal(count(kept), Math.min(5, count(pile)));
    assert.match(kept, /^a.*b$/u);
  });
});

test('a name loses its direction controls and nothing else', () => {
  const controls = madeOf(CONTROLS, { maxLength: 4 });
  holds(controls, controls, controls, (before, within, after) => {
    assert.equal(displayName.parse(`${before} Sa${within}m${after}`), 'Sam');
  });
});

test('tidying twice changes nothing more', () => {
  const typed = madeOf(['a', '\n', ...BLANKS, ...CONTROLS, ...MARKS], {
    maxLength: 40,
    size: 'max',
  });
  holds(typed, fc.constantFrom(tidyText, tidyName), (value, tidy) => {
    assert.equal(tidy(tidy(value)), tidy(value));
  });
});

test('a code is read in the digits of every script, however it is grouped or pasted', () => {
  const systems = Intl.supportedValuesOf('numberingSystem')
    .filter((name) => name !== 'hanidec')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem }));
  const noise = madeOf([...'\u200b\u200e\u2066\ufeff\u3164\u00a0 -–\n'], { maxLength: 2 });
  const digit = fc.tuple(fc.nat(9), fc.constantFrom(...systems), noise);
  holds(fc.array(digit, { minLength: 6, maxLength: 6 }), (digits) => {
    const typed = digits.map(([value, system, after]) => system.format(value) + after).join('');
    assert.equal(plainCode(typed), digits.map(([value]) => value).join(''));
  });
  assert.equal(plainCode('१२३ ४५६\u200b'), '123456');
});
