// Which recipes have each word, so that a key costs as much as it matches, and not as much as the library holds.
import { formatValue } from './format.js';
import { lightsOf } from './lights.js';
import { queryWords } from './search.js';
import { settingWordsOf } from './settingWords.js';

// Where in a recipe a word stands.
const PLACES = { name: 0, label: 1, settingOrNote: 2 };
const PLACE_COUNT = Object.keys(PLACES).length;

// "portra" and "400" of "portra400"
const LETTERS_OR_DIGITS = /\d+|\D+/g;

/** Each word's postings: an entry's `number` times PLACE_COUNT, plus the place. */
const postingsByWord = new Map();
// Records are replaced, never changed, so each is indexed once. The number of a replaced one is never asked for again.
const entries = new WeakMap();
let entryCount = 0;

/** "Tri-X" is also typed "trix", "Portra 400" "portra400", and the other way round. */
function spellingsOf(words) {
  const joined = words.slice(1).map((word, index) => words[index] + word);
  return [...words, ...joined, ...words.flatMap((word) => word.match(LETTERS_OR_DIGITS))];
}

function addWords(words, number, place) {
  const posting = number * PLACE_COUNT + place;
  for (const word of words) {
    const postings = postingsByWord.get(word);
    if (!postings) postingsByWord.set(word, [posting]);
    else if (postings[postings.length - 1] !== posting) postings.push(posting);
  }
}

/** A recipe's `{ number, lights }`. It is indexed at the first call. */
export function entryOf(recipe) {
  const known = entries.get(recipe);
  if (known) return known;
  const { name, maker, baseSim, tags, notes, isoAdvice, exposureAdvice } = recipe;
  const entry = { number: entryCount++, lights: lightsOf(recipe) };
  addWords(spellingsOf(queryWords(name)), entry.number, PLACES.name);
  addWords(queryWords([maker, formatValue('baseSim', baseSim), ...tags].join(' ')), entry.number, PLACES.label);
  addWords(settingWordsOf(recipe), entry.number, PLACES.settingOrNote);
  addWords(queryWords([notes, isoAdvice, exposureAdvice].join(' ')), entry.number, PLACES.settingOrNote);
  entries.set(recipe, entry);
  return entry;
}

/** The best score of every entry, by its number. `scoresOf(word)` gives a score for each place, or nothing for no match. */
export function scoreEntries(scoresOf) {
  const best = new Uint8Array(entryCount);
  postingsByWord.forEach((postings, word) => {
    const scores = scoresOf(word);
    if (!scores) return;
    for (let index = 0; index < postings.length; index++) {
      const place = postings[index] % PLACE_COUNT;
      const number = (postings[index] - place) / PLACE_COUNT;
      if (scores[place] > best[number]) best[number] = scores[place];
    }
  });
  return best;
}
