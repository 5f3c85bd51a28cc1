import { FIELD, SETTINGS } from '../../fields.js';
import { DOUBT } from '../doubts.js';
import { RANK, isFirm } from './ranks.js';

const FEWEST_REPEATS = 2;
const FURTHEST_HEADING = 4;
const FULL_LIST = 5;

// A second white balance, for night say, is one change and not four.
const countTopics = (statements) => new Set(statements.map(({ field }) => /^(wb|grain|mono)|.*/.exec(field)[0])).size;
const startOf = ({ tokens }) => tokens.reduce((a, b) => (b.start < a.start ? b : a));

/** Whether the settings from `index` on are another recipe, not an afterthought or a screenshot's overlap. */
function startsAnother(statements, index, stated) {
  const ahead = new Map();
  for (const statement of statements.slice(index, index + SETTINGS.length).filter(isFirm)) {
    if (ahead.has(statement.field)) break;
    ahead.set(statement.field, statement);
  }
  const repeats = [...ahead.values()].filter(({ field }) => stated.has(field));
  const changes = countTopics(repeats.filter(({ field, value, doubt }) => !doubt && stated.get(field).value !== value));
  const isNewPage = statements[index].source.cell.page !== stated.get(statements[index].field).source.cell.page;
  if (isNewPage) return changes >= Math.max(FEWEST_REPEATS, repeats.length / 3);
  if (changes === 0 || countTopics(repeats) < FEWEST_REPEATS) return false;
  if (ahead.has('baseSim') && stated.has('baseSim')) return true;
  return changes >= FEWEST_REPEATS && repeats.length >= Math.min(stated.size, Math.max(3, stated.size / 2));
}

/** How strongly the text breaks before a statement: most at a heading, less at an empty line. */
function breakBefore(statement) {
  const { gap, before } = startOf(statement);
  if (!gap.includes('\n')) return 0;
  let first = before;
  for (let steps = 0; steps < 12 && first && !first.pair && !first.gap.includes('\n'); steps++) first = first.before;
  return (first && !first.pair && first.kind !== 'value' ? 2 : 0) + (/\n\s*\n/.test(gap) ? 1 : 0);
}

/** The next recipe may open with settings that this one lacks, so it starts at the clearest break near the repeat. */
function boundaryNear(statements, index, earliest) {
  let best = index;
  for (let at = index - 1; at > Math.max(earliest, index - FURTHEST_HEADING - 1); at--) {
    if (breakBefore(statements[at]) > breakBefore(statements[best])) best = at;
  }
  return best;
}

function splitAtRepeats(statements) {
  const groups = [];
  let start = 0;
  let stated = new Map();
  for (let index = 0; index < statements.length; index++) {
    const statement = statements[index];
    if (!isFirm(statement)) continue;
    if (!stated.has(statement.field)) stated.set(statement.field, { ...statement, index });
    else if (stated.size > 1 && startsAnother(statements, index, stated)) {
      const boundary = boundaryNear(statements, index, stated.get(statement.field).index);
      groups.push(statements.slice(start, boundary));
      [start, index, stated] = [boundary, boundary - 1, new Map()];
    }
  }
  return [...groups, statements.slice(start)];
}

/** Desktop editors and other makes of camera share labels with ours, but have others too, or sliders that run to 100. */
function isForeign(statements, foreignLabels) {
  const states = (fields) => statements.some(({ field, source }) => fields.test(field) && source.means.number !== 0);
  if (states(/^(dynamicRange|dRangePriority|colorChrome|grainStrength)/)) return false;
  const sliders = statements.filter(({ field }) => FIELD[field].min < 0 && FIELD[field].max < 9);
  const wild = sliders.filter(({ value }) => Math.abs(value) >= 10).length;
  if (wild > 0) return foreignLabels > 0 || (wild >= 2 && wild >= sliders.length / 2);
  return foreignLabels >= 2 && !states(/^baseSim/);
}

const GUESSES = [DOUBT.repaired, DOUBT.pairing, DOUBT.column, DOUBT.incomplete];

/** One plain setting makes a recipe. It takes more of the kind that any text may hold by chance. */
function isRecipe(statements) {
  const isPlain = ({ rank, doubt, field, tokens }) =>
    rank === RANK.labelled
      ? !GUESSES.includes(doubt) || tokens[0].after.gap.includes(':')
      : rank === RANK.bare && !doubt && field !== 'wbMode';
  // Many things besides grain have a size.
  const meant = statements.filter(({ rank, field }) => rank > RANK.mention && field !== 'grainSize');
  return meant.some(isPlain) || countTopics(meant) >= 2 || countTopics(statements) >= 3;
}

/** Beside a full list of settings, the sentences around it are talk, though they may still name the simulation. */
function withoutTalk(statements) {
  const firm = statements.filter(isFirm);
  if (firm.length < FULL_LIST) return statements;
  const [first, last] = [firm[0].source.cell.row, firm.at(-1).source.cell.row];
  const isTalk = ({ rank, field, source: { cell, clause } }) =>
    rank === RANK.mention &&
    !clause.row.corrects &&
    field !== 'baseSim' &&
    (cell.row < first || cell.row > last) &&
    (clause.row.unknown > 3 || cell.row < first - 1);
  const isBeside = ({ rank, field, source: { cell } }) =>
    rank === RANK.sentence && field !== 'baseSim' && (cell.row < first || cell.row > last);
  return statements
    .filter((each) => !isTalk(each))
    .map((each) => (isBeside(each) ? { ...each, doubt: DOUBT.prose } : each));
}

/** The statements of each recipe on the page. */
export function splitIntoRecipes(statements, tokens) {
  const foreignLabels = tokens.filter(
    ({ label, pair, gap }) => label === 'foreign' && (pair || gap.includes('\n')),
  ).length;
  return splitAtRepeats(statements)
    .map(withoutTalk)
    .filter((group) => isRecipe(group) && !isForeign(group, foreignLabels));
}
