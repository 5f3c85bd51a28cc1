// Tables in text: CSV, TSV, Markdown, HTML, and columns that are lined up with spaces.
import Papa from 'papaparse';
import { RecipeInputError } from '../../errors.js';
import { isEmptyTable, recordsInGrid } from '../grid/index.js';
import { unescapeFormulas } from './formulas.js';
import { rowsOfHtml } from './xml.js';

const SAMPLE_LENGTH = 20000;
const SAMPLE_LINES = 40;
// Excel's "sep=;"
const SEPARATOR_LINE = /^"?sep=.+\n/i;
// "|---|:--:|", "+----+----+"
const RULE = /^[\s|:+=─┼├┤┌┐└┘┬┴-]*[-=─]{2}[\s|:+=─┼├┤┌┐└┘┬┴-]*$/;
// The "|" between cells, but not the "\|" inside one
const BAR = /(?<!\\)[|│]/;
// The outer bars of "| Astia | +1 |"
const BARS_AT_ENDS = /^\s*[|│]|(?<!\\)[|│]\s*$/g;
// "**Velvia**", "`+2`"
const EMPHASIS = /^(\*\*|__|\*|`)(.+)\1$/;
// What parts "Classic Chrome   +1"
const WIDE_SPACE = / {2,}/;
// "<br>"
const LINE_BREAK_TAG = /<br ?\/?>/gi;

function splitWith(delimiter) {
  return (text) => {
    // A typed table has a space after each comma, which would hide a quotation mark from the parser.
    const isSpaced = text.split('\n', 1)[0].split(`${delimiter} `).length > 2 && !text.includes('""');
    const { data, errors } = Papa.parse(isSpaced ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text, {
      delimiter,
      newline: '\n',
    });
    const rows = data.map((row) => row.map((cell) => unescapeFormulas(cell.trim())));
    return { rows, brokenRow: errors.find(({ type }) => type === 'Quotes')?.row };
  };
}

const readMarkdownCell = (cell) =>
  cell.trim().replace(EMPHASIS, '$2').replaceAll('\\|', '|').replace(LINE_BREAK_TAG, '\n');
const linesOf = (text) => text.split('\n').filter((line) => line.length > 2000 || !RULE.test(line));
const splitAtBars = (text) => ({
  rows: linesOf(text).map((line) => line.replace(BARS_AT_ENDS, '').split(BAR).map(readMarkdownCell)),
});
const splitAtSpaces = (text) => ({
  rows: linesOf(text).map((line) =>
    line
      .trimEnd()
      .split(WIDE_SPACE)
      .map((cell) => cell.trim()),
  ),
});

/** People type tabs, bars and spaces between a label and its value too. One such list is left to the parser of running text. */
const DIALECTS = [
  { mark: '</t', split: (text) => ({ rows: rowsOfHtml(text) }), isTyped: true },
  { mark: '\t', split: splitWith('\t'), isTyped: true },
  { mark: ';', split: splitWith(';') },
  { mark: ',', split: splitWith(',') },
  { mark: '|', split: splitAtBars, isTyped: true },
  { mark: '│', split: splitAtBars, isTyped: true },
  { mark: '  ', split: splitAtSpaces, isTyped: true, countsCells: true },
];

function tableIn(text, { split, isTyped, countsCells }) {
  const { rows, brokenRow } = split(text);
  if (isEmptyTable(rows)) return { records: [], outside: [] };
  const table = recordsInGrid(rows, { countsCells });
  return table?.records.length > 0 && !(isTyped && table.isOneColumn) ? { ...table, brokenRow } : undefined;
}

/** Enough of a text to tell its dialect. With a column for each recipe, a few lines are long. */
const sampleOf = (text) => text.slice(0, Math.max(SAMPLE_LENGTH, text.split('\n', SAMPLE_LINES).join('\n').length));

const sizeOf = (table) => table?.records.reduce((sum, { cells }) => sum + cells.length, 0) ?? -1;

/** `{ records, outside }` for a text that is a table of recipes, or holds one; else undefined. */
export function readDelimited(input) {
  const text = input.replace(SEPARATOR_LINE, '');
  const sample = sampleOf(text);
  const trials = DIALECTS.filter(({ mark }) => sample.includes(mark)).map((dialect) => ({
    dialect,
    table: tableIn(sample, dialect),
  }));
  const best = trials.reduce((a, b) => (sizeOf(b.table) > sizeOf(a.table) ? b : a), {});
  const table = best.table && (sample === text ? best.table : tableIn(text, best.dialect));
  if (table?.brokenRow !== undefined) {
    throw new RecipeInputError(
      `Row ${table.brokenRow + 1} of this table has a quotation mark that is not closed, so its cells cannot be told apart.`,
    );
  }
  return table;
}
