// The lines among a recipe's settings that look like one and were not understood.
import { FIELD, SETTINGS, applies } from '../../fields.js';
import { FREE_LABELS, fieldsOfLabel } from '../labels.js';
import { frameAround } from '../layout/frames.js';
import { isBlank } from '../lines.js';
import { DIGIT, INITIALS, SPACES } from '../patterns.js';
import { headingOf } from '../vocabulary/index.js';
import { RANK, isFirm } from './ranks.js';

const MOST_LABEL_WORDS = 4;
const FURTHEST_FROM_LIST = 2;
const MOST_NEIGHBOURS = 20;
const LONGEST_QUOTE = 160;
// "Ziarno: mocne, duże"
const LABEL_AND_WORDS = /^[^\p{L}]{0,4}(\p{L}[^:\t=]{0,30})[:\t=] *(\S+(?: \S+){0,2})\s*$/u;
// The ": a" of "Color: a"
const COLON_THEN_WORD = /^[^\p{L}]*[:=] *[\p{L}?]/u;
// The "+1" of "+1/3", "+1 EV", "+1 stop"
const EXPOSURE_AFTER = /^(?:\/\d| ?\d\/\d| ?ev\b| stops?\b|[^,;|]{0,12}expos)/i;
// The ", " and "| " that part a stretch from its neighbours
const SEPARATORS_AT_ENDS = /^(?:[\s,;|•·*]|[-/.] )+|[\s,;|•·/]+$/g;
// What parts one entry from the next, and a label from its value
const ENTRY_BREAK = /[\n\t,;|•·]| {2}/;
// The ": " of "Punch: +2"
const AFTER_LABEL = /[:=\t]/;
// Each Chinese or Japanese character is a token, and about two make a word.
const UNSPACED = /^[\u3041-\ud7a3]/;
// The "**: " of "**Punch**: +2", or a table's tab
const COLON_SOON = /^[^\n]{0,4}[:=\t]/;
// The " | " of "ISO 400 | Punch +2"
const ENDS_ADVICE = /[|;\t]/;
// The "20" of "Porto, 2024"
const TWO_DIGITS = /\d\d/;

const countWords = (tokens) =>
  tokens.reduce((sum, { kind, text }) => sum + (kind !== 'word' ? 0 : UNSPACED.test(text) ? 0.4 : 1), 0);
const hasColonAfter = ({ after }) => COLON_SOON.test(after.gap);

const isEffect = (id) => FIELD[id].default === 'off';
const isUsuallyStated = (id) => id !== 'dRangePriority';

// The +2 of "S +1, zing +2" may be another value for the shadows, or a setting of its own. That of "+1 or +2" is not.
const mayBeOwnEntry = ({ pair, before, gap, clause }) =>
  !pair && !clause.row.hasSensor && (before?.kind === 'word' || before?.means.filter || gap.includes('\t'));

/** The settings that the camera would use. With no simulation stated, they are those of a colour one. */
export function usedFields({ baseSim = 'provia', wbMode, grainStrength, dRangePriority }) {
  const deciding = { baseSim, wbMode, grainStrength, dRangePriority };
  return SETTINGS.filter(({ id }) => applies(id, deciding)).map(({ id }) => id);
}

/** The settings that the recipe could still state. */
export function missingFields(values) {
  const used = usedFields(values);
  return used.filter((id) => !(id in values));
}

/** Whether one of the `missing` fields could hold a value token. */
export function couldFill(missing, { means }) {
  if (means.sim) return missing.includes('baseSim');
  if (means.wb || means.kelvin || means.number >= 2500) return missing.includes('wbMode');
  if (means.range || [100, 200, 400].includes(means.number)) return missing.includes('dynamicRange');
  if (means.auto) return missing.includes('wbMode') || missing.includes('dynamicRange');
  if (means.strength) return missing.some((id) => isEffect(id) && (isUsuallyStated(id) || means.strength !== 'off'));
  if (means.number === 0 && missing.some((id) => isEffect(id) && isUsuallyStated(id))) return true;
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
    const opensEntry = ENDS_ADVICE.test(token.gap) || (token.kind === 'word' && hasColonAfter(token));
    isInAdvice = isFree || (isInAdvice && !used.has(token) && !opensEntry);
    const isAccounted = used.has(token) || isInAdvice || token.pair?.readings.length === 0;
    if (!isAccounted) stretches.at(-1).push(token);
    else if (stretches.at(-1).length > 0) stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 0);
}

