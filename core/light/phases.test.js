import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeLight, lightAcrossDay, lightPhases } from './index.js';
import { ALMANAC } from './testing/almanac.js';

const asAlmanac = ({ sunrise, sunset, morning, evening }) => ({
  sunrise,
  sunset,
  morningMinus18: morning.darkEnd,
  morningMinus6: morning.blueStart,
  morningMinus4: morning.goldenStart,
  morningPlus6: morning.goldenEnd,
  eveningPlus6: evening.goldenStart,
  eveningMinus4: evening.goldenEnd,
  eveningMinus6: evening.blueEnd,
  eveningMinus18: evening.darkStart,
});

for (const deviceZone of [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/St_Johns',
  'Australia/Lord_Howe',
]) {
  test(`every crossing is within 30 s of the almanac on a device in ${deviceZone}`, (context) => {
    process.env.TZ = deviceZone;
    const errors = [];
    for (const row of ALMANAC) {
      for (const [name, found] of Object.entries(asAlmanac(lightPhases(row)))) {
        const where = `${row.place} ${row.date} ${name}`;
        assert.equal(found === null, row[name] === null, where);
        if (found) errors.push(Math.abs(found - Date.parse(row[name])) / 1000);
        if (found) assert.ok(errors.at(-1) <= 30, `${where} is ${errors.at(-1)} s out`);
      }
    }
    context.diagnostic(`${errors.length} crossings, the worst ${Math.max(...errors)} s out`);
  });
}

const TROMSO = { lat: 69.6496, lng: 18.957, timeZone: 'Europe/Oslo' };
const textsOf = (rows) => rows.map(({ text }) => text.replace(/\d\d:\d\d/g, 'T'));

test('polar day and night are named, and a phase with one end says which', () => {
  const summer = describeLight({ ...TROMSO, date: '2027-06-21' });
  assert.match(summer.note, /does not set/);
  assert.deepEqual(textsOf(summer.morning), ['None', 'None', 'Until T', 'None']);
  const winter = describeLight({ ...TROMSO, date: '2027-12-21' });
  assert.match(winter.note, /does not rise/);
  assert.deepEqual(textsOf(winter.morning), ['Until T', 'T – T', 'From T', 'None']);
  assert.equal(describeLight({ lat: 90, lng: 0, timeZone: 'UTC', date: '2027-12-21' }).morning[0].text, 'All morning');
});

test('through a polar year, every sunset is followed by one sunrise', () => {
  const events = Array.from({ length: 365 }, (_, index) => new Date(Date.UTC(2027, 0, index + 1)).toJSON().slice(0, 10))
    .map((date) => lightPhases({ ...TROMSO, date }))
    .map(({ sunrise, sunset }) => `${sunrise ? 'r' : ''}${sunset ? 's' : ''}`);
  assert.match(events.join(''), /^(rs)+$/);
});

test('a sunset after midnight says so', () => {
  const { evening } = describeLight({
    lat: 64.1355,
    lng: -21.8954,
    timeZone: 'Atlantic/Reykjavik',
    date: '2027-06-21',
  });
  assert.match(evening[1].text, /^00:0\d next day$/);
  assert.equal(evening[1].start.date, '2027-06-22');
});

test('the drawn bands fill a 23-hour day and meet where the phases do', () => {
  const day = { lat: 51.5, lng: -0.13, timeZone: 'Europe/London', date: '2027-03-28' };
  const { bands, xOf } = lightAcrossDay(day);
  assert.equal(bands.map(({ phase }) => phase).join(' '), 'dark twilight blue golden day golden blue twilight dark');
  assert.deepEqual([bands[0].from, bands.at(-1).to, xOf(Date.parse('2027-03-28T23:00Z'))], [0, 1, 1]);
  assert.ok(Math.abs(bands[3].from - xOf(lightPhases(day).morning.goldenStart)) < 0.003);
});

test('bad input names its cause', () => {
  const day = { ...TROMSO, date: '2027-03-01' };
  assert.throws(() => lightPhases({ ...day, lat: 91 }), /Latitude/);
  assert.throws(() => lightPhases({ ...day, lng: NaN }), /Longitude/);
  assert.throws(() => lightPhases({ ...day, date: '2027-02-30' }), /real day/);
  assert.throws(() => lightPhases({ ...day, timeZone: 'Mars/Olympus' }), /time zone/);
});
