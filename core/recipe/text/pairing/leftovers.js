import { DOUBT } from '../doubts.js';
import { AXES, FREE_LABELS } from '../labels.js';
import { couldTake, proposePair, settle } from './pairs.js';
import { roleOf } from './roles.js';

const MOST_STRAYS = 40;
// The gap between "+2" and a "Red" on the next line
const ONLY_A_LINE_BREAK = /^ *\n *$/;

/** Gives a pair the value beside it that completes it, as the size in "weak grain, small". */
function completePair(token) {
  const pair = token.before?.pair;
  if (token.kind !== 'value' || token.pair || !pair || token.aside || FREE_LABELS.has(pair.label.label)) return;
  if (token.cell !== token.before.cell && roleOf(token) !== 'value') return;
  const isPair = token.after.means.number !== undefined && !token.after.pair && token.means.number !== undefined;
  const values = [...pair.values, token, ...(isPair ? [token.after] : [])];
  const longer = (isPair || !(token.means.number < 1000)) && !pair.label.shared && proposePair(pair.label, values);
  if (longer) settle(Object.assign(pair, { values, readings: longer.readings }));
}

/** A line may break between a number and the colour that follows it: "+2", then "Red & -4 Blue". */
function pairWrappedHalf(label) {
  const { before } = label;
  const isLoose =
    AXES[label.label] && !label.pair && before?.kind === 'value' && !before.pair && ONLY_A_LINE_BREAK.test(label.gap);
  const pair =
    isLoose && !label.cell.frame && label.clause.unknown + before.clause.unknown === 0 && proposePair(label, [before]);
  if (pair) settle(pair);
}

/** Recognition also shuffles columns. A word that is left over goes to a label that is left over and can take it. */
function pairStrays(tokens) {
  const strays = (role) => tokens.filter((token) => !token.pair && roleOf(token) === role).slice(0, MOST_STRAYS);
  const values = strays('value').filter(({ means }) => means.number === undefined);
  for (const label of strays('label')) {
    const fits = (value) =>
      !value.pair &&
      (label.label === 'grain' || !value.after.means.size) &&
      value.cell.page === label.cell.page &&
      proposePair(label, [value])?.readings.length;
    const value = values.find(fits);
    // A value such as DR400 names its own field, so the order does not matter.
    const namesField = value && (value.means.sim || value.means.range || value.means.kelvin);
    if (!value || namesField) continue;
    settle({
      ...((value.after.means.size && proposePair(label, [value, value.after])) ?? proposePair(label, [value])),
      doubt: DOUBT.column,
    });
  }
}

/** While a label has no value, any value of a column that it could take may be its own. */
function doubtColumns(tokens) {
  const answered = new Set(tokens.map(({ pair }) => pair?.label.label));
  const unanswered = tokens
    .filter((token) => roleOf(token) === 'label' && !answered.has(token.label))
    .slice(0, MOST_STRAYS);
  for (const { label, pair } of tokens) {
    if (label && pair?.inColumn && unanswered.some((other) => couldTake(other, pair))) pair.doubt ??= DOUBT.column;
  }
}

/** The last chance for labels and values that neither rows nor runs have paired. */
export function pairLeftovers(tokens) {
  tokens.forEach(completePair);
  tokens.forEach(pairWrappedHalf);
  if (tokens[0].cell.frame || !tokens.some(({ pair }) => pair?.inColumn)) return;
  doubtColumns(tokens);
  pairStrays(tokens);
}