/** Nothing follows the value but punctuation, or the next entry. */
const endsEntry = ({ after, cell }) =>
  after.cell !== cell ||
  (after.kind !== 'word' && !after.doubt) ||
  ENTRY_BREAK.test(after.gap) ||
  after.gap.includes('(');

/** "Zorp 2", or "2 Zorp" in a list that puts its values first: a value at one end of a few words that stand by themselves. */
function isEntry(token, stretch, { place, isValueFirst, continuesList }) {
  const [first, last] = [stretch[0], stretch.at(-1)];
  if (place === 'above' || !ENTRY_BREAK.test(first.gap) || token.gap === '-') return false;
  if (isValueFirst && token === first)
    return countWords(stretch) <= MOST_LABEL_WORDS && ENTRY_BREAK.test(last.after.gap);
  if (token === first)
    return (
      (place === 'inside' || token.means.strength) &&
      stretch.length === 1 &&
      (!token.cell.recognised || token.text === '0' || !DIGIT.test(token.text))
    );
  return (
    first.kind !== 'value' &&
    endsEntry(token) &&
    (place === 'inside' || continuesList || token.means.number === undefined)
  );
}

function isLooseNumber(token, stretch, context) {
  const { means, signed, cell, after, gap } = token;
  const { missing, place, isWholeLine } = context;
  if (
    means.spelt ||
    (means.percent && means.number < 200) ||
    EXPOSURE_AFTER.test(cell.text.slice(token.end - cell.start))
  )
    return false;
  // The 4 of "1/4", of "C4" or of "4K"
  if (!signed && (gap === '/' || gap === '' || (after.cell === cell && ['', '/'].includes(after.gap)))) return false;
  const isAnswer = AFTER_LABEL.test(gap) && token !== stretch[0] && endsEntry(token);
  // A dash that touches a word on its left is a hyphen, as in "Cine-2".
  const hasSign = signed && Math.abs(means.number) <= 9 && (gap !== '-' || place === 'inside');
  if (hasSign && isAnswer && isWholeLine) return true;
  const isListed = hasSign
    ? endsEntry(token) || (AFTER_LABEL.test(gap) && isWholeLine) || (place !== 'above' && token === stretch[0])
    : isAnswer || isEntry(token, stretch, context);
  return isListed && couldFill(missing, token);
}

function isLooseValue(token, stretch, context) {
  const { kind, means, aside, signed, gap, text, doubt } = token;
  const isRemark = aside && (!signed || stretch[0].before?.means.number < 100);
  if (kind !== 'value' || means.unstated || isRemark) return false;
  if (means.number !== undefined) return isLooseNumber(token, stretch, context);
  if (doubt || token.clause.row.hasSensor) return false;
  const isAnswer = AFTER_LABEL.test(gap) && token !== stretch[0] && endsEntry(token);
  if (isAnswer && context.isWholeLine && means.strength) return true;
  // Initials and words such as "normal" turn up by chance.
  const isTelling = !INITIALS.test(text) && !(means.level && !means.strength);
  return (isAnswer || (isTelling && isEntry(token, stretch, context))) && couldFill(context.missing, token);
}

/** Small words leave no token, and a label takes in its own repeat, as in "Dynamic Range: DR-A". */
function hasTokenlessValue({ cell, start, end }) {
  const label = cell.text.slice(Math.max(0, start - cell.start), end - cell.start);
  return label.includes(':') || COLON_THEN_WORD.test(cell.text.slice(end - cell.start));
}

