import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { mergeList } from './merge.js';

const LETTERS = [...'abcdefg'];
const list = fc.shuffledSubarray(LETTERS);
const holds = (check) =>
  fc.assert(fc.property(list, list, list, check), { seed: 7, numRuns: 2000 });
const merged = (...lists) => mergeList(...lists.map((letters) => [...letters])).join('');

test('whatever either side added is kept, and whatever either removed is gone', () => {
  holds((before, mine, theirs) => {
    const expected = LETTERS.filter((item) =>
      before.includes(item)
        ? mine.includes(item) && theirs.includes(item)
        : mine.includes(item) || theirs.includes(item),
    );
    assert.deepEqual(mergeList(before, mine, theirs).sort(), expected);
  });
});

test('if only one side changed a list, it is exactly theirs', () => {
  holds((before, changed) => {
    assert.deepEqual(mergeList(before, changed, before), changed);
    assert.deepEqual(mergeList(before, before, changed), changed);
  });
});

test('making the same change twice makes it once', () => {
  holds((before, mine, theirs) => {
    const once = mergeList(before, mine, theirs);
    assert.deepEqual(mergeList(before, mine, once), once);
  });
});

test('the order is that of whoever changed it, and mine if both did', () => {
  assert.equal(merged('abc', 'cab', 'abcd'), 'cabd');
  assert.equal(merged('abc', 'abcd', 'cba'), 'cbad');
  assert.equal(merged('abc', 'bac', 'cba'), 'bac');
});

test('each prompt keeps the answer of whoever rewrote it, even if the other removed it', () => {
  const prompts = (answers) => Object.entries(answers).map(([code, answer]) => ({ code, answer }));
  assert.deepEqual(
    mergeList(
      prompts({ cake: 'old', home: 'old', comfort: 'old' }),
      prompts({ cake: 'mine', home: 'old', comfort: 'mine' }),
      prompts({ cake: 'old', home: 'theirs' }),
    ),
    prompts({ cake: 'mine', home: 'theirs', comfort: 'mine' }),
  );
});
