// Each step doubles the window: 16 pixels is wider than any stroke, and 8 reaches the rest of a letter.
const STROKE_STEPS = [1, 2, 4, 8];
const NEIGHBOUR_STEPS = [1, 2, 4];

/** The lightness of RGBA pixels. */
export function toGrey({ data, width, height }) {
  const grey = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = (77 * data[4 * at] + 150 * data[4 * at + 1] + 29 * data[4 * at + 2]) >> 8;
  }
  return { data: grey, width, height };
}

export function invert({ data, width, height }) {
  const inverse = data.slice();
  const words = new Int32Array(inverse.buffer, 0, data.length >> 2);
  for (let at = 0; at < words.length; at++) words[at] = ~words[at];
  for (let at = 4 * words.length; at < data.length; at++) inverse[at] = 255 - data[at];
  return { data: inverse, width, height };
}

const HIGH_BITS = 0x80808080 | 0;

// The spreads run some fifty times over two million pixels, so they take four at once, and never branch.
function largerBytes(a, b) {
  const lowBitsAtLeast = ((a | HIGH_BITS) - (b & ~HIGH_BITS)) | 0;
  const atLeast = ((a & ~b) | (~(a ^ b) & lowBitsAtLeast)) & HIGH_BITS;
  const fromA = Math.imul(atLeast >>> 7, 255);
  return (a & fromA) | (b & ~fromA);
}

const offsetsOf = (steps, width) => steps.flatMap((step) => [step, step * width]);

function spreadBack(data, offset) {
  const view = new DataView(data.buffer);
  const end = data.length - offset;
  let at = 0;
  for (; at + 4 <= end; at += 4) {
    view.setInt32(at, largerBytes(view.getInt32(at, true), view.getInt32(at + offset, true)), true);
  }
  for (; at < end; at++) data[at] = Math.max(data[at], data[at + offset]);
}

function spreadOn(data, offset) {
  const view = new DataView(data.buffer);
  let at = data.length - 4;
  for (; at >= offset; at -= 4) {
    view.setInt32(at, largerBytes(view.getInt32(at, true), view.getInt32(at - offset, true)), true);
  }
  for (at += 3; at >= offset; at--) data[at] = Math.max(data[at], data[at - offset]);
}

/** The shade under each pixel, once thin light strokes are taken away (an opening). */
export function groundOf(grey) {
  const offsets = offsetsOf(STROKE_STEPS, grey.width);
  const eroded = invert(grey);
  for (const offset of offsets) spreadBack(eroded.data, offset);
  const { data } = invert(eroded);
  for (const offset of offsets) spreadOn(data, offset);
  return data;
}

/** The highest value within the sum of `steps` of each pixel. */
export function strongestAround({ data, width }, steps) {
  const strongest = data.slice();
  for (const offset of offsetsOf(steps, width)) {
    spreadBack(strongest, offset);
    spreadOn(strongest, offset);
  }
  return strongest;
}

/**
 * How far each pixel stands above its ground (a top-hat filter), and the strongest such ink around it.
 * Thin light strokes remain; panels, gradients and shade vanish.
 */
export function liftInk(grey) {
  const { width, height } = grey;
  const data = groundOf(grey);
  for (let at = 0; at < data.length; at++) data[at] = grey.data[at] - data[at];
  return { data, strongest: strongestAround({ data, width }, NEIGHBOUR_STEPS), width, height };
}
