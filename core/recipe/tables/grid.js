// The records in rows of cells: a row for each recipe under a header, or a column for each beside a column of labels.
import { DOUBT } from '../text/doubts.js';
import { fieldsOfLabel } from '../text/labels.js';
import { getLexicon, headingOf, keyOf } from '../text/vocabulary/index.js';
import { isUnstated, readCell } from './cells.js';
import { settingsIn } from './entries.js';
import { meaningOfKey, meaningOfPath } from './keys.js';

const LONGEST_HEADER = 60;
const SEARCHED_ROWS = 200;
const MOST_COLUMNS_SEARCHED = 40;
// The "+1" of "Highlight +1" and the "400" of "DR400", but not the range of "Highlight (-2 to +4)"
const HOLDS_NUMBER = /^[^([]*\d/;
// "Monochrome (+Y" and "Grain: Weak", which a comma has cut out of a typed line
const PIECE_OF_LINE = /\([^)]*$|^[^(]*\)|: \S/;
// A spreadsheet's last row
const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|summe|average|mean):?$/i;
// "Setting", "Value"
const COLUMN_CAPTION = /^(?:settings?|values?|parameters?|options?|field|key)$/i;

const isFilled = (cell) => Boolean(cell);
const countFilled = (row) => row.filter(isFilled).length;

function headerMeaning(cell) {
  if (!cell || cell.length > LONGEST_HEADER || HOLDS_NUMBER.test(cell) || PIECE_OF_LINE.test(cell)) return undefined;
  if (getLexicon().terms.get(keyOf(cell))?.means.sim) return undefined;
  const meaning = meaningOfKey(cell);
  return meaning.label && meaning.isExact && meaning.label !== 'shared' ? meaning : undefined;
}

const isSettingHeader = (cell) => Boolean(headerMeaning(cell)?.isSetting);
const labelsIn = (cells) => new Set(cells.filter(isSettingHeader).map((cell) => meaningOfKey(cell).label));

function isHeader(row) {
  const known = row.filter(headerMeaning).length;
  if (known < 2) return false;
  const numbers = row.filter((cell) => /^[+-]?\d/.test(cell)).length;
  return labelsIn(row).size >= 4 ? numbers < known / 2 : numbers === 0 && known >= countFilled(row) / 2;
}

/** A merged cell, such as "White balance" over "Mode, R, B", is saved as one cell and some empty ones. */
function joinHeaders(upper, lower) {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    group = upper[column] || group;
    if (!lower[column]) return [upper[column] ?? ''];
    return meaningOfKey(group).isSetting || /Advice$/.test(meaningOfKey(group).label)
      ? [group, lower[column]]
      : [lower[column]];
  });
}

const isSubheader = (row, upper) =>
  row !== undefined &&
  row.some((cell, column) => !upper[column] && isSettingHeader(cell)) &&
  row.every((cell) => !cell || (!HOLDS_NUMBER.test(cell) && meaningOfKey(cell).isExact));

/** The keys of each column. Names may stand in a first column that has no header, or one such as "Film". */
function pathsOf(header, under) {
  const paths = isSubheader(under, header) ? joinHeaders(header, under) : header.map((cell) => [cell]);
  return { paths, height: isSubheader(under, header) ? 2 : 1 };
}

/** In a table with no column of names, the first cell that is words and no setting. */
function titleOf(cells) {
  const isWords = ({ path, value }) => {
    const { label, isSetting } = meaningOfPath(path);
    if (!/\p{L}/u.test(value) || label === 'ignored') return false;
    return isSetting
      ? label === 'baseSim' && !readCell(label, '', value)?.values.baseSim
      : label !== 'sourceUrl' && label !== 'maker';
  };
  return cells.slice(0, 2).find(isWords)?.value;
}

