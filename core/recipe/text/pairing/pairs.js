import { FREE_LABELS, isInRange, readValues } from '../labels.js';

export const MOST_VALUES = 6;

/** What a label that has found its value is worth. Every other score is a nudge beside it. */
export const PAIR_SCORE = 10;

const FREE_VALUES = {
  isoAdvice: ({ auto, number }) => Boolean(auto) || number >= 50,
  exposureAdvice: ({ number }) => Math.abs(number) <= 5,
};
// "2,5"
const TWO_DIGITS_AND_COMMA = /^\d,\d$/;

/** Every pair has one shape, which keeps the engines fast. The stage that proposes it fills in the rest. */
export const makePair = (label, values, readings, score) => ({
  label,
  values,
  readings,
  score,
  from: 0,
  to: 0,
  way: 1,
  words: 0,
  distance: 0,
  inColumn: false,
  doubt: undefined,
});

/** A label with these values, or undefined when they do not fit it. */
export function proposePair(label, values) {
  if (FREE_LABELS.has(label.label)) {
    const namesSetting = values.some(({ means }) => means.sim || means.range || means.kelvin);
    const accepts = FREE_VALUES[label.label]?.(values[0].means) ?? label.label !== 'name';
    return accepts && !namesSetting ? makePair(label, values, [], PAIR_SCORE - 1 + values.length / 2) : undefined;
  }
  const readings = readValues(label, values);
  if (!readings) return undefined;
  // As in "Shift: 0". After a white balance, though, "(2,5)" is plainly two numbers.
  const isTwoNumbers = values.length > 1 && TWO_DIGITS_AND_COMMA.test(values.at(-1).text);
  const standsForTwo = !label.shared && !isTwoNumbers && readings.length > values.length;
  const isOdd = standsForTwo || values[0].means.percent || !readings.every(isInRange);
  return makePair(label, values, readings, PAIR_SCORE + values.length - 1 - (isOdd ? 4 : 0));
}

/** Whether a label could have had a pair's values in place of its own label. */
export const couldTake = (label, { values }) =>
  values.length > 0 && proposePair(label, values)?.readings.length === values.length;

/** Ties a pair's tokens to it, so that no later stage takes them. */
export function settle(pair) {
  for (const token of [pair.label, ...pair.values]) token.pair = pair;
}

export const isSamePair = (a, b) => a?.values[0] === b?.values[0];

/** Consecutive items with the same key, as arrays. */
export function runsOf(items, keyOf) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && keyOf(item) === keyOf(items[index - 1])) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}
