// Random work on two cameras, against the two promises: nothing that the app overwrote is lost, and what it shows is true.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lookKey } from '../recipe/index.js';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { createVirtualBody, findBody, fitRecipe, followUps, listedBackups, planRestore } from './index.js';
import { readPayload } from './jobs/backups.js';
import { createStudio } from './testing/studio.js';

const RUNS = Number(process.env.MODEL_RUNS ?? 4);
const STEPS = 90;
const PAIRS = [
  ['X-T3', 'X-S20'],
  ['X-T5', 'X-H2'],
];
const FAULTS = [{ dropNextUpload: true }, { dropAfterSlots: 1 }, { busy: true }, { silent: true }, { power: 'off' }];
const NO_FAULT = { dropNextUpload: false, dropAfterSlots: null, busy: false, silent: false, power: 'on' };

const keyOf = (held) => `${held.name} ${lookKey(held)}`;
const pickFrom = (list, number) => list[number % list.length];

const anyStep = fc.record({
  camera: fc.nat(1),
  action: fc.constantFrom(
    ...'send send send send palette undo undo restore restore backup edit edit retry plug'.split(' '),
  ),
  mishap: fc.constantFrom(...'none none none none none none fault fault kill cancel'.split(' ')),
  moment: fc.nat(6000),
  choice: fc.nat(999),
  recipes: fc.array(anyRecipe, { minLength: 3, maxLength: 3 }),
});