/** Whether most of a row's settings can be read. Under a line that only looks like a header, they cannot. */
function fitsHeader(cells) {
  const stated = cells.filter(({ path, value }) => meaningOfPath(path).isSetting && !isUnstated(value));
  const isRead = ({ path, value }) => {
    const { label } = meaningOfPath(path);
    return (
      !value.includes(': ') &&
      fieldsOfLabel(label).some((id) => readCell(label, path.at(-1), value)?.values[id] !== undefined)
    );
  };
  return (
    stated.filter(isRead).length >= stated.length / 2 && (stated.length > 0 || settingsIn(cells).fields.length > 2)
  );
}

function recordsByRow(rows, { countsCells }) {
  const records = [];
  const outside = [];
  let paths;
  let labels;
  let heading;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    if (isHeader(row) && (!paths || labelsIn(row).size >= Math.min(3, labels.size || 3))) {
      const own = labelsIn(row);
      // A row of labels, a row of values, then other labels: tiles of one recipe.
      if (labels?.size > 0 && records.length <= 1 && ![...own].some((label) => labels.has(label)) && records.length > 0)
        return undefined;
      const header = pathsOf(row, rows[at + 1]);
      [paths, labels] = [header.paths, own];
      at += header.height - 1;
    } else if (!paths || countFilled(row) < 2) {
      if (row.length === 1 || !paths) outside.push(row.filter(isFilled).join(', '));
      if (!paths) heading = row.find(isFilled) ?? heading;
    } else if (!SUMMARY.test(row.find(isFilled))) {
      const cells = row.map((value, column) => ({ path: paths[column] ?? [''], value }));
      const hasSlid = row.slice(paths.length).some(isFilled) || (countsCells && row.length !== paths.length);
      records.push({ cells, title: titleOf(cells), doubt: hasSlid ? DOUBT.column : undefined });
    }
  }
  if (records.length === 1) records[0].title ??= heading;
  return records.slice(0, SEARCHED_ROWS).some(({ cells }) => fitsHeader(cells)) ? { records, outside } : undefined;
}

/** Whether a column holds values, and not remarks on them or their ranges. */
function holdsRecipe(cells) {
  const stated = cells.filter(({ path, value }) => meaningOfPath(path).isSetting && !isUnstated(value));
  const isClean = ({ path, value }) => {
    const reading = readCell(meaningOfPath(path).label, path.at(-1), value);
    return reading && Object.keys(reading.values).length > 0 && reading.uncertain.length === 0;
  };
  return stated.length > 0 && stated.filter(isClean).length >= stated.length / 2;
}

/** Rows in runs that name each label once. A row with no label, above the first, holds the columns' titles. */
function blocksOf(rows, labelColumn) {
  const blocks = [];
  const outside = [];
  let block;
  let group = '';
  for (const row of rows) {
    group = row[labelColumn - 1] || group;
    const [key, values] = [row[labelColumn] ?? '', row.slice(labelColumn + 1)];
    if (!values.some(isFilled)) {
      if (row.length === 1) outside.push(row[0]);
      continue;
    }
    const isTitles =
      !headerMeaning(key) &&
      (!block || !key || COLUMN_CAPTION.test(key)) &&
      !values.some((cell) => /^[+-]?\d$/.test(cell));
    const isRepeat = block?.keys.has(group + key) && (isSettingHeader(key) || headerMeaning(key)?.label === 'name');
    if (!block || isRepeat || (isTitles && block.rows.length > 1))
      blocks.push((block = { titles: [], rows: [], keys: new Set() }));
    if (isTitles && block.rows.length === 0) block.titles = values;
    else {
      block.keys.add(group + key);
      block.rows.push({ path: isSettingHeader(group) ? [group, key] : [key], values });
    }
  }
  return { blocks, outside };
}

