// Cutting a recipe's cover from a scanned picture.

/** @typedef {{ left: number, top: number, width: number, height: number }} Crop In fractions of the picture. */

export const WHOLE_PICTURE = { left: 0, top: 0, width: 1, height: 1 };

// The shape of a library card.
const COVER_ASPECT = 1.25;
export const SMALLEST_COVER = 0.3;
// A lower band is a margin.
const SMALLEST_PHOTOGRAPH = 0.45;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** The cover around `x` and `y`, moved to lie inside the picture. At a `size` of 1 it is the largest that fits. */
export function coverCrop(picture, { x, y, size }) {
  const pixels = Math.min(picture.width, picture.height * COVER_ASPECT) * clamp(size, SMALLEST_COVER, 1);
  const width = Math.min(1, pixels / picture.width);
  const height = Math.min(1, pixels / COVER_ASPECT / picture.height);
  return { left: clamp(x - width / 2, 0, 1 - width), top: clamp(y - height / 2, 0, 1 - height), width, height };
}

/** Where a photograph is likeliest: the middle of the tallest band that holds none of the text's `frames`. */
export function likelyCover(picture, frames) {
  const edges = [...frames, { top: picture.height, height: 0 }].sort((a, b) => a.top - b.top);
  let tallest = { top: 0, height: 0 };
  let inkedTo = 0;
  for (const { top, height } of edges) {
    if (top - inkedTo > tallest.height) tallest = { top: inkedTo, height: top - inkedTo };
    inkedTo = Math.max(inkedTo, top + height);
  }
  const fitting = (tallest.height * COVER_ASPECT) / Math.min(picture.width, picture.height * COVER_ASPECT);
  const size = fitting < SMALLEST_PHOTOGRAPH ? 1 : Math.min(1, fitting);
  return { x: 0.5, y: (tallest.top + tallest.height / 2) / picture.height, size };
}

/** A crop in whole pixels that never leave the picture, which phones refuse. */
export function cropInPixels(crop, picture) {
  const left = Math.min(Math.floor(crop.left * picture.width), picture.width - 1);
  const top = Math.min(Math.floor(crop.top * picture.height), picture.height - 1);
  return {
    left,
    top,
    width: clamp(Math.round(crop.width * picture.width), 1, picture.width - left),
    height: clamp(Math.round(crop.height * picture.height), 1, picture.height - top),
  };
}
