import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries.js';
import { createBluetoothLink, createVirtualBluetooth, createVirtualBody, planWrite, resolveProfile } from '../index.js';
import { LOOK } from '../testing/rig.js';
import { createSimulatedClock } from '../testing/simulated-clock.js';
import { layoutProblem } from './layout.js';
import { BUILT_IN_LAYOUTS, builtInLayout } from './layouts/index.js';

const X_T50 = builtInLayout('X-T50');

/** A layout for whatever a virtual body holds: by default, the X-T50's records under its own name. */
function layoutFor(body, changes) {
  const { model, firmware, slotCount } = body;
  return { ...X_T50, model, firmware, slotCount, size: body.getFile().length, inferred: [], doubted: {}, ...changes };
}

async function pairWith(layoutsFor) {
  const clock = createSimulatedClock();
  const body = createVirtualBody({ model: 'X-S10' });
  const link = createBluetoothLink({ port: createVirtualBluetooth(body, { clock }), clock, layouts: layoutsFor(body) });
  await link.pair((await link.scan())[0].id);
  return { body, link };
}

test('every built-in layout is valid, and damage of any kind is named, not thrown', () => {
  for (const layout of BUILT_IN_LAYOUTS) assert.equal(layoutProblem(layout), null, layout.model);
  const withField = (id, field) => ({ ...X_T50, fields: { ...X_T50.fields, [id]: field } });
  assert.match(layoutProblem(withField('color', { at: 229, codes: 'color' })), /overlap/);
  assert.match(layoutProblem(withField('color', { at: 1024, codes: 'color' })), /outside a slot/);
  assert.match(layoutProblem(withField('baseSim', { at: 229, codes: { provia: 1, astia: 1 } })), /codes/);
  assert.match(layoutProblem({ ...X_T50, checksum: 70000 }), /checksum/);
  const damaged = (key, value) => void layoutProblem({ ...X_T50, [key]: value });
  fc.assert(fc.property(fc.constantFrom(...Object.keys(X_T50)), fc.jsonValue(), damaged), SEEDED);
});

test('a layout that is passed in opens a four-slot body, on its own firmware only', async () => {
  const { body, link } = await pairWith((body) => [layoutFor(body)]);
  await link.writeSlot(4, LOOK);
  assert.equal(body.getSlot(4).baseSim, 'classicChrome');
  assert.equal((await link.readSlots()).slots.length, 4);
  assert.equal(link.profile.support.bluetooth.status, 'learned');

  link.setLayouts([layoutFor(body, { firmware: '9.00' })]);
  await assert.rejects(link.readSlot(1), { kind: 'unsupported' });
});

test('a field that a layout leaves out keeps its byte, and is named on every send', async () => {
  const { color, ...fields } = X_T50.fields;
  const { body, link } = await pairWith((body) => [layoutFor(body, { fields })]);
  await link.writeSlot(2, LOOK);
  assert.deepEqual([body.getSlot(2).color, body.getSlot(2).shadow], [1, 2]);
  const [{ leftOut }] = planWrite({ profile: link.profile, recipes: { 2: { ...LOOK, color: 0 } } }).slots;
  assert.deepEqual(
    leftOut.map(({ field }) => field),
    ['color'],
  );
});

test('with part of a film table, an unseen simulation is never sent, never taken for Provia, and is put back', async () => {
  const baseSim = { at: 229, codes: { provia: 1, classicChrome: 15 }, partial: true };
  const { body, link } = await pairWith((body) => [layoutFor(body, { fields: { ...X_T50.fields, baseSim } })]);
  await assert.rejects(link.writeSlot(1, { ...LOOK, baseSim: 'astia' }), /has not learned .* Astia/);

  const { slots, records } = await link.readSlots();
  assert.deepEqual([slots[1].baseSim, slots[1].unknown], [undefined, { baseSim: 4 }]);
  const asProvia = { ...body.getSlot(2), baseSim: 'provia', wbKelvin: null, monoWC: null, monoMG: null };
  assert.equal(
    planWrite({ profile: link.profile, recipes: { 2: asProvia }, current: slots }).slots[0].unchanged,
    false,
  );
  await link.writeSlot(2, asProvia);
  await link.restoreSlots({ 2: { recipe: slots[1], record: records[1] } });
  assert.equal(body.getSlot(2).baseSim, 'velvia');
});

test('a layout gives the X-Pro3 a way over USB too, and leaves slot properties in use elsewhere', () => {
  const routeOf = (model) =>
    resolveProfile({ model, firmware: '2.00' }, [{ ...X_T50, model, firmware: '02.00' }]).support.usb.route;
  assert.deepEqual(['X-Pro3', 'X-H2'].map(routeOf), ['file', 'properties']);
});