function recordsByColumn(rows, labelColumn, { countsCells }) {
  const { blocks, outside } = blocksOf(rows, labelColumn);
  const records = blocks.flatMap(({ titles, rows: own }) => {
    const width = own.reduce((most, { values }) => Math.max(most, values.length), 0);
    const widths = own.map(({ values }) => values.length);
    const usual = titles.length || [...widths].sort((a, b) => a - b)[widths.length >> 1];
    const hasSlid = (values) => values.slice(usual).some(isFilled) || (countsCells && values.length !== usual);
    return Array.from({ length: width }, (_, column) => ({
      cells: own.map(({ path, values }) => ({
        path,
        value: usual === 1 && column === 0 ? values.filter(isFilled).join(', ') : (values[column] ?? ''),
        doubt: usual > 1 && hasSlid(values) ? DOUBT.column : undefined,
      })),
      title: COLUMN_CAPTION.test(titles[column]) ? undefined : titles[column],
    })).filter(
      ({ cells, title = '' }, column) =>
        column < usual &&
        headingOf(title) !== 'notes' &&
        !/^(range|default|min|max)/i.test(title) &&
        holdsRecipe(cells),
    );
  });
  if (records.length === 1) records[0].title ??= outside.find(isFilled);
  return { records, outside, isOneColumn: records.length <= blocks.length };
}

/** A header with nothing under it, as a template or an empty export has. */
export function isEmptyTable(rows) {
  const filled = rows.filter((row) => row.some(isFilled));
  return filled.length === 1 && isHeader(filled[0]) && labelsIn(filled[0]).size >= 3;
}

/** The columns that are mostly labels. */
function findLabelColumns(rows) {
  const wide = rows.filter((row) => countFilled(row) >= 2);
  const width = Math.min(
    MOST_COLUMNS_SEARCHED,
    wide.reduce((most, row) => Math.max(most, row.length), 0),
  );
  return Array.from({ length: width }, (_, column) => {
    const cells = wide.map((row) => row[column]).filter(isFilled);
    const labels = labelsIn(cells);
    const isMostlyLabels = labels.size >= 2 && cells.filter(headerMeaning).length >= cells.length / 2;
    return { column, labels, isMostlyLabels };
  }).filter(({ isMostlyLabels }) => isMostlyLabels);
}

/** "Label, value, label, value": lists that stand side by side, each with its own labels, put one under the other. */
function stackLists(rows, labelColumns) {
  const [first, second] = labelColumns;
  const areRecipes = [...second.labels].some((label) => first.labels.has(label));
  if (!areRecipes || labelColumns.some(({ column }, at) => labelColumns[at + 1]?.column === column + 1))
    return undefined;
  return labelColumns.flatMap(({ column }, at) =>
    rows.map((row, index) => {
      const cells = row.slice(column, labelColumns[at + 1]?.column);
      return index === 0 && cells[0] && !cells[1] ? ['', cells[0]] : cells;
    }),
  );
}

/**
 * `{ records, outside }`, or undefined when the rows are no table of recipes. `outside` holds the lines around the table.
 * With `countsCells`, an empty cell leaves no trace, so a short row has slid.
 */
export function recordsInGrid(rows, options = {}) {
  const searched = rows.slice(0, SEARCHED_ROWS);
  const labelColumns = findLabelColumns(searched);
  const headerSize = Math.max(-1, ...searched.filter(isHeader).map((row) => labelsIn(row).size));
  if (labelColumns.length === 0 || headerSize >= labelColumns[0].labels.size)
    return headerSize < 0 ? undefined : recordsByRow(rows, options);
  if (labelColumns.length === 1) return recordsByColumn(rows, labelColumns[0].column, options);
  const stacked = stackLists(rows, labelColumns);
  // Of two columns of labels that touch, the first names groups.
  if (!stacked)
    return labelColumns[1].column === labelColumns[0].column + 1 && headerSize < 2
      ? recordsByColumn(rows, labelColumns[1].column, options)
      : undefined;
  return { ...recordsByColumn(stacked, 0, {}), isOneColumn: false };
}
