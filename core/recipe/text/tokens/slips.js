import { lookalikeOf } from './spelling.js';

const DIGITS = { o: '0', l: '1', i: '1', '|': '1', ']': '1', '!': '1', s: '5', g: '9', t: '+', ':': '.' };
// The keys of DIGITS
const DIGIT_LOOKALIKES = /[oli|\]!sgt:]/gi;
// The "0" of "c0lor" and the "8" of "8lue"
const LETTER_LOOKALIKE = /[015]|^8/;
// The "lo" of "c0lor"
const TWO_LETTERS = /[a-z]{2}/i;
// "red5", "dr400"
const NUMBER_AT_END = /(5|\d\d)$/;
// "c0lor"
const WORDS_WITH_DIGITS = /[a-z\d]{3,}/gi;
const toDigits = (letters) => letters.replace(DIGIT_LOOKALIKES, (letter) => DIGITS[letter.toLowerCase()]);

// Each pattern is what comes before, then the characters that stand where only digits or a sign make sense.
const NUMBER_SLIPS = [
  // "DR4OO"
  /(\bdr[ -]?|[:\s])([124li][o0]{2})(?![a-z\dÀ-ỹ])/gi,
  // "S5OOK"
  /(^|[^a-z\d])([\dsl][\dolis]{2,3}[o0])(?= ?k\b)/gim,
  // "-l", "R+O"
  /([^a-z\d-][+-]|\b[rbh][+-]|[a-z]\+)([oli|\]!]|s(?! ?[:=+\d-]))(?![a-z\dÀ-ỹ])/gi,
  // "MG g", in a face whose 9 hangs below the line
  /(\b(?:WC|MG|Red|Blue):? [+-]?)(g)(?=,|$)/gm,
  // "+g Red"
  /([^a-z\d][+-])(g)(?= ?(?:[Rr]ed|[Bb]lue)\b)/g,
  // "l.5", "0.S"
  /(^|[^a-z\d])([oli][.,][5s]|\d\.s)(?![a-z\dÀ-ỹ])/gim,
  // "Shadow: |"
  /(: {0,3})([|\]!])(?= {0,3}$)/gm,
  // "t2"
  /(^|[:\s])(t[\dli])(?![a-z\dÀ-ỹ])/gim,
  // "R:O"
  /(\b(?:r|b|wc|mg):?)(o)(?![a-z\dÀ-ỹ])/gi,
  // "DR2O0"
  /(\bdr[\dli]\d?)(o[\do]{0,2})(?![a-z])/gi,
  // "+1:5"
  /([^\d][0-3])(:5)(?!\d)/g,
];

function mendWord(chunk) {
  // Two final digits are a number, and so is a final 5 more often than it is the s of a plural.
  if (!LETTER_LOOKALIKE.test(chunk) || !TWO_LETTERS.test(chunk) || NUMBER_AT_END.test(chunk)) return chunk;
  const word = lookalikeOf(chunk.toLowerCase());
  return word?.length === chunk.length ? word : chunk;
}

/** The text with letters that were read for digits, and digits for letters, put right. Its length stays the same. */
export const mendSlips = (text) =>
  NUMBER_SLIPS.reduce(
    (mended, pattern) => mended.replace(pattern, (_, before, slip) => before + toDigits(slip)),
    text.replace(WORDS_WITH_DIGITS, mendWord),
  );
