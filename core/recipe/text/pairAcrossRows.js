// Labels and values that found no partner in their row: a label above or below its value, tiles, and two columns
// that were read one after the other. All of them are a run of labels beside a run of values.
import { align } from './align.js';
import { DOUBT } from './doubts.js';
import { sharedWidth } from './frames.js';
import { AXES, FREE_LABELS, WHOLE_OF } from './labels.js';
import { PAIR_SCORE, isSamePair, proposePair, runsOf, settle } from './pairs.js';
import { isUnknown } from './tokens.js';

const LONGEST_RUN = 40;
const MOST_COLUMNS = 12;
const TOO_FAR_LINES = 6;

const adjoins = (token, next) => token?.cell === next?.cell && !/[\t|]| {2}/.test(next.gap);

/** What a token is to this stage: 'label', 'value', 'wall' (a finished pair, which no run crosses) or nothing. */
function roleOf(token) {
  const { kind, pair, before, after } = token;
  if (token.aside) return undefined;
  if (pair) {
    const isHalf =
      WHOLE_OF[pair.label.label] && (WHOLE_OF[pair.label.label] !== 'tones' || pair.label.text.length <= 2);
    if (!isHalf) return 'wall';
    return kind === 'value' ? 'value' : undefined;
  }
  const followsWord = isUnknown(before) && adjoins(before, token);
  const leadsWord = isUnknown(after) && adjoins(token, after);
  if (kind === 'label') {
    const isStrayLetter =
      token.text.length === 1 &&
      token.text < '~' &&
      [before, after].some((other) => /word|noise/.test(other?.kind) && other.clause === token.clause);
    const isProse = isStrayLetter || leadsWord || (token.clause.unknown > 0 && !after.gap.includes(':'));
    return isProse || token.label === 'name' || token.label === 'maker' ? undefined : 'label';
  }
  if (kind !== 'value' || followsWord || (token.clause.unknown > 0 && token.means.number !== undefined))
    return undefined;
  // What is left of a row that has its pair is a remark on it.
  return before?.pair && before.cell === token.cell && !WHOLE_OF[before.pair.label.label] ? undefined : 'value';
}

function pairsOneWay(sequences, way) {
  return sequences.flatMap((runs) =>
    runs.flatMap((run, index) => {
      const partners = runs[index + way];
      if (run[0].role !== 'label' || partners?.[0].role !== 'value') return [];
      const [earlier, later] = way > 0 ? [run, partners] : [partners, run];
      const near = [earlier.slice(-LONGEST_RUN), later.slice(0, LONGEST_RUN)].map((items) =>
        items.map(({ token }) => token),
      );
      const [labels, values] = way > 0 ? near : near.reverse();
      return align(way > 0 ? labels : labels.filter(({ after }) => !/^ ?:/.test(after.gap)), values);
    }),
  );
}

/** Labels come before their values or after them, the same way throughout. */
function pairSequences(tokenLists, doubt) {
  const sequences = tokenLists.map((tokens) => {
    const items = tokens.map((token) => ({ token, role: roleOf(token) })).filter(({ role }) => role);
    return runsOf(items, ({ role }) => role);
  });
  const total = (pairs) => pairs.reduce((sum, { score }) => sum + score, 0);
  const [forwards, backwards] = [pairsOneWay(sequences, 1), pairsOneWay(sequences, -1)];
  const lead = total(forwards) - total(backwards);
  const [chosen, other] = lead >= 0 ? [forwards, backwards] : [backwards, forwards];
  const rivals = new Map(other.map((pair) => [pair.label, pair]));
  for (const pair of chosen) {
    if (!pair.inColumn && pair.distance > TOO_FAR_LINES) continue;
    if (Math.abs(lead) < PAIR_SCORE / 4 && !isSamePair(pair, rivals.get(pair.label))) pair.doubt ??= DOUBT.pairing;
    pair.doubt ??= doubt;
    settle(pair);
  }
}

// An icon before a label pushes it to the right of its value.
const widened = (frame) => ({ ...frame, left: frame.left - frame.height, width: frame.width + 2 * frame.height });

/** The tokens of cells that stand one above another. */
function columnsOf(tokens) {
  const columns = [];
  for (const run of runsOf(tokens, ({ cell }) => cell)) {
    const { cell } = run[0];
    if (!cell.frame || !run.some(roleOf)) continue;
    const overlap = ({ last }) => sharedWidth(last.frame, cell.frame);
    const above = columns
      .slice(-MOST_COLUMNS)
      .filter(
        ({ last }) =>
          last.page === cell.page && last.row < cell.row && sharedWidth(widened(last.frame), widened(cell.frame)) > 0.2,
      )
      .sort((a, b) => b.last.row - a.last.row || overlap(b) - overlap(a))[0];
    if (!above) columns.push({ last: cell, runs: [run] });
    else {
      above.last = cell;
      above.runs.push(run);
    }
  }
  return columns.map(({ runs }) => runs.flat());
}

/** Gives a pair the value beside it that completes it, as the size in "weak grain, small". */
function completePair(token) {
  const pair = token.before?.pair;
  if (token.kind !== 'value' || token.pair || !pair || token.aside || FREE_LABELS.has(pair.label.label)) return;
  const isPair = token.after.means.number !== undefined && !token.after.pair && token.means.number !== undefined;
  const values = [...pair.values, token, ...(isPair ? [token.after] : [])];
  const longer = (isPair || !(token.means.number < 1000)) && !pair.label.shared && proposePair(pair.label, values);
  if (longer) settle(Object.assign(pair, longer));
}

/** A line may break between a number and the colour that follows it: "+2", then "Red & -4 Blue". */
function pairWrappedHalf(label) {
  const { before } = label;
  const isLoose =
    AXES[label.label] && !label.pair && before?.kind === 'value' && !before.pair && /^ *\n *$/.test(label.gap);
  const pair = isLoose && !label.cell.frame && proposePair(label, [before]);
  if (pair) settle(pair);
}

/** Recognition also shuffles columns. A word that is left over goes to a label that is left over and can take it. */
function pairStrays(tokens) {
  const strays = (role) => tokens.filter((token) => !token.pair && roleOf(token) === role).slice(0, LONGEST_RUN);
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

export function pairAcrossRows(tokens) {
  const hasFrames = Boolean(tokens[0].cell.frame);
  pairSequences(hasFrames ? columnsOf(tokens) : [tokens]);
  // What is left breaks the page's own pattern.
  pairSequences([tokens], DOUBT.pairing);
  tokens.forEach(completePair);
  tokens.forEach(pairWrappedHalf);
  if (!hasFrames && tokens.some(({ pair }) => pair?.inColumn)) pairStrays(tokens);
}
