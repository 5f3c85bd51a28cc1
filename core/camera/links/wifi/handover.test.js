import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTransferLog } from '../../log.js';
import { LOOK } from '../../testing/rig.js';
import { createSimulatedClock } from '../../testing/simulated-clock.js';
import { createVirtualBluetooth } from '../../virtual/bluetooth/port.js';
import { createVirtualBody } from '../../virtual/body.js';
import { createVirtualWifi } from '../../virtual/wifi/port.js';
import { createBluetoothLink } from '../bluetooth/link.js';
import { handOverToWifi } from './handover.js';

const TIMING = { scanMs: 600, setupMs: 200, transferMs: 350, gapMs: 100, networkMs: 6000 };

async function createRig(model = 'X-T50') {
  const clock = createSimulatedClock();
  const log = createTransferLog(clock);
  const body = createVirtualBody({ model });
  const bluetooth = createBluetoothLink({ port: createVirtualBluetooth(body, { clock, timing: TIMING }), clock, log });
  await bluetooth.pair((await bluetooth.scan())[0].id);
  const port = createVirtualWifi(body, { clock });
  const handOver = (options) => handOverToWifi({ bluetooth, port, clock, log }, options);

  async function assertLeftAsFound() {
    assert.deepEqual([body.accessPoint.state, port.openSockets()], ['down', 0]);
    body.setSwitches({ busy: false });
    await bluetooth.writeSlot(3, LOOK);
    assert.equal(body.getSlot(3).name, LOOK.name);
    assert.doesNotMatch(log.text(), /passw0rd|1A2B/);
  }
  return { body, clock, port, handOver, assertLeftAsFound };
}

for (const model of ['X-T50', 'X100VI']) {
  test(`an ${model} is handed over, controlled and given back to Bluetooth, twice`, async () => {
    const { port, handOver, assertLeftAsFound } = await createRig(model);
    for (const iso of [800, 1600]) {
      const steps = [];
      const { link, close } = await handOver({ onProgress: ({ step }) => steps.push(step) });
      await link.setControl('iso', iso);
      await close();
      assert.deepEqual([steps, port.exposure[0xd02a]], [['connecting', 'starting', 'joining', 'opening'], iso]);
      await assertLeftAsFound();
    }
  });
}

test('a network that is already up is not switched off by a second launch', async () => {
  const { body, handOver } = await createRig();
  body.accessPoint.start();
  await (await handOver()).close();
});

test('a camera that is busy for a moment is asked again', async () => {
  const { body, clock, handOver } = await createRig();
  body.setSwitches({ busy: true });
  clock.after(3000, () => body.setSwitches({ busy: false }));
  await (await handOver()).close();
});

for (const [switches, kind] of [
  [{ busy: true }, 'wifiNotStarted'],
  [{ refusesJoin: true }, 'wifiNotJoined'],
  [{ awaitsOk: true }, 'wifiUnconfirmed'],
]) {
  test(`${JSON.stringify(switches)} fails as ${kind}, and Bluetooth works afterwards`, async () => {
    const { body, handOver, assertLeftAsFound } = await createRig();
    body.setSwitches(switches);
    await assert.rejects(handOver(), { kind });
    await assertLeftAsFound();
  });
}

test('when joining fails the owner gets the name and password, and may take longer than the network lasts', async () => {
  const { body, clock, handOver, assertLeftAsFound } = await createRig();
  body.setSwitches({ refusesJoin: true });
  let shown;
  const { close } = await handOver({ joinByHand: (network) => ((shown = network), clock.sleep(60_000)) });
  assert.deepEqual([shown.ssid, shown.password], [body.accessPoint.ssid, body.accessPoint.password]);
  await close();
  await assertLeftAsFound();
});

test('cancelling at any moment leaves the camera as it was found', async () => {
  let cancelled = 0;
  for (let ms = 0; ms < 8000; ms += 250) {
    const { clock, handOver, assertLeftAsFound } = await createRig();
    const controller = new AbortController();
    clock.after(ms, () => controller.abort());
    await handOver(controller).then(
      ({ close }) => close(),
      ({ kind }) => (assert.equal(kind, 'cancelled'), (cancelled += 1)),
    );
    await assertLeftAsFound();
  }
  assert.ok(cancelled > 20 && cancelled < 32);
});
