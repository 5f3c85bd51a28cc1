// Each label takes the values after it, those before it, or none. The best choice for the row as a whole wins,
// so "Red -3 Blue +3" and "-3 Red +3 Blue" both come out right.
import { DOUBT } from '../doubts.js';
import { FREE_LABELS } from '../labels.js';
import { choose } from './choose.js';
import { MOST_VALUES, isSamePair, proposePair, runsOf, settle } from './pairs.js';

const MOST_WORDS_BETWEEN = 3;
const TURN_COST = 0.5;
const LEANING = 0.01;
// The "** : " of "**Shadow** : +1"
const COLON_SOON = /^[^\n]{0,8}[:=]/;
// The ", " of "Shadow +1, Color +2"
const CLAUSE_END = /[,!?]|^\. /;
// The " | " of "Shadow +1 | Color +2"
const ENTRY_SEPARATOR = /[;|/&•·]| - ./;
// What parts "Shadow +1   Color +2"
const WIDE_GAP = /\t| {3}/;
// The gap of "R+2" or "2R"
const ONLY_A_SIGN = /^[+-]?$/;
// The "," of "the color, say +2"
const PUNCTUATION = /[,.;!?|]/;
// The "; " of "+1; Color"
const STOP_BEFORE_LABEL = /[,;!?]|^\. /;
const hasColon = (token) => COLON_SOON.test(token.gap);

function closeness(gap) {
  if (CLAUSE_END.test(gap)) return -4;
  if (ENTRY_SEPARATOR.test(gap)) return -2;
  if (WIDE_GAP.test(gap)) return -1;
  return ONLY_A_SIGN.test(gap) ? 1 : 0;
}

function optionsAfter(row, at) {
  const label = row[at];
  let first = at + 1;
  while (row[first]?.kind === 'word' && first - at <= MOST_WORDS_BETWEEN) first++;
  if (row[first]?.kind !== 'value') return [];
  const words = first - at - 1;
  // In "Highlight: Contrast: +2" the number has a label of its own.
  if (words > 0 && hasColon(label.after) && hasColon(row[first])) return [];
  if (words > 0 && row.slice(at + 1, first + 1).some(({ gap }) => PUNCTUATION.test(gap))) return [];
  const nudge = (hasColon(label.after) ? 3 : closeness(row[first].gap)) - 2 * words;
  const options = [];
  for (let last = first; row[last]?.kind === 'value' && last - first < MOST_VALUES; last++) {
    const pair = proposePair(label, row.slice(first, last + 1));
    if (pair) options.push(Object.assign(pair, { score: pair.score + nudge, from: at, to: last, words }));
  }
  return options;
}

function optionsBefore(row, at) {
  const label = row[at];
  // A colon points forwards, except in "Auto WB: +2 R".
  const opensRow = at === 1 && row[0].means.auto && label.label === 'wbMode';
  if (
    (hasColon(label.after) && !opensRow) ||
    STOP_BEFORE_LABEL.test(label.gap) ||
    ['name', 'maker', 'other'].includes(label.label)
  )
    return [];
  const options = [];
  for (let first = at - 1; row[first]?.kind === 'value' && at - first <= MOST_VALUES; first--) {
    const pair = proposePair(label, row.slice(first, at));
    if (pair)
      options.push(Object.assign(pair, { score: pair.score + closeness(label.gap), from: first, to: at, way: -1 }));
    if (FREE_LABELS.has(label.label) && row[first].gap !== '/') break;
  }
  return options;
}

function pairRow(row) {
  const options = [];
  row.forEach((token, at) => token.label && options.push([...optionsAfter(row, at), ...optionsBefore(row, at)]));
  if (options.length === 0) return;
  const forwards = choose(options, { turnCost: TURN_COST, leaning: LEANING });
  const hasChoice = options.some((each) => each.some(({ way }) => way < 0));
  const backwards = hasChoice ? choose(options, { turnCost: TURN_COST, leaning: -LEANING }) : forwards;
  forwards.forEach((pair, index) => {
    if (!pair) return;
    if (!isSamePair(pair, backwards[index])) pair.doubt = DOUBT.pairing;
    settle(pair);
  });
}

/** Pairs the labels and values that share a row. A remark in brackets is a row of its own. */
export function pairInRows(tokens) {
  const readable = tokens.filter(({ kind }) => kind !== 'sensor');
  const main = readable.filter(({ aside }) => !aside);
  const asides = readable.filter(({ aside }) => aside);
  runsOf(main, ({ cell }) => cell.row).forEach(pairRow);
  runsOf(asides, ({ aside }) => aside).forEach(pairRow);
}
