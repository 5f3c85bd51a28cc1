import { LETTER } from './patterns.js';
import { headingOf } from './vocabulary/index.js';

/**
 * @typedef {object} Line One row of the page.
 * @property {number} row
 * @property {string} text
 * @property {number} start Its place in the page's text.
 * @property {object[]} cells
 * @property {object[]} tokens
 * @property {{ kind: string, words: string, from: number }} [annotation] Notes, a link or tags, from `from` to its end.
 */

// "Notes:" at the start of a line, or after the bar of "Color +2 | Notes:"
const HEADING = /(?:^|[|·•;.] )[^\p{L}\n]{0,6}(\p{L}[\p{L} ]{0,24}?)[*_" ]{0,4}[:\t|][*_]{0,2}/gu;
// "## Notes"
const HEADING_ALONE = /^[^\p{L}]{0,6}(\p{L}[\p{L} ]{0,24})[^\p{L}\d]{0,4}$/u;
// "  and after rain", "- and after rain"
const CONTINUATION = /^(?:\s+\S|\p{Ll})/u;
// "https://example.com", "#night", "---"
const ENDS_NOTES = /^\s*(?:https?:|#|[-=*_]{3})/;
const ANNOTATIONS = ['notes', 'sourceUrl', 'tags'];

export const isBlank = (line) => line.text.trim() === '';
const indentOf = (line) => line.text.length - line.text.trimStart().length;

function findAnnotation({ text, start, tokens }) {
  for (const heading of [...text.matchAll(HEADING), HEADING_ALONE.exec(text)].filter(Boolean)) {
    const kind = headingOf(heading[1]);
    const from = start + heading.index;
    const words = text.slice(heading.index + heading[0].length).trim();
    if (ANNOTATIONS.includes(kind)) return { kind, words, from };
    const isTopic = kind === 'topic' && LETTER.test(words.slice(0, 1)) && !tokens.at(-1)?.means.sim;
    if (isTopic) return { kind: 'notes', words: `${heading[1]}: ${words}`, from };
  }
  return undefined;
}

/** Notes run on when their heading stands alone, and through lines that plainly continue a sentence. */
function continuesNotes(line, opening) {
  if (opening?.annotation.kind !== 'notes' || isBlank(line) || ENDS_NOTES.test(line.text)) return false;
  if (indentOf(line) > indentOf(opening)) return true;
  const [first] = line.tokens;
  const opensSetting = first?.label && (first.after.kind === 'value' || first.after.gap.includes(':'));
  return !opensSetting && (opening.annotation.words === '' || CONTINUATION.test(line.text));
}

function markAnnotations(lines) {
  let opening;
  lines.forEach((line, row) => {
    line.annotation = findAnnotation(line);
    const awaitsWords = opening?.annotation.words === '' && opening.row === row - 1;
    if (line.annotation) opening = line;
    else if (continuesNotes(line, opening))
      line.annotation = { kind: 'notes', words: line.text.trim(), from: line.start };
    else if (!(awaitsWords && isBlank(line))) opening = undefined;
  });
  return lines;
}

/** The page's lines, each with its tokens. */
export function findLines({ text, cells }, tokens) {
  const lines = [];
  for (const cell of cells) {
    lines[cell.row] ??= { row: cell.row, text: '', start: cell.start, cells: [], tokens: [], annotation: undefined };
    const line = lines[cell.row];
    line.cells.push(cell);
    line.text = text.slice(line.start, cell.end);
  }
  for (const token of tokens) lines[token.cell.row]?.tokens.push(token);
  return markAnnotations(lines);
}

export const isInAnnotation = (token, lines) => token.start >= lines[token.cell.row].annotation?.from;
