// A word that was not understood, beside a pair that was, may change what the pair means.
import { FIELD } from '../../fields.js';
import { isMono } from '../../simulations.js';
import { DOUBT } from '../doubts.js';
import { AXES } from '../labels.js';
import { ONE_LETTER } from '../patterns.js';
import { isUnknown } from '../tokens/index.js';

const HAS_VARIANTS = { baseSim: ['acros', 'monochrome', 'eterna'], wbMode: ['auto'] };
// "grsize", "粒度"
const GRAIN_WORD = /^gr|粒|입자|그레인/;
const MOST_QUALIFYING_WORDS = 2;
const FURTHEST_FILTER = 4;
// The " (" of "Acros (orange)"
const JOINS_QUALIFIER = /^ ?[(+-]?$/;
// The ")" of "Acros (orange)"
const CLAUSE_END = /[\n),]/;

/** "Overall Sharpness: 2". In a picture, the word before a label is more often an icon. */
function isLabelQualified({ gap, before, cell, after }) {
  if (gap !== ' ' || cell.recognised || before.text.length < 3 || !after.gap.includes(':')) return false;
  return (isUnknown(before) || before.doubt === DOUBT.repaired) && before.gap.includes('\n');
}

/** "Acros (orange)" or "Auto warm": a few words that end the clause, where a filter or a priority would stand. */
function isValueQualified({ after, cell }) {
  const isLoose = (token) =>
    token.cell === cell && !token.pair && (token.kind === 'word' || token.label || token.doubt);
  if (!isLoose(after) || !JOINS_QUALIFIER.test(after.gap) || (cell.recognised && after.text.length < 3)) return false;
  let end = after;
  for (let count = 0; count < MOST_QUALIFYING_WORDS && isLoose(end); count++) end = end.after;
  return CLAUSE_END.test(end.gap);
}

/** "Acros, ideally with the red filter": a filter's colour later in the cell, which nothing else accounts for. */
function hasLooseFilter({ after, cell }) {
  for (let [token, count] = [after, 0]; token.cell === cell && !token.pair && count < FURTHEST_FILTER; count++) {
    if (token.means.filter) return true;
    token = token.after;
  }
  return false;
}

/** With another word before it, an everyday word such as "detail" or "noise" is no longer the camera's setting. */
export function namesSomethingElse({ label, readings: [{ field }] }) {
  const isMenuWord = label.text.startsWith(FIELD[field].label.slice(0, 4).toLowerCase()) || label.text.length > 8;
  return (
    FIELD[field].min < 0 && !isMenuWord && !AXES[label.label] && isUnknown(label.before) && isLabelQualified(label)
  );
}

/** A bare "Size" is the picture's too, unless it follows the grain; and the menu gives the picture's as L, M or S. */
function mayBeImageSize(label, token) {
  if (label.label !== 'grainSize' || GRAIN_WORD.test(label.text) || label.text.length > 6) return false;
  const followsGrain = label.before?.pair?.readings.some(({ field }) => field === 'grainStrength');
  return !followsGrain || (ONE_LETTER.test(token.text) && label.before.cell !== label.cell);
}

export function doubtOfQualifier({ label }, { field, value, token }) {
  if (field === 'grainSize' && mayBeImageSize(label, token)) return DOUBT.imageSize;
  if (FIELD[field].min < 0 && isLabelQualified(label)) return DOUBT.qualified;
  if (HAS_VARIANTS[field]?.includes(value) && isValueQualified(token)) return DOUBT.qualified;
  if (field === 'baseSim' && isMono(`${value}R`) && hasLooseFilter(token)) return DOUBT.qualified;
  // "Shift: +2, -4 (blue, red)" names its order afterwards.
  const next = label.pair.values.at(-1).after;
  const namesOrder = label.label === 'wbShift' && next.label === 'wbShiftB' && !next.pair && next.cell === token.cell;
  return namesOrder ? DOUBT.pairing : undefined;
}
