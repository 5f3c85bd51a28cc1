// Each language is one table: `{ kind of meaning: { meaning: spellings } }`. In spellings, `|` parts the choices and
// brackets group them, so 'white (balance|bal) (mode|)' is four phrases. Case, accents and spaces do not matter.
import { foldWord, wordsIn } from '../layout/normalise.js';
import { SPACES } from '../patterns.js';
import chinese from './chinese.js';
import english from './english.js';
import french from './french.js';
import german from './german.js';
import { HEADINGS } from './headings.js';
import italian from './italian.js';
import japanese from './japanese.js';
import korean from './korean.js';
import portuguese from './portuguese.js';
import russian from './russian.js';
import spanish from './spanish.js';
import vietnamese from './vietnamese.js';

export const LANGUAGES = {
  english,
  japanese,
  chinese,
  korean,
  german,
  french,
  spanish,
  portuguese,
  italian,
  russian,
  vietnamese,
};
// The "white ", "(", "balance", "|", "bal" and ")" of "white (balance|bal)"
const NOTATION = /[()|]|[^()|]+/g;
// The "/" of "warm/cool"
const SLASH = /[/&]/;

/** Every phrase that a table's spellings stand for. */
export function phrasesOf(spellings) {
  const parts = spellings.match(NOTATION);
  let at = 0;
  function readChoices() {
    const finished = [];
    let open = [''];
    while (at < parts.length && parts[at] !== ')') {
      const part = parts[at++];
      if (part === '|') {
        finished.push(...open);
        open = [''];
      } else {
        const endings = part === '(' ? readChoices() : [part];
        open = open.flatMap((start) => endings.map((ending) => start + ending));
      }
    }
    at++;
    return [...finished, ...open];
  }
  return readChoices().map((phrase) => phrase.replace(SPACES, ' ').trim());
}

function buildLexicon() {
  const terms = new Map();
  const beginnings = new Set();
  const words = new Set();
  const add = (phrase, kind, meaning) => {
    const parts = wordsIn(phrase).map(foldWord);
    const key = parts.join('');
    if (!terms.has(key)) terms.set(key, { means: {}, joints: new Set(), slashed: false });
    const term = terms.get(key);
    term.means[kind] ??= meaning;
    term.slashed ||= SLASH.test(phrase);
    let length = 0;
    for (const part of parts) term.joints.add((length += part.length));
    for (; length > 0 && !beginnings.has(key.slice(0, length)); length--) beginnings.add(key.slice(0, length));
    if (kind !== 'mark' && kind !== 'numeral') parts.forEach((part) => words.add(part));
  };
  for (const table of Object.values(LANGUAGES)) {
    for (const [kind, meanings] of Object.entries(table)) {
      for (const [meaning, spellings] of Object.entries(meanings)) {
        for (const phrase of phrasesOf(spellings)) add(phrase, kind, meaning);
      }
    }
  }
  return { terms, beginnings, words };
}

let lexicon;

/**
 * All languages at once, since recipes mix them. `terms` maps a phrase, folded and with no spaces, to what it `means`,
 * the `joints` where its words meet, and whether it may be `slashed` by / or &.
 * `beginnings` holds every start of such a key, and `words` the single words. Built on first use.
 */
export const getLexicon = () => (lexicon ??= buildLexicon());

/** A phrase as the tables are looked up: folded, with no spaces. */
export const keyOf = (phrase) => wordsIn(phrase).map(foldWord).join('');

/** A look-up from any phrase of a table `{ meaning: spellings }` to its meaning, built on first use. */
export function createLookUp(table) {
  let meanings;
  const entriesOf = ([meaning, spellings]) => phrasesOf(spellings).map((phrase) => [keyOf(phrase), meaning]);
  return (phrase) => (meanings ??= new Map(Object.entries(table).flatMap(entriesOf).reverse())).get(keyOf(phrase));
}

/** What a whole heading such as "Notes" or "Skip to content" stands for. See `HEADINGS`. */
export const headingOf = createLookUp(HEADINGS);
