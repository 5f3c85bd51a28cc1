// A row for each recipe, under a header.
import { settingsOf } from '../../reading.js';
import { DOUBT } from '../../text/doubts.js';
import { fieldsOfLabel } from '../../text/labels.js';
import { LETTER } from '../../text/patterns.js';
import { isUnstated, readCell } from '../cells.js';
import { settingsIn } from '../entries.js';
import { meaningOfPath } from '../keys.js';
import { SEARCHED_ROWS, countFilled, inheritedSimulation, isFilled, isHeader, labelsIn, pathsOf } from './headers.js';

// A spreadsheet's last row
const SUMMARY = /^(?:(?:grand |sub)?totals?|sum|summe|average|mean):?$/i;

// "12"
const WHOLE_NUMBER = /^\d+$/;

const isNoRowNumber = ({ path, value }, column) => column > 0 || path[0] !== '' || !WHOLE_NUMBER.test(value);

/** In a table with no column of names, the first cell that is words and no setting. */
function titleOf(cells) {
  const isWords = ({ path, value }) => {
    const { label, isSetting } = meaningOfPath(path);
    if (!LETTER.test(value) || label === 'ignored') return false;
    return isSetting
      ? label === 'baseSim' && !readCell(label, '', value)?.values.baseSim
      : label !== 'sourceUrl' && label !== 'maker';
  };
  return cells.slice(0, 2).find(isWords)?.value;
}

/** Whether most of a row's settings can be read. Under a line that only looks like a header, they cannot. */
function fitsHeader(cells) {
  const stated = cells.filter(
    ({ path, value, isInherited }) => !isInherited && meaningOfPath(path).isSetting && !isUnstated(value),
  );
  const isRead = ({ path, value }) => {
    const { label } = meaningOfPath(path);
    const read = settingsOf(readCell(label, path.at(-1), value));
    return !value.includes(': ') && read.some((id) => label === 'shared' || fieldsOfLabel(label).includes(id));
  };
  return (
    stated.filter(isRead).length >= stated.length / 2 && (stated.length > 0 || settingsIn(cells).fields.length > 2)
  );
}

/** A template's first row, with a range or a list of choices under each header. */
function isHints({ cells }) {
  const { fields, sure } = settingsIn(cells);
  return fields.length >= 3 && sure.length < fields.length / 3;
}

export function recordsByRow(rows, { countsCells }) {
  const records = [];
  const outside = [];
  let paths;
  let labels;
  let heading;
  let inherited = [];
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    if (isHeader(row) && (!paths || labelsIn(row).size >= Math.min(3, labels.size || 3))) {
      const own = labelsIn(row);
      // A row of labels, a row of values, then other labels: tiles of one recipe.
      if (labels?.size > 0 && records.length === 1 && ![...own].some((label) => labels.has(label))) return undefined;
      const header = pathsOf(row, rows[at + 1]);
      [paths, labels] = [header.paths, own];
      at += header.height - 1;
    } else if (!paths || countFilled(row) < 2) {
      if (row.length === 1 || !paths) outside.push(row.filter(isFilled).join(', '));
      if (!paths) heading = row.find(isFilled) ?? heading;
      if (countFilled(row) === 1) inherited = inheritedSimulation(row.find(isFilled));
    } else if (!SUMMARY.test(row.find(isFilled))) {
      const cells = row.map((value, column) => ({ path: paths[column] ?? [''], value })).filter(isNoRowNumber);
      const hasSlid = row.slice(paths.length).some(isFilled) || (countsCells && row.length !== paths.length);
      records.push({
        cells: [...cells, ...inherited],
        title: titleOf(cells),
        doubt: hasSlid ? DOUBT.column : undefined,
      });
    }
  }
  if (records.length > 1 && isHints(records[0])) records.shift();
  if (records.length === 1) records[0].title ??= heading;
  return records.slice(0, SEARCHED_ROWS).some(({ cells }) => fitsHeader(cells)) ? { records, outside } : undefined;
}
