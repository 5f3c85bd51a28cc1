// Puts each fault at each operation of a send, a palette and a restore, and checks what every run must keep true.
import assert from 'node:assert/strict';
import { completeRecipe, diff } from '../../recipe/index.js';
import { fitRecipe } from '../profiles/fit.js';
import { findBody } from '../profiles/bodies.js';
import { LOOK, PALETTE } from './rig.js';

/** Two silences at every stage, a reconnection and a read-back still fit in this. */
const JOB_LIMIT_MS = 150_000;

const isSame = (a, b) => a.name === b.name && diff(completeRecipe(a), completeRecipe(b)).length === 0;
const SIX = Object.fromEntries(Object.entries(PALETTE).filter(([slot]) => slot !== '4'));

// Each prepares a rig, and gives its request and what the target slots should then hold.
export const SCENARIOS = {
  send: async () => ({ request: { kind: 'sendSlot', recipes: { 3: LOOK } }, wanted: { 3: LOOK } }),
  palette: async () => ({ request: { kind: 'loadPalette', recipes: SIX }, wanted: SIX }),
  async restore({ run, body }) {
    const wanted = { 2: body.getSlot(2) };
    const { backupId } = await run({ kind: 'backup', slot: 2 });
    body.setSlot(2, { name: 'Overwritten', baseSim: 'sepia', shadow: 3 });
    return { request: { kind: 'restore', backupId }, wanted };
  },
};

async function checkRun(rig, { request, wanted }) {
  const { body, clock, run, heal, updates } = rig;
  const profile = findBody(body.model, body.firmware);
  const before = body.getSlots();
  const otherSettings = () => body.getFile().slice(0x200, 0x1000);
  const settingsBefore = otherSettings();
  const holdsWanted = (slot) => isSame(body.getSlot(slot), fitRecipe(profile, wanted[slot]).recipe);
  const isAsBefore = (slot) => isSame(body.getSlot(slot), before[slot - 1]);
  const trueStatus = (slot) => (holdsWanted(slot) ? 'written' : isAsBefore(slot) ? 'untouched' : 'partial');
  const targets = Object.keys(wanted).map(Number);

  const startedAt = clock.now();
  let job = await run(request);
  assert.ok(clock.now() - startedAt <= JOB_LIMIT_MS, 'ends within its deadline');
  assert.notEqual(job.errorKind, 'unexpected', job.error);
  if (job.state === 'done') assert.ok(targets.every(holdsWanted), 'done means written');
  await heal();

  if (job.report?.slots.some(({ status }) => status === 'unknown')) {
    for (const { slot, status } of job.report.slots) assert.ok(status === 'unknown' || status === trueStatus(slot));
    await run({ kind: 'readSlots' });
    job = updates.findLast(({ id }) => id === job.id);
    assert.ok(job.recovered, 'the next connection says what happened');
  }
  const reported = job.report?.slots.map(({ status }) => status) ?? targets.map(() => 'untouched');
  assert.deepEqual(reported, targets.map(trueStatus), 'the report is the truth');

  const others = (slots) => slots.filter((_, index) => !targets.includes(index + 1));
  assert.deepEqual(others(body.getSlots()), others(before), 'other slots are untouched');
  assert.deepEqual(otherSettings(), settingsBefore, 'other settings are untouched');

  if (targets.every(isAsBefore)) return job;
  const undone = await run({ kind: 'restore', backupId: job.backupId });
  assert.equal(undone.state, 'done', undone.error);
  assert.ok(targets.every(isAsBefore), 'the earlier contents come back');
  return job;
}

/**
 * `createRig()` resolves to `{ body, clock, run, updates, arm, heal }`, connected to nothing yet (see `queueOver`).
 * `arm(fault, index)` starts counting operations, plants the fault at that one, and returns a function that gives
 * `{ count, struck }`. `heal()` lifts the fault. Resolves to the number of runs that ended in each way.
 */
export async function sweepFaults({ createRig, scenario, fault }) {
  const endings = {};
  for (let index = 0, count = 1; index < count; index += 1) {
    const rig = await createRig();
    const prepared = await SCENARIOS[scenario](rig);
    const tally = await rig.arm(fault, index);
    let seen;
    function heal() {
      seen = tally();
      return rig.heal();
    }
    const job = await checkRun({ ...rig, heal }, prepared).catch((error) => {
      error.message = `${scenario}, ${fault} at operation ${index}: ${error.message}`;
      throw error;
    });
    // A run that the fault never reached has shown how many operations there are.
    count = seen.struck ? Math.max(count, index + 2) : seen.count;
    if (seen.struck) endings[job.state] = (endings[job.state] ?? 0) + 1;
  }
  return endings;
}
