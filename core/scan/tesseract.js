import { SETTINGS, parseRecipeText } from '../recipe/index.js';
import { isOnPlainGround, mayHideSign } from './contrast.js';
import { findText } from './findText.js';
import { frameAround, middleX, middleY, quantile } from './geometry.js';
import { glyphsOf } from './glyphs.js';
import { isForeignScript, isGarbled } from './legibility.js';
import { isWord } from './lettering.js';
import { readingSize, zoomedSize } from './limits.js';
import { proofread } from './proofread.js';
import { findPlainProse } from './prose.js';
import { CAPITAL, toPgm, typeset } from './sheet.js';
import { slanting } from './slant.js';
import { findUnreadInk } from './unreadInk.js';

/** One block of dark text at a known resolution, which is what `typeset` makes. */
export const TESSERACT_PARAMETERS = { tessedit_pageseg_mode: '6', tessedit_do_invert: '0', user_defined_dpi: '300' };

const SETTINGS_IN_A_LIST = 6;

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

const nearestPlace = (box, places) => places.reduce((a, b) => (distance(box, b) < distance(box, a) ? b : a));

/** The engine may run the last figure of one phrase into the first of the next, as "2-3". */
function cutBetweenPlaces(word, places) {
  const covered = places.filter(
    (place) =>
      distance(word, place) < Infinity &&
      Math.min(place.right, word.right) - Math.max(place.left, word.left) > CAPITAL / 3,
  );
  if (covered.length < 2) return word;
  const placeOf = ({ bbox }) => nearestPlace({ ...word, left: bbox.x0, right: bbox.x1 }, covered);
  return covered.flatMap((place) => {
    const symbols = word.symbols.filter((symbol) => placeOf(symbol) === place);
    const [left, right] = [Math.max(word.left, place.left), Math.min(word.right, place.right)];
    return symbols.length > 0 ? { ...word, symbols, text: symbols.map(({ text }) => text).join(''), left, right } : [];
  });
}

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

/** Each phrase with its `line`, which is null when the engine made nothing of it, and the engine's `words`. */
async function readPhrases(phrases, slant, worker) {
  if (phrases.length === 0) return [];
  const onPicture = slanting(slant);
  const { sheet, places } = typeset(phrases, onPicture);
  const { data } = await worker.recognize(toPgm(sheet), {}, { text: false, blocks: true });
  const wordsAt = new Map(places.map((place) => [place, []]));
  for (const word of wordsOf(data).flatMap((each) => cutBetweenPlaces(each, places))) {
    wordsAt.get(nearestPlace(word, places)).push(word);
  }
  return places.map((place) => {
    const [{ phrase }, words] = [place, wordsAt.get(place)];
    const read = proofread(words, glyphsOf(place, sheet), {
      mayHideSign: ({ source }) => mayHideSign(source, phrase, onPicture),
      isPlainlyText: isWord(phrase) && isOnPlainGround(phrase, phrase.layer.shades, onPicture),
    });
    return { phrase, words, line: read && { ...read, isGarbled: isGarbled(words), frame: frameOf(phrase) } };
  });
}

const linesOf = (readings) => readings.flatMap(({ line }) => line ?? []);

function holdsList(readings) {
  const { values } = parseRecipeText(linesOf(readings));
  return 'baseSim' in values && SETTINGS.filter(({ id }) => id in values).length >= SETTINGS_IN_A_LIST;
}

/**
 * Reads a picture with a tesseract.js worker. `picture` is `{ width, height, decode(size) }`, which gives RGBA pixels.
 * Resolves to a page of pages.js with its `size`, in whose pixels the frames count.
 */
export async function readWithTesseract(picture, worker) {
  const { phrases, slant, size } = await findAtGoodSize(picture);
  const prose = findPlainProse(phrases);
  const readings = await readPhrases(
    phrases.filter((phrase) => !prose.includes(phrase)),
    slant,
    worker,
  );
  // Prose takes the engine longest, and beside a list of settings it is only talk.
  if (prose.length > 0 && !holdsList(readings)) readings.push(...(await readPhrases(prose, slant, worker)));
  const unread = new Set(readings.filter(({ line }) => !line).map(({ phrase }) => phrase));
  return {
    lines: linesOf(readings),
    unreadInk: findUnreadInk(phrases.filter((phrase) => !unread.has(phrase))),
    hasForeignScript: isForeignScript(readings),
    slant,
    size,
  };
}
