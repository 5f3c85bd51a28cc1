// The job that sets up wireless sending. It backs the camera up, puts the rounds to the owner or the cable, and keeps a
// journal on the camera's record, so that a closed app or a lost link costs neither the work nor the lent slot.
import { completeRecipe } from '../../recipe/model.js';
import { CameraError, asCameraError } from '../errors.js';
import { learnLayout } from '../learning/learn.js';
import { cableProblem, storedLayout } from '../learning/offer.js';
import { packSession, unpackSession } from '../learning/session.js';
import { isSameFirmware } from '../profiles/profile.js';
import { openSettingsFile } from '../routes/settings-file/file.js';
import { readPayload, saveBackup } from './backups.js';

/**
 * @typedef {object} Setup
 * @property {number} slot
 * @property {string} backupId The whole camera, from before the slot was lent
 * @property {object | null} held The slot as the cable read it then
 * @property {object} [session] From `packSession`
 * @property {string} [refusal] Why it cannot go on. The slot then holds the last round
 *
 * @typedef {object} Prompt What a running job waits for, as its `prompt`, beside the details that an Owner is given
 * @property {number} id
 * @property {'set' | 'read'} kind
 * @property {number} slot
 * @property {object} [values]
 * @property {string[]} [fieldIds]
 * @property {(shown?: object) => void} answer
 */

const REFUSALS = ['unknownChecksum', 'unknownRecord'];

const STAGES = {
  reading: () => 'Backing up the camera…',
  setting: (slot) => `Setting test values in C${slot}…`,
  comparing: () => 'Reading what changed…',
  proving: (slot) => `Putting C${slot} back…`,
  trying: (slot) => `Sending a test recipe to C${slot}…`,
  restoring: (slot) => `Putting C${slot} back for good…`,
};

/** Shows each request as the job's `prompt`, and waits for its answer. */
function personAsOwner({ update }) {
  let count = 0;
  const ask = (description, prompt) =>
    new Promise((resolve) => {
      const id = (count += 1);
      function answer(shown) {
        if (id !== count) return;
        count += 1;
        update({ prompt: null, description: STAGES.comparing() });
        resolve(shown);
      }
      update({ description, progress: 0, prompt: { ...prompt, id, answer } });
    });
  return {
    set: (slot, values, details) => ask(`Waiting for you to set C${slot}.`, { kind: 'set', slot, values, ...details }),
    read: (slot, fieldIds, details) =>
      ask(`Waiting for you to check C${slot}.`, { kind: 'read', slot, fieldIds, ...details }),
  };
}

const readOverCable = async ({ link, watched }, slot) => (await watched(link.readSlots)).slots[slot - 1];

function cableAsOwner(context) {
  const { link, watched, update } = context;
  let recipe = null;
  return {
    isTireless: true,
    async set(slot, values) {
      update({ description: STAGES.setting(slot) });
      recipe ??= await readOverCable(context, slot);
      const wanted = { [slot]: completeRecipe({ ...recipe, ...values }) };
      recipe = (await watched((options) => link.writeSlots(wanted, options))).slots[slot - 1];
    },
    read: (slot) => readOverCable(context, slot),
  };
}

/** The link as `learnLayout` uses it, under the queue's watch. `onFile` hears of each download. */
function watchedLink({ link, watched }, onFile) {
  const watch = (options, call) =>
    watched(
      (turn) => call({ ...turn, onProgress: (progress) => [turn, options].forEach((one) => one.onProgress(progress)) }),
      { cancellable: Boolean(options.signal) },
    );
  return {
    connect: link.connect,
    uploadFile: (file, options) => watch(options, (turn) => link.uploadFile(file, turn)),
    async backup(options) {
      const snapshot = await watch(options, link.backup);
      onFile(snapshot);
      return snapshot;
    },
  };
}

function openJournal({ storage, job: { cameraId } }) {
  const read = () => storage.cameras.get(cameraId)?.setup ?? null;
  const revise = (changes) => storage.cameras.update(cameraId, (camera) => camera && { ...camera, ...changes(camera) });
  return {
    read,
    // Another tab may have ended it.
    write: (changes) => revise(({ setup }) => ({ setup: setup && { ...setup, ...changes } })),
    start: (setup) => revise(() => ({ setup })),
    close: () => revise(() => ({ setup: null })),
    closeWith: (layout) =>
      revise(({ layouts = [] }) => ({
        setup: null,
        layouts: [...layouts.filter(({ firmware }) => !isSameFirmware(firmware, layout.firmware)), layout],
      })),
  };
}

