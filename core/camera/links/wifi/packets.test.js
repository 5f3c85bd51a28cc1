import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { needsReference, referencePath } from '../../../testing/reference.js';
import { joinBytes, u16, u32 } from '../../bytes.js';
import { decodeHeader } from '../../ptp/containers.js';
import { readControls, readingOf } from './controls.js';
import { GOODBYE, decodePropertyList, decodeStatus, decodeWelcome, encodeHello } from './packets.js';
import { createPacketStream } from './stream.js';

const RUNS = { seed: 212, numRuns: 200 };
// Received 13 bytes. HEX dump:\n00000000  0d 00 …  |…|
const DUMP = /Received (\d+) bytes\. HEX dump:\n((?:[0-9a-f]{8} .*\n)+)/g;
// 3269\tFound 21 events\n3269\tD21B changed to 0\n…
const LOGGED_STATUS = /Found (\d+) events\n((?:\d+\t\w+ changed to \S+\n)+)/g;

const readData = (name) => readFileSync(referencePath('camera/data/wifi', name), 'utf8');
const fromHex = (text) => Uint8Array.from(Buffer.from(text.replace(/\s/g, ''), 'hex'));
const encodeStatus = (pairs) =>
  joinBytes([u16(pairs.length), ...pairs.flatMap(([code, value]) => [u16(code), u32(value)])]);
const exposureOf = (status) => ['iso', 'aperture', 'compensation'].map((name) => readingOf(status, name));

async function readBack(pieces, count) {
  const stream = createPacketStream({ onData: (listener) => pieces.forEach((piece) => listener(piece)), onClose() {} });
  const packets = [];
  while (packets.length < count) packets.push(await stream.readPacket());
  return packets;
}

function cut(bytes, sizes) {
  const pieces = [];
  for (let at = 0; at < bytes.length; at += pieces.at(-1).length)
    pieces.push(bytes.slice(at, at + sizes[pieces.length % sizes.length]));
  return pieces;
}

test('packets come out whole, wherever the stream is cut or joined', () => {
  const packet = fc.uint8Array({ minLength: 4, maxLength: 60 }).map((data) => joinBytes([u32(data.length + 4), data]));
  const sizes = fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 1 });
  const property = fc.asyncProperty(fc.array(packet), sizes, async (packets, cuts) =>
    assert.deepEqual(await readBack(cut(joinBytes(packets), cuts), packets.length), packets),
  );
  return fc.assert(property, RUNS);
});

test('a length that no packet has is refused at once', async () => {
  for (const length of [0, 7, 0x7fffffff]) await assert.rejects(readBack([u32(length)], 1), { kind: 'garbled' });
});

test('a status reads back, and is refused when cut or padded', () => {
  const pair = fc.tuple(fc.integer({ min: 0, max: 0xd22e }), fc.integer({ min: 0, max: 0xffffffff }));
  const property = fc.property(fc.array(pair), (pairs) => {
    const bytes = encodeStatus(pairs);
    assert.deepEqual(decodeStatus(bytes), new Map(pairs));
    for (const damaged of [bytes.slice(0, -1), Uint8Array.of(...bytes, 0)])
      assert.throws(() => decodeStatus(damaged), { kind: 'garbled' });
  });
  fc.assert(property, RUNS);
});

test('any bytes decode or are called garbled', () => {
  const decoders = [decodeStatus, decodeWelcome, (bytes) => decodePropertyList(bytes, [0, 1, 2])];
  const bytes = fc.oneof(fc.uint8Array(), fc.uint8Array({ max: 12, maxLength: 60, size: 'max' }));
  const property = fc.property(fc.constantFrom(...decoders), bytes, (decode, input) => {
    try {
      decode(input);
    } catch (error) {
      assert.equal(error.kind, 'garbled');
    }
  });
  fc.assert(property, RUNS);
});

test('a long client name is cut, and keeps its terminator', () => {
  const hello = encodeHello('x'.repeat(60));
  assert.deepEqual([hello.length, ...hello.slice(-4)], [82, 120, 0, 0, 0]);
});

test('the 130 packets of a real X-T1 decode', needsReference, async () => {
  const dumps = [...readData('x-t1-properties.md').matchAll(DUMP)];
  const bytes = joinBytes(dumps.flatMap(([, , lines]) => lines.split('\n').map((line) => fromHex(line.slice(9, 59)))));
  const packets = await readBack(cut(bytes, [7, 300, 1]), 130);
  assert.deepEqual(
    packets.map((packet) => decodeHeader(packet).size + 12),
    dumps.map(([, length]) => Number(length)),
  );
  const dataOf = (code) =>
    packets
      .filter((packet) => decodeHeader(packet).type === 2 && decodeHeader(packet).code === code)
      .map((packet) => packet.subarray(12));

  const status = decodeStatus(dataOf(0x1015).find((data) => data.length === 104));
  assert.deepEqual([status.size, status.get(0xd229), ...exposureOf(status)], [17, 1494, -6400, null, -333]);

  // Its descriptors, strings among them, laid out as a property list.
  const entries = dataOf(0x1014).flatMap((data) => [u32(data.length + 4), data]);
  const descriptors = decodePropertyList(joinBytes([u32(entries.length / 2), ...entries]), [0xd02a, 0x5007, 0x5010]);
  const remote = { poll: async () => status.set(0x5007, 350), descriptorOf: (code) => descriptors.get(code) };
  const { iso, aperture, compensation } = await readControls(remote);
  assert.deepEqual(iso.values.slice(0, 7), [-400, -800, -1600, -3200, -6400, 100, 200]);
  assert.deepEqual(iso.values.slice(-3), [12800, 25600, 51200]);
  assert.deepEqual(aperture.values, [350, 530, 710, 1000, 1100, 1600]);
  assert.deepEqual([compensation.values.length, compensation.values[0], compensation.values[7]], [19, -3000, -667]);
});

test('the two statuses of a real GFX100 II decode, with their string', needsReference, () => {
  const blocks = [...readData('gfx100ii-d212.md').matchAll(/```text\n([0-9a-f\s]+)```/g)];
  const [alone, mixed] = blocks.map(([, text]) => Object.fromEntries(decodeStatus(fromHex(text))));
  assert.deepEqual(alone, { 0xd22f: '' });
  assert.deepEqual(mixed, { 0xdf00: 0x12, 0xd220: 1, 0xdf41: 1, 0xd22f: '' });
});

for (const [name, radix, exposure] of [
  ['x-t5-session.txt', 16, [-3200, 360, -667]],
  ['x-t4-session.txt', 10, [-6400, 200, null]],
]) {
  test(`the readings logged in ${name} mean what they should`, needsReference, () => {
    const log = readData(name);
    const statuses = [...log.matchAll(LOGGED_STATUS)].map(([, , lines]) =>
      [...lines.matchAll(/(\w+) changed to (\S+)/g)].map(([, code, value]) => [
        parseInt(code, 16),
        parseInt(value, radix),
      ]),
    );
    const [before, inRemote] = statuses.map((pairs) => decodeStatus(encodeStatus(pairs)));
    assert.equal(before.get(0xdf00), 6);
    assert.deepEqual(exposureOf(inRemote), exposure);
    if (radix === 16) assert.match(log, new RegExp(`write: ${encodeHello('').length}\n[^]+write: ${GOODBYE.length}\n`));
  });
}
