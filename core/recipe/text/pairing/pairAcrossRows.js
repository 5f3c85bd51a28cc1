// Labels and values that found no partner in their row: a label above or below its value, tiles, and two columns
// that were read one after the other. All of them are a run of labels beside a run of values.
import { DOUBT } from '../doubts.js';
import { align } from './align.js';
import { choose } from './choose.js';
import { columnsOf } from './columns.js';
import { PAIR_SCORE, isSamePair, runsOf, settle } from './pairs.js';
import { roleOf } from './roles.js';

const LONGEST_RUN = 28;
const LEANING = 0.2;
// The " :" of "Ombres :"
const COLON_FIRST = /^ ?:/;
const hasColon = ({ after }) => COLON_FIRST.test(after.gap);

/** A run of labels paired with the run of values after it (`way` 1) or before it (-1), as an option for `choose`. */
function optionFor(labelRun, valueRun, way) {
  if (valueRun?.[0].role !== 'value') return [];
  const nearest = (run, side) => (side > 0 ? run.slice(0, LONGEST_RUN) : run.slice(-LONGEST_RUN));
  const labels = nearest(labelRun, -way).filter(({ token }) => way > 0 || !hasColon(token));
  const values = nearest(valueRun, way);
  const pairs = align(
    labels.map(({ token }) => token),
    values.map(({ token }) => token),
    way,
  );
  if (pairs.length === 0) return [];
  const used = new Set(pairs.flatMap((pair) => [pair.label, ...pair.values]));
  const places = [...labels, ...values].filter(({ token }) => used.has(token)).map(({ place }) => place);
  const score = pairs.reduce((sum, pair) => sum + pair.score, 0);
  return [{ pairs, score, way, from: Math.min(...places), to: Math.max(...places) }];
}

function optionsOf(tokenLists) {
  let place = 0;
  return tokenLists.flatMap((tokens) => {
    const items = tokens.map((token) => ({ token, role: roleOf(token), place: place++ })).filter(({ role }) => role);
    const runs = runsOf(items, ({ role }) => role);
    return runs.flatMap((run, index) =>
      run[0].role === 'label' ? [[...optionFor(run, runs[index + 1], 1), ...optionFor(run, runs[index - 1], -1)]] : [],
    );
  });
}

/** A page may change from labels first to values first. A pair is sure only if it holds with and without such a change. */
function pairSequences(tokenLists, doubt) {
  const options = optionsOf(tokenLists);
  const pairsWith = (rules) => choose(options, rules).flatMap((option) => option?.pairs ?? []);
  const chosen = pairsWith({ turnCost: PAIR_SCORE * 0.6, leaning: LEANING });
  const steady = pairsWith({ turnCost: Infinity, leaning: -LEANING });
  const rivals = new Map(steady.map((pair) => [pair.label, pair]));
  for (const pair of chosen) {
    pair.doubt ??= isSamePair(pair, rivals.get(pair.label)) ? doubt : DOUBT.pairing;
    settle(pair);
  }
}

export function pairAcrossRows(tokens) {
  if (tokens.every(({ label, pair }) => !label || pair)) return;
  pairSequences(tokens[0].cell.frame ? columnsOf(tokens) : [tokens]);
  // What is left breaks the page's own pattern.
  pairSequences([tokens], DOUBT.pairing);
}
