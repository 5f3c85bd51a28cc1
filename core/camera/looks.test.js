import assert from 'node:assert/strict';
import test from 'node:test';
import { completeRecipe, validateRecipe } from '../recipe/index.js';
import { findBody, findLook, fitRecipe, recipeOfSlot } from './index.js';

const recipe = (values) => completeRecipe({ baseSim: 'astia', ...values });

test('a slot is matched by its settings, and its name only breaks a tie', () => {
  const body = findBody('X-T50');
  const recipes = [recipe({ name: 'Held', color: 1 }), recipe({ name: 'First' }), recipe({ name: 'Café' })];
  assert.equal(findLook(body, recipe({ name: 'Held' }), recipes).name, 'First');
  assert.equal(findLook(body, recipe({ name: 'Cafe' }), recipes).name, 'Café');
  assert.equal(findLook(body, recipe({ name: 'Held', color: 2 }), recipes), undefined);
});

test('a recipe still matches after the body has rounded it and left settings out', () => {
  const body = findBody('X-T3');
  const sent = recipe({ name: 'Soft', highlight: 1.5, clarity: -3, wbShiftR: 2 });
  assert.equal(findLook(body, fitRecipe(body, sent).recipe, [sent]), sent);
});

test('a nameless slot with toning beyond the app’s range becomes a valid recipe, and the change is reported', () => {
  const { recipe: saved, clamped } = recipeOfSlot({ name: '', baseSim: 'acros', monoWC: 15, monoMG: -2 }, 5);
  assert.deepEqual(validateRecipe(saved), {});
  assert.equal(saved.name, 'C5');
  assert.deepEqual(clamped, [{ field: 'monoWC', from: 15, to: 9 }]);
});
