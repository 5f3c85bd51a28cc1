// Bytes that real cameras sent, as published by other projects.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { completeRecipe } from '../../../recipe/index.js';
import { needsReference, referencePath } from '../../../testing/reference.js';
import { createLookChange, readLook } from '../../routes/properties/look.js';
import { cellOffset, decodeProfile, patchProfile } from './profile.js';
import { CONTAINER, HEADER_SIZE, decodeHeader } from '../../ptp/containers.js';
import { decodeDeviceInfo } from '../../ptp/datasets.js';
import { decode, encode } from '../../ptp/wire.js';

const bytesOf = (name) => new Uint8Array(readFileSync(referencePath('camera/data', name)));
const readTrace = () => JSON.parse(readFileSync(referencePath('camera/data/x-t50-usb-slot-trace.json')));
const includes = (actual, expected) => assert.deepEqual(actual, { ...actual, ...expected });

/** A session over one traced slot, which keeps what is written to it. */
function replay(slot) {
  const held = { D18D: '010000', ...slot };
  const keyOf = (code) => code.toString(16).toUpperCase();
  const get = async (code, type) => decode(type, Buffer.from(held[keyOf(code)], 'hex'));
  const writes = [];
  async function offer(code, type, value) {
    held[keyOf(code)] = Buffer.from(encode(type, value)).toString('hex');
    writes.push({ prop: keyOf(code), bytes: held[keyOf(code)] });
  }
  return { get, find: get, offer, held, writes };
}

test('the traced X-T50 slots decode', needsReference, async () => {
  const { C1, C2, C7_before: before } = readTrace();
  const recipeOf = async (slot) => (await readLook(replay(slot), 'slot')).recipe;
  includes(await recipeOf(C1), { baseSim: 'provia', dynamicRange: 'DR400', wbShiftB: -5, color: 4, highIsoNR: -4 });
  includes(await recipeOf(C2), {
    baseSim: 'realaAce',
    wbMode: 'autoWhite',
    wbKelvin: null,
    highlight: -1.5,
    clarity: -2,
  });
  includes(await recipeOf(before), { baseSim: 'classicChrome', dynamicRange: 'auto', grainStrength: 'weak' });
});

test(
  'the traced write of C7 is matched byte for byte, with only the writes that changed something',
  needsReference,
  async () => {
    const trace = readTrace();
    assert.equal(
      trace.C7_writes.reduce((total, { ms }) => total + ms, trace.C7_name_write_ms),
      2779,
    );
    const session = replay(trace.C7_before);
    const { recipe } = await readLook(replay(trace.C7_after), 'slot');
    assert.deepEqual((await createLookChange('slot', recipe).apply(session)).refusals, []);
    includes(session.held, trace.C7_after);

    const byProp = (a, b) => a.prop.localeCompare(b.prop);
    const changing = trace.C7_writes.filter(({ prop, bytes }) => trace.C7_before[prop] !== bytes);
    assert.deepEqual(
      session.writes.sort(byProp),
      changing.map(({ prop, bytes }) => ({ prop, bytes })),
    );
  },
);

test('the X-H1’s DeviceInfo decodes', needsReference, () => {
  const bytes = bytesOf('x-h1-deviceinfo.bin');
  assert.deepEqual(decodeHeader(bytes), { size: 593, type: CONTAINER.data, code: 0x1001, id: 1 });
  const info = decodeDeviceInfo(bytes.subarray(HEADER_SIZE));
  includes(info, { maker: 'FUJIFILM', model: 'X-H1', firmware: '2.14', serial: '0'.repeat(30) });
  assert.ok(info.operations.includes(0x900d) && info.properties.includes(0xd208));
});

test('the three conversion profiles decode', needsReference, () => {
  const [read, written, xt50] = ['x-h1-d185-read', 'x-h1-d185-write', 'x-t50-d185-read'].map((name) =>
    decodeProfile(bytesOf(`${name}.bin`)),
  );
  assert.deepEqual([read.cellCount, read.values.dynamicRange, read.values.baseSim], [23, 'DR100', 'provia']);
  assert.deepEqual([written.cellCount, written.values.baseSim], [29, 'velvia']);
  includes(xt50, { processor: 'FF189504', cellCount: 29, whiteBalanceAsShot: true });
  includes(xt50.values, {
    dynamicRange: 'DR400',
    baseSim: 'classicChrome',
    grainStrength: 'strong',
    grainSize: 'large',
  });
  includes(xt50.values, { colorChromeEffect: 'strong', colorChromeBlue: 'strong', wbShiftR: 4, wbShiftB: -5 });
  includes(xt50.values, { highlight: -2, shadow: 1, color: 4, sharpness: 0, highIsoNR: -4, clarity: -4 });
});

test('patching a real profile keeps its length and the cells that are not ours', needsReference, () => {
  const recipe = completeRecipe({ baseSim: 'velvia', dynamicRange: 'DR400', clarity: 2 });
  for (const name of ['x-h1-d185-read.bin', 'x-t50-d185-read.bin']) {
    const asShot = bytesOf(name);
    const { profile } = patchProfile(asShot, recipe);
    assert.equal(profile.length, asShot.length);
    assert.deepEqual(profile.subarray(0, cellOffset(6)), asShot.subarray(0, cellOffset(6)));
    assert.deepEqual(profile.subarray(cellOffset(21), cellOffset(23)), asShot.subarray(cellOffset(21), cellOffset(23)));
  }
  assert.deepEqual(patchProfile(bytesOf('x-h1-d185-read.bin'), recipe).notes, [
    'The frame was shot at DR100, so this has DR100 in place of DR400.',
    'This camera converts without Clarity +2.',
  ]);
});
