import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pairedRig } from '../testing/rig.js';
import { createUsbRig } from '../links/usb/testing/rig.js';
import { runShutter, validateRun } from './shutter-run.js';

const RIGS = {
  Bluetooth: { create: pairedRig, cut: { power: 'off' } },
  USB: { create: async () => createUsbRig({ switches: { usbMode: 'tether' } }), cut: { cable: false } },
};

/** Notes the time of each press, and whether the shutter is down. */
async function watched(create) {
  const rig = await create();
  await rig.link.connect();
  const shutter = { times: [], down: false };
  const link = Object.create(rig.link);
  link.pressShutter = () => (shutter.times.push(rig.clock.now()), (shutter.down = true), rig.link.pressShutter());
  link.releaseShutter = () => ((shutter.down = false), rig.link.releaseShutter());
  const start = rig.clock.now();
  const shoot = (plan, options) => runShutter(link, plan, { clock: rig.clock, ...options });
  return { ...rig, link, shutter, shoot, seconds: () => shutter.times.map((time) => (time - start) / 1000) };
}

for (const [name, { create, cut }] of Object.entries(RIGS)) {
  test(`${name}: frames keep to the schedule`, async () => {
    const { shoot, seconds, body, shutter } = await watched(create);
    assert.deepEqual(await shoot({ delaySeconds: 10, intervalSeconds: 2, frames: 4 }), { taken: 4, error: null });
    assert.deepEqual([seconds(), body.shotCount, shutter.down], [[10, 12, 14, 16], 4, false]);
  });

  test(`${name}: a dropped link ends the run at once, with the frames taken`, async () => {
    const { shoot, body, clock } = await watched(create);
    const cutAt = clock.now() + 90_000;
    clock.after(90_000, () => body.setSwitches(cut));
    const { taken, error } = await shoot({ intervalSeconds: 60, frames: 100 });
    assert.deepEqual([taken, body.shotCount], [2, 2]);
    assert.match(error.message, /dropped/);
    assert.ok(clock.now() - cutAt < 1000);
  });

  test(`${name}: stopping in mid-press still releases`, async () => {
    const { shoot, body, shutter } = await watched(create);
    const controller = new AbortController();
    body.subscribe(() => body.shotCount === 3 && controller.abort());
    assert.deepEqual(await shoot({ frames: 50 }, { signal: controller.signal }), { taken: 3, error: null });
    assert.equal(shutter.down, false);
  });
}

test('a press that fails is released too', async () => {
  const { shoot, body, shutter } = await watched(RIGS.USB.create);
  body.setSwitches({ noFocus: true });
  assert.equal((await shoot({ frames: 3 })).error.kind, 'noFocus');
  assert.equal(shutter.down, false);
});

test('after a long hold-up the run rejoins its schedule, with no burst to catch up', async () => {
  const { shoot, seconds, link, clock, shutter } = await watched(RIGS.USB.create);
  const release = link.releaseShutter;
  link.releaseShutter = () => clock.sleep(shutter.times.length === 1 ? 11_000 : 0).then(release);
  await shoot({ intervalSeconds: 5, frames: 3 });
  assert.deepEqual(seconds(), [0, 15, 20]);
});

test('limits are checked', () => {
  assert.deepEqual(validateRun({ timerSeconds: 60, intervalSeconds: 86_400, frames: 9999, delaySeconds: 0 }), {});
  const faults = validateRun({ timerSeconds: 61, intervalSeconds: NaN, frames: 1.5, delaySeconds: -1 });
  assert.equal(Object.keys(faults).length, 4);
  assert.equal(faults.intervalSeconds, 'Interval must be from 1 second to 24 hours.');
});