/** What the test knows of one camera, from the body itself and never from the app. */
function createModel(studio, body) {
  const fit = (recipe) => fitRecipe(findBody(body.model, body.firmware), recipe);
  const keys = () => body.getSlots().map(keyOf);
  // Half of a slot that a pulled cable left is nobody's recipe.
  const wholeLooks = new Set(keys());
  const overwritten = new Map();
  let heldSinceReading = keys().map((key) => new Set([key]));
  let lastJob = null;
  let count = 0;
  body.subscribe(() => keys().forEach((key, index) => heldSinceReading[index].add(key)));

  const camera = () => studio.cameraOf(body);
  const backups = () => listedBackups(studio.storage.backups.all()).filter(({ model }) => model === body.model);

  function newRecipe(values) {
    const name = `R${(count += 1)}`;
    const recipe = {
      ...values,
      ...(fit(values).blocked && { baseSim: 'astia', wbMode: 'auto' }),
      id: `${body.model} ${name}`,
      name,
    };
    wholeLooks.add(keyOf(fit(recipe).recipe));
    return recipe;
  }

  function requestFor({ action, choice, recipes }) {
    const slot = (choice % body.slotCount) + 1;
    if (action === 'backup') return { kind: 'backup', slot: choice % 3 === 0 ? null : slot };
    if (action === 'undo') return studio.planUndo(body)?.request;
    if (action === 'retry') return lastJob && pickFrom(followUps(lastJob), choice)?.request;
    if (action === 'restore') {
      const backup = pickFrom(backups(), choice);
      return (
        backup && planRestore(backup, camera(), { slot: backup.slots[slot] && choice % 2 ? slot : undefined }).request
      );
    }
    const sent = recipes.slice(0, action === 'send' ? 1 : 3).map(newRecipe);
    if (choice % 2) for (const recipe of sent) studio.storage.recipes.save(recipe);
    const bySlot = sent.map((recipe, index) => [((choice + index) % body.slotCount) + 1, recipe]);
    return { kind: 'loadPalette', recipes: Object.fromEntries(bySlot), oneAtATime: choice % 5 === 0 };
  }

  async function runJob(request, { mishap, moment, choice }) {
    if (mishap === 'fault') body.setSwitches(pickFrom(FAULTS, choice));
    const { id, finished } = studio.manager.startJob(request, { cameraId: camera().id });
    if (mishap === 'kill' || mishap === 'cancel') await studio.clock.sleep(moment);
    if (mishap === 'cancel') studio.manager.cancelJob(id);
    lastJob = mishap === 'kill' ? await studio.restart() : await finished;
    assert.notEqual(lastJob?.errorKind, 'unexpected', lastJob?.error);
    body.setSwitches(NO_FAULT);
    await studio.idle();
  }

  async function take(step) {
    const { action, choice, recipes } = step;
    if (action === 'plug') return studio.plug(body.switches.cable ? null : body);
    if (action === 'edit') {
      // A camera's menus are locked while it is plugged in.
      if (body.switches.cable) await studio.plug(null);
      return body.setSlot((choice % body.slotCount) + 1, fit(newRecipe(recipes[0])).recipe);
    }
    if (!studio.manager.getState().connections[camera().id].can.slots.isReady && choice % 4 > 0)
      await studio.plug(body);
    await studio.manager.choose(camera().id);
    const request = requestFor(step);
    if (!request) return;
    const [before, readAt] = [keys(), camera().readAt];
    await runJob(request, step);
    keys().forEach((key, index) => {
      if (key !== before[index] && wholeLooks.has(before[index]))
        overwritten.set(`${index + 1} ${before[index]}`, { slot: index + 1, key: before[index] });
    });
    const mustBeFresh = lastJob?.state === 'done' && (camera().readAt !== readAt || request.kind === 'restore');
    if (mustBeFresh) heldSinceReading = keys().map((key) => new Set([key]));
  }

  const slotsOfBackups = new Map();
  async function slotsOf(backup) {
    if (Object.keys(backup.slots).length > 0) return backup.slots;
    if (!slotsOfBackups.has(backup.id)) {
      const twin = createVirtualBody({ model: body.model });
      assert.ok(twin.setFile(await readPayload(studio.storage, backup)));
      slotsOfBackups.set(backup.id, [null, ...twin.getSlots()]);
    }
    return slotsOfBackups.get(backup.id);
  }

  async function findBackup({ slot, key }) {
    for (const backup of backups()) {
      const held = (await slotsOf(backup))[slot];
      if (held && keyOf(held) === key) return backup;
    }
  }

  async function check() {
    (camera().slots ?? []).forEach((held, index) =>
      assert.ok(heldSinceReading[index].has(keyOf(held)), `C${index + 1} is shown as ${held.name}`),
    );
    const inMine = new Set(studio.storage.recipes.all().map(keyOf));
    for (const look of overwritten.values())
      assert.ok(inMine.has(look.key) || (await findBackup(look)), `C${look.slot} lost ${look.key}`);
  }

  /** Puts the oldest few back as the Backups screen would, to show that a listed backup is a usable one. */
  async function restoreOldest() {
    await studio.plug(body);
    await studio.idle();
    for (const look of [...overwritten.values()].slice(0, 3)) {
      await studio.run(body, { kind: 'readSlots' });
      const backup = await findBackup(look);
      if (!backup) continue;
      const job = await studio.run(
        body,
        planRestore(backup, camera(), { slot: backup.slots[look.slot] && look.slot }).request,
      );
      assert.equal(keys()[look.slot - 1], look.key, job.error);
    }
    return overwritten.size;
  }

  return { take, check, restoreOldest };
}

for (const pair of PAIRS)
  test(`${pair.join(' and ')}: whatever the app overwrites can be restored, and it shows what it last read`, async () => {
    let overwrittenCount = 0;
    async function property(steps) {
      const studio = await createStudio(pair);
      const models = studio.bodies.map((body) => createModel(studio, body));
      try {
        for (const step of steps) {
          await models[step.camera].take(step);
          for (const model of models) await model.check();
        }
        for (const model of models) overwrittenCount += await model.restoreOldest();
      } finally {
        await studio.manager.close();
      }
    }
    const anySteps = fc.array(fc.noBias(anyStep), { minLength: STEPS, maxLength: STEPS });
    await fc.assert(fc.asyncProperty(anySteps, property), { ...SEEDED, numRuns: RUNS, endOnFailure: true });
    assert.ok(overwrittenCount > 15 * RUNS, `only ${overwrittenCount} recipes were overwritten`);
  });