/** A label of a setting that is still missing, with something after it that could not be read. */
function isLooseLabel(token, stretch, { values, missing, place }) {
  if (!token.label || FREE_LABELS.has(token.label) || token.aside || token.doubt) return false;
  const fields = fieldsOfLabel(token.label);
  const isOpen = token.label === 'wbMode' ? !values.wbMode : fields.every((id) => !(id in values));
  if (!isOpen || !fields.some((id) => missing.includes(id) || id.startsWith('mono'))) return false;
  const rest = stretch.slice(stretch.indexOf(token) + 1);
  if (rest.some(({ means }) => means.unstated)) return false;
  if (rest.length === 0) return hasTokenlessValue(token);
  if (hasColonAfter(token)) return rest[0].kind !== 'label' || !rest[0].after.gap.includes(':');
  const isListed = place === 'inside' || rest.some(({ kind }) => kind === 'value');
  return (token.text.length > 2 || token.text === 'dr') && token === stretch[0] && isListed && countWords(rest) <= 2;
}

/** "Grain: Weak, grob": a word just where the size would stand. */
function isLooseSize([first, ...rest], { missing }) {
  const followsGrain = first.before?.pair?.label.label === 'grain' && first.before.cell === first.cell;
  return followsGrain && missing.includes('grainSize') && !first.aside && first.kind === 'word' && rest.length < 2;
}

/** "Ziarno: mocne": neither half is known, but it stands in the list like any other setting. */
function isUnknownEntry(line, { missing, isInList, isWholeLine }) {
  const [, label, words] = LABEL_AND_WORDS.exec(line.text) ?? [];
  if (!label || !isWholeLine || !isInList || headingOf(label) || TWO_DIGITS.test(words)) return false;
  return (
    line.tokens.every(({ kind }) => kind === 'word') &&
    missing.some((id) => FIELD[id].kind === 'choice' && isUsuallyStated(id))
  );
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
  const text = words.replace(SEPARATORS_AT_ENDS, '').replace(SPACES, ' ').slice(0, LONGEST_QUOTE);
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
  const used = new Set(
    statements.flatMap(({ tokens, source }) => tokens.filter((token) => token === source || !mayBeOwnEntry(token))),
  );
  const lines = allLines.filter((line) => !isBlank(line));
  const listed = statements.some(isFirm) ? statements.filter(isFirm) : statements;
  // "Filmsimulatie: Astia" is part of the list, although its label is unknown.
  const entries = [
    ...listed,
    ...statements.filter(({ rank, source }) => rank > RANK.mention && source.gap.includes(':')),
  ];
  const listedRows = new Set(entries.flatMap(({ tokens }) => tokens.map(({ cell }) => cell.row)));
  const first = lines.findIndex(({ row }) => listedRows.has(row));
  const last = lines.findLastIndex(({ row }) => listedRows.has(row));
  const missing = missingFields(values);
  const isValueFirst = listed.filter(({ tokens, source }) => source.start < tokens[0].start).length > listed.length / 2;
  const hasColons = listed.some(({ source }) => source.gap.includes(':'));
  const unread = [];

  /** Whether the line is part of the list: it has advice, or something unread. */
  function examine(index, place) {
    const line = lines[index];
    const stretches = looseStretches(line, used);
    const isWholeLine = stretches[0]?.length === line.tokens.length;
    const isByUnread = unread.slice(-MOST_NEIGHBOURS).some(({ row }) => Math.abs(row - line.row) <= FURTHEST_FROM_LIST);
    const isInList = place === 'inside' || isByUnread;
    const continuesList = !hasColons && line.row === lines[last]?.row + 1;
    const context = { values, missing, place, isInList, isWholeLine, isValueFirst, continuesList };
    const above = isWholeLine && isLoneLabel(lines[index - 1], used) ? lines[index - 1] : undefined;
    const isUnder = above && isLooseUnder(above, stretches[0], context);
    const loose = isUnder ? stretches : stretches.filter((stretch) => looksLikeSetting(stretch, line, context));
    for (const stretch of loose) unread.push({ ...quote(stretch, line, isUnder ? above : undefined), row: line.row });
    return (
      loose.length > 0 || FREE_LABELS.has(line.tokens[0]?.label) || line.tokens.some(({ means }) => means.unstated)
    );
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
