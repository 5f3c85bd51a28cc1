import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../../testing/arbitraries.js';
import { SETTINGS, applies, completeRecipe, diff, settingsOf } from '../index.js';
import { groupPhotos, isShotWith, shotWithOf } from './groups.js';

const recipeOf = (id, values) => ({ id, ...completeRecipe({ name: id, ...values }) });

function photoOf(recipe, { without = [], ...doubts } = {}) {
  const stated = SETTINGS.filter(({ id }) => applies(id, recipe) && !without.includes(id));
  const values = Object.fromEntries(stated.map(({ id }) => [id, recipe[id]]));
  return { result: { values, uncertain: [], clamped: [], evidence: {}, ...doubts } };
}

const summarise = (groups) => groups.map(({ kind, recipe, photos }) => [kind, recipe?.id, photos.length]);
const QUAY = recipeOf('quay', { baseSim: 'classicChrome', shadow: 2 });

test('photos group under their recipe, its earlier version, the closest one, or none', () => {
  const versions = [{ recipe: QUAY, savedAt: '2027-01-01T00:00:00Z', settings: settingsOf({ ...QUAY, shadow: 3 }) }];
  const shot = [{ baseSim: 'velvia' }, { shadow: 1, color: 2 }, { shadow: 3 }, {}, {}, { baseSim: 'velvia' }];
  const groups = groupPhotos(
    shot.map((change) => photoOf({ ...QUAY, ...change })),
    [recipeOf('other', { baseSim: 'astia' }), QUAY],
    versions,
  );
  assert.deepEqual(summarise(groups), [
    ['same', 'quay', 2],
    ['earlier', 'quay', 1],
    ['close', 'quay', 1],
    ['new', undefined, 2],
  ]);
  assert.deepEqual(groups[2].differences, ['shadow', 'color']);
});

test('a photo is matched exactly when some recipe has its settings, and every photo is in one group', () => {
  const lists = [fc.array(anyRecipe, { maxLength: 6 }), fc.array(anyRecipe, { maxLength: 4 })];
  const property = fc.property(...lists, (kept, others) => {
    const recipes = kept.map((recipe, at) => ({ ...recipe, id: String(at) }));
    const groups = groupPhotos(
      [...kept, ...others, ...kept].map((recipe) => photoOf(recipe)),
      recipes,
    );
    assert.equal(groups.flatMap(({ photos }) => photos).length, 2 * kept.length + others.length);
    for (const { kind, recipe, photos } of groups) {
      const equals = recipes.filter((each) => diff(each, photos[0].result.values).length === 0);
      assert.equal(kind === 'same' ? recipe : undefined, equals[0]);
    }
  });
  fc.assert(property, SEEDED);
});

test('a body with no clarity matches a recipe that has some, but its photo is not marked as shot with it', () => {
  const photo = photoOf(QUAY, { without: ['clarity'] });
  const crisp = recipeOf('crisp', { ...QUAY, clarity: 3 });
  assert.deepEqual(summarise(groupPhotos([photo], [crisp])), [['same', 'crisp', 1]]);
  assert.deepEqual(summarise(groupPhotos([photo], [crisp, QUAY])), [['same', 'quay', 1]]);
  const stored = { shotWith: shotWithOf(photo.result) };
  assert.deepEqual([isShotWith(stored, crisp), isShotWith(stored, QUAY)], [false, true]);
});

test('a value that was clamped or not understood never makes a match', () => {
  const warm = recipeOf('warm', { baseSim: 'acros', monoWC: 9 });
  const photos = [
    photoOf(warm, { clamped: ['monoWC'] }),
    photoOf(QUAY, { without: ['wbMode'], uncertain: ['wbMode'] }),
  ];
  const groups = groupPhotos(photos, [warm, QUAY]);
  assert.deepEqual(
    groups.map(({ kind, differences }) => [kind, differences]),
    [
      ['close', ['monoWC']],
      ['close', ['wbMode']],
    ],
  );
  assert.equal(shotWithOf(photos[0].result), undefined);
});

test('a photo with no record of its settings is not marked, even on a recipe of defaults', () => {
  for (const shotWith of [undefined, null, {}, 'text'])
    assert.equal(isShotWith({ shotWith }, recipeOf('plain')), false);
});
