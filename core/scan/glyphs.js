import { boxAround } from './geometry.js';
import { CAPITAL, onSheet } from './sheet.js';

const steps = (from, to, count) => Array.from({ length: count }, (_, at) => from + ((to - from) * at) / (count - 1));

/** Tests a glyph at points given as shares of its width and height. */
const probeOf = (sheet, { left, right, top, bottom }) => {
  return (x, y) =>
    sheet.data[Math.floor(top + y * (bottom - top)) * sheet.width + Math.floor(left + x * (right - left))] < 150;
};

function isCross(hasInk) {
  const along = steps(0.15, 0.85, 7);
  const middle = steps(0.4, 0.6, 3);
  return (
    middle.some((y) => along.every((x) => hasInk(x, y))) &&
    middle.some((x) => along.every((y) => hasInk(x, y))) &&
    [0.12, 0.88].every((x) => [0.12, 0.88].every((y) => !hasInk(x, y)))
  );
}

// Unbroken sides tell a zero, even a slashed or dotted one, from 6, 8 and 9.
const isOval = (hasInk) =>
  steps(0.25, 0.75, 5).some((y) => !hasInk(0.5, y)) &&
  steps(0.3, 0.7, 11).every((y) => [0.06, 0.13].some((x) => hasInk(x, y)) && [0.87, 0.94].some((x) => hasInk(x, y)));

function shapeOf(box, sheet, baseline) {
  const width = (box.right - box.left) / CAPITAL;
  const height = (box.bottom - box.top) / CAPITAL;
  const lift = (baseline - (box.top + box.bottom) / 2) / CAPITAL;
  const hasInk = probeOf(sheet, box);
  if (height < 0.36 && lift > 0.22 && lift < 0.7 && width > 0.22 && width > 1.25 * height) return '-';
  if (height < 0.36 && width < 0.4 && lift < 0.2) return '.';
  if (height > 0.4 && width > 0.72 * height && width < 1.4 * height && isCross(hasInk)) return '+';
  if (height < 0.85) return 'small';
  if (width > 0.95 * height) return 'wide';
  return width > 0.45 * height && isOval(hasInk) ? 'oval' : 'tall';
}

/** A phrase's characters as boxes on the sheet, each with its `shape`: "-", "+", ".", small, tall, oval or wide. */
export function glyphsOf(place, sheet) {
  const stacks = [];
  for (const mark of place.phrase.marks) {
    const last = stacks.at(-1);
    const narrower = last && Math.min(last.right - last.left, mark.width);
    if (last && Math.min(last.right, mark.right) - mark.left > 0.6 * narrower)
      stacks[stacks.length - 1] = boxAround([last, mark]);
    else stacks.push(mark);
  }
  return stacks.map((source) => {
    const box = onSheet(source, place);
    return { ...box, source, shape: shapeOf(box, sheet, place.baseline) };
  });
}
