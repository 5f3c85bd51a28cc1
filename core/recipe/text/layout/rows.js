import { bottomOf, sharedHeight } from './frames.js';
import { normalise } from './normalise.js';
import { joinWrapped } from './wrapped.js';

const middleOf = ({ frame }) => frame.top + frame.height / 2;
const hasFrame = ({ frame }) => ['left', 'top', 'width', 'height'].every((side) => Number.isFinite(frame?.[side]));

function sharesRow(row, line) {
  const last = row.at(-1);
  return (
    last.page === line.page && sharedHeight(last.frame, line.frame) > 0.5 && middleOf(line) < bottomOf(row[0].frame)
  );
}

function rowsFromFrames(lines) {
  const rows = [];
  for (const line of [...lines].sort((a, b) => a.page - b.page || middleOf(a) - middleOf(b))) {
    if (rows.length > 0 && sharesRow(rows.at(-1), line)) rows.at(-1).push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((a, b) => a.frame.left - b.frame.left));
}

function rowsOf(input) {
  if (typeof input === 'string') {
    return normalise(input)
      .split('\n')
      .map((text) => [{ text, page: 0 }]);
  }
  const lines = input.map((line) => ({
    ...line,
    text: normalise(line.text).replace(/\n/g, ' '),
    page: line.page ?? 0,
    recognised: true,
  }));
  return lines.every(hasFrame)
    ? rowsFromFrames(joinWrapped(rowsFromFrames(lines)))
    : lines.map((line) => [{ ...line, frame: undefined }]);
}

/**
 * The input as one text in reading order, with a tab between the cells of a row.
 * A cell is a typed line or a recognised one: `{ text, start, end, row, page, frame?, recognised?, …hints }`.
 */
export function layOut(input) {
  const cells = [];
  let text = '';
  rowsOf(input).forEach((row, index) => {
    row.forEach(({ text: words, page, frame, recognised, signsChecked, doubtful }, column) => {
      const [start, end] = [text.length, text.length + words.length];
      cells.push({ text: words, start, end, row: index, page, frame, recognised, signsChecked, doubtful });
      text += words + (column < row.length - 1 ? '\t' : '\n');
    });
  });
  return { text, cells };
}
