import { median, quantile } from './geometry.js';

const LEAST_CLEARANCE = 14;
// JPEG makes a flat ground vary by about this many shades.
const PLAIN_SPREAD = 10;

function shadeAt(shades, { x, y }) {
  const isInside = x >= 0 && y >= 0 && x < shades.width && y < shades.height;
  // Beyond the edge there could be anything, so it counts as ink.
  return isInside ? shades.data[Math.floor(y) * shades.width + Math.floor(x)] : 255;
}

export const shadeOfLetters = (letters, { data, width }) =>
  median(letters.flatMap(({ runs }) => runs.map(({ y, from, to }) => data[y * width + ((from + to - 1) >> 1)])));

/** Shades of the ground just above and below a phrase. */
export function groundAround({ left, right, top, bottom, size }, shades, onPicture) {
  const ground = [];
  for (let step = 0; step <= 12; step++) {
    const x = left + ((right - left) * step) / 12;
    for (const y of [top - 1 - 0.15 * size, bottom + 1 + 0.15 * size]) ground.push(shadeAt(shades, onPicture(x, y)));
  }
  return ground;
}

/**
 * How much lighter the letters are than the ground above and below them. The gaps between dark letters
 * look like light letters, but have the ground's own shade.
 */
export function contrastOf(phrase, shades, onPicture) {
  // Below the median, since half of the points may lie on a rule.
  return shadeOfLetters(phrase.letters, shades) - quantile(groundAround(phrase, shades, onPicture), 0.4);
}

/** Whether a phrase stands on a page or a panel, where a photograph's grain cannot pass for a figure. */
export function isOnPlainGround(phrase, shades, onPicture) {
  const margin = 0.7 * phrase.size;
  const ground = groundAround(
    { ...phrase, left: phrase.left - margin, right: phrase.right + margin },
    shades,
    onPicture,
  );
  return quantile(ground, 0.7) - quantile(ground, 0.1) <= PLAIN_SPREAD;
}

/** Whether the place of a sign before a figure holds faint ink, glare or the picture's edge. */
export function mayHideSign(figure, phrase, onPicture) {
  const { letters, baseline, size } = phrase;
  const { shades } = phrase.layer;
  const clear =
    shadeOfLetters(letters, shades) - Math.max(LEAST_CLEARANCE, 0.7 * contrastOf(phrase, shades, onPicture));
  for (let x = figure.left - 0.36 * size; x < figure.left - 0.14 * size; x++) {
    for (let y = baseline - 0.52 * size; y < baseline - 0.28 * size; y++) {
      if (shadeAt(shades, onPicture(x, y)) > clear) return true;
    }
  }
  return false;
}
