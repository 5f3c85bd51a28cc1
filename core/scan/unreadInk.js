import { boxAround, indexByRow, median, middleX, middleY } from './geometry.js';
import { isWord } from './lettering.js';

// Bounds the work on a photograph of gravel.
const MOST_MARKS = 4000;
// In heights of a capital.
const WIDEST_SPACE = 1.2;
const NARROWEST_RUN = 2.2;

function strayMarksOf(layer, words, phrasesBetween) {
  const [size, peak] = [median(words.map((word) => word.size)), median(words.map((word) => word.peak))];
  const isRead = (mark) =>
    phrasesBetween(mark.top - size, mark.bottom + size).some(
      ({ left, right, top, bottom }) =>
        middleX(mark) > left && middleX(mark) < right && middleY(mark) > top && middleY(mark) < bottom,
    );
  const isLetterSized = ({ height }) => height > 0.5 * size && height < 2.2 * size;
  const marks = layer.marks.filter((mark) => isLetterSized(mark) && mark.peak > 0.4 * peak && !isRead(mark));
  return { size, marks: marks.slice(0, MOST_MARKS) };
}

function runsOf({ size, marks }) {
  const runs = [];
  for (const mark of [...marks].sort((a, b) => a.left - b.left)) {
    const run = runs.findLast(
      ({ last }) =>
        mark.left - last.right < WIDEST_SPACE * size && Math.abs(middleY(mark) - middleY(last)) < 0.5 * size,
    );
    if (run) Object.assign(run, boxAround([run, mark]), { last: mark });
    else runs.push({ ...boxAround([mark]), last: mark });
  }
  return runs.filter(({ left, right }) => right - left > NARROWEST_RUN * size);
}

/** The frames of ink that is like the lettering of the `phrases` that were read, and is in none of them. */
export function findUnreadInk(phrases) {
  const words = phrases.filter(isWord);
  const phrasesBetween = indexByRow(phrases);
  return [...new Set(words.map(({ layer }) => layer))]
    .map((layer) => [layer, words.filter((word) => word.layer === layer)])
    .filter(([, own]) => own.length >= 0.2 * words.length)
    .flatMap(([layer, own]) => runsOf(strayMarksOf(layer, own, phrasesBetween)))
    .map(({ left, top, right, bottom }) => ({ left, top, width: right - left, height: bottom - top }));
}
