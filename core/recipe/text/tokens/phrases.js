import { AXES } from '../labels.js';
import { sharedWidth } from '../layout/frames.js';
import { getLexicon } from '../vocabulary/index.js';

// The gaps of "Pro Neg. Hi" and "D-Range", also with a line break
const INSIDE_A_TERM = /^[ ._'・·*(-]{0,3}\n{0,2} {0,8}$/;
// A line break or a wide space
const BREAK = /\n| {2}/;
// The gaps of "Warm/Cool" and "B&W"
const SLASH = /^ ?[/&] ?$/;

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

const isBeside = ({ cell: a }, { cell: b }) => a.frame && sharedWidth(a.frame, b.frame) <= 0;

/** The terms that start at a word, shortest first, as `{ last, means }`. */
function termsFrom(words, first, mayWrap = true) {
  const { terms, beginnings } = getLexicon();
  const found = [];
  let key = words[first].text;
  let slashed = false;
  let labelLength = 0;
  for (let last = first; beginnings.has(key); key += words[++last].text) {
    const term = terms.get(key);
    const fits = term && (!slashed || term.slashed) && fitsJoints(term, words, first, last);
    // "WB", a break, then "Shift" may be two labels of a table, and means the same when read apart.
    const isTwoLabels = fits && labelLength > 0 && terms.get(key.slice(labelLength))?.means.label === term.means.label;
    if (fits && !isTwoLabels) found.push({ last, means: term.means });
    const next = words[last + 1];
    if (next.kind !== 'word') break;
    if (SLASH.test(next.gap)) slashed = true;
    else if (!INSIDE_A_TERM.test(next.gap)) break;
    if (!BREAK.test(next.gap)) continue;
    // A line may break inside a term, but a value does not run on into a label: "Monochrome", then "Color: 0".
    const isValue = term && (!term.means.label || AXES[term.means.label]);
    if (!mayWrap || isBeside(words[last], next) || (isValue && startsLabel(words, last + 1))) break;
    if (term?.means.label) labelLength = key.length;
  }
  return found;
}

/** The longest term, unless its end begins a longer label: "Auto White" gives way in "Auto White Balance". */
function bestTerm(words, first, before) {
  const found = termsFrom(words, first);
  // After "Film Simulation:", "Monochrome Color" is a value and the next label.
  const isAsked = before?.means.label === 'baseSim' && before.cell === words[first].cell && words[first].gap.length < 3;
  if (isAsked && found[0]?.means.sim && found.at(-1).means.label && words[first].gap.includes(':')) return found[0];
  const longest = found.at(-1);
  const shorter = found.at(-2);
  const rival = shorter && termsFrom(words, shorter.last + 1).at(-1);
  return rival?.means.label && rival.last > longest.last ? shorter : longest;
}

/** Each run of words that the vocabulary knows becomes one token, of the kind `term`. */
export function mergeWords(words) {
  const tokens = [];
  for (let first = 0; first < words.length; first++) {
    const token = words[first];
    const term = token.kind === 'word' && bestTerm(words, first, tokens.at(-1));
    tokens.push(token);
    if (!term) continue;
    for (; first < term.last; first++) {
      token.text += words[first + 1].text;
      token.doubt ??= words[first + 1].doubt;
    }
    Object.assign(token, { kind: 'term', means: term.means, end: words[first].end });
    // A label that wraps belongs to the row of its value.
    if (term.means.label) token.cell = words[first].cell;
  }
  return tokens;
}
