// Recipes that are typed side by side, each with its own labels, are put one under the other before they are read.
import { FREE_LABELS } from '../labels.js';
import { getLexicon, keyOf } from '../vocabulary/index.js';

const FEWEST_TWIN_ROWS = 2;
const LONGEST_LINE = 600;
// A tab, a bar or a wide space
const GUTTER = /\t| \| | {3,}/;
// The words of "Highlight: -1" or "Highlight -1"
const LABEL_WITH_VALUE = /^[\s*|•-]*([^:\d+−-]{1,40}?)[ *]*(?::[ *]*\S|[+−-]? ?\d)/;
// "Highlight:   -1" is one cell.
const CELL = /[^\s|](?:: +|(?! {3}| \|(?: |$))[^\t])*/g;

function labelOf(cell) {
  const label = getLexicon().terms.get(keyOf(LABEL_WITH_VALUE.exec(cell)?.[1] ?? ''))?.means.label;
  return FREE_LABELS.has(label) ? undefined : label;
}

/** A line's cells as `{ text, place }`. Where tabs part them, the place counts tabs; else it counts characters. */
function cellsOf(line) {
  if (line.includes('\t')) return line.split('\t').flatMap((text, place) => (text.trim() ? { text, place } : []));
  return [...line.matchAll(CELL)].map(({ 0: text, index }) => ({ text, place: index }));
}

/** Whether two columns name the same settings, as two recipes do and the halves of one do not. */
function hasTwins(rows) {
  const firsts = new Set(rows.map(([first]) => first && labelOf(first.text)).filter(Boolean));
  return (
    rows.filter((cells) => cells.slice(1).some(({ text }) => firsts.has(labelOf(text)))).length >= FEWEST_TWIN_ROWS
  );
}

function unstack(paragraph) {
  const lines = paragraph.split('\n');
  if (!GUTTER.test(paragraph) || lines.some((line) => line.length > LONGEST_LINE)) return paragraph;
  const rows = lines.map(cellsOf);
  const widest = rows.reduce((a, b) => (b.length >= a.length ? b : a));
  if (widest.length < 2 || !hasTwins(rows)) return paragraph;
  const columns = widest.map(() => []);
  const distances = ({ place }) => widest.map((cell) => Math.abs(cell.place - place));
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      const column = cells.length === widest.length ? index : distances(cell).indexOf(Math.min(...distances(cell)));
      columns[column].push(cell.text);
    });
  }
  return columns.map((column) => column.join('\n')).join('\n\n');
}

export const unstackColumns = (text) => text.split('\n\n').map(unstack).join('\n\n');
