import { contrastOf } from './contrast.js';
import { findSlant } from './findSlant.js';
import { indexByRow, middleX, middleY, quantile } from './geometry.js';
import { invert, liftInk, toGrey } from './ink.js';
import { findPatches, measureMark } from './marks.js';
import { completePhrases, findPhrases, isLetter } from './phrases.js';
import { levelling, noSlant, slanting } from './slant.js';

// Bounds the engine's work on a picture of gravel or newsprint.
const MOST_PHRASES = 250;

const isWord = ({ standing, evenness, left, right, size }) =>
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

// A short value cannot show by its shape that it is text, so it must sit beside, above or below a word like itself.
function belongsTo(word, phrase) {
  const drop = Math.abs(phrase.baseline - word.baseline);
  const beside = drop < 0.5 * word.size;
  const stacked = drop < 5 * word.size && phrase.right > word.left - 4 * word.size && phrase.left < word.right;
  // A large square is an icon, and a round one would be read as a zero.
  const largest = isSquare(phrase) ? 1.3 : 2.6;
  return (
    (beside || stacked) &&
    phrase.layer === word.layer &&
    phrase.size > 0.7 * word.size &&
    phrase.size < largest * word.size &&
    phrase.contrast > 0.6 * word.contrast
  );
}

/** The phrases in RGBA pixels, light or dark, in reading order, with boxes levelled by `slant`. */
export function findText(pixels) {
  const grey = toGrey(pixels);
  const layers = [grey, invert(grey)].map((shades) => {
    const ink = liftInk(shades);
    return { shades, ink, patches: findPatches(ink) };
  });
  const marksIn = ({ patches }, slant) => {
    const level = levelling(slant);
    return patches.map((runs) => measureMark(runs, level));
  };
  const slant = findSlant(
    layers.flatMap((layer) => marksIn(layer, noSlant(grey)).filter(isLetter)),
    grey,
  );

  for (const layer of layers) layer.marks = marksIn(layer, slant);
  const candidates = layers
    .flatMap((layer) =>
      findPhrases(layer.marks).map((phrase) => ({
        ...phrase,
        layer,
        contrast: contrastOf(phrase, layer.shades, slanting(slant)),
      })),
    )
    .filter(({ contrast, peak }) => contrast > 20 && contrast > 0.4 * peak);
  const between = indexByRow(candidates);
  const faintest =
    0.2 *
    (quantile(
      candidates.filter(isWord).map(({ contrast }) => contrast),
      0.9,
    ) ?? 0);
  const visible = candidates.filter((phrase) => phrase.contrast > faintest && !isHidden(phrase, between));
  const words = visible.filter(isWord);
  const kept = visible
    .filter((phrase) => isWord(phrase) || words.some((word) => belongsTo(word, phrase)))
    .sort((a, b) => b.contrast - a.contrast)
    .slice(0, MOST_PHRASES);

  const phrases = layers.flatMap((layer) =>
    completePhrases(
      kept.filter((phrase) => phrase.layer === layer),
      layer.marks,
    ).map((phrase) => ({ ...phrase, ink: layer.ink, shades: layer.shades })),
  );
  return { slant, phrases: inReadingOrder(phrases) };
}

function inReadingOrder(phrases) {
  const rows = [];
  for (const phrase of [...phrases].sort((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    if (row && phrase.baseline - row[0].baseline < 0.5 * phrase.size) row.push(phrase);
    else rows.push([phrase]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.left - b.left));
}
