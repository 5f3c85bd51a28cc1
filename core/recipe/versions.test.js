import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import {
  MAX_VERSIONS,
  completeRecipe,
  describeChanges,
  isValidHistory,
  mergeHistories,
  versionsOf,
  withVersion,
} from './index.js';

const savedOn = (day, values) => ({
  ...completeRecipe({ name: 'Harbour', ...values }),
  id: 'a',
  updatedAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
});
const historyOf = (recipes) => recipes.reduce(withVersion, undefined);
const wordingOf = (recipe, history) =>
  versionsOf(recipe, history).map(({ settings, next }) => describeChanges(settings, next).join(', '));

test('versions are listed newest first, each with what changed after it', () => {
  const history = historyOf([savedOn(1, { shadow: 2 }), savedOn(2, { shadow: 3 })]);
  assert.deepEqual(wordingOf(savedOn(3, { shadow: 3, baseSim: 'acros' }), history), [
    'Film simulation Provia → Acros, Mono warm/cool 0, Mono magenta/green 0',
    'Shadow +2 → +3',
  ]);
  assert.deepEqual(versionsOf(savedOn(1), undefined), []);
});

test('settings that two devices both kept, or that a failed save left behind, are not a further version', () => {
  const history = historyOf([savedOn(1, { color: 1 }), savedOn(2, { color: 1 }), savedOn(3, { color: 2 })]);
  assert.deepEqual(wordingOf(savedOn(3, { color: 2 }), history), ['Color +1 → +2']);
});

test('merging loses no version, in any order and however often', () => {
  const anyHistory = fc
    .array(fc.tuple(fc.nat(5), anyRecipe), { minLength: 1 })
    .map((saves) => historyOf(saves.map(([day, values]) => savedOn(day, values))));
  const check = (a, b) => {
    const merged = mergeHistories(a, b);
    assert.ok(isValidHistory(merged));
    assert.deepEqual(mergeHistories(b, a), merged);
    assert.deepEqual(mergeHistories(merged, a), merged);
    for (const version of [...a.versions, ...b.versions]) assert.ok(merged.versions.includes(version));
  };
  fc.assert(fc.property(anyHistory, anyHistory, check), { ...SEEDED, numRuns: 50 });
});

test('a full history keeps its first version and the newest', () => {
  const saves = Array.from({ length: MAX_VERSIONS + 2 }, (_, day) => savedOn(day, { color: day % 2 }));
  const dates = historyOf(saves).versions.map(({ savedAt }) => savedAt);
  assert.deepEqual(
    dates,
    [saves[0], ...saves.slice(3)].map(({ updatedAt }) => updatedAt),
  );
});

test('a history with a bad date or an impossible setting is not valid', () => {
  const [version] = historyOf([savedOn(1)]).versions;
  const bad = [null, { ...version, savedAt: 'soon' }, { ...version, settings: { ...version.settings, clarity: 9 } }];
  for (const entry of bad) assert.equal(isValidHistory({ id: 'a', versions: [entry] }), false);
  assert.equal(isValidHistory({ id: 'a' }), false);
});
