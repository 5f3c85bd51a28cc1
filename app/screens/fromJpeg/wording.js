import { format } from 'date-fns/format';
import { FIELD, diff, formatValue } from '../../../core/recipe';

const NAMES_SHOWN = 3;

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "a.jpg, b.jpg, c.jpg and 2 more" */
export function listNames(names) {
  const more = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

// "DSCF" and "1042" of "DSCF1042.JPG"
const FRAME_NAME = /^(.*?)(\d+)\.\w+$/;

/** "DSCF1000–1033, 1040": the files by their frame numbers, so that each can be found on the card. */
export function listFrames(names) {
  const runs = [];
  for (const name of [...names].sort()) {
    const [, prefix = name, digits = ''] = FRAME_NAME.exec(name) ?? [];
    const run = runs.at(-1);
    const step = run?.prefix === prefix && digits && run.last ? Number(digits) - Number(run.last) : NaN;
    // A RAF and its JPEG are one frame.
    if (step === 0 || step === 1) run.last = digits;
    else runs.push({ prefix, first: digits, last: digits });
  }
  const describeRun = ({ prefix, first, last }, index) =>
    (runs[index - 1]?.prefix === prefix && first ? '' : prefix) + (first === last ? first : `${first}–${last}`);
  return runs.map(describeRun).join(', ');
}

/** "Shadow +3, not +2": the photos' value, then the recipe's. */
function describeDifference(id, { values, evidence }, recipe) {
  const shot = evidence[id]?.original ?? values[id];
  const own = diff(recipe, values).find(({ field }) => field === id)?.from ?? null;
  const stated = `${FIELD[id].label} ${shot === undefined ? 'unknown' : formatValue(id, shot)}`;
  return own === null ? stated : `${stated}, not ${formatValue(id, own)}`;
}

/** What a group is called, and the lines that say more. */
export function describeGroup({ kind, recipe, savedAt, differences, photos }) {
  const [{ result }] = photos;
  const count = countOf(photos.length, 'photo');
  if (kind === 'same') return { title: recipe.name, lines: [count] };
  if (kind === 'earlier') {
    return { title: recipe.name, lines: [`${count} · earlier version, ${format(new Date(savedAt), 'd MMM yyyy')}`] };
  }
  if (kind === 'close') {
    const lines = [count, ...differences.map((id) => describeDifference(id, result, recipe))];
    return { title: `Close to ${recipe.name}`, lines };
  }
  const simulation = result.values.baseSim ? formatValue('baseSim', result.values.baseSim) : 'Unknown simulation';
  return { title: 'New recipe', lines: [`${count} · ${simulation}`] };
}
