import { DIGIT, LETTER } from '../recipe/text/patterns.js';
import { getLexicon } from '../recipe/text/vocabulary/index.js';
import { middleX, quantile } from './geometry.js';
import { CAPITAL } from './sheet.js';

const SURE_OF_DIGIT = 90;
const SURE_OF_WORDS = 55;
// An icon read as "S0" would pass for a setting, so letters with digits must be surer.
const SURE_OF_MIXED = 80;

// What the engine reads for "0"
const ZERO_LIKE = /[0OoQ©®@Øe]/;
// The "+4" of "+42", read for "+2"
const SIGN_READ_TWICE = /^[-+4t=~_—*]{2}$/;
// "+1.", whose half was lost
const CUT_NUMBER = /(?:^|[-+])\d\.$/;
// "DR460", "DRI0O0": a slashed zero passes for a 6, an 8 or a 9, and a round one may be read twice
const SPOILT_RANGE = /\b(DR ?[124Il])(?:[0689]{2}|[0Oo]{3})\b/;
// The "<" of "Sharpness: <4", a minus that a speck has touched
const SPOILT_MINUS = /(?<=: ?|\b(?:WC|MG) )[<«~=](?=\d)/g;
// The "o" of "-o0.5", a short zero that was read twice
const ZERO_READ_TWICE = /(?<=[-+—:] ?)o(?=0)|(?<=[-+—:] ?0)o/g;
// The "'" of "Custom'3" and "Acros'+R", a speck where the space is
const SPECK_IN_SPACE = /(?<=\p{Ll})['‘’](?=[\d+\p{Lu}])/gu;
// The "+0 5" of a half whose point was lost
const LOST_POINT = /(?<=: ?[-+]?[0-3]) (?=5$)/;
// "Ri+1" and "Rr +1": the colon after a shift's letter read as an i, or the letter read twice
const SPOILT_SHIFT_LETTER = /\b(?:(R)[ir]|(B)[ib])=?(?= ?[-+]\d)/g;
// What the engine reads for "1"
const ONE_LIKE = /[Il|\]!]/;
// The "10" of "DR10O0"
const TWO_DIGITS = /\d\d/;
// What the engine reads for a slashed "0"
const SLASHED_ZERO_LIKE = /[689]/;
// "++", "-="
const ECHOED_SIGN = /^(\+\+|-[-=])$/;
// The "eB" of "WhiteBalance"
const TWO_LETTERS = /^\p{L}{2}$/u;
// "-1.5"
const ONLY_A_NUMBER = /^[-+]?\d[\d.,]*$/;
// "Off", "400", "+2"
const WORD_OR_VALUE = /\p{L}{3}|\d{3}|[-+]\d(?!\d)/u;
// The "2" of "-2"
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const isLetter = (character) => LETTER.test(character?.text ?? '');
const isSign = (glyph) => glyph?.shape === '+' || glyph?.shape === '-';
const isFigure = (glyph) => glyph?.shape === 'tall' || glyph?.shape === 'oval';
const textOf = (characters) => characters.map(({ text }) => text).join('');
const seen = (text, glyph) => ({ text, glyph, confidence: 100 });

// Torn between two readings of one figure, the engine may give both: "DR10O0".
function withoutStutter(symbols, glyphs) {
  const figures = glyphs.slice(-3);
  const isStutter =
    symbols.length === glyphs.length + 1 &&
    TWO_DIGITS.test(textOf(symbols)) &&
    glyphs.length >= 3 &&
    figures.every(isFigure) &&
    glyphs.every(({ left, right }) => right - left < 1.05 * CAPITAL);
  if (!isStutter) return symbols;
  const weakest = symbols.slice(-4).reduce((a, b) => (b.confidence < a.confidence ? b : a));
  return pair(
    symbols.filter((symbol) => symbol !== weakest),
    glyphs,
  );
}

/** Gives each character its glyph, where the counts allow. The engine drops a sign, or reads one "+" as "+4". */
function pair(symbols, glyphs) {
  if (symbols.length === glyphs.length) return symbols.map((symbol, at) => ({ ...symbol, glyph: glyphs[at] }));
  const at = glyphs.findLastIndex((glyph, index) => isSign(glyph) && isFigure(glyphs[index + 1]));
  const after = glyphs.length - at - 1;
  const readForSign = symbols.length - after - at;
  if (at < 0) return withoutStutter(symbols, glyphs);
  if (readForSign !== 0 && !(readForSign === 2 && SIGN_READ_TWICE.test(textOf(symbols.slice(at, at + 2)))))
    return symbols;
  // Where figures touch, fewer glyphs than characters follow the sign, and none may be thrown away.
  if (glyphs.slice(at + 1).some(({ shape }) => shape === 'wide')) return symbols;
  return pair([...symbols.slice(0, at), seen(glyphs[at].shape), ...symbols.slice(-after)], glyphs);
}

