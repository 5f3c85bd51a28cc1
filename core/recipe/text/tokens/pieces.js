import { DOUBT } from '../doubts.js';
import { WORD, foldWord } from '../layout/normalise.js';
import { mendSlips } from './slips.js';

// The "3." of "3. Color"
const LIST_NUMBER = /^ {0,8}\d{1,2}[.)](?= {0,4}[^\d\s])/;
// A link, "@jo", "#night", "9:41", a date, "23mm", "1/250s", "f/2", "5G", "007", the "'s" of "it's"
const NOISE =
  /https?:\/\/\S+|www\.\S+|@[a-z][\w.]*|#[a-z]\w*|\b\d{1,2}:\d\d(?!\d)|\b\d{1,4}[/.]\d\d?[/.]\d{2,4}\b|\b\d{4}-\d\d-\d\d|\b\d{1,3} ?mm\b|\b1\/\d{2,5}(?:s| ?sec)\b|\bf\/\d[\d.]*|\b[45]g\b|(?<![\d.,])0(?!5\b)\d+|'(?:s|m|d|t|ll|re|ve)(?![a-z'])/;
// "X-Trans IV", "X-T5", "X100V", "GFX 50S"
const SENSOR =
  /\b(?:x[- ]?trans(?: ?(?:iv|v|i{1,3}|\d)\b)?|x[-_]?(?:pro|[tehsma])[-_]?\d{1,3}s?|x100[a-z]{0,2}|gfx ?\d{0,3}s?)/;
// "10,000", the "6 250" of "6 250 K", "2 1/2", "2,5", ".5"
const NUMBER =
  /[1-9]0?[.,]\d{3}(?!\d| ?dr)|[1-9]0? \d{3}(?= ?k\b)|(?:\d )?1\/2(?![\d/])|\d+(?:\.\d+|,(?:0|50?)(?![\d.]|,\d))?|\B\.5(?!\d)/;
const PIECE = new RegExp(
  `(${LIST_NUMBER.source})|(${NOISE.source})|(${SENSOR.source})|(${NUMBER.source})|${WORD}`,
  'gim',
);
// "5.600"
const THOUSANDS = /^\d+[., ]\d{3}$/;
// The "." of "5.600"
const NOT_A_DIGIT = /\D/;
// "2,5"
const DECIMAL_COMMA = /,\d$/;

/** `halves` is the other reading of "2,5" and "1/2": two numbers. */
function readNumber(text) {
  if (THOUSANDS.test(text)) return { number: Number(text.replace(NOT_A_DIGIT, '')) };
  if (text === '1/2') return { number: 0.5, halves: [1, 2] };
  if (text.endsWith('1/2')) return { number: Number(text[0]) + 0.5 };
  return {
    number: Number(text.replace(',', '.')),
    halves: DECIMAL_COMMA.test(text) ? text.split(',').map(Number) : undefined,
  };
}

// Only the ends of a long run of punctuation matter, and later patterns then take a bounded time.
const shorten = (gap) =>
  gap.length <= 60 ? gap : gap.slice(0, 28) + (gap.includes('\n') ? '\n' : '') + gap.slice(-28);

/** Every token has one shape. `gap` is the punctuation and space before it. */
export const makeToken = (kind, text, start, end, gap, cell) => ({
  kind,
  text,
  start,
  end,
  gap: shorten(gap),
  cell,
  means: {},
  label: undefined,
  doubt: undefined,
  signed: false,
  aside: 0,
  pair: undefined,
  clause: undefined,
  before: undefined,
  after: undefined,
});

/** The page as numbers, words, camera names and noise such as links and clock times. */
export function cutIntoPieces({ text, cells }) {
  const mended = mendSlips(text);
  const tokens = [];
  let cellIndex = 0;
  let gap = '\n';
  let end = 0;
  for (let match = PIECE.exec(mended); match; match = PIECE.exec(mended)) {
    const [piece, listNumber, noise, sensor, number] = match;
    gap += mended.slice(end, match.index);
    end = match.index + piece.length;
    if (listNumber) continue;
    while (cells[cellIndex].end < match.index) cellIndex++;
    const kind = (noise && 'noise') || (sensor && 'sensor') || (number && 'value') || 'word';
    const token = makeToken(kind, kind === 'word' ? foldWord(piece) : piece, match.index, end, gap, cells[cellIndex]);
    if (number) token.means = { ...readNumber(number), percent: mended[end] === '%' };
    const from = number ? Math.max(0, match.index - 1) : match.index;
    if (mended.slice(from, end) !== text.slice(from, end)) token.doubt = DOUBT.repaired;
    tokens.push(token);
    gap = '';
  }
  tokens.push(makeToken('end', '', text.length, text.length, gap + mended.slice(end), { row: -1 }));
  return tokens;
}
