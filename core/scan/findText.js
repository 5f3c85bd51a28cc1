import { contrastOf, isOnPlainGround } from './contrast.js';
import { findSlant } from './findSlant.js';
import { invert, liftInk, toGrey } from './ink.js';
import { keepLettering } from './lettering.js';
import { findPatches, measureMark } from './marks.js';
import { completePhrases, findPhrases, isLetter } from './phrases.js';
import { levelling, noSlant, slanting } from './slant.js';
import { isPhotograph, withWhiteText } from './whiteText.js';

// Bounds the engine's work on a picture of gravel or newsprint.
const MOST_PHRASES = 600;

/**
 * The phrases in RGBA pixels, light or dark, in reading order, with boxes levelled by `slant`.
 * Each has the `layer` that it was found in: `{ shades, ink, marks, isLight }`.
 */
export function findText(pixels) {
  const grey = toGrey(pixels);
  const layers = [grey, invert(grey)].map((shades) => {
    const ink = liftInk(shades);
    return { shades, ink, isLight: shades === grey, patches: findPatches(ink) };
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
  const onPicture = slanting(slant);
  const kept = keepLettering(
    layers.flatMap((layer) =>
      findPhrases(layer.marks).map((phrase) => ({
        ...phrase,
        layer,
        contrast: contrastOf(phrase, layer.shades, onPicture),
        isOnPlainGround: isOnPlainGround(phrase, layer.shades, onPicture),
      })),
    ),
  );
  const byContrast = layers.flatMap((layer) => {
    const own = kept.filter((phrase) => phrase.layer === layer);
    return completePhrases(own, layer.marks).map((phrase) => ({ ...phrase, layer }));
  });
  const isLevel = slant.angle === 0 && slant.fan === 0;
  const phrases = isLevel && isPhotograph(grey) ? withWhiteText(byContrast, pixels, grey) : byContrast;
  return { slant, phrases: inReadingOrder(phrases.sort((a, b) => b.peak - a.peak).slice(0, MOST_PHRASES)) };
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
