// The lines among a recipe's settings that look like one and were not understood.
import { FIELD, SETTINGS, applies } from '../../fields.js';
import { FREE_LABELS, fieldsOfLabel } from '../labels.js';
import { frameAround } from '../layout/frames.js';
import { isBlank } from '../lines.js';
import { headingOf } from '../vocabulary/index.js';
import { isFirm } from './ranks.js';

const MOST_LABEL_WORDS = 4;
const FURTHEST_FROM_LIST = 2;
const LONGEST_QUOTE = 160;
// "Ziarno: mocne, duże"
const LABEL_AND_WORDS = /^[^\p{L}]{0,4}(\p{L}[^:\t=]{0,30})[:\t=] *(\S+(?: \S+){0,2})\s*$/u;
// The "+1" of "+1/3", "+1 EV", "+1 stop"
const EXPOSURE_AFTER = /^(?:\/\d| ?\d\/\d| ?ev\b| stops?\b|[^,;|]{0,12}expos)/i;
// The ", " and "| " that part a stretch from its neighbours
const SEPARATORS_AT_ENDS = /^(?:[\s,;|•·*]|[-/] )+|[\s,;|•·/]+$/g;
// Each Chinese or Japanese character is a token, and about two make a word.
const UNSPACED = /^[\u3041-\ud7a3]/;

const countWords = (tokens) =>
  tokens.reduce((sum, { kind, text }) => sum + (kind !== 'word' ? 0 : UNSPACED.test(text) ? 0.4 : 1), 0);
const hasColonAfter = ({ after }) => /^[^\n]{0,4}[:=]/.test(after.gap);

/** The settings that the recipe could still state. D-Range Priority is left out: most recipes never name it. */
export const missingFields = (values) =>
  SETTINGS.map(({ id }) => id).filter(
    (id) => !(id in values) && id !== 'dRangePriority' && applies(id, { baseSim: 'provia', ...values }),
  );

/** Whether one of the `missing` fields could hold a value token. */
export function couldFill(missing, { means }) {
  if (means.sim) return missing.includes('baseSim');
  if (means.wb || means.kelvin || means.number >= 2500) return missing.includes('wbMode');
  if (means.range || [100, 200, 400].includes(means.number)) return missing.includes('dynamicRange');
  if (means.auto) return missing.includes('wbMode') || missing.includes('dynamicRange');
  if (means.strength) return missing.some((id) => FIELD[id].options?.[0].value === 'off');
  if (means.size) return missing.includes('grainSize');
  return (Boolean(means.level) || Math.abs(means.number) <= 9) && missing.some((id) => FIELD[id].min < 0);
}

/** The runs of a line's tokens that no setting, advice or annotation accounts for. */
function looseStretches(line, used) {
  const stretches = [[]];
  let isInAdvice = false;
  for (const token of line.tokens) {
    if (token.start >= line.annotation?.from) break;
    const isFree = FREE_LABELS.has(token.pair?.label.label ?? token.label) && (token.pair || hasColonAfter(token));
    const opensEntry = /[|;\t]/.test(token.gap) || (token.kind === 'word' && hasColonAfter(token));
    isInAdvice = isFree || (isInAdvice && !used.has(token) && !opensEntry);
    const isAccounted = used.has(token) || isInAdvice || token.pair?.readings.length === 0;
    if (!isAccounted) stretches.at(-1).push(token);
    else if (stretches.at(-1).length > 0) stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 0);
}

