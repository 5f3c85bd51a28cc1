// The virtual camera's one photograph: a drawing marked DEMO. Its tints only tell renders apart, and imitate no film.
import { SIMULATIONS, isColour } from '../../../recipe/model.js';
import { encodeFlatJpeg } from './flat-jpeg.js';

const WORD = [
  '###  #### #   #  ## ',
  '#  # #    ## ## #  #',
  '#  # ###  # # # #  #',
  '#  # #    #   # #  #',
  '###  #### #   #  ## ',
];
const HILLS = [
  { top: 0.74, wave: 5, colour: [38, 84, 56] },
  { top: 0.62, wave: 8, colour: [72, 124, 92] },
  { top: 0.52, wave: 11, colour: [104, 128, 158] },
];

function sceneAt(x, y) {
  const hill = HILLS.find(({ top, wave }) => y > top + 0.05 * Math.sin(x * wave + wave));
  if (hill) return hill.colour;
  if (Math.hypot((x - 0.7) * 1.5, y - 0.3) < 0.1) return [255, 214, 130];
  return [70 + 320 * y, 120 + 90 * y, 200 - 130 * y];
}

function develop(colour, { baseSim, color = 0, highlight = 0, shadow = 0, wbShiftR = 0, wbShiftB = 0 }) {
  const grey = 0.3 * colour[0] + 0.59 * colour[1] + 0.11 * colour[2];
  const variant = SIMULATIONS.findIndex(({ value }) => value === baseSim) % 4;
  const saturation = isColour(baseSim) ? [1, 1.4, 0.85, 0.6][variant] + color * 0.08 : 0;
  const tone = grey > 128 ? highlight * 6 : -shadow * 8;
  const tint =
    baseSim === 'sepia' ? [24, 4, -24] : [wbShiftR * 4, 0, wbShiftB * 4].map((shift) => (saturation ? shift : 0));
  return colour.map((value, index) =>
    Math.min(255, Math.max(0, grey + (value - grey) * saturation + tone + tint[index])),
  );
}

/** A 3:2 JPEG, `width` pixels wide, which must be a multiple of 480. */
export function drawDemoPicture(look, width) {
  const columns = width / 8;
  const rows = (columns * 2) / 3;
  const dot = columns / 60;
  return encodeFlatJpeg(columns, rows, (column, row) => {
    const inWord = WORD[Math.floor(row / dot) - 33]?.[Math.floor(column / dot) - 20] === '#';
    return inWord ? [255, 255, 255] : develop(sceneAt(column / columns, row / rows), look);
  });
}
