import { format } from 'date-fns';
import { listSlots } from '../../../../core/camera';
import { FIELD, formatValue } from '../../../../core/recipe';

export const formatMoment = (date) => format(new Date(date), 'd MMM yyyy, HH:mm');

/** A slot's contents by name, or by simulation when it has none. */
export const nameHeld = ({ name, baseSim }) =>
  name ? `“${name}”` : `an unnamed ${formatValue('baseSim', baseSim)} look`;

export const describeChange = ({ field, from, to }) =>
  `${FIELD[field].label} ${formatValue(field, from)} becomes ${formatValue(field, to)}.`;

export const describeLeftOut = ({ field, reason }) => `${FIELD[field].label} is left out. ${reason}`;

const showValue = (field, value) => (field === 'name' ? `“${value}”` : formatValue(field, value));

export const describeDifference = ({ field, from, to }) =>
  `${FIELD[field].label} is ${showValue(field, from)}, not ${showValue(field, to)}.`;

const HEADLINES = {
  sendSlot: { title: 'Send to slot', active: 'Sending', done: 'Sent', failed: 'Not sent' },
  loadPalette: { title: 'Load all', active: 'Loading', done: 'Loaded', failed: 'Not loaded' },
  restore: { title: 'Restore', active: 'Restoring', done: 'Restored', failed: 'Not restored' },
  backup: { title: 'Back up', active: 'Backing up', done: 'Backed up', failed: 'Not backed up' },
  readSlots: { title: 'Read the slots', active: 'Reading', done: 'Slots read', failed: 'Not read' },
};

export const titleOf = (job) => HEADLINES[job.kind].title;

const hasSlot = (job, ...statuses) => job.report?.slots.some(({ status }) => statuses.includes(status));

/** Where a job stands, in a word or two. It never says "not sent" of a camera that may have changed. */
export function headlineOf(job) {
  const words = HEADLINES[job.kind];
  if (job.state === 'done') return words.done;
  if (job.state !== 'failed' && job.state !== 'cancelled') return words.active;
  if (hasSlot(job, 'written', 'partial')) return 'Partly written';
  if (hasSlot(job, 'unknown') || (job.request.whole && job.backupId)) return 'Not confirmed';
  return job.state === 'cancelled' ? 'Cancelled' : words.failed;
}

export function describeKept({ request }) {
  return `“${request.title}” to ${listSlots(Object.keys(request.recipes))}`;
}
