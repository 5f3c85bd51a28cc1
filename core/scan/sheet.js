import { boxAround } from './geometry.js';

/** The height of a capital on the sheet, in pixels. */
export const CAPITAL = 26;
const LINE = 60;
const BASELINE = 42;
const GAP = 30;
const LINE_WIDTH = 1100;

// The phrase's own ink with its soft edges, and nothing of its neighbours, at an even strength.
function cutOut({ marks, peak, isOnPlainGround, layer: { ink } }) {
  // On a plain ground, faint ink near a mark can only be its own hairlines.
  const [reach, floor] = isOnPlainGround ? [3, 0.08] : [1, 0.2];
  const box = boxAround(
    marks.flatMap(({ runs }) =>
      runs.map(({ y, from, to }) => ({ left: from - 5, right: to + 5, top: y - 5, bottom: y + 6 })),
    ),
  );
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  const data = new Uint8ClampedArray(width * height);
  for (const mark of marks) {
    const strength = Math.max(mark.peak, 0.6 * peak);
    for (const run of mark.runs) {
      for (let y = run.y - reach; y <= run.y + reach; y++) {
        for (let x = run.from - reach; x < run.to + reach; x++) {
          data[(y - box.top) * width + x - box.left] = (255 * (ink.data[y * ink.width + x] / strength - floor)) / 0.7;
        }
      }
    }
  }
  return { data, width, height, left: box.left, top: box.top };
}

function sample({ data, width, height, left, top }, point) {
  const [x, y] = [point.x - left - 0.5, point.y - top - 0.5];
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const at = Math.floor(y) * width + Math.floor(x);
  const upper = data[at] + (data[at + 1] - data[at]) * (x % 1);
  const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * (x % 1);
  return upper + (lower - upper) * (y % 1);
}

function draw(sheet, { phrase, scale, left, right, top }, onPicture) {
  const cutting = cutOut(phrase);
  for (let row = 0; row < LINE; row++) {
    const y = phrase.baseline + (row + 0.5 - BASELINE) / scale;
    for (let column = left - 2; column < right + 2; column++) {
      const x = phrase.left + (column + 0.5 - left) / scale;
      sheet.data[(top + row) * sheet.width + column] = 255 - sample(cutting, onPicture(x, y));
    }
  }
}

/**
 * Sets the phrases anew as running text: black on white, level and of one size. Tesseract reads such a page well,
 * while in a table it skips a lone "0" or "-1". `places` says where each phrase went.
 */
export function typeset(phrases, onPicture) {
  let [left, top] = [GAP, 0];
  const places = phrases.map((phrase) => {
    const scale = CAPITAL / phrase.size;
    const width = Math.ceil((phrase.right - phrase.left) * scale);
    const isShort = width < 4 * CAPITAL;
    if (left > GAP && left + width > LINE_WIDTH && !(isShort && left < 2 * LINE_WIDTH)) [left, top] = [GAP, top + LINE];
    const place = { phrase, scale, left, right: left + width, top, bottom: top + LINE, baseline: top + BASELINE };
    left += width + GAP;
    return place;
  });
  const { right, bottom } = boxAround(places);
  const sheet = { data: new Uint8Array((right + GAP) * bottom).fill(255), width: right + GAP, height: bottom };
  for (const place of places) draw(sheet, place, onPicture);
  return { sheet, places };
}

/** Where a box of a phrase lies on the sheet. */
export const onSheet = (box, { phrase, scale, left, baseline }) => ({
  left: left + (box.left - phrase.left) * scale,
  right: left + (box.right - phrase.left) * scale,
  top: baseline + (box.top - phrase.baseline) * scale,
  bottom: baseline + (box.bottom - phrase.baseline) * scale,
});

/** A grey picture as a PGM file, which needs no encoder. */
export function toPgm({ data, width, height }) {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
