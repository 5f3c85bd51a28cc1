// A sign may be given in a remark, and not at its number: "Highlight 1, Shadow 2 (both negative)".
import { FIELD } from '../../fields.js';
import { DOUBT } from '../doubts.js';

// "both negative", "all of these are minus", "negative values", but not "Classic Negative"
const MINUS_REMARK =
  /\b(?:both|all|each|these|values|numbers|beide|alle|ambos|tous)\b[\p{L} ]{0,20}\b(?:n[ée]gati|minus|below zero)|\b(?:negative|minus) (?:values|numbers|for both|on both)\b|\((?:negative|minus)\)/iu;
const FURTHEST_ROWS = 20;

const lacksSign = ({ field, value, source }) => FIELD[field].min < 0 && value > 0 && !source.signed;

/** Doubts the numbers with no sign on such a remark's line; or those around it, unless its own line has two. */
export function doubtSignRemarks(statements, lines) {
  const remarks = new Set(lines.filter(({ text }) => MINUS_REMARK.test(text)).map(({ row }) => row));
  if (remarks.size === 0) return statements;
  const unsigned = statements.filter(lacksSign);
  const numbersIn = new Map();
  for (const { source } of unsigned) numbersIn.set(source.cell.row, (numbersIn.get(source.cell.row) ?? 0) + 1);
  const isAboutOthers = (row) => remarks.has(row) && (numbersIn.get(row) ?? 0) < 2;
  for (const statement of unsigned) {
    const { row } = statement.source.cell;
    const around = Array.from({ length: 2 * FURTHEST_ROWS }, (_, step) => row - FURTHEST_ROWS + step);
    if (remarks.has(row) || around.some(isAboutOthers)) statement.doubt ??= DOUBT.mark;
  }
  return statements;
}
