import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { completeRecipe } from '../../recipe/index.js';
import { needsReference, referencePath } from '../../testing/reference.js';
import { createBluetoothLink, createVirtualBody, learnLayout, planWrite, resolveProfile } from '../index.js';
import { builtInLayout } from '../profiles/layouts/index.js';
import { assertUploadsRight, createLesson, forSeeds, recordIn, runLesson, seeds } from '../testing/learning.js';
import { createFileLink, createMenuOwner } from '../testing/owner.js';
import { LOOK, PALETTE, countWrites, pairedRig } from '../testing/rig.js';
import { borrowedShape, shapeOf } from '../virtual/tables.js';
import { findChecksums } from './checksum.js';
import { bestRanked, findGeometries } from './geometry.js';

const realFile = (name) => new Uint8Array(readFileSync(referencePath('camera/data', name)));

test('in the real files, the search finds the GFX100S checksum and none in the X-H1', needsReference, () => {
  const [gfx, xH1] = [realFile('gfx100s-backup-blanked.dat'), realFile('x-h1-backup-blanked.dat')];
  // Listed with seven slots here, so that the file itself has to say six.
  const found = bestRanked(findGeometries(gfx, 7)).map(({ stride, slotCount, checksums }) => [
    stride,
    slotCount,
    checksums.map(({ at }) => at),
  ]);
  assert.deepEqual(found, [[1024, 6, [0xd4]]]);
  assert.deepEqual(findGeometries(xH1, 7), []);
  assert.deepEqual(findChecksums(xH1, 3836), []);
});

const placesOf = ({ size, slotCount, stride, checksum, fields, shifts, variants = {}, names: [{ at, length }] }) => ({
  size,
  slotCount,
  stride,
  checksum,
  fields,
  shifts,
  variants,
  name: { at, length },
});

const teach = (body, options) =>
  learnLayout({ link: createFileLink(body), slot: 2, owner: createMenuOwner(body), ...options });

for (const model of ['X-T5', 'X-T50', 'X100VI', 'X-T3']) {
  test(`a virtual ${model} teaches the published layout, and settles what was only inferred`, async () => {
    const layout = await teach(createVirtualBody({ model }));
    assert.deepEqual(placesOf(layout), placesOf(builtInLayout(model)));
    assert.deepEqual(layout.inferred, []);
  });
}

test('after a set-up over Bluetooth, the body takes a palette like any other', async () => {
  const { body, link, port, clock, camera } = await pairedRig({ model: 'X-H2' });
  await assert.rejects(link.writeSlots(PALETTE), { kind: 'unsupported' });
  const before = body.getSlots();
  const layout = await learnLayout({ link, slot: 3, owner: createMenuOwner(body) });
  assert.deepEqual(body.getSlots(), before);
  assert.deepEqual([countWrites(port, 'BACKUP_REQUEST'), countWrites(port, 'RESTORE_REQUEST')], [10, 3]);
  await link.close();

  const layouts = [JSON.parse(JSON.stringify(layout))];
  await createBluetoothLink({ port, clock, pairing: camera.pairing, layouts }).writeSlots(PALETTE);
  assert.deepEqual(
    body.getSlots().map(({ name, baseSim }) => ({ name, baseSim })),
    Object.values(PALETTE).map(({ name, baseSim }) => ({ name, baseSim })),
  );
});

test('borrowed codes are named as not confirmed, and those that were seen are not', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const profile = resolveProfile(body, [await teach(body)]);
  const notesFor = (values) =>
    planWrite({ profile, recipes: { 1: completeRecipe({ ...LOOK, ...values }) } }).notes.join(' ');
  assert.match(notesFor({ baseSim: 'velvia' }), /Not confirmed.*Film simulation/);
  assert.doesNotMatch(notesFor({ baseSim: 'eterna' }), /Not confirmed/);
});

test('an owner who never tires sets every film, so that no film code is borrowed', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const layout = await teach(body, { owner: { ...createMenuOwner(body), isTireless: true } });
  assert.equal(layout.doubted.baseSim, undefined);
});

