import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTransferLog } from '../log.js';
import { createCameraManager } from '../manager.js';
import { LOOK } from '../testing/rig.js';
import { createSimulatedClock } from '../testing/simulated-clock.js';
import { createMemoryStorage } from '../testing/storage.js';
import { createVirtualBluetooth } from '../virtual/bluetooth/port.js';
import { createVirtualBody } from '../virtual/body.js';
import { createVirtualWifi } from '../virtual/wifi/port.js';
import { sendRequest } from './sends.js';
import { createWifiRemote } from './wifi-remote.js';

const RUN = { kind: 'shutter', title: 'Intervalometer', plan: { frames: 3, intervalSeconds: 10 } };

/** Runs `work` with a paired demo camera, and checks that Wi-Fi is then wholly over and that Bluetooth sends. */
async function withCamera(work) {
  const clock = createSimulatedClock();
  const log = createTransferLog(clock);
  const storage = createMemoryStorage();
  const body = createVirtualBody();
  const ports = { bluetooth: createVirtualBluetooth(body, { clock }), wifi: createVirtualWifi(body, { clock }) };
  const manager = createCameraManager({ storage, ports: {}, demoPorts: () => ports, newId: randomUUID, clock, log });
  manager.open();
  const { id } = await manager.pairDemo(body.model);
  const remote = createWifiRemote(manager);
  const reach = (isWanted) =>
    isWanted(remote.getState()) ||
    new Promise((resolve) => remote.subscribe((state) => isWanted(state) && resolve(state)));
  const ended = () => reach(({ phase }) => phase === 'off');
  try {
    await work({ id, body, clock, manager, remote, reach, ended });
    await ended();
    assert.deepEqual([body.accessPoint.state, ports.wifi.openSockets(), remote.getState().network], ['down', 0, null]);
    if (storage.cameras.get(id)) await manager.perform(sendRequest(LOOK, 3));
    assert.doesNotMatch(JSON.stringify([log.text(), manager.getState(), storage.cameras.all()]), /passw0rd/);
  } finally {
    await manager.close();
  }
}

test('controls go over Wi-Fi while it is on, and a second start does nothing', () =>
  withCamera(async ({ id, manager, remote }) => {
    await Promise.all([remote.start(id), remote.start(id)]);
    assert.equal(manager.getState().connections[id].remoteLinkName, 'Wi-Fi');
    await manager.setControl(id, 'iso', 800);
    assert.equal((await manager.readControls(id)).iso.value, 800);
    await remote.end();
    assert.equal(remote.getState().error, null);
  }));

test('a send ends Wi-Fi first, also just after a picture', () =>
  withCamera(async ({ id, body, manager, remote }) => {
    await remote.start(id);
    await manager.perform({ ...RUN, plan: {} });
    await manager.perform(sendRequest(LOOK, 2));
    assert.equal(body.getSlot(2).name, LOOK.name);
  }));

test('leaving lets a run finish, and coming back keeps Wi-Fi on', () =>
  withCamera(async ({ id, body, clock, manager, remote, ended }) => {
    await remote.start(id);
    const { finished } = manager.startJob(RUN);
    const comeBack = remote.endWhenIdle();
    await clock.sleep(5000);
    comeBack();
    await finished;
    assert.equal(remote.getState().phase, 'on');

    manager.startJob(RUN);
    remote.endWhenIdle();
    await ended();
    assert.equal(body.shotCount, 6);
  }));

test('a drop stops the run with its count, and says why Wi-Fi is off', () =>
  withCamera(async ({ id, body, clock, manager, remote, ended }) => {
    await remote.start(id);
    clock.after(15_000, body.accessPoint.stop);
    const { taken, errorKind } = await manager.startJob(RUN).finished;
    await ended();
    assert.deepEqual([taken, errorKind], [2, 'wifiLost']);
    assert.match(remote.getState().error, /Wi-Fi dropped/);
  }));

test('a busy camera is named', () =>
  withCamera(async ({ id, body, clock, remote }) => {
    await clock.sleep(5000);
    body.setSwitches({ busy: true });
    await remote.start(id);
    body.setSwitches({ busy: false });
    assert.match(remote.getState().error, /busy/);
  }));

test('giving up on joining by hand drops the password at once', () =>
  withCamera(async ({ id, body, remote, reach }) => {
    body.setSwitches({ refusesJoin: true });
    remote.start(id);
    await reach(({ network }) => network);
    remote.endWhenIdle();
    assert.equal(remote.getState().network, null);
  }));

test('leaving, or forgetting the camera, at any moment of the handover ends it', async () => {
  for (let ms = 0; ms < 3000; ms += 130) {
    for (const stop of [({ remote }) => remote.endWhenIdle(), ({ manager, id }) => manager.forget(id)]) {
      await withCamera(async (rig) => {
        rig.remote.start(rig.id);
        await rig.clock.sleep(ms);
        await stop(rig);
      });
    }
  }
});
