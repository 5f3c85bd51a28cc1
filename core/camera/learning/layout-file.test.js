import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries.js';
import { layoutProblem } from '../profiles/layout.js';
import { builtInLayout } from '../profiles/layouts/index.js';
import { MAX_LAYOUT_FILE_BYTES, readLayoutFile, writeLayoutFile } from './layout-file.js';

const CAMERA = { model: 'X-T50' };
const { bytes } = writeLayoutFile({ layout: builtInLayout('X-T50') });
const TEXT = new TextDecoder().decode(bytes);
const read = (text) => readLayoutFile(new TextEncoder().encode(text), CAMERA);

test('a layout file reads the same with a byte order mark, other line ends or keys of its own', () => {
  const layout = read(TEXT);
  assert.deepEqual(layout.fields, builtInLayout('X-T50').fields);
  assert.deepEqual(read(`\uFEFF${TEXT.replaceAll('\n', '\r\n')}`), layout);
  assert.deepEqual(read(JSON.stringify({ ...layout, model: 'x-t50', serial: '123' })), layout);
});

test('the sample of format 1 opens, and is written again as it was', () => {
  const sample = readFileSync(new URL('../../../samples/layout-v1.json', import.meta.url));
  const layout = readLayoutFile(sample, { model: 'X-H2', demo: true });
  assert.deepEqual([layout.fields.baseSim.at, layout.names.length], [262, 2]);
  const written = new TextDecoder().decode(writeLayoutFile({ layout, demo: true }).bytes);
  assert.deepEqual(JSON.parse(written), JSON.parse(sample));
});

test('what is no layout is refused with the cause', () => {
  assert.throws(() => read(TEXT.slice(0, 200)), /cut off/);
  assert.throws(() => read('[]'), /not a layout of format 1/);
  assert.throws(() => read(TEXT.replace('"at": 229', '"at": 5000')), /outside a slot/);
  assert.throws(() => read(TEXT.replace('"1.32"', '"../x"')), /firmware/);
  assert.throws(() => read(' '.repeat(MAX_LAYOUT_FILE_BYTES + 1)), /over 64 kB/);
});

test('any value in any place gives a usable layout or a message', () => {
  const paths = (value, path = []) =>
    typeof value === 'object' && value
      ? [path, ...Object.keys(value).flatMap((key) => paths(value[key], [...path, key]))]
      : [path];
  const places = fc.constantFrom(...paths(JSON.parse(TEXT)).slice(1));
  const property = fc.property(places, fc.jsonValue({ maxDepth: 2 }), (path, value) => {
    const json = JSON.parse(TEXT);
    path.slice(0, -1).reduce((parent, key) => parent[key], json)[path.at(-1)] = value;
    try {
      assert.equal(layoutProblem(read(JSON.stringify(json))), null);
    } catch (error) {
      assert.match(error.message, /^That /);
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
