import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { completeRecipe, diff } from '../../../recipe/index.js';
import { SEEDED, anyRecipe } from '../../../testing/arbitraries.js';
import { LOOK, PALETTE } from '../../testing/rig.js';
import { createDemoRaw } from '../../virtual/usb/index.js';
import { runBracket } from './index.js';
import { OPERATION } from '../../ptp/codes.js';
import { countOf, createUsbRig, memorySink, settingWrites } from './testing/rig.js';

const raw = createDemoRaw(100_000);

async function bracket({ link }, recipes, { signal, onResult } = {}) {
  const results = [];
  const note = (result) => (results.push(result), onResult?.(results));
  const error = await runBracket(link, raw, recipes, {
    createSink: memorySink,
    onResult: note,
    signal,
    fullSize: false,
  }).catch((failure) => failure);
  return { results, error };
}

test('a preview is a full-size JPEG, with dynamic range capped at the shot’s', async () => {
  const { link, socket, port } = createUsbRig();
  const { bytes, notes } = await link.renderRaw(raw.read(0, 5000), LOOK);
  assert.equal((await sharp(bytes).raw().toBuffer({ resolveWithObject: true })).info.width, 1920);
  assert.equal(socket.state.lastRender.dynamicRange, 'DR200');
  assert.deepEqual(notes, ['The frame was shot at DR200, so this has DR200 in place of DR400.']);
  assert.equal(countOf(port, OPERATION.deleteObject), 1);
});

test('every field is set on every render, so nothing of the last one shows', async () => {
  const { link, socket, port } = createUsbRig();
  const renders = fc.asyncProperty(anyRecipe, async (any) => {
    const recipe = { ...any, dRangePriority: 'off', dynamicRange: 'DR100' };
    await link.renderRaw(raw, recipe, { fullSize: false });
    assert.deepEqual(diff(socket.state.lastRender, recipe), []);
  });
  await fc.assert(renders, { ...SEEDED, numRuns: 25 });
  assert.equal(countOf(port, OPERATION.sendRaw), 1);
});

test('a bracket goes in order and skips a simulation that the body lacks', async () => {
  const recipes = [PALETTE[1], completeRecipe({ name: 'New', baseSim: 'realaAce' }), PALETTE[3]];
  const { results } = await bracket(createUsbRig({ model: 'X-T3' }), recipes);
  assert.deepEqual(
    results.map(({ recipe }) => recipe),
    recipes,
  );
  assert.match(results[1].problem, /does not have Reala Ace/);
  assert.notDeepEqual(results[0].file.bytes, results[2].file.bytes);
});

test('cancelling keeps what is finished', async () => {
  const controller = new AbortController();
  const onResult = (results) => results.length === 2 && controller.abort();
  const { results, error } = await bracket(createUsbRig(), Object.values(PALETTE), {
    signal: controller.signal,
    onResult,
  });
  assert.deepEqual([results.length, error.kind], [2, 'cancelled']);
});

test('a render that times out is never triggered again until the camera restarts', async () => {
  const { link, body, port } = createUsbRig({ switches: { renderHangs: true } });
  await assert.rejects(link.renderRaw(raw, LOOK), { kind: 'renderHung' });
  await assert.rejects(link.renderRaw(raw, PALETTE[1]), { kind: 'renderHung' });
  assert.equal(settingWrites(port).filter((code) => code === 0xd183).length, 1);
  body.setSwitches({ power: 'standby', renderHangs: false });
  body.setSwitches({ power: 'on' });
  await new Promise(setImmediate);
  assert.ok((await link.renderRaw(raw, LOOK)).size > 0);
});

test('what is no RAF, too large or cut short is refused', async () => {
  const { link, port } = createUsbRig();
  for (const file of [new Uint8Array(0), Uint8Array.of(0xff, 0xd8, 0xff)])
    await assert.rejects(link.renderRaw(file, LOOK), { kind: 'notRaw' });
  await assert.rejects(link.renderRaw(createDemoRaw(3e8), LOOK), { kind: 'rawTooLarge' });
  assert.equal(countOf(port, OPERATION.sendRaw), 0);
  await assert.rejects(link.renderRaw({ size: 9e6, read: () => raw.read(0, 15) }, LOOK), { kind: 'rawUnreadable' });
});

test('an 87 MB RAF comes off the card and goes back in pieces of at most 1 MB', async () => {
  const { link, body } = createUsbRig({ rawSize: 87e6, switches: { usbMode: 'card' } });
  const raws = await link.listRaws();
  assert.deepEqual(
    raws.map(({ name }) => name),
    ['DEMO0003.RAF', 'DEMO0002.RAF', 'DEMO0001.RAF'],
  );
  assert.equal((await sharp(await link.readThumbnail(raws[0])).metadata()).width, 480);
  const pieces = [];
  await link.copyRaw(raws[0], { sink: { write: ({ length }) => pieces.push(length) } });
  assert.equal(
    pieces.reduce((sum, length) => sum + length),
    87e6,
  );

  await assert.rejects(link.renderRaw(raw, LOOK), { kind: 'wrongUsbMode' });
  body.setSwitches({ usbMode: 'conversion' });
  await new Promise(setImmediate);
  await link.renderRaw({ size: 87e6, read: (at, length) => (pieces.push(length), raw.read(at, length)) }, LOOK);
  assert.ok(Math.max(...pieces) <= 2 ** 20);
});
