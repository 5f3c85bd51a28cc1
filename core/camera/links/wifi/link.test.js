import assert from 'node:assert/strict';
import { test } from 'node:test';
import { u16 } from '../../bytes.js';
import { runShutter } from '../../jobs/shutter-run.js';
import { isAllowed } from './connection.js';
import { createWifiLink } from './link.js';
import { createWifiRig, transcriptOf, withWifi } from './testing/rig.js';

const POLL = '1015 D212';
const GOODBYE = '08000000ffffffff';
const toHex = (bytes) => Buffer.from(bytes).toString('hex');
const withoutPolls = (requests) => transcriptOf(requests).filter((line) => line !== POLL);
const longestSilence = (requests) => Math.max(...requests.slice(1).map(({ at }, index) => at - requests[index].at));
const valueOf = async (link, name) => (await link.readControls())[name].value;

test('speaks the XApp style from hello to goodbye', async () => {
  const { link, requests, written, port } = createWifiRig();
  assert.equal((await link.connect()).model, 'X-T50');
  assert.equal(port.openSockets(), 3);
  await link.close();

  const name = Buffer.from('Film Recipe', 'utf16le').toString('hex').padEnd(108, '0');
  assert.equal(toHex(written[0]), `5200000001000000f2e4538fada5485d87b27f0bd3d5ded000000000${name}`);
  // prettier-ignore
  assert.deepEqual(transcriptOf(requests), [
    '1002 1', POLL, '1015 DF2A', '1016 DF00=0600', '1016 DF01=1600', '1015 DF2A', '1016 DF2A=02000000',
    '902B', '101C 0 0', POLL, '1018 9', '1003',
  ]);
  assert.deepEqual(
    requests.map(({ id }) => id),
    requests.map((_, index) => index + 1),
  );
  assert.equal(toHex(written.at(-1)), GOODBYE);
  assert.equal(port.openSockets(), 0);
});

test('speaks the older style to a body that knows no other', () =>
  withWifi({ model: 'X-T3' }, ({ requests }) => {
    const expected = ['1002 1', '1015 DF2A', '1016 DF01=0500', '1015 DF24', '1016 DF24=0a000200', '902B', '101C 0 0'];
    assert.deepEqual(withoutPolls(requests), expected);
  }));

test('tries the other style when the first is refused', () => {
  let asked = 0;
  const intercept = (request, answer) =>
    request.params[0] === 0xdf2a && (asked += 1) === 1 ? { code: 0x2001, data: new Uint8Array(0) } : answer(request);
  return withWifi({ intercept }, async ({ link }) => assert.equal(await valueOf(link, 'iso'), 400));
});

for (const model of ['X-T50', 'X-T3']) {
  test(`sets ISO, aperture and compensation on an ${model}`, () =>
    withWifi({ model }, async ({ link, port }) => {
      await link.setControl('iso', 800);
      await link.setControl('aperture', 280);
      await link.setControl('compensation', -667);
      assert.deepEqual(port.exposure, { 0xd02a: 800, 0x5007: 280, 0x5010: -667 });
      await link.setControl('aperture', 1600);
      await link.setControl('compensation', 3000);
      assert.deepEqual([await valueOf(link, 'aperture'), await valueOf(link, 'compensation')], [1600, 3000]);
    }));
}

test('auto and extended ISO are written with their marks', () =>
  withWifi({}, async ({ link, port }) => {
    await link.setControl('iso', -3200);
    assert.equal(port.exposure[0xd02a], 0x80000c80);
    await link.setControl('iso', 25600);
    assert.equal(port.exposure[0xd02a], 0x40006400);
  }));

test('what the camera does not list is refused before anything is sent', () =>
  withWifi({}, async ({ link, requests }) => {
    requests.length = 0;
    await assert.rejects(link.setControl('iso', 801), /does not offer ISO 801/);
    await assert.rejects(link.setControl('aperture', 140), /does not offer Aperture f\/1.4/);
    await assert.rejects(link.setControl('drive', 2), /Drive mode cannot be set over Wi-Fi/);
    await assert.rejects(link.readSlots(), { kind: 'unsupported' });
    assert.deepEqual(withoutPolls(requests), []);
  }));

