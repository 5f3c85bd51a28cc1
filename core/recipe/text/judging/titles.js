// The heading above a recipe's settings, which is most often its name.
import { isBlank } from '../lines.js';
import { runsOf } from '../pairing/pairs.js';
import { INITIALS, LETTER, SPACES } from '../patterns.js';
import { headingOf } from '../vocabulary/index.js';

const LONGEST_TITLE = 70;
const FURNITURE = ['furniture', 'notes', 'sourceUrl'];
const MOST_TITLE_WORDS = 10;

/** Lines that pages and apps put around what people write, each with an example. */
const NO_TITLE = [
  // "jo.shoots", "@jo", "u/jo_shoots • Follow"
  /^\W*(?:(?:@|[ur]\/)[\w.-]+|[a-z\d]+(?:[._]+[a-z\d]+)+_*|_+[a-z\d]+_*|[a-z\d]+_+)(?:\s*[•·|].*|\s+[Ff]ollow\w*|\s+\d+[a-z])?\W*$/,
  // "joshoots • Follow"
  /[•·|] *(?:follow|following|subscribe)\b/i,
  // "1,204 likes", "5 min read", "3 days ago"
  /\d\W*k? (?:likes|comments|views|followers|replies|points|shares|min(?:ute)?s? read)\b|\b\d+ ?\w+\.? ago\b/i,
  // "Posted on 3 May", "Liked by jo and others", "Written by Jo"
  /^\W*(?:posted|published|updated|liked|written|photos?|words|view all|filed) (?:on|by|in|under|\d)/i,
  // "March 3, 2024", "2024-03-03"
  /^\W*(?:\p{L}+\.? \d\d?\w*,? \d{4}|\d\d? \p{L}+ \d{4}|[\d./-]{8,10})\W*$/u,
  // "Home > Recipes > Harbour", "| Setting | Value |", a status bar's "9:41" or "87%"
  /[>»›].*[>»›]|\|.*\||%|\d:\d\d/,
  // "https://example.com", "#night #rain"
  /https?:|www\.|^\W*#\p{L}+ +#/u,
  // "Here are my settings:", "Thanks for looking!"
  /^\W*(?:here (?:are|is)|here's|these are|thanks|hi|hello|hey)\b/i,
];
// "# Harbour"
const MARKED_HEADING = /^\s*#{1,6} /;
// "C1 Soft" of "C1 Soft: Classic Chrome, DR400"
const LEAD_IN = /^(.{2,50}?)(?::| - | \| |\t|[,;] *$| \($)/;
// The "Harbour" of "Harbour at 6"
const LONG_WORDS = /[^\s\d]{4,}/g;
// The "." of "It rained all day."
const SENTENCE_END = /[.!?:]\s*$/;
// The "So" of "C1 Soft"
const TWO_LETTERS = /\p{L}{2}/u;

const countWords = (text) => text.trim().split(SPACES).length;
const isFurniture = (text) => FURNITURE.includes(headingOf(text)) || NO_TITLE.some((pattern) => pattern.test(text));

/** No word stands before the token, not even a small one such as the "Down" of "Down by the River". */
export const opensCell = ({ cell, start }) => !LETTER.test(cell.text.slice(0, Math.min(40, start - cell.start)));

function isHeading(run) {
  const [{ cell, label, after }] = run;
  if (cell.text.length > LONGEST_TITLE || countWords(cell.text) > MOST_TITLE_WORDS) return false;
  if (run.some(({ pair }) => pair?.readings.length > 0 && pair.label.cell !== cell)) return false;
  if ((label && after.gap.includes(':')) || (label === 'maker' && opensCell(run[0])) || isFurniture(cell.text))
    return false;
  return run.some(
    ({ kind, doubt, means, text }) =>
      means.sim ||
      (text.length > 2 && (means.simHint || means.filter || means.level)) ||
      ((kind === 'word' || doubt) && !INITIALS.test(text)),
  );
}

// Scraps of a photograph are read as tall lines too, but of few and short words.
const prominenceOf = ({ text, frame }) =>
  frame.height * Math.min(10, (text.match(LONG_WORDS) ?? []).join('').length + 1) ** 0.5;

const isSentence = ({ text }) => SENTENCE_END.test(text) && countWords(text) > 3;

function titleAbove(lines) {
  const tokens = lines.filter((line) => !line.annotation && !isBlank(line)).flatMap((line) => line.tokens);
  const cells = runsOf(tokens, ({ cell }) => cell)
    .filter(isHeading)
    .map(([{ cell }]) => cell);
  if (cells[0]?.frame) return cells.reduce((a, b) => (prominenceOf(b) > prominenceOf(a) * 1.1 ? b : a)).text;
  const marked = cells.findLast(({ text }) => MARKED_HEADING.test(text));
  const plain = cells.filter((cell) => !isSentence(cell));
  return (marked ?? plain.findLast((cell, index) => plain[index - 1]?.row !== cell.row - 1))?.text;
}

/**
 * The words that lead the first setting's own line; else the most prominent line above it in a picture, or the first of the
 * nearest paragraph in a text.
 */
export function findTitle(lines, firstSetting) {
  const { cell, start } = firstSetting;
  const leadIn = cell.recognised ? undefined : LEAD_IN.exec(cell.text.slice(0, Math.max(0, start - cell.start)))?.[1];
  const isName = leadIn && TWO_LETTERS.test(leadIn) && !isFurniture(leadIn) && leadIn.split(' ').length <= 5;
  return isName ? leadIn : titleAbove(lines.filter(({ row }) => row < cell.row));
}
