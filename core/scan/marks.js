const FAINTEST_INK = 26;
const SHARE_OF_STRONGEST = 0.43;
const WIDEST_STROKE = 110;
const TALLEST_LETTER = 150;

const inkTest =
  ({ data, strongest }) =>
  (at) =>
    data[at] >= FAINTEST_INK && data[at] >= SHARE_OF_STRONGEST * strongest[at];

function findRuns(ink) {
  const { data, width, height } = ink;
  const isInk = inkTest(ink);
  const runs = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!isInk(y * width + x)) continue;
      const run = { y, from: x, to: x, peak: 0, parent: runs.length };
      for (; x < width && isInk(y * width + x); x++) run.peak = Math.max(run.peak, data[y * width + x]);
      run.to = x;
      // Without a table's rules, the letters that touch them come free.
      if (run.to - run.from <= WIDEST_STROKE) runs.push(run);
    }
  }
  return runs;
}

function groupRuns(runs) {
  function rootOf(start) {
    let at = start;
    while (runs[at].parent !== at) at = runs[at].parent = runs[runs[at].parent].parent;
    return at;
  }
  let first = 0;
  runs.forEach(({ y, from, to }, index) => {
    while (runs[first].y < y - 1 || (runs[first].y === y - 1 && runs[first].to < from)) first++;
    for (let above = first; runs[above].y === y - 1 && runs[above].from <= to; above++) {
      runs[rootOf(index)].parent = rootOf(above);
    }
  });
  const groups = new Map();
  runs.forEach((run, index) => {
    const root = rootOf(index);
    if (groups.has(root)) groups.get(root).push(run);
    else groups.set(root, [run]);
  });
  return [...groups.values()];
}

/** Each connected patch of ink that is small enough for a letter, as its runs `{ y, from, to, peak }` from top to bottom. */
export function findPatches(ink) {
  const isInk = inkTest(ink);
  const meetsRule = ({ y, from }, step) => isInk((y + step) * ink.width + from);
  return groupRuns(findRuns(ink)).filter((runs) => {
    const [first, last] = [runs[0], runs.at(-1)];
    const isSpeck = runs.length === 1 && first.to - first.from <= 2;
    const isCellWall = meetsRule(first, -1) && meetsRule(last, 1);
    return last.y - first.y < TALLEST_LETTER && !isSpeck && !isCellWall;
  });
}

/** A patch with its box, once `level` has moved its points. */
export function measureMark(runs, level) {
  let [left, top, right, bottom, area, peak] = [Infinity, Infinity, -Infinity, -Infinity, 0, 0];
  for (const { y, from, to, peak: runPeak } of runs) {
    const [start, end] = [level(from, y), level(to, y)];
    left = Math.min(left, start.x);
    right = Math.max(right, end.x);
    top = Math.min(top, start.y, end.y);
    bottom = Math.max(bottom, start.y + 1, end.y + 1);
    area += to - from;
    peak = Math.max(peak, runPeak);
  }
  return { runs, left, top, right, bottom, width: right - left, height: bottom - top, area, peak };
}
