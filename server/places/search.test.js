import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchPlaces } from './search.js';

const first = (query) => Object.values(searchPlaces(query)[0]);

test('a place comes with its country, position and time zone', () => {
  assert.deepEqual(first('reykjavik'), ['Reykjavík', 'Iceland', 64.135, -21.895, 'Atlantic/Reykjavik']);
  assert.equal(searchPlaces('Pago Pago')[0].timeZone, 'Pacific/Pago_Pago');
});

test('a whole name comes first, then the most populous', () => {
  assert.deepEqual(first('Reine').slice(0, 2), ['Reine', 'Norway']);
  assert.deepEqual(first('lond').slice(0, 2), ['London', 'United Kingdom']);
  assert.equal(first('SAO pau')[0], 'São Paulo');
});

test('later words can name the country', () => {
  assert.deepEqual(first('London, Canada').slice(0, 2), ['London', 'Canada']);
  assert.deepEqual(first('paris us').slice(0, 2), ['Paris', 'United States']);
});

test('there are at most ten results, and none without a word', () => {
  assert.deepEqual(
    ['s', '', ' .* ', 'qqqq'].map((query) => searchPlaces(query).length),
    [10, 0, 0, 0],
  );
});
