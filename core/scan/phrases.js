import { boxAround, indexByRow, median, middleX, middleY, quantile } from './geometry.js';

const SHORTEST_LETTER = 7;

export const isLetter = ({ width, height, area }) =>
  height >= SHORTEST_LETTER && width < 7 * height && area > 0.1 * width * height && height < 25 * width;

const alike = (a, b, ratio) => a < ratio * b && b < ratio * a;

function follows(letter, last) {
  const shared = Math.min(letter.bottom, last.bottom) - Math.max(letter.top, last.top);
  return (
    shared > 0.6 * Math.min(letter.height, last.height) &&
    letter.left - last.right < 0.9 * Math.max(letter.height, last.height) &&
    alike(letter.height, last.height, 2.1) &&
    alike(letter.peak, last.peak, 1.7)
  );
}

function chainLetters(letters) {
  const between = indexByRow(letters);
  const chainOf = new Map();
  for (const letter of [...letters].sort((a, b) => a.left - b.left)) {
    const before = between(letter.top - letter.height / 2, letter.bottom + letter.height / 2).filter(
      (other) => chainOf.has(other) && follows(letter, other),
    );
    const chain = before.map((other) => chainOf.get(other)).sort((a, b) => b.length - a.length)[0] ?? [];
    chain.push(letter);
    chainOf.set(letter, chain);
  }
  return [...new Set(chainOf.values())];
}

/** `size` is the height of a capital. */
function describe(letters) {
  const tallest = Math.max(...letters.map(({ height }) => height));
  const full = letters.length > 3 ? letters : letters.filter(({ height }) => height > 0.8 * tallest);
  const baseline = quantile(
    full.map(({ bottom }) => bottom),
    0.4,
  );
  const top = quantile(
    full.map((letter) => letter.top),
    0.1,
  );
  const peak = median(letters.map((letter) => letter.peak));
  const standing = letters.filter(({ bottom }) => Math.abs(bottom - baseline) <= 1 + 0.08 * (baseline - top));
  const standingWidth = standing.reduce((sum, { width }) => sum + width, 0);
  const allWidth = letters.reduce((sum, { width }) => sum + width, 0);
  const size = baseline - top;
  return {
    ...boxAround(letters),
    letters,
    baseline,
    size,
    peak,
    standing: standing.length,
    evenness: standingWidth / allWidth,
  };
}

/** Runs of letters that stand side by side. */
export const findPhrases = (marks) => chainLetters(marks.filter(isLetter)).map(describe);

/** A typewriter's face gives every letter, and the space, the same room. This is that room, or 0 in any other face. */
function fixedPitchOf({ letters }) {
  const steps = letters.slice(1).map((letter, at) => middleX(letter) - middleX(letters[at]));
  const pitch = median(steps);
  const even = steps.filter((step) => Math.abs(step - Math.round(step / pitch) * pitch) < 0.07 * pitch);
  return steps.length >= 4 && even.length >= 0.85 * steps.length ? pitch : 0;
}

function continues(phrase, last) {
  const size = Math.max(phrase.size, last.size);
  const drop = phrase.baseline - last.baseline;
  const isLevel = Math.abs(drop) < 0.25 * size && alike(phrase.size, last.size, 1.5);
  // An old-style figure is short or hangs below the line, and its hairlines may have cut it into pieces.
  const isFigure = phrase.letters.length <= 2 && phrase.size < 1.2 * last.size && Math.abs(drop) < 0.45 * size;
  if (!isLevel && !(isFigure && phrase.isOnPlainGround)) return false;
  return phrase.left - last.right < Math.max(1.5 * size, 1.7 * fixedPitchOf(last));
}

// An icon before a label would be read as a letter or a digit. It is square, and overshoots the line both ways.
function withoutIcon(phrase) {
  const { marks, letters, size } = phrase;
  const end = marks
    .slice(0, 12)
    .findIndex((mark, at) => at > 0 && mark.left - boxAround(marks.slice(0, at)).right > 0.45 * size);
  const after = letters.filter(({ left }) => left >= marks[end]?.left);
  if (after.length < 3) return phrase;
  const [icon, rest] = [boxAround(marks.slice(0, end)), describe(after)];
  const isIcon =
    alike(icon.right - icon.left, icon.bottom - icon.top, 1.4) &&
    icon.bottom > rest.baseline + 0.08 * rest.size &&
    icon.top < rest.baseline - 1.03 * rest.size;
  return isIcon ? { ...rest, ...boxAround(marks.slice(end)), marks: marks.slice(end) } : phrase;
}