/** The requests of a set-up on the demo X-S20, in which the first try at `round` goes as `slip` says. */
async function requestsWith(round, slip) {
  const body = createVirtualBody({ model: 'X-S20' });
  const owner = createMenuOwner(body, (request) => request.round === round && !request.slip && slip(request));
  await teach(body, { owner });
  return owner.requests.filter((request) => request.slip);
}

test('a slip is named, and only what it touches is asked for again', async () => {
  const changed =
    (changes) =>
    ({ values }) => ({ values: { ...values, ...changes } });
  const [wrong, ...others] = await requestsWith(1, changed({ sharpness: 3 }));
  assert.deepEqual(
    [wrong.slip, wrong.values, others],
    [{ kind: 'values', fields: ['sharpness'] }, { sharpness: -3 }, []],
  );
  const [swapped] = await requestsWith(1, changed({ highlight: 1, shadow: 4 }));
  assert.deepEqual(swapped.slip.fields, ['highlight', 'shadow']);
  const [weak] = await requestsWith(1, changed({ colorChromeEffect: 'weak' }));
  assert.deepEqual(weak.slip.fields, ['colorChromeEffect']);
  const [film] = await requestsWith(2, changed({ baseSim: 'acrosYe' }));
  assert.deepEqual(film.slip.fields, ['baseSim']);
  const [unsaved] = await requestsWith(3, () => ({ values: null }));
  assert.deepEqual([unsaved.slip, unsaved.values], [{ kind: 'notSaved' }, { baseSim: 'monochromeG' }]);
  const [elsewhere] = await requestsWith(1, () => ({ slot: 4 }));
  assert.deepEqual(elsewhere.slip, { kind: 'otherSlot', slot: 4 });
});

test('an owner who always swaps two values, or never saves, is told so and nothing is uploaded', async () => {
  const swap = ({ values }) =>
    'shadow' in values && { values: { ...values, highlight: values.shadow, shadow: values.highlight } };
  for (const [slip, message] of [
    [swap, /Highlight, Shadow/],
    [() => ({ values: null }), /C2 still has not changed/],
  ]) {
    const body = createVirtualBody({ model: 'X-S20' });
    const link = createFileLink(body);
    await assert.rejects(teach(body, { link, owner: createMenuOwner(body, slip) }), message);
    assert.deepEqual(link.uploads, []);
  }
});

test('when the menu does not show the trial recipe, the slot is put back and there is no layout', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  const owner = createMenuOwner(body);
  const read = async (...request) => ({ ...(await owner.read(...request)), clarity: 0 });
  await assert.rejects(teach(body, { owner: { ...owner, read } }), { kind: 'trialDiffers', message: /Clarity/ });
  assert.deepEqual(body.getSlots(), before);
  assert.deepEqual(owner.readings[1].fieldIds, ['clarity']);
});

test('cancelling while the menu is being checked still puts the slot back', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  const controller = new AbortController();
  const read = () => new Promise(() => controller.abort());
  await assert.rejects(teach(body, { owner: { ...createMenuOwner(body), read }, signal: controller.signal }), {
    kind: 'cancelled',
  });
  assert.deepEqual(body.getSlots(), before);
});

test('a camera that ignores uploads gets no second one', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  let uploads = 0;
  await assert.rejects(teach(body, { link: { ...createFileLink(body), uploadFile: async () => (uploads += 1) } }), {
    kind: 'mismatch',
  });
  assert.equal(uploads, 1);
});

test('what the owner changes elsewhere on the camera meanwhile is kept', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const owner = createMenuOwner(body);
  async function read(...request) {
    body.setSlot(3, { name: 'Newer', sharpness: 4 });
    body.editFile((file) => (file[0x900] = 77));
    return owner.read(...request);
  }
  await teach(body, { owner: { ...owner, read } });
  assert.deepEqual([body.getSlot(3).name, body.getFile()[0x900]], ['Newer', 77]);
});

