// Against values that other projects measured on real cameras.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { hex } from '@scure/base';
import { needsReference, referencePath } from '../../../testing/reference.js';
import { paddedText, readU32 } from '../../bytes.js';
import { readHeader } from '../../routes/settings-file/file.js';
import { LOOK, createRig, pairedRig } from '../../testing/rig.js';
import { framesOf } from './frames.js';

const bytesOf = (name) => new Uint8Array(readFileSync(referencePath('camera', 'data', name)));
const dataOf = (name) => JSON.parse(new TextDecoder().decode(bytesOf(name)));

const C7 = 63356 + 6 * 1024;
const CHANGES = {
  film: (baseSim) => ({ baseSim }),
  dr: (percent) => ({ dynamicRange: `DR${percent}` }),
  nr: (highIsoNR) => ({ highIsoNR }),
  colorChrome: (colorChromeEffect) => ({ colorChromeEffect }),
  fxBlue: (colorChromeBlue) => ({ colorChromeBlue }),
  grain: (grainStrength) => ({ grainStrength }),
  wbShiftRed: (wbShiftR) => ({ wbShiftR }),
  // Each mode keeps its own shift, and the measured slot had none in these.
  wb: (wbMode) => ({ wbMode, wbShiftR: 0, wbShiftB: 0 }),
  kelvin: (wbKelvin) => ({ wbMode: 'kelvin', wbKelvin, wbShiftR: 0, wbShiftB: 0 }),
};

test('all 31 X-T50 measurements are reproduced over the link, byte for byte', needsReference, async () => {
  const { base, cases } = dataOf('x-t50-backup-vectors.json');
  assert.equal(cases.length, 31);
  const { body, link } = await pairedRig({ model: 'X-T50' });
  for (const { set, to, bytes, checksumDelta } of cases) {
    body.editFile((file) => Object.entries(base).forEach(([at, byte]) => (file[C7 + Number(at)] = byte)));
    const before = body.getFile();
    await link.writeSlot(7, { ...(await link.readSlot(7)), ...(CHANGES[set]?.(to) ?? { [set]: to }) });
    const after = body.getFile();
    assert.deepEqual(after.slice(C7), Object.assign(before.slice(C7), bytes), `${set} ${to}`);
    assert.equal(readU32(after, 0x108) - readU32(before, 0x108), checksumDelta, `${set} ${to}`);
  }
});

/** Pairs with a camera that offers `offered`, and returns what the phone did up to its fourth subscription. */
async function openingWith(offered) {
  const { port, pair } = createRig();
  const steps = [];
  port.intercept = async (operation, proceed) => {
    const { verb, name, bytes } = operation;
    steps.push({ op: verb, char: name, ...(name === 'CLIENT_ID' && { hex: bytes ? hex.encode(bytes) : offered }) });
    if (name !== 'CLIENT_ID') return proceed();
    if (verb === 'read') return hex.decode(offered);
    operation.bytes = hex.decode('2d030020');
    return proceed();
  };
  await pair();
  return steps.slice(0, 7);
}

test('secure pairing opens as two real sessions did', needsReference, async () => {
  for (const { events } of dataOf('secure-pairing.json').sessions) {
    const expected = events.filter(({ op }) => op !== 'notify').map(({ text, ...event }) => event);
    assert.deepEqual(await openingWith(events[0].hex), expected);
  }
  for (const { read, written } of dataOf('observed-values.json').clientId)
    assert.equal((await openingWith(read))[1].hex, written);
});

test('a real body’s identity and power states are understood', needsReference, async () => {
  const { identity, powerState } = dataOf('observed-values.json');
  const text = (value) => paddedText(value, value.length);
  for (const { hex: power, meaning } of powerState) {
    const { port, pair } = createRig();
    const answers = {
      DEVICE_NAME: text(identity['2a00']),
      FIRMWARE: text(identity['2a26']),
      POWER_STATE: hex.decode(power),
    };
    port.intercept = ({ name }, proceed) => answers[name] ?? proceed();
    const { model, firmware, power: found } = await pair();
    assert.deepEqual([`${model} ${firmware}`, found], [identity.body, meaning === 'on' ? 'on' : 'standby']);
  }
});

test('an upload is framed and finished as a real X100VI’s was', needsReference, async () => {
  const shape = dataOf('observed-values.json').restoreShape;
  const frames = framesOf(new Uint8Array(shape.compressedBytes));
  assert.deepEqual(
    frames.map((frame) => frame.length),
    shape.frameLengths,
  );
  assert.equal(readU32(frames.at(-1), 2) - 2, shape.lastFrameDataBytes);

  const { link, port } = await pairedRig({ model: 'X100VI' });
  const heard = {};
  port.hears = (name, value) => void (heard[name] ??= []).push(hex.encode(value));
  const { file } = await link.writeSlot(7, LOOK);
  const results = port.operations.filter(({ name }) => name === 'FILE_RESULT').map(({ bytes }) => hex.encode(bytes));
  assert.deepEqual(results, Array(3).fill(shape.result));
  assert.deepEqual([file.length, heard.RESTORE_STATE], [shape.inflatedBytes, [shape.restoreState]]);
  assert.ok(heard.FILE_PROGRESS.includes(shape.finalProgress));
});

test('real files from other bodies have their headers read, and are refused', needsReference, async () => {
  const { link } = await pairedRig();
  for (const [name, model] of [
    ['gfx100s-backup-blanked.dat', 'GFX100S'],
    ['x-h1-backup-blanked.dat', 'X-H1'],
  ]) {
    assert.deepEqual(readHeader(bytesOf(name)), { model, demo: false });
    await assert.rejects(link.restoreFile(bytesOf(name)), { kind: 'otherModel' });
  }
});
