import { joinCompounds } from './compounds.js';
import { FREE_LABELS, WHOLE_OF } from './labels.js';
import { applySigns } from './signs.js';
import { findTerms } from './terms.js';
import { findWords } from './words.js';

const MOST_SHARED_LABELS = 6;

/** Numbers the remarks in brackets, so that "+3 (sometimes +1)" keeps its +3. Brackets with only terms are no remark. */
function markAsides(tokens) {
  let opened = -1;
  tokens.forEach((token, index) => {
    if (opened >= 0 && /^[^\n]*[)\]]/.test(token.gap)) {
      const inside = tokens.slice(opened, index);
      if (inside.some(({ kind }) => kind === 'word' || kind === 'sensor'))
        inside.forEach((each) => (each.aside = index));
      opened = -1;
    }
    if (token.gap.includes('\n')) opened = -1;
    if (/[([][^)\]\n]{0,8}$/.test(token.gap.slice(-9))) opened = index;
  });
  return tokens;
}

function isRestated(label, next) {
  if (/[\n\t|]/.test(next.gap)) return false;
  return (
    next.label === label.label || (label.label === 'grain' && next.label === 'grainSize' && next.gap.includes(':'))
  );
}

function isShared(before, label, next, afterNext) {
  if (FREE_LABELS.has(label.label) || FREE_LABELS.has(next.label) || label.shared?.length >= MOST_SHARED_LABELS)
    return false;
  const hasColon = afterNext.gap.includes(':');
  // In "Strong Grain / Color +2" each label has a value of its own.
  const followsValue = before?.kind === 'value' && label.gap === ' ' && afterNext.cell.row === next.cell.row;
  return /^ *[&/+] *$/.test(next.gap) && (hasColon || !followsValue || next.gap === '/');
}

/** One token for a label that is said twice ("Noise Reduction (NR)"), and for labels that share their values. */
function joinLabels(tokens) {
  const joined = [];
  tokens.forEach((token, index) => {
    const label = joined.at(-1);
    if (!token.label || !label?.label) joined.push(token);
    else if (isRestated(label, token)) Object.assign(label, { end: token.end, label: token.label });
    else if (isShared(joined.at(-2), label, token, tokens[index + 1])) {
      Object.assign(label, { end: token.end, shared: [...(label.shared ?? [label.label]), token.label] });
    } else joined.push(token);
  });
  return joined;
}

/** Makes a heading of "WB Shift" in "WB Shift: +2 R, -4 B", so that it does not compete for its halves' numbers. */
function markHeadings(tokens) {
  tokens.forEach((token, index) => {
    const half = tokens[index + 1]?.label ? tokens[index + 1] : tokens[index + 2];
    if (!token.label || WHOLE_OF[half?.label] !== token.label || half.cell.row !== token.cell.row) return;
    if (half === tokens[index + 1] || half.gap.length <= 1) token.kind = 'heading';
  });
  return tokens.filter((token) => token.kind !== 'heading');
}

/**
 * The page as tokens of the kinds `label`, `value`, `word` (unknown), `sensor`, `noise` and a final `end`.
 * Each knows its place (`start`, `end`, `cell`), the punctuation before it (`gap`) and its neighbours.
 */
export function findTokens(page) {
  const stages = [findTerms, applySigns, joinCompounds, joinLabels, markHeadings, markAsides];
  const tokens = stages.reduce((result, stage) => stage(result), findWords(page));
  tokens.forEach((token, index) => {
    token.before = tokens[index - 1];
    token.after = tokens[index + 1];
  });
  return tokens;
}
