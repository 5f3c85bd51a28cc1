import { DOUBT } from './doubts.js';
import { AXES } from './labels.js';
import { getLexicon } from './vocabulary/index.js';

const INSIDE_A_TERM = /^[ ._'・·*(-]{0,3}\n{0,2} {0,8}$/;
const SLASH = /^ ?[/&] ?$/;
const LONE_DIGITS = { o: 0, l: 1, i: 1 };

/** A word may be cut where its phrase has no space ("High light", "N.R."), but "Auto R" is not "Autor". */
function fitsJoints({ joints }, words, first, last) {
  let length = 0;
  for (let at = first; at < last; at++) {
    const [part, next] = [words[at].text.length, words[at + 1].text.length];
    length += part;
    const isCutWord = Math.min(part, next) > 2 || (part === 1 && next === 1 && words[at + 1].gap === '.');
    if (!joints.has(length) && !isCutWord) return false;
  }
  return true;
}

const startsLabel = (words, first) => termsFrom(words, first, false).some(({ means }) => means.label);

/** The terms that start at a word, shortest first, as `{ last, means }`. */
function termsFrom(words, first, mayWrap = true) {
  const { terms, beginnings } = getLexicon();
  const found = [];
  let key = words[first].text;
  let slashed = false;
  let head;
  let headLength = 0;
  for (let last = first; beginnings.has(key); key += words[++last].text) {
    const term = terms.get(key);
    const fits = term && (!slashed || term.slashed) && (last === first || fitsJoints(term, words, first, last));
    // "WB", then "Shift" on the next line, may be two rows of a column, and means the same read apart.
    const isTwoLabels = fits && head?.means.label && terms.get(key.slice(headLength))?.means.label === term.means.label;
    if (fits && !isTwoLabels) found.push({ last, means: term.means });
    const { kind, gap } = words[last + 1];
    if (kind !== 'word') break;
    if (SLASH.test(gap)) slashed = true;
    else if (!INSIDE_A_TERM.test(gap)) break;
    if (!gap.includes('\n')) continue;
    // A line may break inside a term, but a value does not run on into a label: "Monochrome", then "Color: 0".
    const isValue = term && (!term.means.label || AXES[term.means.label]);
    if (!mayWrap || (isValue && startsLabel(words, last + 1))) break;
    [head, headLength] = [term, key.length];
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
  if (label === 'wbMode') {
    const isSecondName = /[/(&]/.test(token.gap) && !token.gap.includes(':');
    return before?.label === 'wbMode' && sameRow(before, token) && !isSecondName;
  }
  return before?.label === 'wbMode' && (sameRow(before, token) || !(isSmallNumber(next) || after.means.label));
}

function classify(token, [before, earlier], after) {
  const { label, mark, numeral } = token.means;
  const standsAlone = /[\n\t]/.test(after.gap) && (/[\n\t]/.test(token.gap) || before?.kind === 'label');
  if (
    token.text in LONE_DIGITS &&
    !/^grain/.test(before?.label) &&
    (standsAlone || (before?.label && after.means.label))
  ) {
    Object.assign(token, { kind: 'value', means: { number: LONE_DIGITS[token.text] }, doubt: DOUBT.repaired });
  } else if (
    token.kind === 'word' &&
    /^(m.|.g)$/.test(token.text) &&
    isNumber(before) &&
    isSmallNumber(after) &&
    earlier?.label === 'monoWC'
  ) {
    Object.assign(token, { kind: 'label', label: 'monoMG', doubt: DOUBT.repaired });
  } else if (token.kind !== 'term') return;
  else if (token.text === 'wb' && earlier?.text === 'wr') Object.assign(token, { kind: 'label', label: 'wbShiftB' });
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
    if (after) classify(token, [tokens.at(-1), tokens.at(-2)], after);
    if (token.kind === 'mark') after.gap = token.gap.slice(-40) + token.means.mark.trim() + after.gap.replace(/^ /, '');
    else tokens.push(token);
  });
  return tokens;
}
