import { rowsFromFrames } from './framedRows.js';
import { normalise } from './normalise.js';

const hasFrame = ({ frame }) => ['left', 'top', 'width', 'height'].every((side) => Number.isFinite(frame?.[side]));

function rowsOf(input) {
  if (typeof input === 'string') {
    return normalise(input)
      .split('\n')
      .map((text) => [{ text, page: 0 }]);
  }
  const lines = input.map((line) => ({
    ...line,
    text: normalise(line.text).split('\n').join(' '),
    page: line.page ?? 0,
    recognised: true,
  }));
  return lines.every(hasFrame) ? rowsFromFrames(lines) : lines.map((line) => [{ ...line, frame: undefined }]);
}

/**
 * The input as one text in reading order, with a tab between the cells of a row.
 * A cell is a typed line or a recognised one: `{ text, start, end, row, page, frame?, recognised?, …hints }`.
 */
export function layOut(input) {
  const cells = [];
  let text = '';
  rowsOf(input).forEach((row, index) => {
    row.forEach(({ text: words, page, frame, recognised, signsChecked, doubtful, startsRecipe }, column) => {
      const [start, end] = [text.length, text.length + words.length];
      cells.push({
        text: words,
        start,
        end,
        row: index,
        page,
        frame,
        recognised,
        signsChecked,
        doubtful,
        startsRecipe,
      });
      text += words + (column < row.length - 1 ? '\t' : '\n');
    });
  });
  return { text, cells };
}
