// What each kind of job does once it has the camera. ../README.md describes the requests and the context.
import { CameraError } from '../errors.js';
import { slotProblem } from '../plan.js';
import { saveBackup } from './backups.js';
import { runBracket } from './bracket.js';
import { runChange } from './change.js';
import { runLearning } from './learning.js';
import { runShutter } from './shutter-run.js';

async function runBackup({ link, camera, request, storage, watched, update, backupDetails }) {
  const slot = request.slot ?? null;
  const snapshot = await watched(slot === null ? link.backup : link.readSlots);
  const reason = slot !== null && slotProblem(slot, snapshot.slots.length);
  if (reason) throw new CameraError('blocked', { reason });
  const details = { ...backupDetails(), camera, snapshot, slots: slot === null ? null : [slot], purpose: 'manual' };
  const backup = await saveBackup(storage, details).catch((cause) => {
    throw new CameraError('notSaved', { cause, reason: cause.message });
  });
  update({ backupId: backup.id });
}

async function runRead({ link, watched, recovered }) {
  const hasNothingMore = recovered && (recovered.snapshot || !link.profile.support[link.transport].route);
  if (!hasNothingMore) await watched(link.readSlots);
}

async function runRestore(context) {
  const { link, watched, log, areSlotsForgotten } = context;
  const outcome = await runChange(context);
  // The file of an unmapped body says nothing of its slots, but its slot properties may.
  if (areSlotsForgotten() && link.profile.support[link.transport].route === 'properties')
    await watched(link.readSlots, { checking: true }).catch((error) => log.note('slots not read again', error));
  return outcome;
}

async function runFrames({ link, request: { plan }, signal, clock, update }) {
  const frames = plan.frames ?? 1;
  const onProgress = ({ taken, nextAt }) => update({ taken, nextAt, progress: taken / frames });
  const { taken, error } = await runShutter(link, plan, { clock, signal, onProgress });
  update({ taken });
  return { error };
}

async function runRenders({ link, camera, request, signal, update }) {
  const { source, recipes, fullSize, createSink, describeResult } = request;
  let results = [];
  await runBracket(link, source, recipes, {
    signal,
    fullSize,
    createSink,
    onProgress: ({ step, fraction }) =>
      update({ step, progress: step === 'uploading' ? fraction : results.length / recipes.length }),
    onResult(result) {
      results = [...results, { ...result, ...describeResult?.(camera) }];
      update({ results });
    },
  });
}

async function runCopyRaw({ link, camera, request: { raw, sink, onProgress }, signal }) {
  await link.copyRaw(raw, { sink, signal, onProgress });
  return { result: camera };
}

const runSetLook = async ({ link, request }) => ({ result: await link.setLook(request.recipe) });

const RENDERS = { run: runRenders, via: 'usb', initial: { results: [] } };

/**
 * `via` is as `linkFor` takes it, and `initial` adds to a new job. One that `recovers` first settles a write that was
 * cut short. One that `writes` changes slots, and must be seen to its end.
 */
export const JOB_KINDS = {
  sendSlot: { run: runChange, recovers: true, writes: true },
  loadPalette: { run: runChange, recovers: true, writes: true },
  restore: { run: runRestore, recovers: true, writes: true },
  learnLayout: { run: runLearning, recovers: true, writes: true, initial: { prompt: null } },
  backup: { run: runBackup, recovers: true },
  readSlots: { run: runRead, recovers: true },
  shutter: { run: runFrames, via: 'remote', initial: { taken: 0, nextAt: null } },
  setLook: { run: runSetLook, via: 'usb' },
  rawPreview: RENDERS,
  bracket: RENDERS,
  copyRaw: { run: runCopyRaw, via: 'usb' },
};

export const changesSlots = ({ kind }) => Boolean(JOB_KINDS[kind]?.writes);
