import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import { describePoint, readPoint } from './coordinates.js';

test('a pair is read as map apps copy it', () => {
  const texts = [
    '-33.87, 151.21',
    '-33.87,151.21',
    ' (−33.87, +151.21) ',
    '-33,87, 151,21',
    '-33,87; 151,21',
    '33.87°S 151.21°E',
    '33,87° S, 151,21° E',
  ];
  for (const text of texts) assert.deepEqual(readPoint(text), { lat: -33.87, lng: 151.21 }, text);
});

test('one number, or a pair out of range or out of order, is no point', () => {
  for (const text of ['', '45,52', '45.5231', '95.1, 10.2', '151.21° E, 33.87° S', '1.5, 2.5, 3.5'])
    assert.equal(readPoint(text), null, text);
});

test('a described point reads back', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((count) => count / 1000);
  const points = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(points, ({ lat, lng }) => assert.deepEqual(readPoint(describePoint({ lat, lng })), { lat, lng })),
    SEEDED,
  );
});
