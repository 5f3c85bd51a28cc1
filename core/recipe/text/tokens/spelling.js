import { getLexicon } from '../vocabulary/index.js';

const LONGEST_WORD = 48;
const SHORTEST_ABBREVIATION = 3;
const LOOKALIKES = { 0: 'o', 1: 'i', l: 'i', 5: 's', 8: 'b', g: 'c' };
const RUN_TOGETHER = { rn: 'm', vv: 'w', ri: 'n', ti: 'n', ii: 'h' };
// The keys of LOOKALIKES
const LOOKALIKE = /[01l58g]/g;
// The keys of RUN_TOGETHER
const RUNS_TOGETHER = /rn|vv|ri|ti|ii/g;

const lettersOf = (word) => word.replace(LOOKALIKE, (letter) => LOOKALIKES[letter]);
const shapeOf = (word) => lettersOf(word).replace(RUNS_TOGETHER, (letters) => RUN_TOGETHER[letters]);
const withOneLetterLess = (word) => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))];

let index;

// Two words are one slip apart when dropping at most a letter from each makes them equal, so a look-up replaces a search.
function buildIndex() {
  const byShape = new Map();
  const byRemainder = new Map();
  const byStart = new Map();
  for (const word of getLexicon().words) {
    if (word.length >= 3 && !byShape.has(shapeOf(word))) byShape.set(shapeOf(word), word);
    if (word.length < 4) continue;
    const start = word.slice(0, SHORTEST_ABBREVIATION);
    byStart.set(start, [...(byStart.get(start) ?? []), word]);
    for (const key of withOneLetterLess(lettersOf(word))) byRemainder.set(key, [...(byRemainder.get(key) ?? []), word]);
  }
  return { byShape, byRemainder, byStart };
}

const getIndex = () => (index ??= buildIndex());

/** The known word that looks the same in print, as "color" for "c0lor" and "clarity" for "clanty". */
export const lookalikeOf = (word) => getIndex().byShape.get(shapeOf(word));

/** The word that is cut short in "Plage dyn." or "Sharpn.", if all the words that it could be make the same label. */
export function completeWord(start, previous = '') {
  const { terms } = getLexicon();
  const candidates = (getIndex().byStart.get(start.slice(0, SHORTEST_ABBREVIATION)) ?? []).filter((word) =>
    word.startsWith(start),
  );
  for (const before of start.length > SHORTEST_ABBREVIATION ? [previous, ''] : [previous].filter(Boolean)) {
    const labelOf = (word) => terms.get(before + word)?.means.label;
    const words = candidates.filter(labelOf);
    if (new Set(words.map(labelOf)).size === 1) return words[0];
  }
  return undefined;
}

function isOneSlip(a, b) {
  if (a.length !== b.length) return true;
  const differing = [...a].flatMap((letter, at) => (letter === b[at] ? [] : [at]));
  const [first, second] = differing;
  return differing.length === 1 || (differing.length === 2 && a[first] === b[second] && a[second] === b[first]);
}

/** The known words that are one slip away, or two for a long word, likeliest first. */
export function nearWords(word) {
  if (word.length > LONGEST_WORD) return [];
  const lookalike = lookalikeOf(word);
  if (lookalike) return [lookalike];
  const { byRemainder } = getIndex();
  const letters = lettersOf(word);
  const near = withOneLetterLess(letters).flatMap((key) => byRemainder.get(key) ?? []);
  // "RealarAce": a speck where the space was
  const term = word.length >= 8 && withOneLetterLess(word).find((key) => getLexicon().terms.get(key)?.means.sim);
  if (term) return [term];
  const isClose = (known) => isOneSlip(letters, lettersOf(known));
  return [
    ...near.filter((known) => known[0] === word[0] && isClose(known)),
    ...near.filter((known) => word.length >= 8 || (word.length > 4 && isClose(known))),
  ];
}

const SHORT_PARTS = new Set(['wb', 'dr', 'nr', 'fx', 'hi', 'cc', 'wc', 'mg', 'hl', 'ev']);
// "acrosr", "monoye"
const FILTER_AFTER_NAME = /(?:acros|mono|monochrome)(?:r|g|y|ye)$/;

/**
 * The known words that ran together when line breaks were lost, as in "chromegrain".
 * A single letter counts only where it touches a number, as in "5200kgrain", or belongs to a term or a filter.
 */
export function splitWord(word, { previous, following, afterNumber, beforeNumber }) {
  if (word.length > LONGEST_WORD) return undefined;
  const { terms, words } = getLexicon();
  const isPart = (start, end) => {
    const part = word.slice(start, end);
    if (part === word) return false;
    if (!words.has(part) && !(terms.has(part) && (part.length > 4 || terms.get(part).means.label))) return false;
    const atNumber = (start === 0 && afterNumber) || (end === word.length && beforeNumber);
    const endsTerm = start === 0 && previous && terms.has(previous + part);
    const startsTerm = end === word.length && following && terms.has(part + following);
    if (part.length >= 3 || SHORT_PARTS.has(part) || atNumber || endsTerm || startsTerm) return true;
    return FILTER_AFTER_NAME.test(previous + word.slice(0, end));
  };
  const splits = [[]];
  for (let start = 0; start < word.length; start++) {
    for (let end = start + 1; splits[start] && end <= word.length; end++) {
      const isShorter = !(splits[end]?.length <= splits[start].length + 1);
      if (isShorter && isPart(start, end)) splits[end] = [...splits[start], word.slice(start, end)];
    }
  }
  return splits[word.length] ?? splitAtSlash(word);
}

/** A slash between two values is often read as a letter: "weaklsmall". */
function splitAtSlash(word) {
  const { terms } = getLexicon();
  for (let at = 3; at < word.length - 3; at++) {
    const parts = [word.slice(0, at), word.slice(at + 1)];
    if ('li'.includes(word[at]) && parts.every((part) => terms.has(part))) return parts;
  }
  return undefined;
}
