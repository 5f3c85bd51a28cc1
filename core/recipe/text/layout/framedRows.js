import { splitComparison } from './comparison.js';
import { bottomOf, middleOf, sharedHeight } from './frames.js';
import { contentOf } from './lineContent.js';
import { withoutOverlap } from './overlap.js';
import { cutIntoRegions } from './regions.js';
import { joinAfterColons, joinWrapped } from './wrapped.js';

function sharesRow(row, { anchor }) {
  return sharedHeight(row.at(-1).anchor, anchor) > 0.5 && middleOf(anchor) < bottomOf(row[0].anchor);
}

function groupIntoRows(cells) {
  const rows = [];
  for (const cell of [...cells].sort((a, b) => middleOf(a.anchor) - middleOf(b.anchor))) {
    if (rows.length > 0 && sharesRow(rows.at(-1), cell)) rows.at(-1).push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) => row.sort((a, b) => a.frame.left - b.frame.left));
}

const markStart = ([[first, ...others], ...rows]) => [[{ ...first, startsRecipe: true }, ...others], ...rows];

function rowsOfPage(lines) {
  const described = lines
    .map((line) => ({ ...line, startsRecipe: false, content: contentOf(line.text) }))
    .sort((a, b) => middleOf(a.frame) - middleOf(b.frame));
  return cutIntoRegions(joinAfterColons(described)).flatMap((region) =>
    splitComparison(groupIntoRows(joinWrapped(region.lines))).flatMap((rows, index) =>
      region.startsRecipe || index > 0 ? markStart(rows) : rows,
    ),
  );
}

/**
 * Recognised lines as rows of cells, in reading order: picture by picture, and column by column.
 * A picture that has a line with `startsRecipe` does not continue the one before.
 */
export function rowsFromFrames(lines) {
  const pages = new Map();
  for (const line of [...lines].sort((a, b) => a.page - b.page)) {
    if (!pages.has(line.page)) pages.set(line.page, []);
    pages.get(line.page).push(line);
  }
  let earlierRows = [];
  return [...pages.values()].flatMap((pageLines) => {
    const rows = rowsOfPage(pageLines);
    const isNewRecipe = pageLines.some(({ startsRecipe }) => startsRecipe);
    const fresh = isNewRecipe ? markStart(rows) : withoutOverlap(earlierRows, rows);
    earlierRows = rows;
    return fresh;
  });
}
