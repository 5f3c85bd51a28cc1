import { indexByRow, middleX, middleY, quantile } from './geometry.js';

const FAINTEST = 20;

export const isWord = ({ standing, evenness, left, right, size }) =>
  standing >= 3 && evenness > 0.55 && right - left > 1.8 * size;

const weightOf = ({ left, right, size, contrast, evenness }) => (right - left) * size * contrast * evenness;

function isHidden(phrase, between) {
  return between(phrase.top - phrase.size, phrase.bottom + phrase.size).some(
    (other) =>
      weightOf(other) > weightOf(phrase) &&
      middleX(phrase) > other.left &&
      middleX(phrase) < other.right &&
      middleY(phrase) > other.top &&
      middleY(phrase) < other.bottom,
  );
}

const isSquare = ({ left, right, size, letters }) =>
  letters.length === 1 && Math.abs((right - left) / size - 1.02) < 0.13;

// Apps set values in grey beside black labels.
const isBoldEnough = (phrase, word) => phrase.contrast > (phrase.isOnPlainGround ? 0.33 : 0.6) * word.contrast;

// A short value cannot show by its shape that it is text, so it must sit beside, above or below a word like itself.
function belongsTo(word, phrase) {
  const drop = Math.abs(phrase.baseline - word.baseline);
  const beside = drop < 0.5 * word.size;
  // A value is centred beside a label of two lines.
  const isCentredBeside = drop < 1.3 * word.size && phrase.left > word.right;
  const stacked = drop < 5 * word.size && phrase.right > word.left - 4 * word.size && phrase.left < word.right;
  // A large square is an icon, and a round one would be read as a zero.
  const largest = isSquare(phrase) ? 1.3 : 2.6;
  // The 0, 1 and 2 of a face such as Georgia are no taller than its small letters.
  const smallest = phrase.isOnPlainGround && phrase.layer === word.layer ? 0.55 : 0.7;
  return (
    (beside || ((stacked || isCentredBeside) && phrase.layer === word.layer)) &&
    phrase.size > smallest * word.size &&
    phrase.size < largest * word.size &&
    isBoldEnough(phrase, word)
  );
}

const follows = (phrase, before) =>
  phrase.layer === before.layer &&
  phrase.left >= before.right &&
  phrase.left - before.right < 2.2 * before.size &&
  Math.abs(phrase.baseline - before.baseline) < 0.2 * before.size &&
  Math.abs(phrase.size - before.size) < 0.25 * before.size &&
  isBoldEnough(phrase, before);

/** The phrases that are lettering, without the grain of a photograph, icons, or the gaps between letters. */
export function keepLettering(phrases) {
  const distinct = phrases.filter(({ contrast, peak }) => contrast > FAINTEST && contrast > 0.4 * peak);
  const contrasts = distinct.filter(isWord).map(({ contrast }) => contrast);
  const boldest = quantile(contrasts, 0.9) ?? 0;
  const between = indexByRow(distinct);
  const visible = distinct.filter((phrase) => phrase.contrast > 0.2 * boldest && !isHidden(phrase, between));
  const wordsBetween = indexByRow(visible.filter(isWord));
  const isByWord = (phrase) =>
    wordsBetween(phrase.top - 7 * phrase.size, phrase.bottom + 7 * phrase.size).some((word) => belongsTo(word, phrase));
  const kept = new Set(visible.filter((phrase) => isWord(phrase) || isByWord(phrase)));
  // A row of short values, such as "+6, B -8", may reach well past the nearest word.
  for (const phrase of [...visible].sort((a, b) => a.left - b.left)) {
    if (between(phrase.top, phrase.bottom).some((before) => kept.has(before) && follows(phrase, before)))
      kept.add(phrase);
  }
  return visible.filter((phrase) => kept.has(phrase));
}
