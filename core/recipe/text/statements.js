// A statement is one thing that the text says: `{ field, value, rank, doubt, alternatives, tokens }`.
import { FIELD } from '../fields.js';
import { DOUBT } from './doubts.js';
import { AXES, FREE_LABELS, readValues } from './labels.js';
import { isUnknown } from './tokens.js';

/** Where two statements disagree, the higher rank wins. */
export const RANK = { mention: 1, sentence: 2, bare: 3, labelled: 4 };

/** Stated in a list of settings, not in a sentence or a title. */
export const isFirm = ({ rank }) => rank >= RANK.bare;

const LOOK_AHEAD = 16;

const followsWord = (token) => isUnknown(token.before) && token.before.clause === token.clause;
const leadsWord = (token) => isUnknown(token.after) && token.after.clause === token.clause;

/** A picture loses a decimal point ("15") or turns a plus into a digit ("42"). */
function mendNumber(reading) {
  const { field, value, token } = reading;
  const isHalf = FIELD[field].step === 0.5 && /^[0-3]5$/.test(token.text);
  if (isHalf && (token.cell.recognised || token.text === '05')) return { ...reading, value: value / 10, mended: true };
  const isPlus = token.cell.recognised && FIELD[field].max <= 9 && !token.signed && /^4\d$/.test(token.text);
  return isPlus ? { ...reading, value: value - 40, mended: true } : reading;
}

function doubtOfPicture({ field, value, token }) {
  const { recognised, signsChecked, doubtful } = token.cell;
  if (!recognised || (typeof value !== 'number' && token.means.range === undefined && !/\d/.test(token.text)))
    return undefined;
  if (FIELD[field].min < 0 && value > 0 && !token.signed && !signsChecked && !token.means.level) return DOUBT.unsigned;
  return doubtful && typeof value === 'number' ? DOUBT.blurred : undefined;
}

/** Other values that the rest of the row offers for a field, as in "+1 or +2" and "Strong (X-Trans IV), Weak". */
function otherValues(pair, { field, value, token: source }) {
  const alternatives = [];
  let sensor = pair.label.after.kind === 'sensor';
  let offered = false;
  let remark = false;
  let token = pair.label.start > source.start ? pair.label.after : pair.values.at(-1).after;
  for (let steps = 0; steps < LOOK_AHEAD && token.cell.row === source.cell.row; steps++, token = token.after) {
    if (token.label || token.pair) break;
    sensor ||= token.kind === 'sensor';
    remark ||= token.kind === 'word';
    const other = token.kind === 'value' && readValues(pair.label, [token])?.find((each) => each.field === field);
    // The words in "-2 (Low)" only describe the number.
    if (!other || other.value === value || (token.means.level && source.means.number !== undefined)) continue;
    if (token.cell.doubtful && token.cell !== source.cell) continue;
    alternatives.push(other.value);
    offered ||= !token.aside && (!remark || token.signed || !token.means.number);
  }
  if (alternatives.length === 0 || !(sensor || offered)) return {};
  return { alternatives, doubt: sensor ? DOUBT.sensor : DOUBT.conflict };
}

/** A pair inside a sentence may be chance: "the color of 3 cars". A sign or a colon shows that it was meant. */
function rankOfPair({ label, values, words }) {
  const [first, last] = label.start < values[0].start ? [label, values.at(-1)] : [values[0], label];
  const { signed, means } = values[0];
  const hasColon = label.after.gap.includes(':');
  const isNumeric = means.number < 100 || (means.level && !means.strength);
  const isWordy = followsWord(first) || (leadsWord(last) && (isNumeric || !first.gap.includes('\n')));
  const isInitial = /^[a-z]{1,2}$/.test(label.text);
  if (!signed && !hasColon) {
    const isVague = means.spelt || label.doubt || values[0].doubt || (isNumeric && (isInitial || means.level));
    // C1 to C7 are slots, not a colour.
    if ((isWordy && (isVague || words > 0)) || (words > 0 && isInitial) || label.text === 'c') return 0;
    if (isWordy) return RANK.mention;
  }
  if (label.aside || (words > 0 && !hasColon)) return RANK.mention;
  return followsWord(first) && !hasColon && first.clause.unknown > 1 ? RANK.sentence : RANK.labelled;
}

