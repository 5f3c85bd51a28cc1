// The words that travel with a recipe: its name and maker, advice on ISO and exposure, notes, link and tags.
import { fitCaptions, linksIn, readLink, splitTags, withoutLinks } from '../../captions.js';
import { FIELD } from '../../fields.js';
import { CELL_END, SPACES } from '../patterns.js';
import { isUnknown } from '../tokens/index.js';
import { findTitle, opensCell } from './titles.js';

const ADVICE = ['isoAdvice', 'exposureAdvice'];
// The " suggestion:" of "EV suggestion: -1/3"
const REST_OF_LABEL = /^(?:[ a-z()]{1,20}:|\))/i;
// What follows "Name" in "Name: ", "**Name** | " or a row of a table
const OPENS_VALUE = /^["*_ ]{0,3}[:=|\t]/;
// "2. ", "C1 - ", "‹ "
const NUMBERING = /^[\s#*]*(?:\d{1,4}[.)]|C[1-7] ?[:.-]|[<‹]) /;
// " by Jo Lee", but neither " by the River" nor " by Night"
const BYLINE = / (?:[-|] )?\(?[Bb][Yy] (?!(?:the|a|an|my|night|day|moonlight|candlelight|hand|train)\b)([^)]+)\)?$/i;
// " - Fujifilm X100V Film Simulation Recipe", " | Some Blog"
const AFTER_NAME = / \| .*$|(?: -|:) (?:an? |my )?(?:fuji\w* )?(?:\S+ ){0,4}recipe\b.*$/i;
// "#night", but neither "#1" nor the "#top" of a link
const HASHTAG = /(?<![^\s(,])#(\p{L}[\p{L}\p{N}\p{M}_]*)/gu;
// The " #night #rain" of "Harbour #night #rain"
const HASHTAGS_AT_END = /(?: #\p{L}\S*)+ *$/u;
// "#Harbour at dusk"
const HEADING_WITH_NO_SPACE = /^#\p{Lu}\S* [^#]+$/u;
// The emphasis, quotes and emoji of "**Harbour** ✨"
const DECORATION = /[*_`"“”#|\u2190-\u2bff\ud800-\udfff]/g;
// What is around the name in "- Harbour:"
const PUNCTUATION_AT_ENDS = /^[\s:=;,.>•·'[\]{}]+|^- |[\s:=;,.•·/'[\]{}-]+$/g;
// The "_" of "@jo_shoots" is no emphasis.
const HANDLE = /^\W*?(@[\w.]*\w)\W*$/;
// The bars of "| best at dusk |"
const BARS_AT_ENDS = /^\| *| *\|$/g;

const tidy = (words) =>
  HANDLE.exec(words)?.[1] ??
  words.replace(DECORATION, ' ').replace(SPACES, ' ').replace(PUNCTUATION_AT_ENDS, '').trim();

/** The words after a label, up to the next setting or the end of the row. */
function wordsAfter(label, text) {
  const start = label.pair?.values[0] ?? label.after;
  if (start.start < label.start) return text.slice(start.start - (start.signed ? 1 : 0), label.pair.values.at(-1).end);
  if (start.cell.row !== label.cell.row) return label.pair ? cellFrom(start, label.pair, text) : '';
  let end = label.after;
  const isOwn = (token) => !token.pair || token.pair.readings.length === 0 || token.aside;
  const isOtherCaption = (token) =>
    token.label && token.label !== label.label && !token.aside && (token.pair || token.after.gap.includes(':'));
  while (end.cell === start.cell && isOwn(end) && !isOtherCaption(end)) {
    if (ADVICE.includes(label.label) && (end.means.sim || end.means.range || end.means.kelvin)) break;
    end = end.after;
  }
  return text.slice(label.end, Math.min(start.cell.end, end.start));
}

/** The value's cell under or over a label, less the values of neighbouring tiles. */
function cellFrom(start, { label, values }, text) {
  const { after } = values.at(-1);
  const isShared = after.cell === start.cell && after.pair && after.pair.label.label !== label.label;
  return text.slice(start.start - (start.signed ? 1 : 0), isShared ? values.at(-1).end : start.cell.end);
}

function labelledCaptions(tokens, text) {
  const captions = {};
  for (const token of tokens) {
    const field = token.label;
    if (FIELD[field]?.kind !== 'text' || captions[field] || token.aside) continue;
    // "Photo credit:" and "Camera name:" are about something else.
    if (!ADVICE.includes(field) && token.gap === ' ' && (isUnknown(token.before) || token.before?.label)) continue;
    const opensRow = CELL_END.test(token.gap) && opensCell(token);
    const isStated = ADVICE.includes(field) ? token.pair : field === 'maker' && opensRow;
    if (!isStated && !OPENS_VALUE.test(token.after.gap)) continue;
    const words = tidy(withoutLinks(wordsAfter(token, text)).replace(REST_OF_LABEL, ''));
    if (words) captions[field] = words;
  }
  return captions;
}

/** A link under its heading; else the only one, or the first that has a line to itself. */
function findLink(lines) {
  const headed = lines.filter(({ annotation }) => annotation?.kind === 'sourceUrl');
  const linking = lines.filter(({ text }) => linksIn(text).length > 0);
  const alone = linking.length === 1 ? linking[0] : linking.find(({ tokens }) => tokens.length === 1);
  return headed.map(({ annotation }) => readLink(annotation.words)).find(Boolean) ?? linksIn(alone?.text ?? '')[0];
}

/** What a line adds to the notes: the writer's own, a source that is no link, or a camera setting that no recipe holds. */
function noteIn({ annotation, text, tokens }, usedRows) {
  if (annotation?.kind === 'notes') return annotation.words.replace(BARS_AT_ENDS, '');
  if (annotation)
    return annotation.kind === 'sourceUrl' && annotation.words && !readLink(annotation.words) && text.trim();
  const [first] = tokens;
  const isOtherSetting = first?.label === 'other' && !usedRows.has(first.cell.row) && tokens.length > 1;
  return isOtherSetting && (first.pair || first.after.gap.includes(':')) && tidy(text);
}

function tagsIn({ annotation, text }) {
  if (annotation?.kind === 'tags') return splitTags(annotation.words);
  return [...text.matchAll(HASHTAG)].map(([, tag]) => tag);
}

/** `{ values, guessed }`: the captions of one part of a page, and which of them were only taken from a title. */
export function findCaptions({ lines, tokens, firstSetting, usedRows, unreadRows }, text) {
  const labelled = labelledCaptions(tokens, text);
  const readLines = lines.filter(({ row }) => !unreadRows.has(row));
  const title = (labelled.name ? '' : (findTitle(readLines, firstSetting) ?? ''))
    .replace(NUMBERING, '')
    .replace(HASHTAGS_AT_END, '');
  const fromTitle = {
    name: tidy(title.replace(BYLINE, '').replace(AFTER_NAME, '')),
    maker: tidy(BYLINE.exec(title)?.[1] ?? ''),
  };
  const values = fitCaptions({
    ...fromTitle,
    ...labelled,
    notes: lines.map((line) => noteIn(line, usedRows)).filter(Boolean),
    tags: lines.filter((line) => !HEADING_WITH_NO_SPACE.test(line.text)).flatMap(tagsIn),
    sourceUrl: findLink(lines),
  });
  return { values, guessed: ['name', 'maker'].filter((field) => values[field] && !labelled[field]) };
}
