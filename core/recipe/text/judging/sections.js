import { partPage } from './parting.js';

const rowOf = ({ source }) => source.cell.row;

/** As `partPage`, but also cut where a picture's layout has shown that a recipe starts: at a column, or a new picture. */
export function partSections(statements, lines) {
  const starts = lines.filter(({ row, cells }) => row === 0 || cells[0].startsRecipe);
  if (starts.length === 1) return partPage(statements, lines);
  return starts.flatMap(({ row: from, start }, index) => {
    const isInside = (row) => row >= from && row < (starts[index + 1]?.row ?? Infinity);
    const own = statements.filter((statement) => isInside(rowOf(statement)));
    if (own.length === 0) return [];
    return partPage(own, lines).map((part) => ({
      ...part,
      start: Math.max(start, part.start),
      lines: part.lines.filter(({ row }) => isInside(row)),
    }));
  });
}
