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

// Records are replaced, never changed, so each one's words are worked out once.
const searchTexts = new WeakMap();

function spacedTextOf(recipe) {
  if (!searchTexts.has(recipe)) searchTexts.set(recipe, ` ${searchTextOf(recipe)}`);
  return searchTexts.get(recipe);
}

// Chinese and Japanese put no spaces between words, so theirs may start anywhere.
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/;

/** The recipes that have a word starting with each word of `query`, any of `baseSims` and all of `tags`. */
export function filterRecipes(recipes, { query = '', baseSims = [], tags = [] }) {
  const starts = searchWords(query).map((word) => (UNSPACED.test(word) ? word : ` ${word}`));
  return recipes.filter(
    (recipe) =>
      (baseSims.length === 0 || baseSims.includes(recipe.baseSim)) &&
      tags.every((tag) => recipe.tags.includes(tag)) &&
      starts.every((start) => spacedTextOf(recipe).includes(start)),
  );
}
