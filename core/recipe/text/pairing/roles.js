import { WHOLE_OF } from '../labels.js';
import { GUTTER, ONE_LETTER } from '../patterns.js';
import { isUnknown } from '../tokens/index.js';

// "3/8"
const PAGE_COUNTER = /^\s*\d\d?\/\d\d?\s*$/;

const adjoins = (token, next) => token.cell === next.cell && !GUTTER.test(next.gap);
const followsWord = (token) => isUnknown(token.before) && adjoins(token.before, token);

/** "R+2" and "H-1" are pairs, but still the answer to "WB Shift" or "Tone Curve" in a column of labels. */
const isHalf = ({ label, text }) => WHOLE_OF[label] && (WHOLE_OF[label] !== 'tones' || text.length <= 2);

function isFreeLabel(token) {
  const { label, text, clause, before, after } = token;
  const isJunk = (other) => other?.clause === clause && (other.kind === 'word' || other.kind === 'noise');
  if (label === 'name' || label === 'maker' || (isUnknown(after) && adjoins(token, after))) return false;
  if (ONE_LETTER.test(text) && (isJunk(before) || isJunk(after))) return false;
  return clause.unknown === 0 || after.gap.includes(':');
}

/** Likes and page numbers such as "3/8" stand alone too. */
function isCounter({ means, signed, cell, before }) {
  // In a picture, a number of two digits may be a half that lost its point.
  if (signed || cell.frame || means.number === undefined) return false;
  if (cell.text.length < 12 && PAGE_COUNTER.test(cell.text))
    return ![before, before?.before].some((token) => token?.label === 'exposureAdvice' || token?.shared);
  const isRangeIsoOrKelvin = means.number % (means.number < 2000 ? 100 : 10) === 0;
  return cell !== before?.cell && means.number >= 10 && !isRangeIsoOrKelvin;
}

function isFreeValue(token) {
  const { means, clause, cell, before } = token;
  if (followsWord(token) || (clause.unknown > 0 && means.number !== undefined)) return false;
  // What is left of a row that has its pair is a remark on it.
  const isRemark = before?.pair && before.cell === cell && !WHOLE_OF[before.pair.label.label];
  return !isRemark && !isCounter(token);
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
