// A spreadsheet runs a cell that starts like "=1+1", "+1", "-1" or "@A1", unless an apostrophe leads it. One that expects
// semicolons also starts a cell after each of those, and after each line break. Where apostrophes already lead such a place
// it gets one more, so that taking one off always gives the text back.
const FORMULA = /(^|[;\n])(?=['"]*[ \t]{0,20}[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA = new RegExp(FORMULA.source.replace('(?=', "'(?="), 'g');

export const escapeFormulas = (text) => text.replace(FORMULA, "$1'");
export const unescapeFormulas = (text) => (text.includes("'") ? text.replace(ESCAPED_FORMULA, '$1') : text);