function isLooseNumber(token, stretch, { missing, place, isWholeLine }) {
  const { means, signed, cell, after, gap } = token;
  if (means.spelt || means.percent || EXPOSURE_AFTER.test(cell.text.slice(token.end - cell.start))) return false;
  // The 4 of "1/4" or of "4K"
  if ((gap === '/' && !signed) || (after.gap === '' && after.cell === cell && !signed)) return false;
  const endsEntry = after.cell !== cell || after.kind !== 'word' || /[,;|(]/.test(after.gap);
  const isAfterColon = /[:=]/.test(gap);
  if (Math.abs(means.number) > 9) return isAfterColon && endsEntry && couldFill(missing, token);
  // A dash that touches a word on its left is a hyphen, as in "Cine-2".
  if (signed && (gap !== '-' || place === 'inside')) {
    const isPlainEntry = isWholeLine && endsEntry && isAfterColon;
    return isPlainEntry || (couldFill(missing, token) && (endsEntry || (place !== 'above' && token === stretch[0])));
  }
  const hasLabel = stretch[0] !== token && stretch[0].kind !== 'value';
  const isListed = isAfterColon || (place === 'inside' && isWholeLine);
  return hasLabel && endsEntry && isListed && couldFill(missing, token);
}

function isLooseValue(token, stretch, context) {
  const isRemark = token.aside && (!token.signed || stretch[0].before?.means.number < 100);
  if (token.kind !== 'value' || token.means.unstated || isRemark) return false;
  if (token.means.number !== undefined) return isLooseNumber(token, stretch, context);
  const { after, cell, gap, text, doubt } = token;
  const isAfterColon = /[:=\t]/.test(gap);
  const endsEntry = after.cell !== cell || (after.kind !== 'word' && !after.doubt);
  if (!isAfterColon && !context.isWholeLine && countWords(stretch) > 1) return false;
  if (doubt || !endsEntry || (/^[a-z]{1,2}$/.test(text) && !isAfterColon)) return false;
  if (context.isWholeLine && isAfterColon && token.means.strength) return true;
  const isListed = isAfterColon || (context.place !== 'above' && !token.means.level);
  return isListed && couldFill(context.missing, token);
}

/** A label of a setting that is still missing, with something after it that could not be read. */
function isLooseLabel(token, stretch, { values, place }) {
  if (!token.label || FREE_LABELS.has(token.label) || token.aside || token.doubt) return false;
  const fields = fieldsOfLabel(token.label);
  const isOpen = token.label === 'wbMode' ? !values.wbMode : fields.every((id) => !(id in values));
  if (!isOpen || !fields.some((id) => applies(id, { baseSim: 'provia', ...values }) || id.startsWith('mono')))
    return false;
  const rest = stretch.slice(stretch.indexOf(token) + 1);
  if (rest.some(({ means }) => means.unstated)) return false;
  if (rest.length === 0) return /^[^\p{L}]*[:=] *[\p{L}?]/u.test(token.cell.text.slice(token.end - token.cell.start));
  if (hasColonAfter(token)) return rest[0].kind !== 'label' || !rest[0].after.gap.includes(':');
  const isListed = place === 'inside' || rest.some(({ kind }) => kind === 'value');
  return token.text.length > 2 && token === stretch[0] && isListed && countWords(rest) <= 2;
}

/** "Grain: Weak, grob": a word just where the size would stand. */
function isLooseSize([first, ...rest], { missing }) {
  const followsGrain = first.before?.pair?.label.label === 'grain' && first.before.cell === first.cell;
  return followsGrain && missing.includes('grainSize') && !first.aside && first.kind === 'word' && rest.length < 2;
}

/** "Ziarno: mocne": neither half is known, but it stands in the list like any other setting. */
function isUnknownEntry(line, { missing, isInList, isWholeLine }) {
  const [, label, words] = LABEL_AND_WORDS.exec(line.text) ?? [];
  if (!label || !isWholeLine || !isInList || headingOf(label) || /\d\d/.test(words)) return false;
  return line.tokens.every(({ kind }) => kind === 'word') && missing.some((id) => FIELD[id].kind === 'choice');
}

/** A sentence that gives a signed number for a setting that the list leaves out. */
const isLooseMention = ({ pair }, { missing }) =>
  pair?.readings.some(({ field, token }) => token.signed && missing.includes(field) && pair.label.text.length > 2);

function looksLikeSetting(stretch, line, context) {
  if (stretch.some((token) => isLooseMention(token, context))) return true;
  if (context.place === 'far' || headingOf(LABEL_AND_WORDS.exec(line.text)?.[1] ?? '')) return false;
  if (stretch.some((token) => isLooseLabel(token, stretch, context) && hasColonAfter(token))) return true;
  const isShortAround = (token) =>
    countWords(stretch.filter((other) => other.start < token.start && other.cell === token.cell)) <= MOST_LABEL_WORDS &&
    token.clause.unknown <= 2 * MOST_LABEL_WORDS;
  const isLoose = (token) => isLooseValue(token, stretch, context) || isLooseLabel(token, stretch, context);
  return (
    stretch.slice(0, 4 * MOST_LABEL_WORDS).some((token) => isLoose(token) && isShortAround(token)) ||
    isLooseSize(stretch, context) ||
    isUnknownEntry(line, context)
  );
}

function quote(stretch, line, above) {
  const [first, last] = [stretch[0], stretch.at(-1)];
  const isShared = new Set(line.tokens.map(({ pair }) => pair).filter(Boolean)).size > 1 || line.cells.length > 2;
  const from = isShared && first !== line.tokens[0] ? first.before.end - line.start : 0;
  const to = isShared && last !== line.tokens.at(-1) ? last.end - line.start : undefined;
  const words = [above?.text, line.text.slice(from, to)].filter(Boolean).join(' ');
  const text = words.replace(SEPARATORS_AT_ENDS, '').replace(/\s+/g, ' ').slice(0, LONGEST_QUOTE);
  const cells = [...(above?.cells ?? []), ...(isShared ? stretch.map(({ cell }) => cell) : line.cells)];
  if (!first.cell.frame) return { text };
  return { text, frame: { ...frameAround(cells.map(({ frame }) => frame)), page: first.cell.page } };
}

/** A line of a few loose words, which may be the label of the value under it. */
const isLoneLabel = (line, used) =>
  line?.cells.length === 1 &&
  line.tokens.length > 0 &&
  !line.annotation &&
  countWords(line.tokens) <= MOST_LABEL_WORDS &&
  line.tokens.every((token) => !used.has(token) && (token.kind === 'word' || (token.label && !token.pair)));

/** A value alone on its line, under a label that was not understood; or unknown words under a label that was. */
function isLooseUnder(above, stretch, context) {
  const [first] = stretch;
  if (context.place === 'far' || context.place === 'above' || headingOf(above.text)) return false;
  if (above.tokens.some(({ label }) => FREE_LABELS.has(label))) return false;
  if (first.kind === 'value') return stretch.length <= 2 && !first.doubt && couldFill(context.missing, first);
  const [label] = above.tokens;
  const isOpen = above.tokens.length === 1 && label.label && context.missing.includes(fieldsOfLabel(label.label)[0]);
  return isOpen && !hasColonAfter(label) && first.kind === 'word' && countWords(stretch) <= 3;
}

/** `[{ text, frame?, row }]` for one recipe, whose `statements` gave these `values`. */
export function findUnread(allLines, statements, values) {
  const used = new Set(statements.flatMap(({ tokens }) => tokens));
  const lines = allLines.filter((line) => !isBlank(line));
  const listed = statements.some(isFirm) ? statements.filter(isFirm) : statements;
  const listedRows = new Set(listed.flatMap(({ tokens }) => tokens.map(({ cell }) => cell.row)));
  const first = lines.findIndex(({ row }) => listedRows.has(row));
  const last = lines.findLastIndex(({ row }) => listedRows.has(row));
  const missing = missingFields(values);
  const unread = [];

  /** Whether the line is part of the list: it has advice, or something unread. */
  function examine(index, place) {
    const line = lines[index];
    const stretches = looseStretches(line, used);
    const isWholeLine = stretches[0]?.length === line.tokens.length;
    const isInList = place === 'inside' || (place === 'below' && unread.at(-1)?.row >= line.row - 2);
    const context = { values, missing, place, isInList, isWholeLine };
    const above = isWholeLine && isLoneLabel(lines[index - 1], used) ? lines[index - 1] : undefined;
    const isUnder = above && isLooseUnder(above, stretches[0], context);
    const loose = isUnder ? stretches : stretches.filter((stretch) => looksLikeSetting(stretch, line, context));
    for (const stretch of loose) unread.push({ ...quote(stretch, line, isUnder ? above : undefined), row: line.row });
    return loose.length > 0 || FREE_LABELS.has(line.tokens[0]?.label);
  }

  for (let index = Math.max(0, first); index <= last; index++) examine(index, 'inside');
  for (const [start, step, place] of [
    [first - 1, -1, 'above'],
    [last + 1, 1, 'below'],
  ]) {
    let distance = 0;
    for (let index = start; lines[index]; index += step) {
      const isNear = distance < FURTHEST_FROM_LIST;
      distance = examine(index, isNear ? place : 'far') && isNear ? 0 : distance + 1;
    }
  }
  return unread.sort((a, b) => a.row - b.row);
}
