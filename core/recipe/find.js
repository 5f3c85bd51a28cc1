import { formatValue } from './format.js';
import { LIGHTS, lightsOf } from './lights.js';
import { settingWordsOf } from './settingWords.js';
import { searchWords } from './search.js';

const spaced = (text) => ` ${searchWords(text).join(' ')} `;

// Records are replaced, never changed, so each one's words are worked out once.
const entries = new WeakMap();

function entryOf(recipe) {
  let entry = entries.get(recipe);
  if (!entry) {
    const name = spaced(recipe.name);
    const labels = spaced([recipe.maker ?? '', formatValue('baseSim', recipe.baseSim), ...recipe.tags].join(' '));
    const noteWords = new Set(searchWords(recipe.notes ?? ''));
    const everything = [name, labels, settingWordsOf(recipe), ...noteWords].join(' ');
    entry = { name, labels, everything, lights: lightsOf(recipe) };
    entries.set(recipe, entry);
  }
  return entry;
}

/** Works out the words of these recipes ahead of a search, so that its first key is as quick as the rest. */
export const prepareSearch = (recipes) => recipes.forEach(entryOf);

// Chinese and Japanese put no spaces between words, so theirs may start anywhere: "夜景"
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/;
// "rain" of "rainy", "fog" of "foggy", "portrait" of "portraits"
const STEM = /^([a-z]{2,}?([a-z]))(?:\2?(?:y|ing|ed)|e?s)$/;
const FILLER_WORDS = new Set(['and', 'the', 'for', 'with', 'from']);
const SHORTEST_TELLING_WORD = 3;

function termOf(word) {
  const isUnspaced = UNSPACED.test(word);
  const stem = word.match(STEM)?.[1];
  return {
    start: isUnspaced ? word : ` ${word}`,
    whole: ` ${word} `,
    stem: stem && ` ${stem}`,
    light: LIGHTS.find(({ words }) => words.includes(word))?.value,
    // A match on "in" or "the" alone would list nearly everything.
    isTelling: isUnspaced || (word.length >= SHORTEST_TELLING_WORD && !FILLER_WORDS.has(word)),
  };
}

const SCORES = { wholeNameWord: 6, name: 5, label: 4, settingOrNote: 3, stem: 2, light: 1 };

function scoreOf({ start, whole, stem, light }, { name, labels, everything, lights }) {
  if (everything.includes(start)) {
    if (name.includes(start)) return name.includes(whole) ? SCORES.wholeNameWord : SCORES.name;
    return labels.includes(start) ? SCORES.label : SCORES.settingOrNote;
  }
  if (stem && everything.includes(stem)) return SCORES.stem;
  return light && lights.includes(light) ? SCORES.light : 0;
}

function rankRecipes(recipes, terms) {
  // One more word outranks any scores. Ranks are small whole numbers, so buckets do the sorting, and keep ties in order.
  const wordRank = SCORES.wholeNameWord * terms.length + 1;
  const buckets = [];
  let partialCount = 0;
  for (const recipe of recipes) {
    const entry = entryOf(recipe);
    let rank = 0;
    let stated = 0;
    let isTelling = false;
    for (const term of terms) {
      const score = scoreOf(term, entry);
      if (score === 0) continue;
      rank += score;
      if (score > SCORES.light) stated++;
      isTelling ||= term.isTelling;
    }
    const isPartial = stated < terms.length;
    if (isPartial && !isTelling) continue;
    if (isPartial) partialCount++;
    (buckets[rank + stated * wordRank] ??= []).push(recipe);
  }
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
  const terms = [...new Set(searchWords(query))].map(termOf);
  return terms.length > 0 ? rankRecipes(found, terms) : { recipes: found, partialCount: 0 };
}
