// Tells running text from settings by the shapes of its marks alone, before any of it is read.
import { middleY } from './geometry.js';

const LETTERS_IN_A_LINE = 28;
// Fewer lines than this are quickly read.
const FEWEST_LINES = 10;
// A setting's words may wrap this many lines away from its sign or figure.
const MARGIN_LINES = 1;

/** A plus, a minus and the upper dot of a colon float at half the height of a capital. */
function isSignOrColon(mark, { baseline, size }) {
  const lift = (baseline - middleY(mark)) / size;
  return mark.bottom < baseline - 0.08 * size && lift > 0.25 && lift < 0.72;
}

/** A figure that stands alone, or a run of three such as in "DR400". */
function hasNumber({ letters, baseline, size }) {
  const isFigure = (mark) =>
    mark?.height > 0.9 * size &&
    mark.width > 0.4 * size &&
    mark.width < 0.8 * size &&
    mark.bottom < baseline + 0.1 * size;
  const isSpace = (before, after) => !before || !after || after.left - before.right > 0.3 * size;
  return letters.some((mark, at) => {
    const [before, after] = [letters[at - 1], letters[at + 1]];
    const spaces = [isSpace(before, mark), isSpace(mark, after)];
    return isFigure(mark) && (spaces.every(Boolean) || (!spaces.some(Boolean) && isFigure(before) && isFigure(after)));
  });
}

const mayStateSetting = (phrase) => phrase.marks.some((mark) => isSignOrColon(mark, phrase)) || hasNumber(phrase);

/** Of phrases in reading order, the long lines that have no sign, colon or number in them or beside them. */
export function findPlainProse(phrases) {
  const telling = phrases.map(mayStateSetting);
  const isNearSetting = (at) => telling.slice(Math.max(0, at - MARGIN_LINES), at + MARGIN_LINES + 1).includes(true);
  const prose = phrases.filter(({ letters }, at) => letters.length >= LETTERS_IN_A_LINE && !isNearSetting(at));
  return prose.length >= FEWEST_LINES ? prose : [];
}
