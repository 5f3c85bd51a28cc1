// The records in rows of cells.
import { findLabelColumns, recordsBesideLabels } from './byColumn.js';
import { recordsByRow } from './byRow.js';
import { SEARCHED_ROWS, headerMeaning, isFilled, isHeader, labelsIn } from './headers.js';

/** A header with nothing under it, as a template or an empty export has. */
export function isEmptyTable(rows) {
  const filled = rows.filter((row) => row.some(isFilled));
  return filled.length === 1 && isHeader(filled[0]) && labelsIn(filled[0]).size >= 3;
}

/**
 * `{ records, outside }`, or undefined when the rows are no table of recipes. `outside` holds the lines around the table.
 * With `countsCells`, an empty cell leaves no trace, so a short row has slid.
 */
export function recordsInGrid(rows, options = {}) {
  const searched = rows.slice(0, SEARCHED_ROWS);
  const labelColumns = findLabelColumns(searched);
  const headers = searched.filter(isHeader);
  const hasHeader = headers.some((row) => labelsIn(row).size >= 2);
  // A column that says "Color" or "BW" of each recipe looks like one of labels, but names fewer things than the header.
  const headerSize = Math.max(0, ...headers.map((row) => new Set(row.filter(headerMeaning)).size));
  const byRow = headerSize >= Math.max(1, labelColumns[0]?.labels.size ?? 0) ? recordsByRow(rows, options) : undefined;
  return byRow ?? recordsBesideLabels(rows, labelColumns, { ...options, hasHeader });
}
