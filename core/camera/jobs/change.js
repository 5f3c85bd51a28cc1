// A job that changes the camera: save what is replaced, note the intent, write, and report from a read-back.
import { sameBytes } from '../bytes.js';
import { CameraError, asCameraError } from '../errors.js';
import { planWrite, slotDifferences } from '../plan.js';
import { checkRestore, partOfBackup, readPayload, savedSlots } from './backups.js';
import { closeJournal, keepCopy } from './journal.js';
import { buildReport, describeHeld, isSettled } from './report.js';
import { unexpectedSlots } from './restores.js';

// Each intent has `targetsFor(snapshot)`, which lists `{ slot, wanted }`, and `perform(options)`.
function sending({ link, request }) {
  const { recipes, oneAtATime } = request;
  const plan = (snapshot) =>
    planWrite({
      profile: link.profile,
      transport: link.transport,
      recipes,
      current: snapshot.slots,
      unwritable: snapshot.unwritable,
    });
  return {
    targetsFor: (snapshot) =>
      plan(snapshot)
        .slots.filter(({ blocked }) => !blocked)
        .map(({ slot, recipe, leftOut, byHand, unconfirmed }) => ({
          slot,
          wanted: recipe,
          leftOut,
          byHand,
          unconfirmed,
        })),
    perform: (options) => link.writeSlots(recipes, { ...options, oneAtATime }),
  };
}

async function restoring({ link, camera, request, storage }) {
  const stored = storage.backups.get(request.backupId);
  if (!stored || (request.slot && !stored.slots[request.slot])) throw new CameraError('backupDamaged');
  const backup = partOfBackup(stored, request.slot);
  const { refusal } = checkRestore(backup, camera);
  if (refusal) throw refusal;
  const payload = await readPayload(storage, backup);
  const whole = backup.scope === 'full' || Boolean(request.whole);
  const saved = whole ? null : savedSlots(backup, payload, camera);
  return {
    whole,
    targetsFor: (snapshot) =>
      Object.entries(snapshot.slots ? backup.slots : {}).map(([slot, wanted]) => ({
        slot: Number(slot),
        wanted: Object.fromEntries(Object.entries(wanted).filter(([field]) => !snapshot.unwritable[field])),
      })),
    perform: (options) => (whole ? link.restoreFile(payload, options) : link.restoreSlots(saved, options)),
  };
}

/** An upload of the settings file replaces every slot. These are the ones that it changed and was not meant to. */
function strayChanges(first, newest, targets) {
  if (!first.file || !first.slots || !newest.slots) return [];
  return first.slots
    .map((before, index) => ({ slot: index + 1, wanted: before, before }))
    .filter(({ slot }) => !targets.some((target) => target.slot === slot))
    .filter(({ slot, wanted }) => slotDifferences(newest.slots[slot - 1], wanted).length > 0);
}

/** Resolves to `{ error, report }`, and rejects only when it stopped before reading the camera. */
export async function runChange(context) {
  const { link, request, storage, job, update, watched, log } = context;
  const { whole, targetsFor, perform } = request.kind === 'restore' ? await restoring(context) : sending(context);
  let first = null;
  let newest = null;
  let entry = null;

  function onRead(snapshot) {
    first ??= snapshot;
    newest = snapshot;
  }
  const targets = () => targetsFor(first).map((target) => ({ ...target, before: first.slots[target.slot - 1] }));

  async function beforeWrite(snapshot) {
    first = newest = snapshot;
    const unexpected = unexpectedSlots(request, targets());
    if (unexpected.length > 0) {
      update({ foundSlots: snapshot.slots });
      throw new CameraError('changedOnCamera', {
        contents: describeHeld(unexpected.map(({ slot, before }) => ({ slot, held: before }))),
      });
    }
    try {
      const left = Object.fromEntries(targets().map(({ slot, wanted }) => [slot, wanted]));
      const backup = await keepCopy(context, snapshot, whole ? null : targets().map(({ slot }) => slot), left);
      const intent = { id: job.cameraId, jobId: job.id, request, backupId: backup.id, targets: targets(), whole };
      // An earlier attempt's copy that already stands for a change goes on doing so, whatever comes of this one.
      intent.changedEarlier = backup.id === request.continues && !backup.spare;
      await storage.journal.save(intent);
      entry = intent;
      update({ backupId: backup.id });
    } catch (cause) {
      throw new CameraError('notSaved', { cause, reason: cause.message });
    }
    // A file that cannot be read is about to replace the slots, so the last reading no longer stands.
    if (!snapshot.slots) await context.forgetSlots();
  }

  let error = null;
  let isCurrent = true;
  try {
    onRead(await watched((options) => perform({ ...options, beforeWrite }), { onRead }));
  } catch (cause) {
    error = asCameraError(cause);
    if (!entry) throw error;
    update({ step: 'checking', slot: null });
    // Cancelling cannot skip this: without it, nobody knows what the slots hold.
    const reading = first.slots && watched(link.readSlots, { onRead, checking: true }).then(onRead);
    isCurrent = await Promise.resolve(reading).then(
      () => true,
      (failure) => (log.note('read-back failed', failure), false),
    );
  }

  const rewritten = ({ slot }) =>
    first.records && newest.records && !sameBytes(first.records[slot - 1], newest.records[slot - 1]);
  const strays = whole ? [] : strayChanges(first, newest, targets());
  if (strays.length > 0) error = new CameraError('otherSlots', { cause: error });
  const report = buildReport({
    body: link.profile.body,
    targets: [...targets().map((target) => ({ ...target, rewritten: rewritten(target) })), ...strays],
    slots: newest.slots,
    isCurrent,
    whole: whole && { restored: !error },
  });

  if (entry && isCurrent) await closeJournal(context, entry, report, { restored: !error });

  // The reading has the last word, even over a link that was content.
  if (!report.slots.every(isSettled)) error ??= new CameraError('mismatch');
  // A link that dropped after the last write has still done its work, if the read-back shows that.
  const proven =
    isCurrent && !whole && report.slots.every(isSettled) && report.slots.some(({ status }) => status === 'written');
  const disputed = ['mismatch', 'namesTooLong', 'scrambled'].includes(error?.kind);
  return { error: proven && !disputed ? null : error, report };
}
