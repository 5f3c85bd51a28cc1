// What to say about a job, and what to offer when it has not gone through.
import { slotName } from '../profiles/slot-name.js';
import { isSettled } from './report.js';

// Seven names of this length stay under the 95 characters that one X-T5 seemed to allow.
const SHORT_NAME = 13;

const STEPS = {
  reading: () => 'Reading the camera…',
  writing: (slot) => (slot ? `Writing C${slot}…` : 'Writing to the camera…'),
  verifying: (slot) => (slot ? `Reading C${slot} back…` : 'Reading back…'),
  checking: () => 'Checking what the camera holds…',
};

export const countFrames = ({ taken, request: { plan } }) => {
  const frames = plan.frames ?? 1;
  return `${taken} of ${frames} ${frames === 1 ? 'frame' : 'frames'} taken`;
};

function describeRenders({ step, results, request: { recipes } }) {
  if (step === 'uploading') return 'Sending the RAW file to the camera…';
  return `Rendering ${Math.min(results.length + 1, recipes.length)} of ${recipes.length}…`;
}

const WHILE_RUNNING = {
  shutter: countFrames,
  rawPreview: describeRenders,
  bracket: describeRenders,
  copyRaw: () => 'Copying the RAW file…',
  setLook: () => 'Switching the recipe…',
};

export function describeJob(job) {
  const { kind, state, step, slot, error, report, description } = job;
  if (state === 'queued') return 'Waiting for the camera…';
  if (state === 'connecting') return 'Connecting to the camera…';
  if (state === 'running') return description ?? WHILE_RUNNING[kind]?.(job) ?? (STEPS[step] ?? STEPS.reading)(slot);
  if (state !== 'done') return error;
  if (kind === 'shutter') return countFrames(job);
  return report?.summary ?? { backup: 'Backed up.', readSlots: 'Slots read.' }[kind] ?? description ?? 'Done.';
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** `[{ id, label, request }]`. A retry carries the first attempt's backup along, so that undo still goes all the way back. */
export function followUps({ state, request, report, errorKind, backupId, transport, foundSlots }) {
  if (state !== 'failed' && state !== 'cancelled') return [];
  if (
    [
      'blocked',
      'unsupported',
      'otherModel',
      'demoBackup',
      'backupDamaged',
      'backupLayout',
      'backupUnreadable',
    ].includes(errorKind)
  )
    return [];
  if (errorKind === 'scrambled' || errorKind === 'otherSlots')
    return [{ id: 'restoreAll', label: 'Put every setting back', request: { kind: 'restore', backupId, whole: true } }];
  const hasRows = report && !request.whole;
  const continued = backupId &&
    request.kind !== 'backup' && { continues: backupId, ...(hasRows && { earlierRows: report.slots }) };
  const again = { ...request, ...continued };
  if (errorKind === 'changedOnCamera') {
    const label = request.undo ? 'Undo anyway' : 'Restore anyway';
    return [{ id: 'anyway', label, request: { ...again, expected: foundSlots } }];
  }
  if (!request.recipes) return [{ id: 'retry', label: 'Try again', request: again }];

  const settled = (report?.slots ?? []).filter(isSettled).map(({ slot }) => String(slot));
  const rest = Object.entries(request.recipes).filter(([slot, recipe]) => recipe && !settled.includes(slot));
  if (rest.length === 0) return [];
  const retry = { ...again, recipes: Object.fromEntries(rest) };
  const shorten = (recipe) => ({ ...recipe, name: slotName(recipe.name, { nameLength: SHORT_NAME }) });
  const uploadFailed = backupId && state === 'failed' && transport === 'bluetooth';
  return [
    { id: 'retry', label: settled.length > 0 ? 'Retry the rest' : 'Try again', request: retry },
    uploadFailed &&
      rest.length > 1 &&
      !request.oneAtATime && { id: 'oneAtATime', label: 'One slot at a time', request: { ...retry, oneAtATime: true } },
    errorKind === 'namesTooLong' && {
      id: 'shorterNames',
      label: 'Use shorter names',
      request: { ...retry, recipes: mapValues(retry.recipes, shorten) },
    },
  ].filter(Boolean);
}