function statementsOfPair(pair) {
  const rank = pair.readings.length > 0 && rankOfPair(pair);
  if (!rank) return [];
  const { label } = pair;
  return pair.readings.map(mendNumber).map((reading) => {
    const { field, value, token } = reading;
    const { alternatives, doubt } = label.shared ? {} : otherValues(pair, reading);
    const prose = rank === RANK.mention || pair.words > 0 ? DOUBT.prose : undefined;
    const repair = reading.mended ? DOUBT.repaired : (token.doubt ?? label.doubt);
    const reason = doubt ?? repair ?? pair.doubt ?? doubtOfPicture(reading) ?? prose;
    return { field, value, rank, doubt: reason, alternatives, tokens: [label, ...pair.values], source: token };
  });
}

/** The field that a value names with no label: "Classic Chrome", "DR400", "5300K", "Weak, Small". */
function readAlone(token) {
  const { means, before, after } = token;
  const leadsShift = AXES[(after.pair?.label ?? after).label] === 'wbShift' && after.cell.row === token.cell.row;
  if (means.sim) return ['baseSim', means.sim];
  if (means.range) return ['dynamicRange', means.range];
  if (means.kelvin) return ['wbKelvin', means.kelvin];
  if (means.number >= 2500 && leadsShift) return ['wbKelvin', means.number];
  if (followsWord(token) || leadsWord(token) || token.aside) return leadsShift && means.wb ? ['wbMode', means.wb] : [];
  if (means.auto && leadsShift) return ['wbMode', 'auto'];
  if (means.wb && (leadsShift || !/^(custom|kelvin)/.test(means.wb)) && !means.size) return ['wbMode', means.wb];
  if (means.strength && after.means.size && !after.pair && !after.label) return ['grainStrength', means.strength];
  if (means.size && before?.means.strength && !before.pair && !before.label) return ['grainSize', means.size];
  return means.simHint && /^(cc|cn|nc|nn|ebb|across)/.test(token.text) ? ['baseSim', means.simHint] : [];
}

/** Whether a value is only a remark on the pair before it in its row, as the 5500K in "ISO: 5500K". */
function isRemark({ before, cell, gap }) {
  return (
    before?.pair &&
    before.cell === cell &&
    /[(/~]/.test(gap) &&
    !/ \/ /.test(gap) &&
    !FREE_LABELS.has(before.pair.label.label)
  );
}

function rankOfValue(token, field) {
  const { before, after, clause, aside } = token;
  const isWordy = followsWord(token) || leadsWord(token) || aside || isRemark(token);
  if (field === 'dynamicRange') return isWordy ? RANK.sentence : RANK.bare;
  // "Velvia 50" is the name of a film, and a "Daylight" that follows no setting is a tag or a title.
  const namesFilm = field === 'baseSim' && after.clause === clause && after.means.number >= 25 && !after.pair;
  const isTag =
    field === 'wbMode' && !before?.pair && before?.kind !== 'value' && !(after.pair && after.cell === token.cell);
  if (isWordy || namesFilm || isTag) return RANK.mention;
  return field === 'baseSim' && (clause.row.unknown > 0 || before?.label === 'name') ? RANK.sentence : RANK.bare;
}

function statementsOfValue(token) {
  const [field, value] = readAlone(token);
  if (!field) return [];
  const rank = rankOfValue(token, field);
  if (rank === RANK.mention && token.doubt) return [];
  const guessed = token.means.simHint && token.text !== 'across' ? DOUBT.incomplete : undefined;
  const doubt =
    token.doubt ?? doubtOfPicture({ field, value, token }) ?? (rank === RANK.mention ? DOUBT.prose : guessed);
  return [{ field, value, rank, doubt, tokens: [token], source: token }];
}

/** "Color Chrome FX" is the blue effect when the plain effect stands near it and the blue one does not. */
function resolveChromeFx(statements) {
  statements.forEach((statement, index) => {
    if (statement.tokens[0].label !== 'chromeFx' || statement.field !== 'colorChromeEffect') return;
    const near = statements.slice(Math.max(0, index - 8), index + 9);
    const hasPlain = near.some(({ tokens }) => tokens[0].label === 'colorChromeEffect');
    if (hasPlain && !near.some(({ tokens }) => tokens[0].label === 'colorChromeBlue'))
      statement.field = 'colorChromeBlue';
  });
  return statements;
}

/** Everything that the paired tokens say, in reading order. */
export const findStatements = (tokens) =>
  resolveChromeFx(
    tokens.flatMap((token) => {
      if (token.pair) return token.pair.label === token ? statementsOfPair(token.pair) : [];
      return token.kind === 'value' ? statementsOfValue(token) : [];
    }),
  );
