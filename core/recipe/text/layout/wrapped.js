import { continuationOf, joinTexts } from './continuation.js';
import { frameAround, linesBetween, middleOf, sharedHeight, sharedWidth, spaceBetween } from './frames.js';
import { contentOf } from './lineContent.js';

// Lines are sorted from top to bottom, so a line's neighbours are among this many on either side.
const REACH = 16;
const WIDEST_LEADING = 1.5;
const MOST_SIZE_RATIO = 1.45;
// A tile's label is often in smaller capitals than its value.
const MOST_RATIO_TO_CAPITALS = 1.3;
// "WHITE BALANCE"
const CAPITALS_ONLY = /^[\p{Lu} ]{4,}$/u;
const WIDEST_SPACE = 1.3;
const MOST_LINES = 8;

const around = (lines, index) => lines.slice(Math.max(0, index - REACH), index + REACH);

function lineAbove(lines, index) {
  const { frame, text } = lines[index];
  const above = lines
    .slice(Math.max(0, index - REACH), index)
    .findLast((other) => sharedWidth(other.frame, frame) > 0.2 && sharedHeight(other.frame, frame) < 0.5);
  if (!above || linesBetween(above.frame, frame) > WIDEST_LEADING) return undefined;
  const heights = [above.frame.height, frame.height];
  const mostRatio =
    CAPITALS_ONLY.test(text) === CAPITALS_ONLY.test(above.text) ? MOST_SIZE_RATIO : MOST_RATIO_TO_CAPITALS;
  return Math.max(...heights) < mostRatio * Math.min(...heights) ? above : undefined;
}

/** In a table, the value to the right of a label, or the label to the left of a value. */
function partnerOf(line, neighbours) {
  const { frame, content } = line;
  const isOnSide = (other) => (content.isLabel ? other.frame.left > frame.left : other.frame.left < frame.left);
  const beside = neighbours.filter(
    (other) => isOnSide(other) && sharedHeight(other.frame, frame) > 0.1 && sharedWidth(other.frame, frame) <= 0,
  );
  const nearest = beside.sort((a, b) => spaceBetween(a.frame, frame) - spaceBetween(b.frame, frame))[0];
  const [partner] = beside
    .filter((other) => sharedWidth(other.frame, nearest.frame) > 0)
    .sort((a, b) => sharedHeight(b.frame, frame) - sharedHeight(a.frame, frame));
  return (content.isLabel ? partner?.content.hasValue : partner?.content.isLabel) ? partner : undefined;
}

/** Two rows of a table are one entry only when its label and its value are both plainly unfinished. */
function continues(upper, lower, lowerText, neighbours) {
  const continuation = continuationOf(upper, lowerText);
  if (!continuation) return false;
  const [first, second] = [upper, lower].map((line) => partnerOf(line, neighbours));
  if (!first || !second || first === second || sharedWidth(first.frame, second.frame) <= 0) return true;
  return continuation === 'sure' && continuationOf(first, second.text) === 'sure';
}

const textOf = (parts) => parts.map(({ text }) => text).reduce(joinTexts);

function merge(parts) {
  if (parts.length === 1) return { ...parts[0], lineHeight: parts[0].frame.height };
  const text = textOf(parts);
  return {
    ...parts[0],
    text,
    content: contentOf(text),
    frame: frameAround(parts.map(({ frame }) => frame)),
    lineHeight: parts[0].frame.height,
    signsChecked: parts.every(({ signsChecked }) => signsChecked),
    doubtful: parts.some(({ doubtful }) => doubtful),
  };
}

/** The one line's height at which a cell stands in its row: its first line, or its middle where its partner is centred. */
function anchorOf(cell, neighbours) {
  const { frame, lineHeight } = cell;
  const partner = partnerOf(cell, neighbours)?.frame;
  const isCentred = partner && Math.abs(middleOf(partner) - middleOf(frame)) < Math.abs(partner.top - frame.top) - 2;
  return { ...frame, top: isCentred ? middleOf(frame) - lineHeight / 2 : frame.top, height: lineHeight };
}

/** The lines of one column, from top to bottom, with each entry that wraps made one cell. Cells gain an `anchor`. */
export function joinWrapped(lines) {
  const partsOf = new Map(lines.map((line) => [line, [line]]));
  function joinToLineAbove(index, { isWholeAbove }) {
    const [upper, lower] = [lineAbove(lines, index), lines[index]];
    const [above, below] = [partsOf.get(upper), partsOf.get(lower)];
    const areEnds = above?.at(-1) === upper && below[0] === lower;
    if (!upper || !areEnds || above.length > 1 !== isWholeAbove || above.length + below.length > MOST_LINES) return;
    const entry = { ...merge(above), frame: upper.frame };
    if (!continues(entry, lower, textOf(below), around(lines, index))) return;
    above.push(...below);
    for (const part of below) partsOf.set(part, above);
  }
  // From the bottom, so that "White" has met "Balance" before "Auto" can take it.
  for (let index = lines.length - 1; index > 0; index--) joinToLineAbove(index, { isWholeAbove: false });
  // Only "White Balance", once whole, can take "Shift".
  for (let index = 1; index < lines.length; index++) joinToLineAbove(index, { isWholeAbove: true });
  const cells = [...new Set(partsOf.values())].map(merge);
  return cells.map((cell, index) => ({ ...cell, anchor: anchorOf(cell, around(cells, index)) }));
}

/** Lines from top to bottom, with the value that follows closely on a label's colon made part of the label's line. */
export function joinAfterColons(lines) {
  const taken = new Set();
  const isRest = (line, { frame, content }) =>
    !content.setting &&
    frame.left > line.frame.left &&
    sharedHeight(frame, line.frame) > 0.7 &&
    spaceBetween(frame, line.frame) < WIDEST_SPACE * line.frame.height;
  const joined = [...lines];
  // From the right, so that a piece has its own rest before it is taken.
  for (const index of [...lines.keys()].sort((a, b) => lines[b].frame.left - lines[a].frame.left)) {
    const line = lines[index];
    const rest =
      line.text.endsWith(':') && around(joined, index).find((other) => !taken.has(other) && isRest(line, other));
    if (!rest) continue;
    taken.add(rest);
    joined[index] = merge([line, rest]);
  }
  return joined.filter((line) => !taken.has(line));
}
