import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { closestRecipes, compareRecipes, completeRecipe, diff } from './index.js';

const recipe = (name, values) => completeRecipe({ name, baseSim: 'classicChrome', ...values });
const summarise = (matches) => matches.map(({ recipe: { name }, differences }) => [name, ...differences]);

test('fewer differences come first, then smaller ones, and another simulation last', () => {
  const recipes = [
    recipe('Two', { shadow: 1, color: 1 }),
    recipe('Velvia', { shadow: 2, baseSim: 'velvia' }),
    recipe('Far', { shadow: -2 }),
    recipe('Near', { shadow: 2.5 }),
    recipe('Same', { shadow: 2 }),
  ];
  assert.deepEqual(summarise(closestRecipes(recipe('Photo', { shadow: 2 }), recipes)), [
    ['Same'],
    ['Near', 'shadow'],
    ['Far', 'shadow'],
    ['Velvia', 'baseSim'],
    ['Two', 'shadow', 'color'],
  ]);
});

test('only what is stated, and applies, is compared', () => {
  const recipes = [recipe('Mono', { baseSim: 'acros', monoWC: 2, clarity: 3, color: -1 })];
  const differencesOf = (values) => closestRecipes(values, recipes)[0].differences;
  assert.deepEqual(differencesOf({}), []);
  assert.deepEqual(differencesOf({ name: 'Other', baseSim: 'acros', color: 4, wbKelvin: null }), []);
  assert.deepEqual(differencesOf({ grainStrength: 'off', grainSize: 'large' }), []);
  assert.deepEqual(differencesOf({ monoWC: 1, clarity: 3 }), ['monoWC']);
  assert.deepEqual(closestRecipes({ shadow: 1 }, []), []);
});

test('the differences are those of diff, and a limit gives the start of the whole ranking', () => {
  const check = (values, recipes, limit) => {
    const ranked = closestRecipes(values, recipes);
    for (const { recipe: other, differences } of ranked) {
      const stated = diff(values, other).filter(({ from }) => from !== null);
      assert.deepEqual(
        differences,
        stated.map(({ field }) => field),
      );
    }
    assert.deepEqual(closestRecipes(values, recipes, { limit }), ranked.slice(0, limit));
  };
  fc.assert(fc.property(anyRecipe, fc.array(anyRecipe), fc.nat(4), check), SEEDED);
});

test('a recipe that its caller changed in place is ranked as it is now', () => {
  const changing = recipe('Changing');
  assert.deepEqual(closestRecipes({ shadow: 2 }, [changing])[0].differences, ['shadow']);
  changing.shadow = 2;
  assert.deepEqual(closestRecipes({ shadow: 2 }, [changing])[0].differences, []);
});

test('a comparison leaves out a zero against a setting that does not apply', () => {
  const fields = compareRecipes([recipe('Colour'), recipe('Mono', { baseSim: 'acros', monoWC: 2 })]).map(
    ({ field }) => field,
  );
  assert.deepEqual(fields, ['baseSim', 'monoWC']);
});

test('a comparison lists only what differs, with a value for each recipe', () => {
  const recipes = [recipe('A'), recipe('B', { wbMode: 'kelvin', wbKelvin: 3200 }), recipe('C', { shadow: 1 })];
  assert.deepEqual(compareRecipes(recipes), [
    { field: 'wbMode', values: ['auto', 'kelvin', 'auto'] },
    { field: 'wbKelvin', values: [null, 3200, null] },
    { field: 'shadow', values: [0, 0, 1] },
  ]);
});
