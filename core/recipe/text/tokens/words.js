import { DOUBT } from '../doubts.js';
import { CELL_END } from '../patterns.js';
import { getLexicon } from '../vocabulary/index.js';
import { cutIntoPieces, makeToken } from './pieces.js';
import { completeWord, nearWords, splitWord } from './spelling.js';

// The ". :" of "Hautes lum. : -1"
const ENDS_ABBREVIATION = /^\. ?[:=+\t-]/;
// The gaps of "Monoch rome", and of "Sharp-" above "ness"
const CUTS_WORD = /^( |-?\n)$/;
// The "+" of "chromeh+1"
const TOUCHES_NUMBER = /^[:+-]?$/;

const isKnown = ({ text }) => getLexicon().words.has(text) || getLexicon().terms.has(text);
const isTelling = ({ kind, text }) => kind === 'value' || (text.length > 1 && getLexicon().words.has(text));

function expand({ text }, before) {
  const previous = before?.kind === 'word' ? before.text : '';
  const { terms } = getLexicon();
  return terms.has(text) || terms.has(previous + text) ? undefined : completeWord(text, previous);
}

function splitToken(token, parts) {
  let { start } = token;
  return parts.map((text, index) => {
    const end = index === parts.length - 1 ? token.end : Math.min(token.end, start + text.length);
    const part = makeToken('word', text, start, end, index === 0 ? token.gap : '', token.cell);
    start = end;
    return part;
  });
}

/** Recognition and line ends cut words: "Monoch rome", "Sharp-" and "ness". */
function joinCutWords(tokens) {
  const joined = [];
  for (const token of tokens) {
    const last = joined.at(-1);
    const isCut = last?.kind === 'word' && token.kind === 'word' && CUTS_WORD.test(token.gap);
    const text = isCut && !(isKnown(last) && isKnown(token)) && last.text + token.text;
    if (text?.length > 4 && getLexicon().words.has(text)) Object.assign(last, { text, end: token.end });
    else joined.push(token);
  }
  return joined;
}

/** Most words of a sentence are near some term, so only one that stands beside a term, or alone, is corrected. */
function correct(token, before, after) {
  const isAlone = CELL_END.test(token.gap) && CELL_END.test(after.gap) && token.text.length > 4;
  const isBeside = [before, after].some((other) => other?.cell.row === token.cell.row && isTelling(other));
  if (!isAlone && !isBeside && !after.gap.startsWith(':')) return;
  const near = nearWords(token.text);
  const { beginnings } = getLexicon();
  const inPhrase = near.find(
    (word) => beginnings.has(before?.text + word) || (after.text && beginnings.has(word + after.text)),
  );
  if (near.length > 0) Object.assign(token, { text: inPhrase ?? near[0], doubt: DOUBT.repaired });
}

/** Numbers and words, with words that ran together parted and misspelt ones corrected. The last token marks the end. */
export function findWords(page) {
  const tokens = joinCutWords(cutIntoPieces(page));
  return tokens.flatMap((token, index) => {
    const whole =
      token.kind === 'word' && ENDS_ABBREVIATION.test(tokens[index + 1].gap) && expand(token, tokens[index - 1]);
    if (whole) return Object.assign(token, { text: whole });
    const shortest = tokens[index - 1]?.kind === 'word' && token.gap.endsWith('+') ? 2 : 3;
    // A long term with no space in it may be a value and the start of a label: "MonochromeColor Chrome".
    const isWhole = getLexicon().words.has(token.text) || (token.text.length < 12 && isKnown(token));
    if (token.kind !== 'word' || token.text.length < shortest || isWhole) return token;
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    const parts = splitWord(token.text, {
      previous: before?.text ?? '',
      following: after.text,
      afterNumber: before?.kind === 'value' && token.gap.length <= 1,
      beforeNumber: after.kind === 'value' && TOUCHES_NUMBER.test(after.gap),
    });
    if (parts) return splitToken(token, parts);
    if (!isKnown(token)) correct(token, before, after);
    return token;
  });
}
