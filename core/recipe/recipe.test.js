import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { clampToField, completeRecipe, describeSettings, diff, foldText, lookKey, validateRecipe } from './index.js';

const recipe = (values) => completeRecipe({ name: 'Harbour', ...values });
const faults = (values) => Object.keys(validateRecipe({ ...recipe(), ...values }));

test('any recipe within the limits is valid', () => {
  fc.assert(
    fc.property(anyRecipe, (any) => assert.deepEqual(validateRecipe(any), {})),
    SEEDED,
  );
});

test('a value past a limit, or between steps, is named with its range', () => {
  assert.deepEqual(validateRecipe(recipe({ clarity: 6 })), { clarity: 'Clarity must be from −5 to +5.' });
  assert.deepEqual(faults({ highlight: 0.25, color: 1.5, sharpness: '1' }), ['highlight', 'color', 'sharpness']);
  assert.deepEqual(faults({ wbMode: 'kelvin', wbKelvin: 5555 }), ['wbKelvin']);
  assert.deepEqual(faults({ baseSim: 'kodachrome', color: null }), ['baseSim']);
});

test('Kelvin and mono colour are null unless they apply', () => {
  assert.deepEqual(faults({ wbKelvin: 5500, monoWC: 1 }), ['monoWC', 'wbKelvin']);
  assert.deepEqual(faults({ wbMode: 'kelvin' }), ['wbKelvin']);
  assert.deepEqual(faults({ baseSim: 'acros', monoWC: 2, color: null }), []);
});

test('the added fields may be missing', () => {
  assert.deepEqual(faults({ dRangePriority: undefined, maker: undefined, isoAdvice: null }), []);
});

test('names, tags and photos have limits', () => {
  assert.deepEqual(faults({ name: '🎞'.repeat(40) }), []);
  for (const name of ['', '  ', 'x'.repeat(41), 'two\nlines', 7]) assert.deepEqual(faults({ name }), ['name']);
  assert.deepEqual(faults({ tags: [''], photoIds: Array(7).fill('id') }), ['tags', 'photoIds']);
});

test('a field that does not apply is neither compared nor shown', () => {
  const mono = recipe({ baseSim: 'acros', dRangePriority: 'auto' });
  assert.deepEqual(diff(mono, { ...mono, color: 3, grainSize: 'large', shadow: 2 }), []);
  assert.deepEqual(diff(mono, { ...mono, clarity: 2 }), [{ field: 'clarity', from: 0, to: 2 }]);
  assert.ok(describeSettings(mono).every(({ id }) => !['color', 'grainSize', 'shadow', 'wbKelvin'].includes(id)));
});

test('two looks share a key exactly when nothing differs', () => {
  const agree = (a, b) => {
    const changed = { ...a, color: b.color, grainSize: b.grainSize };
    assert.equal(lookKey(a) === lookKey(changed), diff(a, changed).length === 0);
  };
  fc.assert(fc.property(anyRecipe, anyRecipe, agree), SEEDED);
});

test('clamping finds the nearest value that a field holds', () => {
  assert.deepEqual(
    [clampToField('shadow', -3), clampToField('shadow', -0.1), clampToField('wbKelvin', 5554)],
    [-2, 0, 5550],
  );
});

test('search text ignores case and accents', () => {
  assert.equal(foldText('Café TROMSØ Straße'), 'cafe tromso strasse');
});

test('notes may have lines, a source is a web address, and neither travels with the fields', () => {
  const annotations = { notes: 'Best at dusk.\n\tTry +1/3.', sourceUrl: 'https://example.com/harbour?x=1' };
  assert.deepEqual(validateRecipe({ ...recipe(), ...annotations }), {});
  assert.deepEqual(recipe(annotations), recipe());
  for (const sourceUrl of ['javascript:alert(1)', 'example.com', 'https://', 'https://a b'])
    assert.deepEqual(Object.keys(validateRecipe({ ...recipe(), sourceUrl })), ['sourceUrl'], sourceUrl);
  for (const notes of ['\0', 'x'.repeat(20001), 3])
    assert.deepEqual(Object.keys(validateRecipe({ ...recipe(), notes })), ['notes']);
});
