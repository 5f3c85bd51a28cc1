import { DOUBT } from './doubts.js';
import { AXES } from './labels.js';
import { getLexicon } from './vocabulary/index.js';

const INSIDE_A_TERM = /^[ ._'・·*(-]{0,3}\n? {0,8}$/;
const SLASH = /^ ?[/&] ?$/;
const LONE_DIGITS = { o: 0, l: 1, i: 1 };

/** The terms that start at a word, shortest first, as `{ last, means }`. */
function termsFrom(words, first) {
  const { terms, beginnings } = getLexicon();
  const found = [];
  let key = words[first].text;
  let slashed = false;
  for (let last = first; beginnings.has(key); key += words[++last].text) {
    const means = terms.get(key);
    if (means && (!slashed || means.slashed)) found.push({ last, means });
    const { kind, gap } = words[last + 1];
    if (kind !== 'word') break;
    if (SLASH.test(gap)) slashed = true;
    else if (!INSIDE_A_TERM.test(gap)) break;
    // A line may break inside a label, but a finished value does not run on: "Monochrome", then "Color: 0".
    else if (gap.includes('\n') && means && (!means.label || AXES[means.label]) && !means.mark) break;
  }
  return found;
}

/** The longest term, unless its end begins a longer label: "Auto White" gives way in "Auto White Balance". */
function bestTerm(words, first) {
  const found = termsFrom(words, first);
  const longest = found.at(-1);
  const shorter = found.at(-2);
  const rival = shorter && termsFrom(words, shorter.last + 1).at(-1);
  return rival?.means.label && rival.last > longest.last ? shorter : longest;
}

function mergeWords(words) {
  const tokens = [];
  for (let first = 0; first < words.length; first++) {
    const token = words[first];
    const term = token.kind === 'word' && bestTerm(words, first);
    tokens.push(token);
    if (!term) continue;
    for (; first < term.last; first++) {
      token.text += words[first + 1].text;
      token.doubt ??= words[first + 1].doubt;
    }
    Object.assign(token, { kind: 'term', means: term.means, end: words[first].end });
  }
  return tokens;
}

const sameRow = (a, b) => a?.cell.row === b?.cell.row;
const isNumber = (token) => token?.means.number !== undefined;
const isSmallNumber = (token) => token?.means.number < 100;

/** Whether a term that can be a label or a value, such as "CC", "Sombra" or "S", is a value here. */
function isValueHere(token, before, after) {
  const { label, wb, size, simHint } = token.means;
  const next = sameRow(token, after) && !/[,;|]/.test(after.gap) ? after : undefined;
  if (simHint)
    return before?.label === 'baseSim' || !(after.means.strength || before?.means.strength || isNumber(next));
  if (size) return !isNumber(next) && (/^grain/.test(before?.label) || Boolean(before?.means.strength));
  if (!wb) return false;
  if (label === 'wbMode') return before?.label === 'wbMode' && sameRow(before, token);
  return before?.label === 'wbMode' && (sameRow(before, token) || !(isSmallNumber(next) || after.means.label));
}

function classify(token, before, after) {
  const { label, mark, numeral } = token.means;
  const standsAlone = /[\n\t]/.test(after.gap) && (/[\n\t]/.test(token.gap) || before?.kind === 'label');
  if (
    token.text in LONE_DIGITS &&
    !/^grain/.test(before?.label) &&
    (standsAlone || (before?.label && after.means.label))
  ) {
    Object.assign(token, { kind: 'value', means: { number: LONE_DIGITS[token.text] }, doubt: DOUBT.repaired });
  } else if (token.kind !== 'term') return;
  else if (numeral) Object.assign(token, { kind: 'value', means: { number: Number(numeral), spelt: true } });
  else if (label && !isValueHere(token, before, after)) Object.assign(token, { kind: 'label', label });
  else if (token.means.filter && /^(acros|monochrome)$/.test(before?.means.sim)) token.kind = 'value';
  else token.kind = mark ? 'mark' : 'value';
}

/** Words become labels and values. Small words such as "and" turn into punctuation in the next token's gap. */
export function findTerms(words) {
  const terms = mergeWords(words);
  const tokens = [];
  terms.forEach((token, index) => {
    const after = terms[index + 1];
    if (after) classify(token, tokens.at(-1), after);
    if (token.kind === 'mark') after.gap = `${token.gap.slice(-40)}${token.means.mark}${after.gap}`;
    else tokens.push(token);
  });
  return tokens;
}
