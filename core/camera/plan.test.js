import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SETTINGS, completeRecipe } from '../recipe/index.js';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import {
  BODIES,
  findBody,
  fitRecipe,
  missingFields,
  planWrite,
  simulationsOf,
  slotName,
  resolveProfile,
} from './index.js';
import { mappedFields } from './profiles/layout.js';
import { builtInLayout } from './profiles/layouts/index.js';
import { LOOK } from './testing/rig.js';

const X_T50 = { model: 'X-T50', firmware: '1.32' };
const fit = (model, values) => fitRecipe(findBody(model), { name: 'Look', ...values });

test('bodies are found by their whole name', () => {
  assert.equal(BODIES.length, 17);
  const found = ['X-T5', 'X-T50', 'X-PRO3', 'X-T30II', 'X-T', 'GFX100S', undefined].map(
    (name) => findBody(name)?.model,
  );
  assert.deepEqual(found, ['X-T5', 'X-T50', 'X-Pro3', 'X-T30 II', undefined, undefined, undefined]);
  assert.deepEqual(
    BODIES.filter(({ slotCount }) => slotCount === 4).map(({ model }) => model),
    ['X-S10', 'X-S20', 'X-M5'],
  );
});

test('a body takes slots over Bluetooth exactly when it has a layout, which covers or skips every setting', () => {
  for (const body of BODIES) {
    const layout = builtInLayout(body.model);
    assert.equal(body.bluetooth.status !== 'learnable', Boolean(layout), body.model);
    if (!layout) continue;
    const covered = mappedFields(layout);
    assert.deepEqual([...covered, ...Object.keys(missingFields(body))].sort(), SETTINGS.map(({ id }) => id).sort());
  }
});

test('Reala Ace depends on the firmware, and a simulation that the body lacks blocks the send', () => {
  const has = (firmware) => simulationsOf(findBody('X-T5', firmware)).includes('realaAce');
  assert.deepEqual(['3.01', '4.00', '10.0', null].map(has), [false, true, true, true]);
  assert.match(fitRecipe(findBody('X-T5', '3.01'), { baseSim: 'realaAce' }).blocked, /before firmware 4\.00/);
  assert.match(fit('X-T3', { baseSim: 'classicNeg' }).blocked, /X-T3 does not have Classic Neg/);
  assert.match(fit('X-T3', { wbMode: 'custom2' }).blocked, /custom white balance/);
});

test('values that a body cannot hold become the nearest that it can', () => {
  assert.deepEqual(fit('X-T3', { wbMode: 'kelvin', wbKelvin: 5500, highlight: -0.5, shadow: 2.5 }).rounded, [
    { field: 'wbKelvin', from: 5500, to: 5600 },
    { field: 'highlight', from: -0.5, to: 0 },
    { field: 'shadow', from: 2.5, to: 2 },
  ]);
  assert.deepEqual(fit('X100V', { wbMode: 'autoWhite' }).rounded, [{ field: 'wbMode', from: 'autoWhite', to: 'auto' }]);
  assert.deepEqual(fit('X-T4', { wbMode: 'autoWhite', shadow: 2.5 }).rounded, []);
});

test('settings that a body lacks are left out, with a warning for those that the recipe uses', () => {
  const { recipe, leftOut } = fit('X-T3', { clarity: -2, wbShiftR: 3, grainSize: 'large' });
  assert.deepEqual(
    leftOut.map(({ field }) => field),
    ['wbShiftR', 'clarity'],
  );
  assert.equal('clarity' in recipe || 'colorChromeBlue' in recipe, false);
});

test('fitting twice changes nothing more', () => {
  const property = (body, recipe) => {
    const once = fitRecipe(body, recipe).recipe;
    assert.deepEqual(fitRecipe(body, once).recipe, once);
  };
  fc.assert(fc.property(fc.constantFrom(...BODIES), anyRecipe, property), SEEDED);
});

test('names are folded to ASCII and then cut', () => {
  const cases = {
    'Café “Noir” – Łódź': 'Cafe "Noir" - Lodz',
    'Summer ☀️ Haze': 'Summer Haze',
    'Straße ½ stop…': 'Strasse 1/2 stop...',
    夕焼け: '',
    'Kodachrome Sixty-Four II for rainy days': 'Kodachrome Sixty-Four II',
  };
  for (const [name, cut] of Object.entries(cases)) assert.equal(slotName(name, findBody('X-T50')), cut);
  assert.equal(slotName('Kodachrome Sixty-Four', findBody('X-T3')), 'Kodachrome Sixt');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (name) => /^[ -~]{0,25}$/.test(slotName(name))),
    SEEDED,
  );
});

