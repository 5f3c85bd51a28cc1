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

export function describeJob({ kind, state, step, slot, error, report }) {
  if (state === 'queued') return 'Waiting for the camera’s other transfer…';
  if (state === 'connecting') return 'Connecting to the camera…';
  if (state === 'running') return (STEPS[step] ?? STEPS.reading)(slot);
  if (state !== 'done') return error;
  return report?.summary ?? (kind === 'backup' ? 'Backed up.' : 'Slots read.');
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** `[{ id, label, request }]`. A retry carries the first attempt's backup along, so that undo still goes all the way back. */
export function followUps({ state, request, report, errorKind, backupId, transport }) {
  if (state !== 'failed' && state !== 'cancelled') return [];
  if (['blocked', 'unsupported', 'otherModel', 'demoBackup', 'backupDamaged', 'backupLayout'].includes(errorKind))
    return [];
  if (errorKind === 'scrambled' || errorKind === 'otherSlots')
    return [{ id: 'restoreAll', label: 'Put every setting back', request: { kind: 'restore', backupId, whole: true } }];
  const again = { ...request, ...(backupId && request.kind !== 'backup' && { continues: backupId }) };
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
