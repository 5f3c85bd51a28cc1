// A long text is read a window at a time, which bounds memory and lets the caller pause.
import { readParts } from './index.js';
import { normalise } from './layout/normalise.js';

const WINDOW_LENGTH = 12000;

/** The end of a window: at a paragraph if one ends in its second half, else at a line or a word. */
function windowEnd(text, start) {
  if (text.length - start <= WINDOW_LENGTH) return text.length;
  const from = start + WINDOW_LENGTH / 2;
  const secondHalf = text.slice(from, start + WINDOW_LENGTH);
  const breaks = ['\n\n', '\n', ' '].map((mark) => secondHalf.lastIndexOf(mark));
  return from + (breaks.find((at) => at >= 0) ?? secondHalf.length - 1) + 1;
}

/**
 * Returns the readings of a running text. The last recipe of each window may be cut short, so it is read again with the next.
 * After each window it yields what `report(shareRead, recipeCount)` gives.
 */
export function* readInWindows(text, report) {
  const readings = [];
  let carried = '';
  for (let start = 0; start < text.length;) {
    const end = windowEnd(text, start);
    const window = carried + normalise(text.slice(start, end));
    const parts = readParts(window);
    const last = end < text.length ? (parts.pop() ?? { start: 0 }) : undefined;
    carried = last ? window.slice(last.start) : '';
    // A page of prose with one recipe in it, or none: only its end can belong to what follows.
    if (carried.length > 2 * WINDOW_LENGTH) {
      const isFinished = last.reading && last.end < window.length - WINDOW_LENGTH / 2;
      if (isFinished) parts.push(last);
      carried = carried.slice(isFinished ? -WINDOW_LENGTH / 2 : -WINDOW_LENGTH);
    }
    readings.push(...parts.flatMap(({ reading }) => reading ?? []));
    start = end;
    yield report(end / text.length, readings.length);
  }
  return readings;
}