test('a control that the camera does not report offers nothing', () => {
  function intercept(request, answer) {
    const reply = answer(request);
    const isStatus = request.params[0] === 0xd212 && reply.data.length > 60;
    // Compensation is the last member.
    if (isStatus) reply.data = Uint8Array.of(reply.data[0] - 1, ...reply.data.slice(1, -6));
    return reply;
  }
  return withWifi({ intercept }, async ({ link }) => {
    assert.deepEqual((await link.readControls()).compensation, { value: null, values: [] });
    await assert.rejects(link.setControl('compensation', 333), /not offered over Wi-Fi now/);
  });
});

test('an aperture that is reported but not listed is stepped, and says where it stops', () =>
  withWifi({ model: 'X-T3' }, async ({ link }) => {
    assert.deepEqual((await link.readControls()).aperture, { value: 560, values: [], canStep: true });
    await link.stepControl('aperture', 1);
    assert.equal(await valueOf(link, 'aperture'), 640);
    await assert.rejects(link.setControl('aperture', 300), /stopped at f\/2.8/);
    await assert.rejects(link.setControl('aperture', 140), /stopped at f\/2\b/);
    await assert.rejects(link.stepControl('aperture', -1), { kind: 'controlAtEnd' });
  }));

test('a dial that overrides the app is named, after one try', () =>
  withWifi({}, async ({ link, body, requests }) => {
    body.setSwitches({ dialsSet: true });
    requests.length = 0;
    for (const [name, value] of Object.entries({ iso: 800, aperture: 280, compensation: 1000 }))
      await assert.rejects(link.setControl(name, value), { kind: 'controlRefused', message: /dials/ });
    assert.deepEqual(withoutPolls(requests), ['1016 D02A=20030000', '902D 0', '902E 1']);
  }));

test('a body that steps the other way round still reaches the value', () => {
  const intercept = (request, answer) =>
    answer(request.code === 0x902d ? { ...request, params: [1 - request.params[0]] } : request);
  return withWifi({ intercept }, async ({ link, port }) => {
    await link.setControl('aperture', 280);
    assert.equal(port.exposure[0x5007], 280);
  });
});

test('a reading that lags behind a step is waited for, not stepped past', () => {
  function intercept(request, answer, { clock }) {
    if (request.code !== 0x902e) return answer(request);
    clock.after(700, () => answer(request));
    return { code: 0x2001 };
  }
  return withWifi({ intercept }, async ({ link, port, clock }) => {
    await link.setControl('compensation', 1000);
    await clock.sleep(5000);
    assert.equal(port.exposure[0x5010], 1000);
  });
});

test('polls about once a second, also between the frames of a run, and leaves 6 s after the last', async () => {
  const { link, clock, body, requests } = createWifiRig();
  assert.deepEqual(await runShutter(link, { frames: 3, intervalSeconds: 20 }, { clock }), { taken: 3, error: null });
  await link.close();
  assert.equal(body.shotCount, 3);
  assert.ok(longestSilence(requests) <= 1000);
  const lastAt = (code) => requests.findLast((request) => request.code === code).at;
  assert.ok(lastAt(0x1018) - lastAt(0x9022) >= 6000);
});

test('a frame that the camera does not confirm is not counted', () =>
  withWifi({}, async ({ link, body, clock }) => {
    body.setSwitches({ noFocus: true });
    const { taken, error } = await runShutter(link, {}, { clock });
    assert.deepEqual([taken, error.kind], [0, 'wifiNoShot']);
  }));

test('a stop does not wait out a long exposure, and the next frame is still taken', () => {
  function intercept(request, answer, { clock, body }) {
    if (request.code !== 0x100e || body.shotCount > 0) return answer(request);
    clock.after(30_000, () => answer(request));
    return { code: 0x2001 };
  }
  return withWifi({ intercept }, async ({ link, body, clock }) => {
    const controller = new AbortController();
    const startedAt = clock.now();
    clock.after(1000, () => controller.abort());
    await assert.rejects(link.pressShutter({ signal: controller.signal }), { kind: 'cancelled' });
    assert.ok(clock.now() - startedAt < 5000);
    await clock.sleep(40_000);
    await link.pressShutter();
    assert.equal(body.shotCount, 2);
  });
});