// Rows of dots that lead the eye to a value come out as random letters.
function withoutLeaders(marks, size) {
  const isDot = (mark) => mark?.height < 0.3 * size && mark.width < 1.3 * mark.height + 1;
  const isRepeated = (mark, other) =>
    isDot(other) &&
    Math.abs(mark.bottom - other.bottom) < 0.15 * size &&
    Math.abs(mark.left - other.left) > 0.15 * size;
  return marks.filter(
    (mark, at) => !(isDot(mark) && (isRepeated(mark, marks[at - 1]) || isRepeated(mark, marks[at + 1]))),
  );
}

// Signs, points, colons and accents: too small or too faint to chain as letters.
function withSmallMarks(phrase, between, taken) {
  const { left, right, baseline, size, peak, letters, marks: own = letters } = phrase;
  const small = between(baseline - 1.25 * size, baseline + 0.25 * size).filter(
    (mark) =>
      !taken.has(mark) &&
      mark.right > left - 0.9 * size &&
      mark.left < right + 0.6 * size &&
      mark.height < 1.4 * size &&
      mark.width < 1.5 * size &&
      mark.peak > 0.35 * peak &&
      (middleY(mark) > baseline - size || (middleX(mark) > left && middleX(mark) < right)),
  );
  for (const mark of small) taken.add(mark);
  const marks = withoutLeaders(
    [...own, ...small].sort((a, b) => a.left - b.left),
    size,
  );
  return { ...phrase, ...boxAround(marks), marks };
}

function join(first, second) {
  const marks = [...first.marks, ...second.marks].sort((a, b) => a.left - b.left);
  const isOnPlainGround = first.isOnPlainGround && second.isOnPlainGround;
  return { ...describe([...first.letters, ...second.letters]), ...boxAround(marks), marks, isOnPlainGround };
}

// In heights of a capital.
const NARROWEST_GUTTER = 0.65;
const COLUMN_REACH = 5.5;

/** Two columns may stand closer than two words. A space is a gutter where the lines around it start and none runs through. */
function cutAtGutter(phrase, phrases) {
  const { marks, letters, size } = phrase;
  const near = phrases.filter(
    (other) => other !== phrase && Math.abs(other.baseline - phrase.baseline) < COLUMN_REACH * size,
  );
  const isGutterBefore = ({ left }) =>
    near.filter((other) => Math.abs(other.left - left) < 0.25 * size).length >= 2 &&
    !near.some((other) =>
      other.marks.some((mark) => mark.left < left - 0.3 * size && mark.right > left - NARROWEST_GUTTER * size),
    );
  const at = marks.findIndex(
    (mark, index) => index > 0 && mark.left - marks[index - 1].right > NARROWEST_GUTTER * size && isGutterBefore(mark),
  );
  if (at < 0) return phrase;
  const parts = [marks.slice(0, at), marks.slice(at)].map((own) => ({
    own,
    lettering: own.filter((mark) => letters.includes(mark)),
  }));
  if (parts.some(({ lettering }) => lettering.length < 2)) return phrase;
  return parts.map(({ own, lettering }) => ({ ...describe(lettering), ...boxAround(own), marks: own }));
}

/** Gives each phrase all of its `marks`, from left to right, and joins phrases across word spaces. */
export function completePhrases(phrases, marks) {
  const between = indexByRow(marks);
  const taken = new Set(phrases.flatMap(({ letters }) => letters));
  const joined = [];
  for (const bare of [...phrases].sort((a, b) => a.left - b.left)) {
    const phrase = withSmallMarks(bare, between, taken);
    const at = joined.findIndex((last) => continues(phrase, last));
    if (at < 0) joined.push(phrase);
    else if (phrase.isOnPlainGround) joined[at] = withSmallMarks(join(joined[at], phrase), between, taken);
    else joined[at] = join(joined[at], phrase);
  }
  return joined.flatMap((phrase) => cutAtGutter(phrase, joined)).map(withoutIcon);
}
