import { LIGHTS } from './lights.js';
import { queryWords } from './search.js';
import { entryOf, scoreEntries } from './searchIndex.js';

/** Indexes these recipes ahead of a search, so that its first key is as quick as the rest. */
export const prepareSearch = (recipes) => recipes.forEach((recipe) => entryOf(recipe));

// Chinese and Japanese put no spaces between words, so theirs may start anywhere: "夜景"
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/;
// "rain" of "rainy", "fog" of "foggy", "portrait" of "portraits"
const STEM = /^([a-z]{2,}?([a-z]))(?:\2?(?:y|ing|ed)|e?s)$/;
const FILLER_WORDS = new Set(['and', 'the', 'for', 'with', 'from']);
const SHORTEST_TELLING_WORD = 3;

// In the order of the index's places: a name, a label, a setting or note.
const WHOLE_WORD_SCORES = [6, 4, 3];
const WORD_START_SCORES = [5, 4, 3];
const STEM_SCORES = [2, 2, 2];
const LIGHT_SCORE = 1;

function termOf(typed) {
  const isUnspaced = UNSPACED.test(typed);
  const stem = typed.match(STEM)?.[1];
  function scoresOf(word) {
    if (isUnspaced ? word.includes(typed) : word.startsWith(typed))
      return word === typed ? WHOLE_WORD_SCORES : WORD_START_SCORES;
    return stem && word.startsWith(stem) ? STEM_SCORES : null;
  }
  return {
    scores: scoreEntries(scoresOf),
    light: LIGHTS.find(({ words }) => words.includes(typed))?.value,
    // A match on "in" or "the" alone would list nearly everything.
    isTelling: isUnspaced || (typed.length >= SHORTEST_TELLING_WORD && !FILLER_WORDS.has(typed)),
  };
}

// While someone types, one list is searched again and again.
const entryLists = new WeakMap();

function entriesOf(recipes) {
  if (!entryLists.has(recipes))
    entryLists.set(
      recipes,
      recipes.map((recipe) => entryOf(recipe)),
    );
  return entryLists.get(recipes);
}

function rankRecipes(recipes, words) {
  const entries = entriesOf(recipes);
  const terms = words.map(termOf);
  // One more word outranks any scores. Ranks are small whole numbers, so buckets do the sorting, and keep ties in order.
  const wordRank = WHOLE_WORD_SCORES[0] * terms.length + 1;
  const buckets = [];
  let partialCount = 0;
  entries.forEach(({ number, lights }, index) => {
    let rank = 0;
    let stated = 0;
    let isTelling = false;
    for (const term of terms) {
      const score = term.scores[number] || (term.light && lights.includes(term.light) ? LIGHT_SCORE : 0);
      if (score === 0) continue;
      rank += score;
      if (score > LIGHT_SCORE) stated++;
      isTelling ||= term.isTelling;
    }
    const isPartial = stated < terms.length;
    if (isPartial && !isTelling) return;
    if (isPartial) partialCount++;
    (buckets[rank + stated * wordRank] ??= []).push(recipes[index]);
  });
  return { recipes: [].concat(...Object.values(buckets).reverse()), partialCount };
}

/**
 * The recipes with any of `baseSims`, all of `tags` and the `light`, best match for `query` first. A word matches the start
 * of one in a name, maker, simulation, tag, setting or note. The last `partialCount` recipes match only some of the query.
 * @returns {{ recipes: object[], partialCount: number }}
 */
export function searchRecipes(recipes, { query = '', baseSims = [], tags = [], light = null }) {
  let found = recipes;
  if (baseSims.length > 0) found = found.filter((recipe) => baseSims.includes(recipe.baseSim));
  if (tags.length > 0) found = found.filter((recipe) => tags.every((tag) => recipe.tags.includes(tag)));
  if (light) found = found.filter((recipe) => entryOf(recipe).lights.includes(light));
  const words = [...new Set(queryWords(query))];
  return words.length > 0 ? rankRecipes(found, words) : { recipes: found, partialCount: 0 };
}