test('exposure works without the other two ports, and the polling does not wait for them', async () => {
  const { body, clock, port, requests } = createWifiRig();
  const openSocket = (tcpPort) => (tcpPort === 55740 ? port.openSocket(tcpPort) : new Promise(() => {}));
  const link = createWifiLink({ openSocket, clock });
  await link.connect();
  await link.setControl('iso', 800);
  await assert.rejects(link.pressShutter(), { kind: 'wifiNoEvents' });
  await link.close();
  assert.equal(body.shotCount, 0);
  assert.ok(longestSilence(requests) <= 1000);
});

test('waits for OK on the camera, and says so', async () => {
  const { link, body, clock } = createWifiRig();
  body.setSwitches({ awaitsOk: true });
  clock.after(30_000, () => body.setSwitches({ awaitsOk: false }));
  const steps = new Set();
  await link.connect({ onProgress: ({ step }) => steps.add(step) });
  await link.close();
  assert.deepEqual([...steps], ['confirming']);
});

for (const [switches, kind] of [
  [{ awaitsOk: true }, 'wifiUnconfirmed'],
  [{ silent: true }, 'wifiUnconfirmed'],
  [{ busy: true }, 'wifiBusy'],
  [{ power: 'off' }, 'wifiNotReachable'],
]) {
  test(`a camera with ${JSON.stringify(switches)} fails as ${kind}, and leaves nothing open`, async () => {
    const { link, body, port } = createWifiRig();
    body.setSwitches(switches);
    await assert.rejects(link.connect(), { kind });
    assert.deepEqual([link.camera, port.openSockets()], [null, 0]);
  });
}

test('closing while the camera awaits OK ends the session cleanly', async () => {
  const { link, body, clock, requests, written } = createWifiRig();
  body.setSwitches({ awaitsOk: true });
  const connecting = assert.rejects(link.connect(), { kind: 'cancelled' });
  await clock.sleep(3000);
  await Promise.all([link.close(), connecting]);
  assert.deepEqual([withoutPolls(requests), toHex(written.at(-1))], [['1002 1', '1003'], GOODBYE]);
});

test('a drop is noticed at once, a silence by the polling, and the link can connect again', async () => {
  const { link, body, port } = createWifiRig();
  for (const fail of [() => body.accessPoint.stop(), () => body.setSwitches({ silent: true })]) {
    body.accessPoint.start();
    await link.connect();
    const disconnected = new Promise(link.onDisconnect);
    fail();
    await disconnected;
    await assert.rejects(link.readControls(), { kind: 'wifiLost' });
    await link.close();
    assert.deepEqual([link.camera, port.openSockets()], [null, 0]);
  }
});

test('the allow-list has no firmware operation, no firmware mode and no other property', () => {
  for (const code of [0x9040, 0x9041, 0x9042, 0x100b, 0x100d]) assert.equal(isAllowed({ code, params: [] }), false);
  const write = (property, value) => isAllowed({ code: 0x1016, params: [property], send: u16(value) });
  assert.deepEqual([write(0xdf01, 19), write(0xd001, 1), write(0x5007, 280)], [false, false, false]);
  assert.deepEqual([write(0xdf01, 22), write(0xdf01, 5)], [true, true]);
});

test('a status that holds only what has changed does not keep the phone waiting for OK', () => {
  function intercept(request, answer) {
    const [property] = request.params;
    if (property === 0xdf00 && !request.data) return { code: 0x2001, data: u16(6) };
    const isBeforeRemote = property === 0xd212 && request.id === 2;
    return isBeforeRemote ? { code: 0x2001, data: u16(0) } : answer(request);
  }
  return withWifi({ intercept }, ({ requests }) =>
    assert.deepEqual(transcriptOf(requests).slice(1, 4), [POLL, '1015 DF00', '1015 DF2A']),
  );
});