test('a demo X-S20 that was saved with the borrowed records keeps its slots, and can be set up too', async () => {
  const earlier = createVirtualBody({ model: 'X-S20', shape: borrowedShape(4) });
  earlier.setSlot(1, LOOK);
  const body = createVirtualBody({ saved: earlier.save() });
  assert.deepEqual(body.getSlots(), earlier.getSlots());
  assert.equal((await teach(body)).size, borrowedShape(4).size);
});

test('a slot that the body lacks is refused before anything is asked', async () => {
  await assert.rejects(teach(createVirtualBody({ model: 'X-S20' }), { slot: 5 }), /C1 to C4/);
});

test('with the link lost at any operation, no wrong byte is written, and going on puts the slot back', async () => {
  const model = 'X-S20';
  const shape = shapeOf(model);
  const whole = await pairedRig({ model });
  const expected = await learnLayout({ link: whole.link, slot: 2, owner: createMenuOwner(whole.body) });
  // Chunks within a transfer are alike, so of those only every seventh is tried.
  const places = whole.port.operations.flatMap(({ name }, index) =>
    name !== 'FILE_DATA' || index % 7 === 0 ? [index] : [],
  );

  for (const place of places.filter((_, index) => index % 5 === 0)) {
    const { body, link, port } = await pairedRig({ model });
    const original = body.getFile();
    const uploads = [];
    const { setFile } = body;
    body.setFile = (file) => uploads.push({ before: body.getFile(), file }) && setFile(file);
    port.intercept = async (operation, proceed) => {
      if (port.operations.length === place + 1) await operation.connection.close();
      return proceed();
    };
    let session;
    const run = () =>
      learnLayout({ link, slot: 2, owner: createMenuOwner(body), session, onSession: (next) => (session = next) });
    const layout = await run().catch((error) => (assert.ok(error.kind), run()));
    assert.deepEqual(layout, expected, `operation ${place}`);
    assertUploadsRight({ body: { model, shape }, slot: 2, original }, uploads);
    assert.deepEqual(recordIn(body.getFile(), shape, 2), recordIn(original, shape, 2));
  }
});

test('a layout from another camera is proved, in one round where it has the published blocks', async () => {
  const counts = [];
  await forSeeds(seeds(24, 5000), async (seed) => {
    const first = createLesson(seed);
    const { layout: candidate } = await runLesson(first);
    const second = createLesson(seed + 1, { like: first.body });
    const { layout, error } = await runLesson(second, { candidate });
    assert.ifError(error);
    assert.deepEqual(placesOf(layout), placesOf(candidate));
    if (layout.stride === 1024) counts.push(second.owner.requests.length);
  });
  assert.deepEqual([...new Set(counts)], [1]);
});

test('a false layout is never believed: the camera’s own bytes correct it', () =>
  forSeeds(seeds(40, 6000), async (seed) => {
    const first = createLesson(seed);
    const { layout: right } = await runLesson(first);
    const { random } = first;
    const candidate = structuredClone(right);
    const [a, b] = random.shuffle(Object.values(candidate.fields).filter(({ width }) => !width));
    random.pick([
      () => ([a.at, b.at] = [b.at, a.at]),
      () => (a.at = random.between(0, right.stride - 1)),
      () => (candidate.fields.color.at += 1),
      () => (candidate.fields.baseSim = { ...right.fields.baseSim, codes: { acrosR: 23, velvia: 99 } }),
      () => (candidate.fields.baseSim.codes = random.pick(['filmXT50', 'filmXT5', 'filmXT3'])),
      () => (candidate.variants = { acros: 1, monochrome: 2 }),
      () => Object.assign(candidate, { checksum: 0xa8, names: [{ at: 0, length: 26 }], shifts: 4 }),
    ])();
    const second = createLesson(seed + 1, { like: first.body });
    const { layout, error } = await runLesson(second, { candidate });
    assert.ifError(error);
    assert.deepEqual(placesOf(layout), placesOf(right));
  }));
