// A column for each recipe, beside a column of labels.
import { DOUBT } from '../../text/doubts.js';
import { headingOf } from '../../text/vocabulary/index.js';
import { isUnstated, readCell } from '../cells.js';
import { meaningOfPath } from '../keys.js';
import { countFilled, headerMeaning, isFilled, isSettingHeader, labelsIn } from './headers.js';

const MOST_COLUMNS_SEARCHED = 40;
// "-1", "2"
const SMALL_NUMBER = /^[+-]?\d$/;
// "Range", "Default": columns that describe a setting
const DESCRIBES_SETTING = /^(?:range|default|min|max)/i;
// "Setting", "Value"
const COLUMN_CAPTION = /^(?:settings?|values?|parameters?|options?|field|key)$/i;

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
      !values.some((cell) => SMALL_NUMBER.test(cell));
    const path = isSettingHeader(group) ? [group, key] : [key];
    const isRepeat = block?.keys.has(path.join()) && (isSettingHeader(key) || headerMeaning(key)?.label === 'name');
    if (!block || isRepeat || (isTitles && block.rows.length > 1))
      blocks.push((block = { titles: [], rows: [], keys: new Set() }));
    if (isTitles && block.rows.length === 0) block.titles = values;
    else {
      block.keys.add(path.join());
      block.rows.push({ path, values });
      // A row for each setting, beside its recipe's name
      if (block.rows.length === 1) block.group = group;
      else if (group !== block.group) block.group = undefined;
    }
  }
  return { blocks, outside };
}

function recordsByColumn(rows, labelColumn, { countsCells }) {
  const { blocks, outside } = blocksOf(rows, labelColumn);
  const records = blocks.flatMap(({ titles, group, rows: own }) => {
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
      title: (COLUMN_CAPTION.test(titles[column]) ? undefined : titles[column]) || group || undefined,
    })).filter(
      ({ cells, title = '' }, column) =>
        column < usual && headingOf(title) !== 'notes' && !DESCRIBES_SETTING.test(title) && holdsRecipe(cells),
    );
  });
  if (records.length === 1) records[0].title ??= outside.find(isFilled);
  return { records, outside, isOneColumn: records.length <= blocks.length };
}

/** The columns that are mostly labels. */
export function findLabelColumns(rows) {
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

export function recordsBesideLabels(rows, labelColumns, options) {
  const [first, second] = labelColumns;
  if (!second) return first && recordsByColumn(rows, first.column, options);
  const stacked = stackLists(rows, labelColumns);
  if (stacked) return { ...recordsByColumn(stacked, 0, {}), isOneColumn: false };
  // Of two columns of labels that touch, the first names groups.
  return second.column === first.column + 1 && !options.hasHeader
    ? recordsByColumn(rows, second.column, options)
    : undefined;
}
