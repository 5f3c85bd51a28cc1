// A screenshot that continues another usually repeats its last rows.
const FEWEST_ROWS = 2;
const MOST_ROWS = 60;
// The edge of the screen may cut through a row of either picture.
const CUT_ROWS = [0, 1];
// The ": " of "Shadow: -1", which two readings of one row may differ in
const PUNCTUATION = /[^\p{L}\d+-]/gu;

const statesSetting = (row) => row.some(({ content }) => content.setting);
const keyOf = (row) => row.map(({ text }) => text.replace(PUNCTUATION, '').toLowerCase()).join('');

/** The rows of a picture, less those at its top that ended the picture before. */
export function withoutOverlap(earlierRows, rows) {
  const ending = earlierRows.filter(statesSetting).slice(-MOST_ROWS).map(keyOf);
  const stated = rows.filter(statesSetting).slice(0, MOST_ROWS);
  const opening = stated.map(keyOf);
  for (let length = Math.min(ending.length, opening.length); length >= 1; length--) {
    for (const [cutBelow, cutAbove] of CUT_ROWS.flatMap((below) => CUT_ROWS.map((above) => [below, above]))) {
      const repeated = ending.slice(0, ending.length - cutBelow).slice(-length);
      const isEnough = length >= FEWEST_ROWS || cutBelow + cutAbove === 0;
      if (!isEnough || repeated.length < length || repeated.some((key, at) => key !== opening[cutAbove + at])) continue;
      // A label's value may stand under it, and may not have been on the earlier picture.
      const last = stated[cutAbove + length - 1];
      const isWhole = last.some(({ content }) => content.hasValue);
      return rows.slice(rows.indexOf(last) + (isWhole ? 1 : 0));
    }
  }
  return rows;
}
