import { mayHideSign } from './contrast.js';
import { findText } from './findText.js';
import { frameAround, middleX, middleY, quantile } from './geometry.js';
import { glyphsOf } from './glyphs.js';
import { isWord } from './lettering.js';
import { readingSize, zoomedSize } from './limits.js';
import { proofread } from './proofread.js';
import { toPgm, typeset } from './sheet.js';
import { slanting } from './slant.js';

/** One block of dark text at a known resolution, which is what `typeset` makes. */
export const TESSERACT_PARAMETERS = { tessedit_pageseg_mode: '6', tessedit_do_invert: '0', user_defined_dpi: '300' };

const wordsOf = ({ blocks }) =>
  (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .map(({ text, confidence, symbols, bbox }) => ({
      text,
      confidence,
      symbols,
      left: bbox.x0,
      right: bbox.x1,
      top: bbox.y0,
      bottom: bbox.y1,
    }));

const distance = (word, { left, right, top, bottom }) =>
  middleY(word) < top || middleY(word) >= bottom ? Infinity : Math.max(0, left - middleX(word), middleX(word) - right);

// From the baseline, so that "Grain" and "Strong" on one row get the same frame.
const frameOf = ({ left, right, baseline, size }) =>
  frameAround([
    { x: left, y: baseline - 1.1 * size },
    { x: right, y: baseline + 0.25 * size },
  ]);

// Below this height of a capital, points and minus signs are lost and letters run together.
const SMALL_PRINT = 12;
const GOOD_PRINT = 18;

async function findAtGoodSize(picture) {
  const size = readingSize(picture);
  const found = findText(await picture.decode(size));
  const print =
    quantile(
      found.phrases.filter(isWord).flatMap(({ letters, size: capital }) => letters.map(() => capital)),
      0.3,
    ) ?? GOOD_PRINT;
  if (print >= SMALL_PRINT) return { ...found, size };
  const larger = zoomedSize(size, GOOD_PRINT / print);
  return { ...findText(await picture.decode(larger)), size: larger };
}

/**
 * Reads a picture with a tesseract.js worker. `picture` is `{ width, height, decode(size) }`, which gives RGBA pixels.
 * Resolves to `{ lines, slant, size }`: one line for each phrase, with frames in the pixels of `size`.
 */
export async function readWithTesseract(picture, worker) {
  const { phrases, slant, size } = await findAtGoodSize(picture);
  if (phrases.length === 0) return { lines: [], slant, size };
  const { sheet, places } = typeset(phrases, slanting(slant));
  const { data } = await worker.recognize(toPgm(sheet), {}, { text: false, blocks: true });
  const wordsAt = new Map(places.map((place) => [place, []]));
  for (const word of wordsOf(data)) {
    wordsAt.get(places.reduce((a, b) => (distance(word, b) < distance(word, a) ? b : a))).push(word);
  }
  const lines = places.flatMap((place) => {
    const { phrase } = place;
    const line = proofread(wordsAt.get(place), glyphsOf(place, sheet), ({ source }) =>
      mayHideSign(source, phrase, slanting(slant)),
    );
    return line ? { ...line, frame: frameOf(phrase) } : [];
  });
  return { lines, slant, size };
}
