// Notes on editing afterwards share labels with the camera, and a small change is in the camera's range too.
import { DOUBT } from '../doubts.js';

const EDITOR = 'lightroom|lr|photoshop|capture one|snapseed|darktable|vsco|post';
const NAMES_EDITOR = new RegExp(`\\b(?:in (?:${EDITOR})\\b|(?:${EDITOR})(?: edits?| tweaks?| processing)?:)`, 'gi');
const LOOK_AHEAD = 400;
// The ":" and line break after "Lightroom edits"
const ENDS_HEADING = /^:\s*\n/;
// The last character before an empty line
const PARAGRAPH_END = /\S\s*\n\s*\n/;
// ". ", or a line break
const SENTENCE_END = /\n|[.!] /;

/** From each mention of an editor to the end of its sentence, or of its paragraph when it is a heading. */
function findEditorNotes(text) {
  return [...text.matchAll(NAMES_EDITOR)].map(({ 0: words, index }) => {
    const start = index + words.length;
    const rest = text.slice(start, start + LOOK_AHEAD);
    const isHeading = ENDS_HEADING.test(text.slice(start - 1, start + 4)) || rest.startsWith(':\n');
    const length = rest.search(isHeading ? PARAGRAPH_END : SENTENCE_END);
    return { start, end: start + (length < 0 ? rest.length : length + 1) };
  });
}

/** Doubts the numbers that follow "In Lightroom:". Statements come in reading order. */
export function doubtEditorNotes(statements, text) {
  const notes = findEditorNotes(text);
  let at = 0;
  for (const statement of statements) {
    const { start } = statement.source;
    while (notes[at]?.end <= start) at++;
    if (notes[at]?.start <= start && typeof statement.value === 'number') statement.doubt ??= DOUBT.editor;
  }
  return statements;
}
