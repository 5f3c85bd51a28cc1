import { formatValue } from './format.js';

// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };

/** Lower case with no accents, so that "Café" and "cafe" meet. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[øłđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter]);

export const searchWords = (text) => foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];

/** The words that a search can find a recipe by. */
export const searchTextOf = ({ name, maker, baseSim, tags }) =>
  searchWords([name, maker ?? '', formatValue('baseSim', baseSim), ...(tags ?? [])].join(' ')).join(' ');
