// Where one recipe of a page ends and the next begins.
import { SETTINGS } from '../../fields.js';
import { isBlank } from '../lines.js';
import { isFirm } from './ranks.js';
import { countTopics } from './recipes.js';

const FEWEST_REPEATS = 2;
const FURTHEST_OPENING = 5;
const FURTHEST_HEADING_ROWS = 4;
const BREAK = { none: 0, row: 1, blank: 2, heading: 3, both: 4 };
const TRAILING_LABELS = ['isoAdvice', 'exposureAdvice', 'other', 'maker'];
// "## Harbour", "-----"
const SECTION_START = /^\s*(?:#{1,4} |[-=*_~]{3,}\s*$)/;
// "https://example.com/harbour", "#night #rain"
const LINK_OR_TAGS = /^\W*https?:|^\s*#\p{L}+(?:\s+#|\s*$)/u;
// "Ziarno: mocne", "Ziarno +2"
const LIKE_A_SETTING = /^[^:]{1,30}: *\S.{0,30}$| [+-]\d(?:\.5)?\s*$/;

const startOf = ({ tokens }) => tokens.reduce((a, b) => (b.start < a.start ? b : a));
const firstRowOf = (statement) => startOf(statement).cell.row;
const lastRowOf = ({ tokens }) => Math.max(...tokens.map(({ cell }) => cell.row));
const isName = (line) => line?.tokens[0]?.label === 'name';
const isSimulation = ({ field }) => field === 'baseSim';

/** A line that belongs to the settings above it: advice, notes, a link or tags. */
const isTrailer = ({ annotation, text, tokens }) =>
  Boolean(annotation) || LINK_OR_TAGS.test(text) || TRAILING_LABELS.includes(tokens[0]?.label);

/** How strongly the text breaks before a statement. */
function breakBefore(statements, index, lines) {
  const [previous, statement] = [statements[index - 1], statements[index]];
  const [from, to] = [lastRowOf(previous), firstRowOf(statement)];
  if (from >= to) return BREAK.none;
  const between = lines.slice(from + 1, to);
  const isHeading = (line) => isName(line) || (!isBlank(line) && !isTrailer(line) && !LIKE_A_SETTING.test(line.text));
  const hasHeading = between.some(isHeading) || (isSimulation(statement) && !isFirm(statement));
  const hasBlank = between.some(isBlank) || previous.source.cell.page !== statement.source.cell.page;
  if (hasHeading) return hasBlank ? BREAK.both : BREAK.heading;
  return hasBlank ? BREAK.blank : BREAK.row;
}

/** A simulation that is named in a heading, as in "Gold (Classic Neg)", just before settings that name none. */
function isHeadingSimulation(statements, index) {
  const [statement, next] = [statements[index], statements[index + 1]];
  if (!isSimulation(statement) || statement.isNote || !next || !isFirm(next) || isSimulation(next)) return false;
  const opensRow = index === 0 || lastRowOf(statements[index - 1]) < firstRowOf(statement);
  const isShort = statement.source.clause.row.unknown <= 6;
  return opensRow && isShort && firstRowOf(next) - firstRowOf(statement) <= FURTHEST_HEADING_ROWS;
}

/** The firm statements from `index` on, as far as they state each field once and no heading parts them. */
function runAhead(statements, index, lines) {
  const ahead = new Map([[statements[index].field, statements[index]]]);
  const isAtBreak = breakBefore(statements, index, lines) > BREAK.row;
  for (let at = index + 1; at < Math.min(statements.length, index + SETTINGS.length); at++) {
    const statement = statements[at];
    if (!isAtBreak && breakBefore(statements, at, lines) === BREAK.both && !isSimulation(statements[index])) break;
    if (!isFirm(statement)) continue;
    if (ahead.has(statement.field)) break;
    ahead.set(statement.field, statement);
  }
  return ahead;
}

/** 'sure' or 'guess' when the settings from `index` on are another recipe, not an afterthought or a screenshot's overlap. */
function startsAnother(statements, index, stated, lines) {
  const statement = statements[index];
  const ahead = runAhead(statements, index, lines);
  const repeats = [...ahead.values()].filter(({ field }) => stated.has(field));
  const changed = repeats.filter((each) => stated.get(each.field).value !== each.value);
  const changes = countTopics(changed.filter((each) => !each.doubt || (each === statement && isSimulation(each))));
  const topics = countTopics(repeats);
  const eachHasSimulation = ahead.has('baseSim') && stated.has('baseSim');
  const strength = breakBefore(statements, index, lines);
  const isNewPage = statement.source.cell.page !== stated.get(statement.field).source.cell.page;
  const opensWithOtherSimulation = isSimulation(statement) && changed.includes(statement);
  const restartsList = isSimulation(statement) && isFirm(statement) && !statement.doubt && changes > 0;
  if (isNewPage && !restartsList) {
    const isOverlap = changes < Math.max(FEWEST_REPEATS, repeats.length / 3);
    return isOverlap ? undefined : eachHasSimulation ? 'sure' : 'guess';
  }
  if (changes === 0) {
    const isNamedAnew = isName(lines[firstRowOf(statement) - 1]);
    if (isNamedAnew && topics >= FEWEST_REPEATS) return 'sure';
    // Two recipes of a list may have the same settings.
    const between = lines.slice(lastRowOf(statements[index - 1]) + 1, firstRowOf(statement));
    const isWholeAgain = eachHasSimulation && repeats.length === stated.size && topics > FEWEST_REPEATS;
    return isWholeAgain && between.some(({ text }) => SECTION_START.test(text)) ? 'guess' : undefined;
  }
  if (topics < FEWEST_REPEATS) {
    // Under a heading of its own, a simulation and one setting are enough.
    const isLongEnough = Math.min(stated.size, ahead.size) >= (strength === BREAK.both ? 2 : 3);
    const standsApart = strength >= BREAK.blank && isLongEnough && isFirm(stated.get('baseSim') ?? statement);
    return opensWithOtherSimulation && standsApart ? 'guess' : undefined;
  }
  if (eachHasSimulation) return 'sure';
  const isFull = repeats.length >= Math.min(stated.size, Math.max(3, stated.size / 2));
  return isFull && (changes >= FEWEST_REPEATS || strength >= BREAK.heading) ? 'guess' : undefined;
}

/** The next recipe may open with settings that this one lacks, so it starts at the clearest break near the repeat. */
function boundaryNear(statements, index, earliest, lines) {
  let best = index;
  for (let at = index - 1; at > Math.max(earliest, index - FURTHEST_OPENING); at--) {
    if (breakBefore(statements, at, lines) > breakBefore(statements, best, lines)) best = at;
  }
  return best;
}

/** The places in `statements` at which a recipe starts, after the first, as `{ at, isGuess }`. */
function findCuts(statements, lines) {
  const cuts = [];
  let stated = new Map();
  for (let index = 0; index < statements.length; index++) {
    const statement = statements[index];
    if (!isFirm(statement) && !isHeadingSimulation(statements, index)) continue;
    const earlier = stated.get(statement.field);
    if (!earlier) stated.set(statement.field, { ...statement, index });
    const verdict = earlier && stated.size > 1 && startsAnother(statements, index, stated, lines);
    if (!verdict) continue;
    // The previous recipe keeps all that the next one states again.
    const ahead = runAhead(statements, index, lines);
    const earliest = Math.max(...[...stated.values()].map((each) => (ahead.has(each.field) ? each.index : 0)));
    const at = boundaryNear(statements, index, earliest, lines);
    cuts.push({ at, isGuess: verdict === 'guess' });
    [index, stated] = [at - 1, new Map()];
  }
  return cuts;
}

/** The first row of the later recipe, among the lines between two lists of settings. */
function firstRowBetween(between, settingsRow) {
  const section = between.find((line) => SECTION_START.test(line.text) && !line.annotation);
  if (section) return section.row;
  const lastBlank = between.findLast(isBlank);
  const firstBlank = between.find(isBlank);
  const opening = between.find((line) => {
    if (isBlank(line) || isTrailer(line)) return false;
    if (isName(line)) return true;
    // What hangs on to the earlier list is its own, as long as something else is left to head the later one.
    const hangsOn = line.row < firstBlank?.row && (lastBlank.row < settingsRow || firstBlank !== lastBlank);
    return !hangsOn && !(!firstBlank && LIKE_A_SETTING.test(line.text));
  });
  return opening?.row ?? (lastBlank ? lastBlank.row + 1 : settingsRow);
}

/** The part of a line that lies between two places in the page's text. */
function clip(line, from, to) {
  if (line.start >= from && line.start + line.text.length <= to) return line;
  const start = Math.max(from, line.start);
  return {
    ...line,
    start,
    text: line.text.slice(start - line.start, to - line.start),
    tokens: line.tokens.filter((token) => token.start >= from && token.start < to),
    annotation: line.annotation?.from < to ? line.annotation : undefined,
  };
}

/** The page in parts, as `{ statements, lines, start, isCutGuessed }`. `start` is a place in the page's text. */
export function partPage(statements, lines) {
  const cuts = findCuts(statements, lines).map(({ at, isGuess }, index, all) => {
    const previous = statements.slice(all[index - 1]?.at ?? 0, at);
    const last = previous.findLast(isFirm) ?? previous.at(-1);
    const [from, to] = [lastRowOf(last), firstRowOf(statements[at])];
    if (from >= to) return { at, isGuess, endRow: from + 1, row: to, start: startOf(statements[at]).start };
    const row = firstRowBetween(lines.slice(from + 1, to), to);
    let first = at;
    while (statements[first - 1] !== last && firstRowOf(statements[first - 1]) >= row) first--;
    return { at: first, isGuess, endRow: row, row, start: lines[row].start };
  });
  return [{ at: 0, row: 0, start: 0 }, ...cuts].map(({ at, row, start, isGuess }, index) => {
    const next = cuts[index];
    return {
      statements: statements.slice(at, next?.at),
      lines: lines.slice(row, next?.endRow).map((line) => clip(line, start, next?.start ?? Infinity)),
      start,
      isCutGuessed: Boolean(isGuess || next?.isGuess),
    };
  });
}
