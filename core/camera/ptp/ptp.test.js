import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SETTINGS } from '../../recipe/index.js';
import { SEEDED } from '../../testing/arbitraries.js';
import { createTransferLog } from '../log.js';
import { createSimulatedClock } from '../testing/simulated-clock.js';
import { decodeProfile } from '../links/usb/profile.js';
import { decodeLook } from '../routes/properties/properties.js';
import { createBulkConnection } from './bulk.js';
import { decodeDescriptor, decodeDeviceInfo, decodeObjectInfo, encodeObjectInfo } from './datasets.js';
import { openSession } from './session.js';
import { decode, encode } from './wire.js';

const hex = (bytes) => Buffer.from(bytes).toString('hex');
const bytesOf = (text) => new Uint8Array(Buffer.from(text.replaceAll(' ', ''), 'hex'));

function scripted(...reads) {
  const written = [];
  const read = async () => bytesOf(reads.shift() ?? '');
  const pipe = { packetSize: 512, write: async (bytes) => void written.push(bytes), read, close: async () => {} };
  return { written, connection: createBulkConnection(pipe) };
}

test('strings are counted UTF-16 with their NUL', () => {
  assert.equal(hex(encode('string', 'C1')), '03430031000000');
  assert.equal(hex(encode('string', '')), '010000');
  fc.assert(
    fc.property(fc.string({ maxLength: 25 }), (text) => decode('string', encode('string', text)) === text),
    SEEDED,
  );
});

test('a RAW upload is announced in 82 bytes', () => {
  const info = { format: 0xf802, size: 87_000_000, name: 'FUP_FILE.dat', capturedAt: '' };
  assert.equal(encodeObjectInfo(info).length, 82);
  assert.deepEqual(decodeObjectInfo(encodeObjectInfo(info)), info);
});

test('a descriptor offers a list or a range', () => {
  assert.deepEqual(decodeDescriptor(bytesOf('01d2 0400 01 0400 0800 02 0200 0400 0800')).values, [4, 8]);
  assert.deepEqual(decodeDescriptor(bytesOf('1050 0300 01 0000 0000 01 ffff 0100 0100')).values, [-1, 0, 1]);
});

test('any bytes either decode or fail with a worded error', () => {
  for (const decoder of [decodeDeviceInfo, decodeObjectInfo, decodeDescriptor, decodeProfile]) {
    const survives = (bytes) => {
      try {
        return Boolean(decoder(bytes));
      } catch (error) {
        return error.name === 'CameraError';
      }
    };
    fc.assert(fc.property(fc.uint8Array({ maxLength: 700, size: 'max' }), survives), SEEDED);
  }
});

test('every setting of a recipe has a property', () => {
  assert.deepEqual(Object.keys(decodeLook(() => 2)).sort(), SETTINGS.map(({ id }) => id).sort());
});

test('a session that is already open is closed, and ids start again from 0', async () => {
  const clock = createSimulatedClock();
  const answers = ['0c000000 0300 1e20 00000000', '0c000000 0300 0120 01000000', '0c000000 0300 0120 00000000'];
  const { written, connection } = scripted(...answers, '0c000000 0300 0120 01000000');
  const session = await openSession(connection, { clock, log: createTransferLog(clock) });
  await session.set(0xd18c, 'u16', 3);
  const transcript = [
    '10000000 0100 0210 00000000 01000000',
    '0c000000 0100 0310 01000000',
    '10000000 0100 0210 00000000 01000000',
    '10000000 0100 1610 01000000 8cd10000',
    '0e000000 0200 1610 01000000 0300',
  ];
  assert.deepEqual(written, transcript.map(bytesOf));
});

test('an answer reads the same however USB cuts it up', async () => {
  const answer = '10000000 0200 1510 07000000 0b00aabb 0c000000 0300 0120 07000000'.replaceAll(' ', '');
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: answer.length / 2 - 1 }));
  const readsWhole = fc.asyncProperty(cuts, async (offsets) => {
    const ends = [0, ...offsets.sort((a, b) => a - b), answer.length];
    const reads = ends.slice(1).flatMap((end, index) => ['', answer.slice(ends[index] * 2, end * 2)]);
    const { code, data } = await scripted(...reads).connection.exchange({ code: 0x1015, id: 7 });
    assert.deepEqual([code, hex(data)], [0x2001, '0b00aabb']);
  });
  await fc.assert(readsWhole, SEEDED);
});

test('a stale, endless or oversized answer is refused', async () => {
  for (const answer of [
    '0c000000 0300 0120 06000000',
    '',
    'ffffff7f 0200 1510 07000000',
    '04000000 0300 0120 07000000',
  ]) {
    await assert.rejects(scripted(answer).connection.exchange({ code: 0x1015, id: 7 }), { kind: 'garbled' });
  }
});

test('large data goes in whole packets, and an empty one follows a full last packet', async () => {
  const { written, connection } = scripted('0c000000 0300 0120 00000000');
  await connection.exchange({ code: 0x900d, id: 0, send: new Uint8Array(2 ** 20 + 500) });
  assert.deepEqual(
    written.map(({ length }) => length),
    [12, 2 ** 20, 512, 0],
  );
});
