import { lookalikeOf } from './spelling.js';

const DIGITS = { o: '0', l: '1', i: '1', '|': '1', ']': '1', '!': '1', s: '5', t: '+', ':': '.' };
const toDigits = (letters) => letters.replace(/[oli|\]!st:]/gi, (letter) => DIGITS[letter.toLowerCase()]);

// Each pattern is what comes before, then the characters that stand where only digits or a sign make sense.
const NUMBER_SLIPS = [
  /(\bdr[ -]?|[:\s])([124li][o0]{2})(?![a-z\dÀ-ỹ])/gi,
  /(^|[^a-z\d])([\dsl][\dolis]{2,3}[o0])(?= ?k\b)/gim,
  /([^a-z\d-][+-]|\b[rbh][+-]|[a-z]\+)([oli|\]!]|s(?! ?[:=+\d-]))(?![a-z\dÀ-ỹ])/gi,
  /(^|[^a-z\d])([oli][.,][5s]|\d\.s)(?![a-z\dÀ-ỹ])/gim,
  /(: {0,3})([|\]!])(?= {0,3}$)/gm,
  /(^|[:\s])(t[\dli])(?![a-z\dÀ-ỹ])/gim,
  /(\b(?:r|b|wc|mg):?)(o)(?![a-z\dÀ-ỹ])/gi,
  /(\bdr[\dli]\d?)(o[\do]{0,2})(?![a-z])/gi,
  /([^\d][0-3])(:5)(?!\d)/g,
];

function mendWord(chunk) {
  // Two final digits are a number, and so is a final 5 more often than it is the s of a plural.
  if (!/[015]|^8/.test(chunk) || !/[a-z]{2}/i.test(chunk) || /(5|\d\d)$/.test(chunk)) return chunk;
  const word = lookalikeOf(chunk.toLowerCase());
  return word?.length === chunk.length ? word : chunk;
}

/** The text with letters that were read for digits, and digits for letters, put right. Its length stays the same. */
export const mendSlips = (text) =>
  NUMBER_SLIPS.reduce(
    (mended, pattern) => mended.replace(pattern, (_, before, slip) => before + toDigits(slip)),
    text.replace(/[a-z\d]{3,}/gi, mendWord),
  );
