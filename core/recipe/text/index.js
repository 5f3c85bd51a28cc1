// The stages, in order: lay the input out as rows, find labels and values, pair them, collect what they state,
// part the recipes, and judge each field. docs/scanning.md walks through them.
import { makeReading } from '../reading.js';
import { findCaptions } from './judging/captions.js';
import { doubtEditorNotes } from './judging/editors.js';
import { judge } from './judging/judge.js';
import { isFirm } from './judging/ranks.js';
import { isForeign, isRecipe, lowerRemarks, withoutTalk } from './judging/recipes.js';
import { partSections } from './judging/sections.js';
import { doubtSignRemarks } from './judging/signRemarks.js';
import { findStatements } from './judging/statements.js';
import { findUnread } from './judging/unread.js';
import { layOut } from './layout/rows.js';
import { findLines } from './lines.js';
import { pairLeftovers } from './pairing/leftovers.js';
import { pairAcrossRows } from './pairing/pairAcrossRows.js';
import { pairInRows } from './pairing/pairInRows.js';
import { findTokens } from './tokens/index.js';

/** The input's text and lines, with every label paired to its values. */
export function pairPage(input) {
  const page = layOut(input);
  const tokens = findTokens(page);
  pairInRows(tokens);
  pairAcrossRows(tokens);
  pairLeftovers(tokens);
  return { text: page.text, tokens, lines: findLines(page, tokens) };
}

const rowsOf = (tokens) => new Set(tokens.map(({ cell }) => cell.row));
const isForeignLabel = ({ label, pair, gap }) => label === 'foreign' && (pair || gap.includes('\n'));

function readPart({ lines, isCutGuessed, ...part }, text) {
  const statements = withoutTalk(part.statements);
  const tokens = lines.flatMap((line) => line.tokens);
  if (!isRecipe(statements) || isForeign(statements, tokens.filter(isForeignLabel).length)) return undefined;
  const judged = judge(statements, tokens, text);
  const unread = findUnread(lines, statements, judged.values);
  const listed = statements.filter(isFirm);
  // A simulation that only mentions itself may still open the line of the first setting.
  const opening = statements.find(({ source }) => source.cell === listed[0]?.source.cell) ?? listed[0] ?? statements[0];
  const captions = findCaptions(
    {
      lines,
      tokens,
      firstSetting: opening.tokens.reduce((a, b) => (b.start < a.start ? b : a)),
      usedRows: rowsOf(listed.flatMap((statement) => statement.tokens)),
      unreadRows: new Set(unread.map(({ row }) => row)),
    },
    text,
  );
  return makeReading({
    ...judged,
    values: { ...judged.values, ...captions.values },
    unreadLines: unread.map(({ row, ...line }) => line),
    guessed: captions.guessed,
    isCutGuessed,
    source: lines
      .map((line) => line.text)
      .join('\n')
      .trim(),
  });
}

/** Running text, or recognised lines, in parts: `[{ reading, start, end }]`, where `end` is that of its settings. A part that is no recipe has no reading. */
export function readParts(input) {
  const { text, tokens, lines } = pairPage(input);
  const statements = lowerRemarks(doubtSignRemarks(doubtEditorNotes(findStatements(tokens), text), lines), lines);
  if (statements.length === 0) return [];
  return partSections(statements, lines).map((part) => ({
    reading: readPart(part, text),
    start: part.start,
    end: (part.statements.findLast(isFirm) ?? part.statements.at(-1)).source.end,
  }));
}

/** Every recipe in running text, or in recognised lines. */
export const readRunningText = (input) => readParts(input).flatMap(({ reading }) => reading ?? []);
