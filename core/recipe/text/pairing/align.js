import { DOUBT } from '../doubts.js';
import { FREE_LABELS, WHOLE_OF } from '../labels.js';
import { linesBetween } from '../layout/frames.js';
import { GUTTER } from '../patterns.js';
import { isUnknown } from '../tokens/index.js';
import { MOST_VALUES, PAIR_SCORE, couldTake, isSamePair, makePair, proposePair } from './pairs.js';

const LEANING = 0.0001;
const FAR_LINES = 3;

const distanceOf = ({ cell: a }, { cell: b }) => (a.frame && a.page === b.page ? linesBetween(a.frame, b.frame) : 0);
const startsCell = (token) => token.cell !== token.before?.cell || GUTTER.test(token.gap);

const splitsGrain = (token) => token?.means.size && token.before?.means.strength && !startsCell(token);

/** Values that are already paired, as in "R+2 B-4", answer the label of their whole and add nothing to it. */
function proposeAnswer(label, values) {
  const own = values.filter((value) => !value.pair);
  const wholes = [label.label, label.label === 'wbMode' && 'wbShift'];
  if (values.some((value) => value.pair && !wholes.includes(WHOLE_OF[value.pair.label.label]))) return undefined;
  const pair = own.length > 0 ? proposePair(label, own) : makePair(label, [], [], PAIR_SCORE - 1);
  if (pair) pair.score += (values.length - own.length) / 2;
  return pair;
}

function optionsAt(label, values, first) {
  const options = [];
  for (let end = first + 1; end <= Math.min(values.length, first + MOST_VALUES); end++) {
    const last = values[end - 1];
    if (end > first + 1 && startsCell(last) && (FREE_LABELS.has(label.label) || last.means.number < 100) && !last.pair)
      break;
    const pair = proposeAnswer(label, values.slice(first, end));
    if (!pair) continue;
    if (splitsGrain(values[end]) || splitsGrain(values[first])) continue;
    const distance = distanceOf(label, values[first]);
    const splitsCell = end < values.length && !startsCell(values[end]);
    const score = pair.score - Math.min(4, Math.max(0, distance)) - (splitsCell ? 0.5 : 0);
    options.push(Object.assign(pair, { score, to: end, distance }));
  }
  return options;
}

/** The best pairing that keeps both orders. `leaning` only breaks ties, towards early or late partners. */
function bestAlignment(options, valueCount, leaning) {
  let below = Array(valueCount + 1).fill({ score: 0 });
  for (let label = options.length - 1; label >= 0; label--) {
    const row = [...below];
    for (let value = valueCount - 1; value >= 0; value--) {
      if (row[value + 1].score > row[value].score) row[value] = row[value + 1];
      for (const pair of options[label][value]) {
        const score = pair.score + below[pair.to].score + leaning * (label - value);
        if (score > row[value].score) row[value] = { score, pair, rest: below[pair.to] };
      }
    }
    below = row;
  }
  const pairs = [];
  for (let step = below[0]; step.pair; step = step.rest) pairs.push(step.pair);
  return pairs;
}

/** Whether rows of other words lie between a typed label and its value. */
function isInterrupted({ label, values: [value] }) {
  if (!value || label.cell.frame) return false;
  const [first, last] = label.start < value.start ? [label, value] : [value, label];
  return last.before.kind === 'word' && last.before.cell !== first.cell && last.before.cell !== last.cell;
}

/** Whether a pair inside one cell steps over something, as the "very" of "Color: very high". */
const skipsWords = ({ label, values }) =>
  values.some(
    (value, at) => value.cell === label.cell && label.start < value.start && value.before !== (values[at - 1] ?? label),
  );

/** Whether a row of unknown words stands among typed labels. It may be a label too, whose value moves the others. */
const hasUnknownLabel = (labels) =>
  labels.some(
    ({ before, cell }, at) =>
      at > 0 && !cell.frame && isUnknown(before) && before.cell !== cell && before.cell !== labels[at - 1].cell,
  );

/** Pairs a run of labels with a run of values, in order, and doubts each pair that could as well be another. */
export function align(labels, values, way) {
  const options = labels.map((label) => values.map((_, first) => optionsAt(label, values, first)));
  const pairs = bestAlignment(options, values.length, way * LEANING);
  const rivals = bestAlignment(options, values.length, -way * LEANING);
  const unanswered = labels.filter((label) => !pairs.some((pair) => pair.label.label === label.label));
  // One missing value may have moved every other that its label could have taken.
  const isUnsteady = hasUnknownLabel(labels);
  const couldMove = (pair) => pairs.length > 1 && (isUnsteady || unanswered.some((label) => couldTake(label, pair)));
  for (const pair of pairs) {
    const isAgreed = rivals.some((rival) => rival.label.label === pair.label.label && isSamePair(pair, rival));
    if (!isAgreed || couldMove(pair)) pair.doubt = DOUBT.column;
    else if (pairs.length === 1 && (pair.distance > FAR_LINES || isInterrupted(pair) || skipsWords(pair)))
      pair.doubt = DOUBT.pairing;
    pair.inColumn = pairs.length > 1;
  }
  return pairs.filter(({ inColumn, distance }) => inColumn || distance < 2 * FAR_LINES);
}
