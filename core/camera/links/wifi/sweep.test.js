// Puts each fault at each request of a whole session, and checks what every run must keep true.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWifiRig } from './testing/rig.js';

const LIMIT_MS = 90_000;
const WANTED = [
  ['iso', 0xd02a, 800],
  ['aperture', 0x5007, 450],
  ['compensation', 0x5010, -667],
];

const FAULTS = {
  'a drop before the camera acts': (request, answer, { body }) => void body.accessPoint.stop(),
  'a drop after it acts': (request, answer, { body }) => void (answer(request), body.accessPoint.stop()),
  'a lost answer': (request, answer) => void answer(request),
  'a lasting silence': (request, answer, { body }) => void body.setSwitches({ silent: true }),
  'one busy answer': () => ({ code: 0x2019 }),
  'staying busy': (request, answer, { body }) => (body.setSwitches({ busy: true }), answer(request)),
  'a refusal': () => ({ code: 0x2002 }),
  'an OK that does nothing': () => ({ code: 0x2001 }),
  'cut data': (request, answer) => (({ code, data }) => ({ code, data: data?.slice(0, -1) }))(answer(request)),
  'leaving Remote': (request, answer, { link }) => (link.close(), answer(request)),
};

async function runSession({ link, port, body }) {
  await link.connect();
  for (const [name, code, value] of WANTED) {
    await link.setControl(name, value);
    assert.equal(port.exposure[code], value, 'set means held');
  }
  await link.pressShutter();
  assert.equal(body.shotCount, 1, 'taken means on the card, once');
}

async function runWithFault(model, fault, index) {
  let count = 0;
  const intercept = (request, answer, rig) => (count++ === index ? fault(request, answer, rig) : answer(request));
  const rig = createWifiRig({ model, intercept });
  const startedAt = rig.clock.now();
  const error = await runSession(rig).catch((failure) => failure);
  await rig.link.close();

  if (error && error.name !== 'CameraError') throw error;
  assert.notEqual(error?.kind, 'unexpected', error?.message);
  assert.ok(rig.clock.now() - startedAt < LIMIT_MS, 'ends within its deadline');
  assert.equal(rig.port.openSockets(), 0, 'every socket is closed');
  assert.ok(rig.port.exposure[0x5007] >= 450 && rig.port.exposure[0x5010] >= -667, 'never steps past the target');
  const asked = rig.requests.length;
  await rig.clock.sleep(5000);
  assert.equal(rig.requests.length, asked, 'the polling has stopped');
  return { struck: count > index, error, rig };
}

for (const model of ['X-T50', 'X-T3']) {
  for (const [name, fault] of Object.entries(FAULTS)) {
    test(`${name} at each request, on an ${model}`, async () => {
      let index = 0;
      for (; ; index += 1) {
        const { struck, error, rig } = await runWithFault(model, fault, index).catch((failure) => {
          failure.message = `request ${index}: ${failure.message}`;
          throw failure;
        });
        if (name === 'one busy answer') assert.equal(error, undefined);
        if (name === 'leaving Remote') assert.deepEqual([...rig.written.at(-1)], [8, 0, 0, 0, 255, 255, 255, 255]);
        if (!struck) break;
      }
      assert.ok(index > 25);
    });
  }
}
