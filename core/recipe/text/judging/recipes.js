// Whether a run of statements is a Fujifilm recipe at all, and which of them are only talk about it.
import { FIELD } from '../../fields.js';
import { DOUBT } from '../doubts.js';
import { isInAnnotation } from '../lines.js';
import { runsOf } from '../pairing/pairs.js';
import { RANK, isFirm } from './ranks.js';

const FULL_LIST = 5;
const NEARBY_STATEMENTS = 20;
const GUESSES = [DOUBT.repaired, DOUBT.pairing, DOUBT.column, DOUBT.incomplete];
// "wb" of "wbShiftR"
const TOPIC = /^(?:wb|grain|mono)|.*/;
// "colorChromeBlue": the fields that no other make or editor has
const FUJIFILM_ONLY = /^(?:dynamicRange|dRangePriority|colorChrome|grainStrength)/;

/** One name for the fields that often share a line. */
export const topicOf = (field) => TOPIC.exec(field)[0];

/** A second white balance, for night say, is one change and not four. */
export const countTopics = (statements) => new Set(statements.map(({ field }) => topicOf(field))).size;

/** Desktop editors and other makes of camera share labels with ours, but have others too, or sliders that run to 100. */
export function isForeign(statements, foreignLabels) {
  const stated = statements.filter(({ source }) => source.means.number !== 0);
  if (stated.some(({ field }) => FUJIFILM_ONLY.test(field))) return false;
  if (stated.some((statement) => statement.field === 'baseSim' && isFirm(statement) && !statement.doubt)) return false;
  const sliders = statements.filter(({ field }) => FIELD[field].min < 0 && FIELD[field].max < 9);
  const wild = sliders.filter(({ value }) => Math.abs(value) >= 10).length;
  if (wild > 0) return foreignLabels > 0 || (wild >= 2 && wild >= sliders.length / 2);
  return foreignLabels >= 2 && !stated.some(({ field }) => field === 'baseSim');
}

/** One plain setting makes a recipe. It takes more of the kind that any text may hold by chance. */
export function isRecipe(statements) {
  const isPlain = ({ rank, doubt, field, tokens }) =>
    rank === RANK.labelled
      ? !GUESSES.includes(doubt) || tokens[0].after.gap.includes(':')
      : rank === RANK.bare && !doubt && field !== 'wbMode';
  // Many things besides grain have a size.
  const meant = statements.filter(({ rank, doubt }) => rank > RANK.mention && doubt !== DOUBT.imageSize);
  return meant.some(isPlain) || countTopics(meant) >= 2 || countTopics(statements) >= 3;
}

/** "Softer: highlight -2, shadow -1": a line with words of its own, whose every setting a plain line also gives. */
function isVariation(inRow, nearby) {
  const { row } = inRow[0].source.clause;
  if (inRow.length < 2 || row.unknown === 0 || row.hasSensor || countTopics(inRow) > 3) return false;
  const plain = nearby.filter((other) => isFirm(other) && other.source.clause.row.unknown === 0);
  return inRow.every(({ field }) => field !== 'baseSim' && plain.some((other) => other.field === field));
}

/** Lowers variations, and sentences under "Notes:", to mentions, so that they neither start a recipe nor outvote it. */
export function lowerRemarks(statements, lines) {
  let at = 0;
  return runsOf(statements, ({ source }) => source.cell.row).flatMap((inRow) => {
    const nearby = statements.slice(Math.max(0, at - NEARBY_STATEMENTS), at + inRow.length + NEARBY_STATEMENTS);
    at += inRow.length;
    const { row } = inRow[0].source.clause;
    const isWordy = row.unknown >= inRow.length && !row.hasSensor;
    const isRemark = isVariation(inRow, nearby);
    return inRow.map((statement) => {
      const isNote = isWordy && isInAnnotation(statement.source, lines);
      return isNote || isRemark ? { ...statement, rank: RANK.mention, doubt: DOUBT.prose, isNote } : statement;
    });
  });
}

/** Beside a full list of settings, the sentences around it are talk, though they may still name the simulation. */
export function withoutTalk(all) {
  const statements = all.filter(({ isNote, field, source }) => !isNote || source.signed || field === 'baseSim');
  const firm = statements.filter(isFirm);
  if (firm.length < FULL_LIST) return statements;
  const [first, last] = [firm[0].source.cell.row, firm.at(-1).source.cell.row];
  const isOutside = ({ field, source: { cell } }) => field !== 'baseSim' && (cell.row < first || cell.row > last);
  const isTalk = ({ rank, source: { cell, clause } }) =>
    rank === RANK.mention && !clause.row.corrects && (clause.row.unknown > 3 || cell.row < first - 1);
  return statements
    .filter((each) => !(isOutside(each) && isTalk(each)))
    .map((each) => (isOutside(each) && each.rank === RANK.sentence ? { ...each, doubt: DOUBT.prose } : each));
}
