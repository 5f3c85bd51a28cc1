import { WHOLE_OF } from './labels.js';
import { isUnknown } from './tokens.js';

const adjoins = (token, next) => token.cell === next.cell && !/[\t|]| {2}/.test(next.gap);
const followsWord = (token) => isUnknown(token.before) && adjoins(token.before, token);

/** "R+2" and "H-1" are pairs, but still the answer to "WB Shift" or "Tone Curve" in a column of labels. */
const isHalf = ({ label, text }) => WHOLE_OF[label] && (WHOLE_OF[label] !== 'tones' || text.length <= 2);

function isFreeLabel(token) {
  const { label, text, clause, before, after } = token;
  const isJunk = (other) => other?.clause === clause && (other.kind === 'word' || other.kind === 'noise');
  if (label === 'name' || label === 'maker' || (isUnknown(after) && adjoins(token, after))) return false;
  if (/^[a-z]$/.test(text) && (isJunk(before) || isJunk(after))) return false;
  return clause.unknown === 0 || after.gap.includes(':');
}

function isFreeValue(token) {
  const { means, signed, clause, cell, before } = token;
  if (followsWord(token) || (clause.unknown > 0 && means.number !== undefined)) return false;
  // Counts of likes stand alone too. In a picture, such a number may be a half that lost its point.
  const isCount = !signed && means.number >= 10 && means.number < 100 && cell !== before?.cell && !cell.frame;
  // What is left of a row that has its pair is a remark on it.
  const isRemark = before?.pair && before.cell === cell && !WHOLE_OF[before.pair.label.label];
  return !isCount && !isRemark;
}

/** What a token is once rows are paired: a free 'label' or 'value', a 'wall' that no run crosses, or nothing. */
export function roleOf(token) {
  const { kind, pair, aside } = token;
  if (aside) return undefined;
  if (pair && !isHalf(pair.label)) return 'wall';
  if (pair) return kind === 'value' ? 'value' : undefined;
  if (kind === 'label') return isFreeLabel(token) ? 'label' : undefined;
  return kind === 'value' && isFreeValue(token) ? 'value' : undefined;
}
