import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { storedPlan } from '../light/testing/plans.js';
import { completeRecipe } from '../recipe/index.js';
import { mergeRecords, recipeKey } from './index.js';
import { mergeLines, mergeSets } from './mergeLists.js';

const RECIPE = { id: 'r', tags: ['a'], photoIds: [], favourite: false, ...completeRecipe({ name: 'Quay' }) };
const mergeRecipe = (ours, theirs, base = RECIPE) =>
  mergeRecords('recipe', base, { ...base, ...ours }, { ...base, ...theirs });

// "Bridge*" is a ticked line.
const lines = (...texts) => texts.map((text) => ({ text: text.replace('*', ''), done: text.endsWith('*') }));

test('changes to different fields merge, known or not', () => {
  assert.deepEqual(mergeRecipe({ favourite: true, tags: ['a', 'b'], stars: 3 }, { clarity: 2, tags: ['c'] }), {
    ...RECIPE,
    favourite: true,
    clarity: 2,
    tags: ['c', 'b'],
    stars: 3,
  });
});

test('the same field changed in two ways is a clash, and so is a sum that no form would save', () => {
  assert.equal(mergeRecipe({ clarity: 1 }, { clarity: 2 }), null);
  assert.equal(mergeRecipe({ photoIds: [...'abcd'] }, { photoIds: [...'efg'] }), null);
  assert.equal(mergeRecipe({ monoWC: 3 }, { baseSim: 'provia' }, { ...RECIPE, baseSim: 'acros' }), null);
});

test('with no common version, only what differs in a setting or a text clashes', () => {
  assert.deepEqual(mergeRecords('recipe', undefined, { ...RECIPE, favourite: true }, { ...RECIPE, tags: ['b'] }), {
    ...RECIPE,
    favourite: true,
    tags: ['b', 'a'],
  });
  assert.equal(mergeRecords('recipe', undefined, RECIPE, { ...RECIPE, shadow: 1 }), null);
});

test('a palette merges position by position', () => {
  const palette = (...slots) => ({ id: 'p', name: 'Trip', slots: [...slots, null, null, null, null, null] });
  assert.deepEqual(
    mergeRecords('palette', palette('a', null), palette('b', null), palette('a', 'c')),
    palette('b', 'c'),
  );
  assert.equal(mergeRecords('palette', palette('a', null), palette('b', null), palette('c', null)), null);
});

for (const [what, base, ours, theirs, expected] of [
  ['ticks on different lines', ['Bridge', 'Gulls'], ['Bridge*', 'Gulls'], ['Bridge', 'Gulls*'], ['Bridge*', 'Gulls*']],
  [
    'a tick and an insertion',
    ['Bridge', 'Gulls'],
    ['Bridge', 'Gulls*'],
    ['Mist', 'Bridge', 'Gulls'],
    ['Mist', 'Bridge', 'Gulls*'],
  ],
  ['a tick and a mended typo', ['Brigde at dawn'], ['Brigde at dawn*'], ['Bridge at dawn'], ['Bridge at dawn*']],
  ['a tick and a line put in its place', ['Tripod'], ['Tripod*'], ['Flash'], ['Tripod*', 'Flash']],
  ['a deletion and a move', ['A', 'B', 'C'], ['C', 'A', 'B'], ['A', 'C'], ['C', 'A']],
  [
    'repeated lines',
    ['Battery', 'Battery'],
    ['Battery*', 'Battery'],
    ['Battery', 'Battery*'],
    ['Battery*', 'Battery*'],
  ],
]) {
  test(`a plan merges ${what}`, () => {
    const [before, a, b] = [base, ours, theirs].map((texts) => storedPlan({ shots: lines(...texts) }));
    assert.deepEqual(mergeRecords('plan', before, a, b).shots, lines(...expected));
  });
}

test('a list merge keeps every addition and removal, and takes the changed side when only one changed', () => {
  const anyList = fc.shuffledSubarray([...'abcdefg']);
  const property = fc.property(anyList, anyList, anyList, (base, ours, theirs) => {
    const expected = [...'abcdefg'].filter((member) =>
      base.includes(member) ? ours.includes(member) && theirs.includes(member) : [...ours, ...theirs].includes(member),
    );
    assert.deepEqual(mergeSets(base, ours, theirs).sort(), expected);
    assert.deepEqual(
      mergeLines(lines(...base), lines(...ours), lines(...theirs)),
      lines(...mergeSets(base, ours, theirs)),
    );
    assert.deepEqual(mergeSets(base, base, theirs), theirs);
    assert.deepEqual(mergeSets(base, ours, base), ours);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a setting that does not apply does not make another recipe', () => {
  assert.equal(recipeKey(RECIPE), recipeKey({ ...RECIPE, grainSize: 'large', tags: [] }));
  assert.notEqual(recipeKey(RECIPE), recipeKey({ ...RECIPE, maker: 'Someone' }));
});