test('a plan says what is replaced and what is already there, and skips empty positions', () => {
  const current = Array.from({ length: 7 }, (_, index) => (index === 1 ? LOOK : completeRecipe({ name: 'Old' })));
  const { slots, blocked, notes } = planWrite({
    profile: resolveProfile(X_T50),
    recipes: { 1: LOOK, 2: LOOK, 3: null },
    current,
  });
  assert.deepEqual([blocked, notes], [null, []]);
  assert.deepEqual(
    slots.map(({ slot, replaces, unchanged }) => [slot, replaces.name, unchanged]),
    [
      [1, 'Old', false],
      [2, 'Harbour', true],
    ],
  );
});

test('a plan is blocked by a bad slot, a bad recipe, no recipe or a body out of reach', () => {
  const blockOf = (recipes, camera = X_T50, transport) =>
    planWrite({ profile: resolveProfile(camera), recipes, transport }).blocked;
  for (const slot of [0, 8, 1.5, 'x']) assert.match(blockOf({ [slot]: LOOK }), /C1 to C7/);
  assert.match(blockOf({ 5: LOOK }, { model: 'X-S20' }, 'usb'), /C1 to C4/);
  assert.match(blockOf({ 1: LOOK, 2: { ...LOOK, clarity: 6 } }), /^C2: Clarity must be from/);
  assert.match(blockOf({ 1: {} }), /Film simulation is required/);
  assert.match(blockOf({ 1: 'Provia' }), /not a recipe/);
  assert.match(blockOf({ 1: null }), /nothing to send/);
  assert.match(
    blockOf({ 1: LOOK }, { model: 'X-H2' }),
    /cannot be read or written over Bluetooth until wireless sending is set up\. Use USB/,
  );
  assert.match(blockOf({ 1: LOOK }, { model: 'X-Pro3' }), /No way over USB is known/);
});

test('what nobody has confirmed is said before sending', () => {
  const notesOf = (camera, values) =>
    planWrite({ profile: resolveProfile(camera), recipes: { 1: completeRecipe(values) } }).notes.join(' ');
  assert.match(
    resolveProfile({ model: 'X100VI', firmware: '1.32' }).support.bluetooth.message,
    /not confirmed on firmware 1\.32/,
  );
  assert.match(notesOf({ model: 'X-T5', firmware: '4.31' }, { baseSim: 'acros', monoWC: 2 }), /Mono warm\/cool/);
  const priorityOnXT5 = (dRangePriority) => notesOf({ model: 'X-T5', firmware: '4.31' }, { dRangePriority, color: 1 });
  assert.deepEqual(
    ['weak', 'strong', 'auto'].map((value) => priorityOnXT5(value).includes('D-Range Priority')),
    [false, true, true],
  );
  assert.match(notesOf(X_T50, { dRangePriority: 'weak' }), /Not confirmed on the X-T50.*D-Range Priority/);
  assert.equal(resolveProfile({ model: 'X-T3', firmware: '5.11' }).support.bluetooth.status, 'inferred');
});

test('on the X100VI every Acros filter is marked as not confirmed, since the byte that decides it is inferred', () => {
  const notesFor = (model, baseSim) =>
    planWrite({ profile: resolveProfile({ model }), recipes: { 1: { ...LOOK, highIsoNR: 0, baseSim } } }).notes.join(
      ' ',
    );
  assert.match(notesFor('X100VI', 'acrosR'), /check on the camera: Film simulation/);
  assert.doesNotMatch(notesFor('X100VI', 'velvia') + notesFor('X-T50', 'acrosR'), /Film simulation/);
});

test('a simulation whose name ends in a full stop gets no second one', () => {
  const { blocked } = planWrite({
    profile: resolveProfile({ model: 'X-T3' }),
    recipes: { 1: { ...LOOK, baseSim: 'classicNeg' } },
  });
  assert.equal(blocked, 'The X-T3 does not have Classic Neg. Pick another film simulation.');
});

test('a default that changes an inferred byte is named as not confirmed too', () => {
  const profile = resolveProfile({ model: 'X100VI', firmware: '1.10' });
  const recipe = completeRecipe({ name: 'Plain', baseSim: 'velvia' });
  const unconfirmedOver = (held) =>
    planWrite({ profile, recipes: { 1: recipe }, current: [held] }).slots[0].unconfirmed;
  assert.deepEqual(unconfirmedOver(recipe), []);
  assert.deepEqual(unconfirmedOver({ ...recipe, highIsoNR: -4 }), [{ field: 'highIsoNR', value: 0 }]);
});
