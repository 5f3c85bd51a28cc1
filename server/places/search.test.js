import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchPlaces } from './search.js';

const namesOf = ({ name, region, country }) => `${name}, ${region}, ${country}`;
const first = (query) => namesOf(searchPlaces(query)[0]);

test('a place comes with its region, country, position and time zone', () => {
  assert.deepEqual(searchPlaces('reykjavik')[0], {
    name: 'Reykjavík',
    region: 'Capital Region',
    country: 'Iceland',
    lat: 64.135,
    lng: -21.895,
    timeZone: 'Atlantic/Reykjavik',
  });
  assert.equal(searchPlaces('Singapore')[0].region, null);
  assert.equal(searchPlaces('Pago Pago')[0].timeZone, 'Pacific/Pago_Pago');
});

test('a whole name comes first, then the most populous', () => {
  assert.equal(first('Reine'), 'Reine, Nordland, Norway');
  assert.equal(first('lond'), 'London, England, United Kingdom');
  assert.equal(first('SAO pau'), 'São Paulo, São Paulo, Brazil');
});

test('later words can name the region or the country, in full or for short', () => {
  const cases = {
    'Portland, Oregon': 'Portland, Oregon, United States',
    'portland me': 'Portland, Maine, United States',
    'Springfield, Illinois, USA': 'Springfield, Illinois, United States',
    'London, Canada': 'London, Ontario, Canada',
    'Perth UK': 'Perth, Scotland, United Kingdom',
    'Richmond BC': 'Richmond, British Columbia, Canada',
  };
  for (const [query, place] of Object.entries(cases)) assert.equal(first(query), place);
});

test('towns of one name are told apart by their regions', () => {
  const rows = searchPlaces('Portland').map(namesOf);
  assert.deepEqual(rows.slice(0, 2), ['Portland, Oregon, United States', 'Portland, Maine, United States']);
  assert.equal(new Set(rows).size, rows.length);
});

test('a city is found by its name in other languages, ahead of its suburbs', () => {
  const cases = {
    München: 'Munich',
    Muenchen: 'Munich',
    münch: 'Munich',
    Cologne: 'Köln',
    'Lisboa, Portugal': 'Lisbon',
    東京: 'Tokyo',
    Monaco: 'Monaco',
  };
  for (const [query, name] of Object.entries(cases)) assert.equal(searchPlaces(query)[0].name, name);
});

test('there are at most ten results, and none without a word', () => {
  assert.deepEqual(
    ['s', '', ' .* ', 'qqqq'].map((query) => searchPlaces(query).length),
    [10, 0, 0, 0],
  );
});
