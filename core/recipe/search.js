import { formatValue } from './format.js';

// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };
const UNDECOMPOSED_LETTER = /[øłđðıßæœþ]/g;
// The accent of a decomposed "é"
const ACCENT = /[\u0300-\u036f]/g;
// "dr400" in "DR400, daylight"
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/** Lower case with no accents, so that "Café" and "cafe" meet. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(ACCENT, '')
    .toLowerCase()
    .replace(UNDECOMPOSED_LETTER, (letter) => PLAIN_LETTERS[letter]);

export const searchWords = (text) => foldText(text).match(WORD) ?? [];

// One word, so that a search for Classic Chrome does not find every Classic Neg. that has this effect on.
const COLOR_CHROME = /colou?r +chrome/g;

/** The words of a query on this device, or of what it is matched against. */
export const queryWords = (text) => foldText(text).replace(COLOR_CHROME, 'colorchrome').match(WORD) ?? [];

/** The words that the server finds a published recipe by. */
export const searchTextOf = ({ name, maker, baseSim, tags }) =>
  searchWords([name, maker ?? '', formatValue('baseSim', baseSim), ...(tags ?? [])].join(' ')).join(' ');
