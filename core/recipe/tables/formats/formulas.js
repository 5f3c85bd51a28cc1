// A spreadsheet runs a cell that starts like "=1+1", "+1", "-1" or "@A1", unless an apostrophe leads it. A cell that
// already has such apostrophes gets one more, so that taking one off always gives it back.
export const STARTS_FORMULA = /^'*\s*[=+\-@＝＋－＠]/;

export const unescapeFormula = (cell) => (cell.startsWith("'") && STARTS_FORMULA.test(cell) ? cell.slice(1) : cell);
