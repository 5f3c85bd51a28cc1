// Slots by way of their PTP properties, one slot after another.
import { FIELD } from '../../../recipe/model.js';
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { plannedRecipes, slotDifferences, slotProblem } from '../../plan.js';
import { createLookChange, readLook } from './look.js';
import { PROPERTY } from './properties.js';
import { RESPONSE } from '../../ptp/codes.js';

const MOST_SLOTS = 7;
// Most projects pause after selecting a slot. The X-T50 was measured to need none.
const settleMs = (model) => (model === 'X-T50' ? 0 : 100);
// Reading every slot takes about as long as writing half of one.
const READING_WEIGHT = 0.5;

export const absentFields = (model, absent) =>
  Object.fromEntries(absent.map((field) => [field, `The ${model} does not offer this setting over USB.`]));

/** The `readSlots`, `writeSlots` and `restoreSlots` of a CameraLink. */
export function createPropertyRoute({ attachment, profile, clock }) {
  const { camera } = attachment;
  let readings = new WeakMap();
  let unfinished = null;

  /** Lends `select(slot)`, which resolves to false past the last slot, and afterwards puts the edit cursor back. */
  async function withCursor(signal, work) {
    const session = await attachment.connect(signal);
    const home = await session.find(PROPERTY.slotCursor, 'u16');
    if (home === undefined) {
      const reason = `This ${camera().model} does not offer its slots over USB. Enter recipes by hand.`;
      throw new CameraError('unsupported', { reason });
    }
    let selected = null;
    async function select(slot) {
      if (selected === slot) return true;
      attachment.sincePluggedIn().slotSelected = true;
      selected = null;
      const { code } = await session.offer(PROPERTY.slotCursor, 'u16', slot);
      if (code === RESPONSE.noSuchProperty && !profile().body) return false;
      await clock.sleep(settleMs(camera().model));
      if ((await session.get(PROPERTY.slotCursor, 'u16')) !== slot) throw new CameraError('mismatch');
      selected = slot;
      return true;
    }
    try {
      if (unfinished?.serial === camera().serial) {
        readings.delete(session);
        await select(unfinished.slot);
        await unfinished.change.settle(session);
        unfinished = null;
      }
      return await work(session, select);
    } finally {
      // The cursor changes no setting, so failing to put it back must not hide the outcome.
      if (selected !== home) await session.offer(PROPERTY.slotCursor, 'u16', home).catch(() => {});
    }
  }

  /**
   * Selecting a slot costs as much as any write. So a send reads its `targets` afresh but takes the other slots from
   * this session's last reading, if there is one, and it reads its first target last, to stay on it.
   */
  async function read(session, select, { signal, onFraction, targets }) {
    const { body } = profile();
    const earlier = targets && readings.get(session);
    const all = Array.from({ length: body?.slotCount ?? MOST_SLOTS }, (_, index) => index + 1);
    const order = earlier ? all.filter((slot) => targets.includes(slot)) : all;
    if (body && targets) order.sort((a, b) => (a === targets[0]) - (b === targets[0]));
    const snapshot = { slots: [...(earlier?.slots ?? [])], unwritable: {} };
    for (const [index, slot] of order.entries()) {
      throwIfCancelled(signal);
      onFraction(index / order.length);
      if (!(await select(slot))) break;
      const { recipe, absent, unknown } = await readLook(session, 'slot');
      if (unknown.length > 0) throw new CameraError('unknownValue', { slot, label: FIELD[unknown[0]].label });
      if (absent.includes('baseSim')) throw new CameraError('usbRefused', { code: '200A' });
      snapshot.slots[slot - 1] = recipe;
      Object.assign(snapshot.unwritable, absentFields(camera().model, absent));
    }
    readings.set(session, snapshot);
    return snapshot;
  }

  /** Leaves the slot wholly as wanted or as it was. Resolves to what it holds, and to why when it was put back. */
  async function writeOne(session, slot, wanted, onFraction) {
    const change = createLookChange('slot', wanted);
    unfinished = { serial: camera().serial, slot, change };
    const outcome = await change.apply(session, onFraction);
    if (outcome.refusals.length > 0) {
      await change.takeBack(session);
      outcome.recipe = (await readLook(session, 'slot')).recipe;
    }
    unfinished = null;
    return outcome;
  }

  const change = (asked, targetsFor, { signal, onProgress, onRead, beforeWrite }) =>
    withCursor(signal, async (session, select) => {
      const numbers = Object.keys(asked)
        .filter((slot) => asked[slot])
        .map(Number);
      const report = (step, done, slot) =>
        onProgress?.({ step, slot, fraction: done / (READING_WEIGHT + numbers.length) });
      const onFraction = (part) => report('reading', part * READING_WEIGHT);
      let snapshot = await read(session, select, { signal, onFraction, targets: numbers });
      onRead?.(snapshot);

      const targets = targetsFor(snapshot);
      const changing = numbers.filter((slot) => slotDifferences(snapshot.slots[slot - 1], targets[slot]).length > 0);
      if (changing.length > 0) await beforeWrite?.(snapshot);
      const reasons = [];
      for (const slot of changing) {
        // Only between slots, so that cancelling never leaves half of one.
        throwIfCancelled(signal);
        await select(slot);
        const onPart = (part) => report('writing', READING_WEIGHT + numbers.indexOf(slot) + part, slot);
        const { recipe, refusals } = await writeOne(session, slot, targets[slot], onPart);
        reasons.push(...refusals.map((refusal) => `C${slot}: ${refusal}`));
        snapshot = { ...snapshot, slots: snapshot.slots.map((held, index) => (index === slot - 1 ? recipe : held)) };
        readings.set(session, snapshot);
        onRead?.(snapshot);
      }
      if (reasons.length > 0) throw new CameraError('fieldRefused', { reasons });
      return snapshot;
    });

  const readSlots = ({ signal, onProgress, onRead }) =>
    withCursor(signal, async (session, select) => {
      const onFraction = (fraction) => onProgress?.({ step: 'reading', fraction });
      const snapshot = await read(session, select, { signal, onFraction });
      onRead?.(snapshot);
      return snapshot;
    });

  function writeSlots(recipes, options) {
    const targetsFor = ({ slots, unwritable }) =>
      plannedRecipes({ profile: profile(), transport: 'usb', recipes, current: slots, unwritable });
    return change(recipes ?? {}, targetsFor, options);
  }

  function restoreSlots(saved, options) {
    function targetsFor({ slots, unwritable }) {
      if (Object.keys(saved).some((slot) => slotProblem(Number(slot), slots.length)))
        throw new CameraError('backupDamaged');
      if (Object.values(saved).some(({ recipe }) => recipe.unknown)) throw new CameraError('backupUnreadable');
      const writable = (recipe) => Object.fromEntries(Object.entries(recipe).filter(([field]) => !unwritable[field]));
      return Object.fromEntries(Object.entries(saved).map(([slot, { recipe }]) => [slot, writable(recipe)]));
    }
    return change(saved, targetsFor, options);
  }

  return { readSlots, writeSlots, restoreSlots, forgetReadings: () => (readings = new WeakMap()) };
}
