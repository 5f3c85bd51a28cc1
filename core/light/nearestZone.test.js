import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { nearestZone } from './nearestZone.js';
import ZONE_POINTS from './zonePoints.json' with { type: 'json' };
import { isKnownZone } from './zones.js';

test('a pin takes the zone of the towns around it, also by a border, the date line or the sea', () => {
  const cases = [
    [-14.278, -170.702, 'Pacific/Pago_Pago'],
    [-13.833, -171.767, 'Pacific/Apia'],
    [32.693, -114.628, 'America/Phoenix'],
    [-8.559, 125.574, 'Asia/Dili'],
    [-16.8, -179.99, 'Pacific/Fiji'],
    [44.46, -110.83, 'America/Denver'],
    [-25.345, 131.036, 'Australia/Darwin'],
    [68.5, 12.5, 'Europe/Oslo'],
  ];
  for (const [lat, lng, zone] of cases) assert.equal(nearestZone({ lat, lng }), zone);
});

test('a pin on a town has the zone that a search for it gives', () => {
  const list = gunzipSync(readFileSync(new URL('../../server/places/places.tsv.gz', import.meta.url)));
  const towns = String(list)
    .split('\n')
    .filter((_, index) => index % 20 === 0)
    .map((line) => line.split('\t'));
  assert.deepEqual(
    towns.filter(([, , lat, lng, zone]) => nearestZone({ lat, lng }) !== zone),
    [],
  );
});

test('every zone in the table can be stored in a plan', () => {
  assert.deepEqual(
    Object.keys(ZONE_POINTS).filter((zone) => !isKnownZone(zone)),
    [],
  );
});
