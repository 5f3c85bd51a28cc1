// The words that travel with a recipe: its name and maker, and advice on ISO and exposure.
import { FIELD } from '../../fields.js';
import { runsOf } from '../pairing/pairs.js';

const LONGEST_TITLE = 60;
const MOST_TITLE_WORDS = 8;
const PAGE_FURNITURE = /^\W*(explore|follow|share|back|add comment|(recipe |camera |my )?settings|ingredients)\W*$/i;
const ADVICE = ['isoAdvice', 'exposureAdvice'];
const REST_OF_LABEL = /^(?:[ a-z()]{1,20}:|\))/i;
const NUMBERING = /^\s*(?:\d\d?[.)]|[<‹]) /;
const BYLINE = / (?:[-|] )?by (.+)$/i;

function tidy(field, words) {
  const plain = words
    .slice(0, 400)
    .replace(/[*_`"“”#|\u2190-\u2bff\ud800-\udfff]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s:=;,.>•·'[\]{}]+|^- |[\s:=;,.•·/'[\]{}-]+$/g, '')
    .trim();
  return plain.slice(0, FIELD[field].maxLength).trim();
}

/** The words after a label, up to the next setting or the end of the row. */
function wordsAfter(label, text) {
  const start = label.pair?.values[0] ?? label.after;
  if (start.start < label.start) return text.slice(start.start - (start.signed ? 1 : 0), label.pair.values.at(-1).end);
  if (start.cell.row !== label.cell.row) return label.pair ? cellFrom(start, label.pair, text) : '';
  let end = label.after;
  const isOwn = (token) => !token.pair || token.pair.readings.length === 0 || token.aside;
  const isOtherCaption = (token) =>
    token.label && token.label !== label.label && !token.aside && (token.pair || token.after.gap.includes(':'));
  while (end.cell === start.cell && isOwn(end) && !isOtherCaption(end) && end.start - label.end < 200) {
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
    const opensRow = /[\n\t]/.test(token.gap);
    const isStated = ADVICE.includes(field) ? token.pair : field === 'maker' && opensRow;
    if (!isStated && !/^["*_ ]{0,3}[:=]/.test(token.after.gap)) continue;
    const words = tidy(field, wordsAfter(token, text).replace(REST_OF_LABEL, ''));
    if (words) captions[field] = words;
  }
  return captions;
}

function isHeading(run) {
  const [{ cell, label, after }] = run;
  if (cell.text.length > LONGEST_TITLE || cell.text.trim().split(/ +/).length > MOST_TITLE_WORDS) return false;
  if (run.some(({ pair }) => pair?.readings.length > 0 && pair.label.cell !== cell)) return false;
  // Neither a setting, a table's header nor a phone's status bar.
  if ((label && after.gap.includes(':')) || /%|\d:\d\d|\|.*\|/.test(cell.text)) return false;
  return run.some(
    ({ kind, doubt, means, text }) => means.sim || ((kind === 'word' || doubt) && !/^[a-z]{1,2}$/.test(text)),
  );
}

// Scraps of a photograph are read as tall lines too, but of few and short words.
const prominenceOf = ({ text, frame }) =>
  frame.height * Math.min(10, (text.match(/[^\s\d]{4,}/g) ?? []).join('').length + 1) ** 0.5;

/** The heading above the settings: the most prominent line in a picture, else the first of the paragraph nearest to them. */
function findTitle(tokens, firstSetting) {
  const above = tokens.filter(({ kind, cell }) => kind !== 'end' && cell.row < firstSetting.cell.row);
  const cells = runsOf(above, ({ cell }) => cell)
    .filter(isHeading)
    .map(([{ cell }]) => cell)
    .filter(({ text }) => !PAGE_FURNITURE.test(text));
  if (cells[0]?.frame) return cells.reduce((a, b) => (prominenceOf(b) > prominenceOf(a) * 1.1 ? b : a)).text;
  return cells.findLast((cell, index) => cells[index - 1]?.row !== cell.row - 1)?.text;
}

export function findCaptions(tokens, firstSetting, text) {
  const captions = labelledCaptions(tokens, text);
  const title = captions.name ? undefined : findTitle(tokens, firstSetting);
  if (!title) return captions;
  const name = tidy('name', title.replace(NUMBERING, '').replace(BYLINE, ''));
  const maker = tidy('maker', BYLINE.exec(title)?.[1] ?? '');
  return { ...(name && { name }), ...(maker && { maker }), ...captions };
}
