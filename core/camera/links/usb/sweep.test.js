import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVirtualBody } from '../../index.js';
import { SCENARIOS, sweepFaults } from '../../testing/sweep.js';
import { createUsbRig } from './testing/rig.js';

// A palette makes some 500 transactions, mostly alike, so the suite strikes every nth. FULL_SWEEP=1 strikes them all.
const STRIDES = { send: 5, palette: 37, restore: 11 };
const INSTANT = { readMs: 0, writeMs: 0 };

const flipped = (bytes) => bytes.map((byte, at) => (at === Math.min(bytes.length - 2, 300) ? byte ^ 0x01 : byte));

const FAULTS = {
  'drop the link': ({ pipe }, proceed) => pipe.close().then(() => proceed()),
  'pull the cable': (request, proceed, body) => proceed().finally(() => body.setSwitches({ cable: false })),
  stall: (request, proceed) => proceed().then(() => new Promise(() => {})),
  'answer busy': (request, proceed, body) => (body.setSwitches({ busy: true }), proceed()),
  // USB checks each packet itself, so a damaged answer shows as broken framing. Data sent is damaged outright.
  'corrupt a chunk': (request, proceed) => {
    if (request.send) return proceed({ ...request, send: flipped(request.send) });
    const { pipe } = request;
    const { read } = pipe;
    pipe.read = (length) => ((pipe.read = read), read(length).then((bytes) => bytes.subarray(4)));
    return proceed();
  },
};

function createRig(saved, stride) {
  const rig = createUsbRig({ saved, timing: INSTANT });
  const { port, body, link, clock } = rig;

  async function arm(fault, index) {
    await link.close();
    const tally = { count: 0, struck: false };
    let seen = 0;
    port.intercept = (request, proceed) => {
      if (seen++ % stride !== 0 || (tally.count += 1) !== index + 1) return proceed();
      tally.struck = true;
      return FAULTS[fault](request, proceed, body);
    };
    return () => ({ ...tally });
  }

  async function heal() {
    port.intercept = (request, proceed) => proceed();
    body.setSwitches({ cable: true, busy: false });
    await clock.sleep(5000);
  }
  return { ...rig, arm, heal };
}

// The X-T5 is written by property, and the X-T3 through its settings file.
for (const model of ['X-T5', 'X-T3']) {
  const saved = createVirtualBody({ model }).save();
  for (const scenario of Object.keys(SCENARIOS))
    for (const fault of Object.keys(FAULTS))
      test(`fault sweep over USB, ${model}: ${fault} through a ${scenario}`, async (t) => {
        const stride = process.env.FULL_SWEEP || model === 'X-T3' ? 1 : STRIDES[scenario];
        const endings = await sweepFaults({ createRig: () => createRig(saved, stride), scenario, fault });
        t.diagnostic(JSON.stringify(endings));
        assert.ok(endings.failed >= 3, 'the fault made jobs fail');
      });
}
