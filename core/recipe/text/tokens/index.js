import { AXES, FREE_LABELS, PLAIN_CHROMES, WHOLE_OF } from '../labels.js';
import { INITIALS } from '../patterns.js';
import { joinCompounds } from './compounds.js';
import { applySigns } from './signs.js';
import { findTerms } from './terms.js';
import { findWords } from './words.js';

const MOST_SHARED_LABELS = 6;
const SLIDERS = ['highlight', 'shadow', 'color', 'sharpness', 'highIsoNR', 'clarity'];
// "EDIT: shadows should be +1"
const CORRECTION = /^\W{0,4}(?:edit|update|correction)\b/i;
// Punctuation, an emoji or a wide space: ", ", " ➡️ "
const CLAUSE_BREAK = /[\t,;|•·:()[\]/!\ud800-\udfff\u2190-\u2bff]|\. | - | {2}/;
// The "), " of "(sometimes +1), Color"
const CLOSES_BRACKET = /^[^\n]*[)\]]/;
// The " (" of "+3 (sometimes"
const OPENS_BRACKET = /[([][^)\]\n]{0,8}$/;
// The " | " of "Grain | Grain size"
const CELL_END_OR_BAR = /[\n\t|]/;
// The " (" of "Tone Curve (Highlight, Shadow)"
const OPENS_LINE_OR_BRACKET = /[\n(]/;
// The " & " of "Highlight & Shadow"
const JOINS_LABELS = /^ *[&/+] *$/;

/** A word outside the vocabulary. One or two stray Latin letters are more often an icon, misread. */
export const isUnknown = (token) => token?.kind === 'word' && !token.aside && !INITIALS.test(token.text);

/** Numbers the remarks in brackets, so that "+3 (sometimes +1)" keeps its +3. Brackets with only terms are no remark. */
function markAsides(tokens) {
  let opened = -1;
  tokens.forEach((token, index) => {
    if (opened >= 0 && CLOSES_BRACKET.test(token.gap)) {
      const inside = tokens.slice(opened, index);
      if (inside.some(({ kind }) => kind === 'word' || kind === 'sensor'))
        inside.forEach((each) => (each.aside = index));
      opened = -1;
    }
    if (token.gap.includes('\n')) opened = -1;
    if (OPENS_BRACKET.test(token.gap.slice(-9))) opened = index;
  });
  return tokens;
}

function isRestated(label, next) {
  if (CELL_END_OR_BAR.test(next.gap) || label.shared) return false;
  return (
    next.label === label.label || (label.label === 'grain' && next.label === 'grainSize' && next.gap.includes(':'))
  );
}

function isShared(before, label, next, afterNext) {
  if (FREE_LABELS.has(label.label) || FREE_LABELS.has(next.label) || label.shared?.length >= MOST_SHARED_LABELS)
    return false;
  if (AXES[next.label] && ['wbMode', 'wbShift', 'mono'].includes(label.label)) return false;
  const hasColon = afterNext.gap.includes(':');
  // "Highlight, Shadow: -1, +2" and "highlights, shadows and color at +1".
  const opensList =
    next.gap === ', ' &&
    OPENS_LINE_OR_BRACKET.test(label.gap) &&
    [label, next].every((each) => SLIDERS.includes(each.label));
  if (opensList) return afterNext.cell === next.cell && (hasColon || afterNext.gap === ' &');
  // In "Strong Grain / Color +2" each label has a value of its own.
  const followsValue = before?.kind === 'value' && label.gap === ' ' && afterNext.cell.row === next.cell.row;
  return JOINS_LABELS.test(next.gap) && (hasColon || !followsValue || next.gap === '/');
}

/** "Blue Color Chrome", unless the Blue ends a white balance shift that wrapped. */
function isBlueEffect([earlier, before, label], next) {
  const endsShift = before?.means.number !== undefined && ['wbMode', 'wbShift', 'wbShiftR'].includes(earlier?.label);
  const opensRow = label.label === 'wbShiftB' && label.gap.includes('\n');
  return opensRow && !endsShift && next.gap === ' ' && PLAIN_CHROMES.includes(next.label);
}

/** One token for a label that is said twice ("Noise Reduction (NR)"), and for labels that share their values. */
function joinLabels(tokens) {
  const joined = [];
  tokens.forEach((token, index) => {
    const label = joined.at(-1);
    if (!token.label || !label?.label) joined.push(token);
    else if (isRestated(label, token)) Object.assign(label, { end: token.end, label: token.label });
    else if (isBlueEffect([joined.at(-3), joined.at(-2), label], token))
      Object.assign(label, { end: token.end, label: 'colorChromeBlue' });
    else if (isShared(joined.at(-2), label, token, tokens[index + 1])) {
      Object.assign(label, { end: token.end, shared: [...(label.shared ?? [label.label]), token.label] });
    } else joined.push(token);
  });
  return joined;
}

/** Drops the "WB Shift" of "WB Shift: +2 R, -4 B", so that it does not compete for its halves' numbers. */
function dropHeadings(tokens) {
  return tokens.filter((token, index) => {
    if (!token.label) return true;
    const isAfterHalves =
      token.gap === ' ' && AXES[tokens[index - 2]?.label] === token.label && tokens[index - 1].kind === 'value';
    const next = tokens[index + 1];
    if (isAfterHalves && !next.gap.includes(':')) return false;
    const half = next.kind === 'value' && tokens[index + 2].gap.length <= 1 ? tokens[index + 2] : next;
    const isWhole = WHOLE_OF[half.label] === token.label || (half === next && token.shared?.includes(half.label));
    if (!isWhole || half.cell.row !== token.cell.row) return true;
    next.gap = token.gap;
    return false;
  });
}

/** Links neighbours, and counts the unknown words of each clause and row: they tell a sentence from a list. */
function link(tokens) {
  let row;
  let clause;
  tokens.forEach((token, index) => {
    token.before = tokens[index - 1];
    token.after = tokens[index + 1];
    if (token.cell.row !== token.before?.cell.row)
      row = { unknown: 0, hasSensor: false, corrects: CORRECTION.test(token.cell.text) };
    if (clause?.row !== row || CLAUSE_BREAK.test(token.gap)) clause = { unknown: 0, row };
    token.clause = clause;
    row.hasSensor ||= token.kind === 'sensor';
    if (!isUnknown(token)) return;
    clause.unknown++;
    row.unknown++;
  });
  return tokens;
}

const STAGES = [findTerms, applySigns, joinCompounds, joinLabels, dropHeadings, markAsides, link];

/**
 * The page as tokens of the kinds `label`, `value`, `word` (unknown), `sensor`, `noise` and a final `end`.
 * Each knows its place (`start`, `end`, `cell`, `clause`), the punctuation before it (`gap`) and its neighbours.
 */
export const findTokens = (page) => STAGES.reduce((tokens, stage) => stage(tokens), findWords(page));
