// A table with one column of labels, and a column of values for each recipe.
import { frameAround, sharedWidth } from './frames.js';

const FEWEST_ROWS = 4;
const MOST_RECIPES = 7;

const hasLabel = ([first]) => first.content.isLabel;
const isFull = (row) => hasLabel(row) && row.slice(1).every(({ content }) => content.hasValue && !content.setting);
const saysNothing = (row) => row.every(({ content }) => !content.setting && !content.hasValue);

/** The frame of each column of values, when most labels have several. */
function findValueColumns(rows) {
  const labelled = rows.filter(hasLabel);
  for (let count = 2; count <= MOST_RECIPES; count++) {
    const full = labelled.filter((row) => row.length === count + 1 && isFull(row));
    if (full.length < Math.max(FEWEST_ROWS, labelled.length / 2)) continue;
    return full[0].slice(1).map((_, at) => frameAround(full.map((row) => row[at + 1].frame)));
  }
  return undefined;
}

/** The rows of each recipe in such a table, with the labels repeated. Other rows come back as one list. */
export function splitComparison(rows) {
  const columns = findValueColumns(rows);
  if (!columns) return [rows];
  const [first, last] = [rows.findIndex(hasLabel), rows.findLastIndex(hasLabel)];
  const isIn = (column) => (cell) => sharedWidth(cell.frame, column) > 0.3;
  const isHeader = (row) => row.every((cell) => columns.filter((column) => isIn(column)(cell)).length <= 1);
  const top = first > 0 && rows[first - 1].length >= columns.length && isHeader(rows[first - 1]) ? first - 1 : first;
  const tables = columns.map((column) =>
    rows
      .slice(top, last + 1)
      .map((row) => row.filter((cell, at) => isIn(column)(cell) || (at === 0 && cell.content.isLabel)))
      .filter((row) => row.length > 0),
  );
  // The page's title would outshine the first recipe's own.
  tables[0].unshift(...rows.slice(0, top).filter((row) => top === first || !saysNothing(row)));
  tables.at(-1).push(...rows.slice(last + 1));
  return tables;
}
