import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries.js';
import * as light from './index.js';
import { storedPlan } from './testing/plans.js';

const { describePoint, describeZone, draftOf, instantAt, isValidPlan, leaveTime, planOf } = light;
const { readDegrees, shownZone, validateDraft, wallClock } = light;

const draft = (values) => ({ ...draftOf(storedPlan()), ...values });

test('leaving is travel minutes before the start across both changes of the clocks', () => {
  const spring = planOf(draft({ date: '2027-03-28', time: '02:30', travelMin: 60 }));
  assert.equal(leaveTime(spring).toISOString(), '2027-03-28T00:30:00.000Z');
  assert.equal(wallClock(leaveTime(spring), 'Europe/London').time, '00:30');
  const autumn = planOf(draft({ date: '2027-10-31', time: '02:30', travelMin: 120 }));
  assert.equal(leaveTime(autumn).toISOString(), '2027-10-31T00:30:00.000Z');
  assert.equal(wallClock(leaveTime(autumn), 'Europe/London').time, '01:30');
});

test('a skipped time is refused, and a repeated one is its first', () => {
  assert.match(validateDraft(draft({ date: '2027-03-28', time: '01:30' })).time, /go forward past 01:30/);
  assert.equal(planOf(draft({ date: '2027-10-31', time: '01:30' })).start, '2027-10-31T00:30:00.000Z');
});

test('wall clocks agree with Intl and turn back into their instant, in every zone', () => {
  const zones = [...Intl.supportedValuesOf('timeZone'), 'Asia/Kolkata', 'Europe/Kyiv', 'Etc/GMT+12', 'Etc/GMT-3'];
  const minutes = fc.integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2099, 0) / 60_000 });
  const property = fc.property(minutes, (minute) => {
    const instant = new Date(minute * 60_000);
    const timeZone = zones.pop();
    const clock = wallClock(instant, timeZone);
    assert.equal(shownZone({ timeZone }), timeZone);
    assert.equal(`${clock.date} ${clock.time}`, instant.toLocaleString('sv', { timeZone }).slice(0, 16));
    assert.deepEqual(wallClock(instantAt(clock, timeZone), timeZone), clock);
  });
  fc.assert(property, { ...SEEDED, numRuns: zones.length, endOnFailure: true });
});

test('zones are described by their offset on the day', () => {
  assert.equal(describeZone('America/St_Johns', Date.UTC(2027, 0)), 'America/St Johns (UTC−3:30)');
  assert.equal(describeZone('Europe/London', Date.UTC(2027, 6)), 'Europe/London (UTC+1)');
  assert.equal(describeZone('Etc/GMT+10', 0), 'UTC−10');
});

test('a plan in a zone that this device lacks stays whole and keeps its start', () => {
  const plan = storedPlan({ timeZone: 'America/Not_Yet' });
  assert.ok(isValidPlan(plan));
  assert.deepEqual(planOf(draftOf(plan)), plan);
});

test('a damaged plan is not whole, and no value makes the check throw', () => {
  const damage = { title: ' ', lat: '51', lng: 181, timeZone: '', start: '2027-02-30T00:00:00.000Z', travelMin: 1.5 };
  Object.assign(damage, { remind: 1, shots: [null], gear: [{ text: 'Tripod', done: true }], recipeIds: [3] });
  for (const [key, value] of Object.entries(damage))
    assert.equal(isValidPlan(storedPlan({ [key]: value })), false, key);
  const anyChange = fc.property(fc.constantFrom(...Object.keys(storedPlan())), fc.jsonValue(), (key, value) => {
    const plan = storedPlan({ [key]: value });
    return !isValidPlan(plan) || isValidPlan(planOf(draftOf(plan)));
  });
  fc.assert(anyChange, SEEDED);
});

test('a draft names each fault, and loses only blank lines on saving', () => {
  const faults = validateDraft(draft({ placeName: '', date: '', travelMin: NaN }));
  assert.deepEqual(Object.keys(faults), ['place', 'date', 'travelMin']);
  const plan = planOf(draft({ title: ' ', shots: [' Bridge ', ' '].map((text) => ({ text, done: true })) }));
  assert.deepEqual([plan.title, plan.shots], ['London', [{ text: 'Bridge', done: true }]]);
});

test('degrees are read as typed, and as shown', () => {
  for (const text of ['-33.87', '−33,87', ' 33.87° s', '３３.８７S'])
    assert.equal(readDegrees('lat', text), -33.87, text);
  for (const text of ['', '91', '12 E', '-12 S', '1e1', '51.5, -0.1'])
    assert.equal(readDegrees('lat', text), null, text);
  const degrees = (limit) => fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  const roundTrip = fc.property(degrees(90), degrees(180), (lat, lng) => {
    const [north, east] = describePoint({ lat, lng }).split(', ');
    assert.deepEqual([readDegrees('lat', north), readDegrees('lng', east)], [lat, lng]);
  });
  fc.assert(roundTrip, SEEDED);
});
