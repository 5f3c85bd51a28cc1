import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { completeRecipe, lightsOf, searchRecipes } from './index.js';

const recipe = (name, values) => ({ tags: [], ...values, ...completeRecipe({ name, ...values }) });

const RECIPES = [
  recipe('Lamp', { wbMode: 'incandescent', dynamicRange: 'DR400' }),
  recipe('Pier', { wbMode: 'daylight', baseSim: 'acros', notes: 'Good in the rain.\nTry a Café window.' }),
  recipe('Ferry', { wbMode: 'kelvin', wbKelvin: 4300, tags: ['night'], grainStrength: 'strong' }),
  recipe('Night Rain', { dynamicRange: 'DR400', dRangePriority: 'auto' }),
  recipe('東京夜景', { maker: 'Tromsø Lab' }),
];
const search = (query, filter) => searchRecipes(RECIPES, { query, ...filter });
const namesFor = (query, filter) => search(query, filter).recipes.map(({ name }) => name);

test('settings and notes are searched, under the names that photographers use', () => {
  const cases = {
    daylight: ['Pier'],
    DR400: ['Lamp'],
    'dr 400': ['Lamp'],
    '4300K': ['Ferry'],
    grain: ['Ferry'],
    bw: ['Pier'],
    CAFE: ['Pier'],
    tromso: ['東京夜景'],
    夜景: ['東京夜景'],
    zebra: [],
  };
  for (const [query, names] of Object.entries(cases)) assert.deepEqual(namesFor(query), names, query);
  assert.equal(namesFor('tungsten')[0], 'Lamp');
});

test('a film’s name is found however it is spaced, and a simulation is not mistaken for an effect', () => {
  const recipes = [
    recipe('Tri-X', { baseSim: 'classicNeg', colorChromeEffect: 'strong', isoAdvice: 'Up to 12800' }),
    recipe('Portra 400', { baseSim: 'classicChrome' }),
    recipe('Gold200'),
  ];
  const cases = {
    trix: ['Tri-X'],
    portra400: ['Portra 400'],
    'gold 200': ['Gold200'],
    'classic chrome': ['Portra 400'],
    'Colour Chrome': ['Tri-X'],
    12800: ['Tri-X'],
  };
  for (const [query, names] of Object.entries(cases)) {
    const { recipes: found, partialCount } = searchRecipes(recipes, { query });
    assert.deepEqual(
      found.slice(0, found.length - partialCount).map(({ name }) => name),
      names,
      query,
    );
  }
});

test('a recipe that was replaced is found by its new words only', () => {
  const renamed = { ...RECIPES[0], name: 'Candle' };
  const foundBy = (query) => searchRecipes([renamed], { query }).recipes;
  assert.deepEqual([namesFor('lamp'), foundBy('lamp'), foundBy('candle')], [['Lamp'], [], [renamed]]);
});

test('more words rank first, then a name over a tag over a note, and partial matches are counted', () => {
  assert.deepEqual(namesFor('rainy night'), ['Night Rain', 'Ferry', 'Pier', 'Lamp']);
  assert.equal(search('rainy night').partialCount, 3);
  assert.deepEqual(namesFor('rain'), ['Night Rain', 'Pier']);
});

test('a short or filler word alone makes no partial match', () => {
  assert.deepEqual(namesFor('the zebra'), []);
  assert.deepEqual(namesFor('lamp p'), ['Lamp']);
});

test('tags name a light, and white balance does where they name none', () => {
  const lights = (values) => lightsOf(recipe('Any', values));
  assert.deepEqual(lights({ wbMode: 'daylight' }), ['sun']);
  assert.deepEqual(lights({ wbMode: 'daylight', tags: ['Rainy day', 'night'] }), ['overcast', 'night']);
  assert.deepEqual(lights({ wbMode: 'kelvin', wbKelvin: 3200, tags: ['street'] }), ['night', 'indoor']);
  assert.deepEqual(lights({ wbMode: 'auto' }), []);
  assert.deepEqual(namesFor('', { light: 'night' }), ['Lamp', 'Ferry']);
  assert.deepEqual(namesFor('', { light: 'night', tags: ['night'], baseSims: ['provia'] }), ['Ferry']);
});

test('any recipe is a whole match for its own name, and any query lists a recipe at most once', () => {
  const check = (values, query) => {
    const recipes = values.map((any) => ({ ...any, tags: [] }));
    const byName = searchRecipes(recipes, { query: recipes[0].name });
    assert.ok(byName.recipes.slice(0, byName.recipes.length - byName.partialCount).includes(recipes[0]));
    const found = searchRecipes(recipes, { query }).recipes;
    assert.equal(new Set(found).size, found.length);
  };
  fc.assert(fc.property(fc.array(anyRecipe, { minLength: 1 }), fc.string({ unit: 'grapheme' }), check), SEEDED);
});
