import { contrastOf, groundAround, shadeOfLetters } from './contrast.js';
import { middleX, middleY } from './geometry.js';
import { isWord, keepLettering } from './lettering.js';
import { findPatches, measureMark } from './marks.js';
import { completePhrases, findPhrases } from './phrases.js';
import { liftWhiteInk, toWhiteness } from './whiteInk.js';

const SAMPLE_STEP = 7;
// A page of an app or a site is mostly a few flat shades.
const FLAT_SHADES = 8;
const FLAT_SHARE = 0.75;
// Thin or blurred letters never get this white, and are better found by their contrast.
const LEAST_WHITE = 235;
// On a ground darker than this, contrast alone finds more of each letter.
const DARK_GROUND = 115;
const FAINT_CONTRAST = 20;

const inPlace = (x, y) => ({ x, y });
const contrastInPlace = (phrase) => contrastOf(phrase, phrase.layer.shades, inPlace);
const holds = (box, mark) =>
  middleX(mark) > box.left && middleX(mark) < box.right && middleY(mark) > box.top && middleY(mark) < box.bottom;
const overlaps = (a, b) =>
  a.left < b.right && b.left < a.right && Math.abs(middleY(a) - middleY(b)) < 0.7 * Math.max(a.size, b.size);

export function isPhotograph({ data }) {
  const counts = new Array(256).fill(0);
  for (let at = 0; at < data.length; at += SAMPLE_STEP) counts[data[at]] += SAMPLE_STEP;
  const commonest = counts.sort((a, b) => b - a).slice(0, FLAT_SHADES);
  return commonest.reduce((sum, count) => sum + count) < FLAT_SHARE * data.length;
}

function findWhitePhrases(pixels, grey) {
  const shades = toWhiteness(pixels, grey);
  const ink = liftWhiteInk(shades);
  const marks = findPatches(ink).map((runs) => measureMark(runs, inPlace));
  const layer = { shades, ink, marks, isLight: true };
  const lettering = keepLettering(findPhrases(marks).map((phrase) => ({ ...phrase, contrast: phrase.peak })));
  return completePhrases(lettering, marks)
    .map((phrase) => ({ ...phrase, layer }))
    .filter(({ letters }) => shadeOfLetters(letters, shades) >= LEAST_WHITE);
}

const isNeat = (phrase) => isWord(phrase) && phrase.standing >= 4 && phrase.evenness > 0.7;
const countNeatLetters = (phrases) => phrases.filter(isNeat).reduce((sum, { letters }) => sum + letters.length, 0);

/** The paper between dark letters is made of thin white strokes too. White on white is believed only among white text. */
function withoutPaper(whites, phrases) {
  const distinct = whites.filter((white) => contrastInPlace(white) > FAINT_CONTRAST);
  const dark = phrases.filter(({ layer }) => !layer.isLight);
  const isShadow = (phrase) => distinct.some((white) => isNeat(white) && overlaps(phrase, white));
  if (countNeatLetters(distinct) > countNeatLetters(dark.filter((phrase) => !isShadow(phrase)))) return whites;
  return distinct.filter((white) => isNeat(white) || !dark.some((phrase) => overlaps(phrase, white)));
}

/** A grey label and its white value make one phrase, of which only a part is white. */
function hasOtherWords(phrase, whites) {
  const isStanding = ({ bottom, height }) =>
    Math.abs(bottom - phrase.baseline) <= 1 + 0.05 * phrase.size && height > 0.6 * phrase.size;
  const others = phrase.letters.filter((letter) => !whites.some((white) => holds(white, letter)));
  return isNeat(phrase) && others.filter(isStanding).length >= Math.max(3, 0.7 * others.length);
}

function isBetterFound(white, rival, whites) {
  if (!rival.layer.isLight) return false;
  const isOnDarkGround = Math.max(...groundAround(rival, rival.layer.shades, inPlace)) < DARK_GROUND;
  const isAsWhole = rival.evenness >= white.evenness - 0.1 && white.letters.every((letter) => holds(rival, letter));
  return (isOnDarkGround && isAsWhole) || hasOtherWords(rival, whites);
}

/** Beside white text, the rest is the grain of the photograph, unless it is in a row or a column of neat words. */
function withoutGrain(others, whites) {
  const words = [...whites, ...others].filter(isNeat);
  const isInLine = (phrase, word) =>
    Math.abs(phrase.size - word.size) < 0.2 * word.size &&
    (Math.abs(phrase.baseline - word.baseline) < 0.1 * word.size ||
      Math.abs(phrase.left - word.left) < 0.2 * word.size);
  return others.filter((phrase) => phrase.isOnPlainGround || words.some((word) => isInLine(phrase, word)));
}

/** The phrases of a level photograph, with those that are white found again by their colour. */
export function withWhiteText(phrases, pixels, grey) {
  const found = withoutPaper(findWhitePhrases(pixels, grey), phrases);
  const whites = found.filter(
    (white) => !phrases.some((rival) => overlaps(rival, white) && isBetterFound(white, rival, found)),
  );
  const others = phrases.filter((phrase) => !whites.some((white) => overlaps(phrase, white)));
  const isMostlyWhite = countNeatLetters(whites) > countNeatLetters(others);
  return [...whites, ...(isMostlyWhite ? withoutGrain(others, whites) : others)];
}
