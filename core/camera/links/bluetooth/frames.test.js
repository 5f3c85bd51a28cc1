import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hex } from '@scure/base';
import fc from 'fast-check';
import { SEEDED } from '../../../testing/arbitraries.js';
import { modelFromName, readAdvert } from './adverts.js';
import { framesOf, readChunk, streamOf } from './frames.js';

test('a short stream is one last frame, with its sum twice', () => {
  assert.deepEqual(framesOf(Uint8Array.of(1, 2, 3)).map(hex.encode), ['ffff0500000001020306000600']);
});

test('a length that divides by 120 still ends on 120 bytes', () => {
  assert.deepEqual(
    framesOf(new Uint8Array(240)).map((frame) => frame.length),
    [128, 130],
  );
});

test('any stream survives framing, and any changed byte is caught', () => {
  const property = (stream, place) => {
    const chunks = framesOf(stream).map((frame, index) => readChunk(frame, index).data);
    assert.deepEqual(streamOf(chunks), stream);
    chunks[0][place % chunks[0].length] ^= 0x40;
    assert.throws(() => streamOf(chunks), { kind: 'garbled' });
  };
  fc.assert(fc.property(fc.uint8Array({ minLength: 1, maxLength: 900, size: 'max' }), fc.nat(), property), SEEDED);
});

test('a chunk that is short, out of order or overstates its length is garbled', () => {
  for (const chunk of ['0000', '010001000000aa', '000002000000aa', 'ffffffffffffaa'])
    assert.throws(() => readChunk(hex.decode(chunk), 0), { kind: 'garbled' });
});

test('the model is found in each form of name', () => {
  const cases = {
    X100VI: 'X100VI',
    'X100VI-1A2B': 'X100VI',
    '1A2BX100VI-1A2B': 'X100VI',
    'FUJIFILM-X-T5-0F3C\0\0': 'X-T5',
    'X-Pro3': 'X-Pro3',
    '77AAX-T30 II-77AA': 'X-T30 II',
    'GFX100RF-1A2B': 'GFX100RF',
    '': null,
  };
  for (const [name, model] of Object.entries(cases)) assert.equal(modelFromName(name), model);
});

test('adverts from other makers are ignored, and no advert throws', () => {
  assert.equal(readAdvert({ id: 'a', name: 'X-T5', serviceUuids: [], manufacturerData: hex.decode('4c000215') }), null);
  assert.equal(readAdvert({ id: 'a', name: null, serviceUuids: null, manufacturerData: null }), null);
  const property = (rest, name) =>
    readAdvert({ id: 'a', name, manufacturerData: Uint8Array.of(0xd8, 4, ...rest) }).token === null;
  fc.assert(fc.property(fc.uint8Array({ maxLength: 8, max: 3 }), fc.string(), property), SEEDED);
});
