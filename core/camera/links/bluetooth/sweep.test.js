import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVirtualBody } from '../../index.js';
import { pairedRig } from '../../testing/rig.js';
import { SCENARIOS, sweepFaults } from '../../testing/sweep.js';

// The smallest file of the newer kind keeps some 1,300 runs quick.
const saved = createVirtualBody({ model: 'X-T5' }).save();
const flipped = (bytes) => bytes.map((byte, at) => (at === 7 ? byte ^ 0x10 : byte));

// Each returns undefined where it does not apply.
const FAULTS = {
  'drop the link': ({ connection }, proceed) => connection.close().then(proceed),
  'drop the link and vanish': (operation, proceed, body) => {
    const result = proceed();
    return result.finally(() => body.setSwitches({ power: 'off' }));
  },
  stall: () => new Promise(() => {}),
  'answer busy': (operation, proceed, body) => {
    body.setSwitches({ busy: true });
    return proceed();
  },
  'corrupt a chunk': (operation, proceed) => {
    if (operation.name !== 'FILE_DATA') return undefined;
    if (operation.verb === 'read') return proceed().then(flipped);
    operation.bytes = flipped(operation.bytes);
    return proceed();
  },
};

async function createRig() {
  const rig = await pairedRig({ saved });
  const { port, body, link, clock } = rig;

  async function arm(fault, index) {
    await link.close();
    const tally = { count: 0, struck: false };
    port.intercept = (operation, proceed) => {
      const faulty = (tally.count += 1) === index + 1 ? FAULTS[fault](operation, proceed, body) : undefined;
      tally.struck ||= Boolean(faulty);
      return faulty ?? proceed();
    };
    return () => ({ ...tally });
  }

  async function heal() {
    port.intercept = (operation, proceed) => proceed();
    body.setSwitches({ power: 'on', busy: false });
    await clock.sleep(5000);
  }
  return { ...rig, arm, heal };
}

for (const scenario of Object.keys(SCENARIOS))
  for (const fault of Object.keys(FAULTS))
    test(`fault sweep over Bluetooth: ${fault} at each operation of a ${scenario}`, async (t) => {
      const endings = await sweepFaults({ createRig, scenario, fault });
      t.diagnostic(JSON.stringify(endings));
      assert.ok(endings.failed >= 10 && endings.done >= 1, 'the fault struck both before and after the upload');
    });
