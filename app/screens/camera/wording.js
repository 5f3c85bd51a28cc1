import { format } from 'date-fns/format';
import { listSlots } from '../../../core/camera';
import { FIELD, formatValue } from '../../../core/recipe/model';

export const formatMoment = (date) => format(new Date(date), 'd MMM yyyy, HH:mm');

export const describeChange = ({ field, from, to }) =>
  `${FIELD[field].label} ${formatValue(field, from)} becomes ${formatValue(field, to)}.`;

export const describeLeftOut = ({ field, reason }) => `${FIELD[field].label} is left out. ${reason}`;

function describeName({ renamed, recipe }) {
  if (!renamed) return [];
  return [recipe.name ? `The slot will be named “${recipe.name}”.` : 'The slot will have no name.'];
}

/** Each way in which a slot of a write plan will differ from its recipe. */
export const describeAdjustments = (entry) => [
  ...[...(entry.swaps ?? []), ...entry.rounded].map(describeChange),
  ...entry.leftOut.map(describeLeftOut),
  ...describeName(entry),
];

const showValue = (field, value) => (field === 'name' ? `“${value}”` : formatValue(field, value));

export const describeDifference = ({ field, from, to }) =>
  `${FIELD[field].label} is ${showValue(field, from)}, not ${showValue(field, to)}.`;

const HEADLINES = {
  sendSlot: { title: 'Send to slot', active: 'Sending', done: 'Sent', failed: 'Not sent' },
  loadPalette: { title: 'Load all', active: 'Loading', done: 'Loaded', failed: 'Not loaded' },
  restore: { title: 'Restore', active: 'Restoring', done: 'Restored', failed: 'Not restored' },
  backup: { title: 'Back up', active: 'Backing up', done: 'Backed up', failed: 'Not backed up' },
  readSlots: { title: 'Read the slots', active: 'Reading', done: 'Slots read', failed: 'Not read' },
  learnLayout: { active: 'In progress', done: 'Finished', failed: 'Not finished' },
  shutter: { active: 'Shooting', done: 'Finished', failed: 'Stopped' },
};
const OTHER_HEADLINES = { active: 'Running', done: 'Finished', failed: 'Stopped' };

export const titleOf = (job) => HEADLINES[job.kind]?.title ?? job.request.title;

const hasSlot = (job, ...statuses) => job.report?.slots.some(({ status }) => statuses.includes(status));

/** Where a job stands, in a word or two. It never says "not sent" of a camera that may have changed. */
export function headlineOf(job) {
  const words = HEADLINES[job.kind] ?? OTHER_HEADLINES;
  if (job.state === 'done') return words.done;
  if (job.state !== 'failed' && job.state !== 'cancelled') return words.active;
  if (job.errorKind === 'changedOnCamera') return 'Changed on the camera';
  if (hasSlot(job, 'written', 'partial')) return 'Partly written';
  if (hasSlot(job, 'unknown') || (job.request.whole && job.backupId)) return 'Not confirmed';
  return job.state === 'cancelled' ? 'Cancelled' : words.failed;
}

export const describeKept = ({ title, recipes }) => `“${title}” to ${listSlots(Object.keys(recipes))}`;

/** Takes the result of `overlappedSends`. */
export const describeOverlaps = (overlaps) =>
  overlaps.map(({ kept, slots }) => `“${kept.request.title}”, kept for ${listSlots(slots)}`).join(' and ');