function correct(character, at, word) {
  const { text, glyph, confidence } = character;
  if (!glyph) return character;
  const [before, next] = [word[at - 1], word[at + 1]];
  const lettersBeside = [before, next].filter((other) => isLetter(other) && !isSign(other.glyph)).length;
  if (isSign(glyph) && lettersBeside < 2 && (isFigure(next?.glyph) || word.length === 1))
    return seen(glyph.shape, glyph);
  if (glyph.shape === '.' && text === '-') return seen('.', glyph);
  const isInNumber = lettersBeside === 0 || DIGIT.test(before?.text);
  if (glyph.shape === 'oval' && isInNumber) {
    if (ZERO_LIKE.test(text)) return seen('0', glyph);
    // Either a slashed zero or a blurred digit, and only the reader can tell.
    if (SLASHED_ZERO_LIKE.test(text)) return { text: confidence < SURE_OF_DIGIT ? '0' : text, glyph, confidence: 0 };
  }
  if (glyph.shape === 'tall' && isSign(before?.glyph) && lettersBeside === 0 && ONE_LIKE.test(text))
    return seen('1', glyph);
  return character;
}

// One sign read twice: "++Ye", "-=7".
const isNotEcho = ({ text, glyph }, at, word) => isSign(glyph) || !ECHOED_SIGN.test(word[at - 1]?.text + text);

// Typewriter faces give an "i" as much room as an "m", so narrow glyphs count as wider.
const slackOf = ({ left, right }) => Math.max(0, 0.6 * CAPITAL - (right - left)) / 2;
const gapBetween = (first, second) => second.left - first.right - slackOf(first) - slackOf(second);

// The engine joins words in tightly set type.
function splitAtGaps(word, usualGap) {
  if (getLexicon().words.has(textOf(word).toLowerCase())) return [word];
  const words = [[]];
  word.forEach((character, at) => {
    const before = word[at - 1];
    const gap = character.glyph && before ? gapBetween(before.glyph, character.glyph) : 0;
    if (gap > Math.max(0.27 * CAPITAL, 2.4 * usualGap) && TWO_LETTERS.test(before.text + character.text))
      words.push([]);
    words.at(-1).push(character);
  });
  return words;
}

function wordsWithGlyphs(recognised, glyphs) {
  const within = (word) => (glyph) => middleX(glyph) > word.left - 2 && middleX(glyph) < word.right + 2;
  const skippedSigns = glyphs.filter((glyph) => isSign(glyph) && !recognised.some((word) => within(word)(glyph)));
  const gaps = glyphs.slice(1).map((glyph, at) => glyph.left - glyphs[at].right);
  // In a short phrase, most gaps may be spaces.
  const usualGap = quantile(gaps, gaps.length > 6 ? 0.5 : 0.3);
  return recognised.flatMap((word) => {
    const own = glyphs.filter(within(word));
    const previous = glyphs[glyphs.indexOf(own[0]) - 1];
    if (skippedSigns.includes(previous) && own[0].left - previous.right < 0.45 * CAPITAL) own.unshift(previous);
    const paired = pair(word.symbols, own);
    // Glyphs left over may be a point or a figure that the engine passed by.
    const characters =
      own.length > paired.length ? paired.map((character) => ({ ...character, confidence: 0 })) : paired;
    return splitAtGaps(characters, usualGap).map((part) => part.map(correct).filter(isNotEcho));
  });
}

// Three digits make a temperature or a range, which has no sign.
const UNSIGNED = /(?<![-+−–—\d]|\d[.,])(?:0[.,]5|[1-9]\d?(?!\d))/g;

function rulesOutSigns(word, mayHideSign) {
  return [...textOf(word).matchAll(UNSIGNED)].every(({ index }) => {
    const glyph = word[index]?.glyph;
    return isFigure(glyph) && !mayHideSign(glyph);
  });
}

const isDoubtful = (word) =>
  word.some(({ text, confidence, glyph }, at) => {
    const before = word[at - 1];
    const hasOddMinus = before?.text === '-' && before.glyph && before.glyph.shape !== '-';
    return DIGIT.test(text) && (confidence < SURE_OF_DIGIT || glyph?.shape === 'small' || hasOddMinus);
  });

/**
 * Holds the engine's words for one phrase against the shapes of its glyphs.
 * Gives `{ text, signsChecked, doubtful }`, or null for a scrap of a photograph or an icon.
 */
export function proofread(recognised, glyphs, { mayHideSign, isPlainlyText }) {
  const words = wordsWithGlyphs(recognised, glyphs);
  const read = words.map(textOf).join(' ').replace(SPECK_IN_SPACE, ' ');
  const guessed = read.replace(SPOILT_MINUS, '-').replace(LOST_POINT, '.').replace(ZERO_READ_TWICE, '');
  const text = guessed.replace(SPOILT_RANGE, (_, start) => `${start}00`).replace(SPOILT_SHIFT_LETTER, '$1$2:');
  const doubtful = words.some(isDoubtful) || CUT_NUMBER.test(text) || guessed !== read;
  const isNumber = ONLY_A_NUMBER.test(text) && words[0].every(({ glyph }) => glyph);
  const isLegible =
    isPlainlyText ||
    recognised.some(({ confidence }) => confidence >= (DIGIT.test(text) ? SURE_OF_MIXED : SURE_OF_WORDS)) ||
    WORD_OR_VALUE.test(text);
  if (!LETTER_OR_DIGIT.test(text) || !(isNumber || isLegible)) return null;
  return {
    text,
    doubtful,
    signsChecked: words.every((word) => rulesOutSigns(word, mayHideSign)),
  };
}
