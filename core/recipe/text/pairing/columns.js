import { sharedWidth } from '../layout/frames.js';
import { runsOf } from './pairs.js';
import { roleOf } from './roles.js';

const MOST_COLUMNS = 12;

// An icon before a label pushes it to the right of its value.
const widened = (frame) => ({ ...frame, left: frame.left - frame.height, width: frame.width + 2 * frame.height });

/** The tokens of cells that stand one above another. */
export function columnsOf(tokens) {
  const columns = [];
  for (const run of runsOf(tokens, ({ cell }) => cell)) {
    const { cell } = run[0];
    if (!cell.frame || !run.some(roleOf)) continue;
    const overlap = ({ last }) => sharedWidth(last.frame, cell.frame);
    const above = columns
      .slice(-MOST_COLUMNS)
      .filter(
        ({ last }) =>
          last.page === cell.page && last.row < cell.row && sharedWidth(widened(last.frame), widened(cell.frame)) > 0.2,
      )
      .sort((a, b) => b.last.row - a.last.row || overlap(b) - overlap(a))[0];
    if (!above) columns.push({ last: cell, runs: [run] });
    else {
      above.last = cell;
      above.runs.push(run);
    }
  }
  return columns.map(({ runs }) => runs.flat());
}
