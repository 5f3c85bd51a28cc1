// Slots and backups by way of the settings file, over any link that can download and upload it.
import { sameBytes } from '../../bytes.js';
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { plannedRecipes, slotProblem } from '../../plan.js';
import { openSettingsFile, readHeader } from './file.js';
import { matchesUpload, requireRestored } from './verify.js';

// One X-T5 refused files once its seven names passed about this many characters. The cause is disputed.
const RISKY_NAMES_LENGTH = 95;

function explainFailure(error, sent) {
  if (error.kind === 'layoutChanged') return new CameraError('scrambled', { cause: error });
  const names = sent.slots.map(({ name }) => name).join('');
  const mayBeNames = ['refused', 'mismatch'].includes(error.kind) && names.length > RISKY_NAMES_LENGTH;
  return mayBeNames && readHeader(sent.file).model === 'X-T5' ? new CameraError('namesTooLong') : error;
}

/**
 * The slot and backup methods of a CameraLink. `download({ signal, onFraction, step })` resolves to the file,
 * `upload(file, { signal, onFraction })` sends one, and `camera()` and `profile()` describe the camera once connected.
 */
export function createFileRoute({ transport, camera, profile, download, upload }) {
  function open(file) {
    const { layout, support } = profile();
    if (!layout) throw new CameraError('unsupported', { reason: support.bluetooth.message });
    return openSettingsFile(file, layout);
  }

  // A whole backup needs no layout, so a file that cannot be read is still a file.
  function openIfKnown(file) {
    if (!readHeader(file))
      throw new CameraError('layoutChanged', { model: camera().model, found: 'an unknown header' });
    try {
      return open(file);
    } catch (error) {
      if (!(error instanceof CameraError)) throw error;
      return { file, slots: null, records: null, unwritable: {} };
    }
  }

  /** Reports `count` transfers as one bar. */
  function transfers(count, { signal, onProgress, onRead }) {
    let done = 0;
    async function run(step, slot, transfer) {
      const onFraction = (part) => onProgress?.({ step, slot, fraction: (done + part) / count });
      throwIfCancelled(signal);
      onFraction(0);
      const result = await transfer({ signal, onFraction, step });
      done += 1;
      return result;
    }
    return {
      async read(step, opener, slot) {
        const snapshot = opener(await run(step, slot, download));
        onRead?.(snapshot);
        return snapshot;
      },
      write: (file, slot) => run('writing', slot, (options) => upload(file, options)),
    };
  }

  async function change(slotCount, targetsFor, options) {
    const { beforeWrite, oneAtATime } = options;
    const { read, write } = transfers(1 + 2 * (oneAtATime ? slotCount : 1), options);
    // An upload replaces every setting, so it may only ever patch a download made within this same call.
    let current = await read('reading', open);
    const targets = Object.entries(targetsFor(current)).filter(
      ([slot, target]) => !sameBytes(current.patch({ [slot]: target }), current.file),
    );
    if (targets.length === 0) return current;
    await beforeWrite?.(current);

    for (const batch of oneAtATime ? targets.map((target) => [target]) : [targets]) {
      const slot = batch.length === 1 ? Number(batch[0][0]) : undefined;
      const before = current;
      const sent = open(before.patch(Object.fromEntries(batch)));
      try {
        await write(sent.file, slot);
        current = await read('verifying', open, slot);
        if (!matchesUpload(current, sent, before)) throw new CameraError('mismatch');
      } catch (error) {
        throw explainFailure(error, sent);
      }
    }
    return current;
  }

  function writeSlots(recipes, options = {}) {
    function targetsFor({ slots, unwritable }) {
      const planned = plannedRecipes({ profile: profile(), transport, recipes, current: slots, unwritable });
      return Object.fromEntries(Object.entries(planned).map(([slot, recipe]) => [slot, { recipe }]));
    }
    return change(Object.values(recipes ?? {}).filter(Boolean).length, targetsFor, options);
  }

  function restoreSlots(saved, options = {}) {
    const problems = Object.keys(saved).map((slot) => slotProblem(Number(slot), profile().slotCount ?? undefined));
    if (problems.some(Boolean)) throw new CameraError('backupDamaged');
    return change(problems.length, () => saved, options);
  }

  async function restoreFile(file, options = {}) {
    const header = readHeader(file);
    if (!header) throw new CameraError('backupDamaged');
    if (header.demo && !camera().demo) throw new CameraError('demoBackup');
    const { read, write } = transfers(3, options);
    const before = await read('reading', openIfKnown);
    const { model } = readHeader(before.file);
    if (header.model !== model) throw new CameraError('otherModel', { from: header.model, to: model });
    const sent = openIfKnown(file);
    if (file.length !== before.file.length || (before.slots && !sent.slots)) throw new CameraError('backupLayout');

    await options.beforeWrite?.(before);
    await write(file);
    const after = await read('verifying', openIfKnown);
    requireRestored(after, sent, before, profile());
    return after;
  }

  return {
    readSlots: (options = {}) => transfers(1, options).read('reading', open),
    backup: (options = {}) => transfers(1, options).read('reading', openIfKnown),
    writeSlots,
    restoreSlots,
    restoreFile,
    uploadFile: (file, options = {}) => transfers(1, options).write(file),
  };
}
