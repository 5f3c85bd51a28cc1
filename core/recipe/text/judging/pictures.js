// What only recognised text needs.
import { FIELD } from '../../fields.js';
import { DOUBT } from '../doubts.js';

// "15" for 1.5
const HALF_WITH_NO_POINT = /^[0-3]5$/;
// "42" for +2
const PLUS_READ_AS_FOUR = /^4\d$/;
// "(3", "3]"
const DIGIT_WITH_STROKE = /^[|([{\]]\d$|^\d[|)\]}[]$/;

/** A picture loses a decimal point ("15") or turns a plus into a digit ("42"). */
export function mendNumber(reading) {
  const { field, value, token } = reading;
  const isHalf = FIELD[field].step === 0.5 && HALF_WITH_NO_POINT.test(token.text);
  if (isHalf && (token.cell.recognised || token.text === '05')) return { ...reading, value: value / 10, mended: true };
  const isPlus = token.cell.recognised && FIELD[field].max <= 9 && !token.signed && PLUS_READ_AS_FOUR.test(token.text);
  return isPlus ? { ...reading, value: value - 40, mended: true } : reading;
}

export function doubtOfPicture({ field, value, token }) {
  const { recognised, signsChecked, doubtful } = token.cell;
  if (!recognised || typeof value !== 'number') return undefined;
  const mayLackSign = FIELD[field].min < 0 && value > 0 && !token.signed && !token.means.level;
  if (mayLackSign && !signsChecked) return DOUBT.unsigned;
  // An icon is often read as a digit with a stroke beside it.
  return doubtful || DIGIT_WITH_STROKE.test(token.cell.text) ? DOUBT.blurred : undefined;
}
