import { getLexicon } from '../vocabulary/index.js';
import { frameAround, linesBetween, sharedWidth } from './frames.js';
import { foldWord, wordsIn } from './normalise.js';

const MOST_CELLS = 8;
const LONGEST_LABEL = 40;

function meaningOf(text) {
  if (text.length > LONGEST_LABEL || /\d/.test(text)) return undefined;
  return getLexicon().terms.get(wordsIn(text).map(foldWord).join(''))?.means;
}

/** Whether the next cell of the row is a value, which makes the row an entry of a table. */
function hasValueBeside(row, cell) {
  const next = row[row.indexOf(cell) + 1];
  const means = next && meaningOf(wordsIn(next.text)[0] ?? '');
  return Boolean(next) && (/\d/.test(next.text) || Boolean(means && !means.label && !means.mark));
}

function continues(upper, upperRow, lower, lowerRow) {
  const isUnder = upper.page === lower.page && sharedWidth(upper.frame, lower.frame) > 0.5;
  if (!isUnder || linesBetween(upper.frame, lower.frame) > 0.8 || upper.text.includes(':')) return false;
  const whole = meaningOf(`${upper.text} ${lower.text}`);
  if (!whole || (whole.label && meaningOf(upper.text)?.sim)) return false;
  return !(hasValueBeside(upperRow, upper) && hasValueBeside(lowerRow, lower));
}

/** The cells of some rows, with each term that wraps inside a narrow tile or column made one cell again. */
export function joinWrapped(rows) {
  const used = new Set();
  return rows.flatMap((row, index) =>
    row.flatMap((upper) => {
      if (used.has(upper)) return [];
      if (row.length > MOST_CELLS) return upper;
      // A value that is centred beside a wrapped label makes a row between its two lines.
      for (const lowerRow of rows.slice(index + 1, index + 3)) {
        const lower = lowerRow
          .slice(0, MOST_CELLS)
          .find((cell) => !used.has(cell) && continues(upper, row, cell, lowerRow));
        if (!lower) continue;
        used.add(lower);
        return { ...upper, text: `${upper.text} ${lower.text}`, frame: frameAround([upper.frame, lower.frame]) };
      }
      return upper;
    }),
  );
}