/** Leaves the journal true after a failure, and the slot as it was wherever that can be done without a layout. */
async function settleFailure({ link, watched, log }, journal, error) {
  const setup = journal.read();
  if (!setup) return;
  if (error.kind === 'trialDiffers') return journal.close();
  const isRefused = REFUSALS.includes(error.kind);
  if (isRefused) await journal.write({ refusal: error.message });
  const endsHere = isRefused || ['cancelled', 'fieldRefused'].includes(error.kind);
  if (!endsHere || !setup.held || link.transport !== 'usb') return;
  const putBack = (options) => link.restoreSlots({ [setup.slot]: { recipe: setup.held } }, options);
  await watched(putBack, { cancellable: false }).then(journal.close, (failure) =>
    log.note('slot not put back', failure),
  );
}

/** Whole backups from before the layout was known get their slots, to be named and restored one at a time. */
async function readEarlierBackups({ storage, job: { cameraId }, log }, layout) {
  const isUnread = (backup) =>
    backup.cameraId === cameraId &&
    backup.scope === 'full' &&
    !backup.records &&
    isSameFirmware(backup.firmware, layout.firmware);
  for (const backup of storage.backups.all().filter(isUnread)) {
    try {
      const { slots } = openSettingsFile(await readPayload(storage, backup), layout);
      const bySlot = Object.fromEntries(slots.map((held, index) => [index + 1, held]));
      const records = { count: layout.slotCount, size: layout.stride };
      await storage.backups.update(backup.id, (stored) => stored && { ...stored, slots: bySlot, records });
    } catch (error) {
      // It can still be restored whole.
      log.note('backup not read', error);
    }
  }
}

/** The request is `{ slot, candidate? }`. With a journal for that slot it goes on from there. Its result is the layout. */
export async function runLearning(context) {
  const { link, camera, request, storage, signal, update, watched, backupDetails, forgetSlots } = context;
  const { slot, candidate } = request;
  const journal = openJournal(context);
  const isByCable = link.transport === 'usb';
  const problem = isByCable && cableProblem(link.profile);
  if (problem) throw new CameraError('unsupported', { reason: `${problem} Unplug it, and set the values by hand.` });

  const earlier = journal.read();
  let newest = null;

  async function backUp(file, { isOriginal }) {
    // Only now, since a body can hang when it is first asked for its file after a slot was selected.
    const held = isByCable && isOriginal ? await readOverCable(context, slot) : null;
    try {
      const details = { ...backupDetails(), camera, snapshot: newest, slots: null, purpose: 'manual' };
      const { id } = await saveBackup(storage, details);
      if (isOriginal) await journal.start({ slot, backupId: id, held });
    } catch (cause) {
      throw new CameraError('notSaved', { cause, reason: cause.message });
    }
    // What was last read of the slots is about to be untrue.
    await forgetSlots();
  }

  try {
    const layout = await learnLayout({
      ...{ slot, candidate, signal, backUp },
      link: watchedLink(context, (snapshot) => (newest = snapshot)),
      owner: isByCable ? cableAsOwner(context) : personAsOwner(context),
      session: earlier?.session && !earlier.refusal ? unpackSession(earlier.session) : undefined,
      onSession: (session) => journal.write({ session: packSession(session) }),
      onProgress: ({ stage }) => update({ prompt: null, description: STAGES[stage](slot) }),
    });
    await journal.closeWith(layout);
    await storage.layouts.save(storedLayout(layout, camera));
    await readEarlierBackups(context, layout);
    await watched(async ({ onRead }) => onRead(openSettingsFile(newest.file, layout)));
    update({ description: `Wireless sending is set up, and C${slot} is back as it was.` });
    return { result: layout };
  } catch (cause) {
    // An X-T5 refuses a file once single settings have been written, and others may.
    const needsRestart = isByCable && cause.kind === 'refused';
    const error = needsRestart ? new CameraError('restartToGoOn', { cause }) : asCameraError(cause);
    update({ prompt: null });
    await settleFailure(context, journal, error);
    throw error;
  }
}
