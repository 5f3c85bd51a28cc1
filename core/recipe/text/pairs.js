import { FREE_LABELS, isInRange, readValues } from './labels.js';

export const MOST_VALUES = 6;

/** What a label that has found its value is worth. Every other score is a nudge beside it. */
export const PAIR_SCORE = 10;

const FREE_VALUES = {
  isoAdvice: ({ auto, number }) => auto || number >= 50,
  exposureAdvice: ({ number }) => Math.abs(number) <= 5,
};

/** A label with these values, as `{ label, values, readings, score }`, or undefined when they do not fit it. */
export function proposePair(label, values) {
  if (FREE_LABELS.has(label.label)) {
    const namesSetting = values.some(({ means }) => means.sim || means.range || means.kelvin);
    const accepts = FREE_VALUES[label.label] ?? (() => label.label !== 'name');
    const fits = accepts(values[0].means) && !namesSetting;
    return fits ? { label, values, readings: [], score: PAIR_SCORE - 1 + values.length / 2 } : undefined;
  }
  const readings = readValues(label, values);
  if (!readings) return undefined;
  // The last test is for a lone number that stands for two, as in "Shift: 0".
  const odd =
    !readings.every(isInRange) || values[0].means.percent || (!label.shared && readings.length > values.length);
  return { label, values, readings, score: PAIR_SCORE + values.length - 1 - (odd ? 4 : 0) };
}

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
