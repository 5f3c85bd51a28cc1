// A statement is one thing that the text says: `{ field, value, rank, doubt, alternatives, tokens, source }`.
import { DOUBT } from '../doubts.js';
import { readValues } from '../labels.js';
import { statementsOfValue } from './bareValues.js';
import { doubtOfPicture, mendNumber } from './pictures.js';
import { doubtOfQualifier, namesSomethingElse } from './qualifiers.js';
import { RANK, rankOfPair } from './ranks.js';

const LOOK_AHEAD = 16;
const NEIGHBOURS = 14;

/** Whether a token is in a value's row, or carries that row on: after a final "or", or as a note on another sensor. */
function continuesRow({ cell, gap, clause }, source) {
  const isNote = clause.row.hasSensor && clause.row.unknown === 0;
  return cell.row === source.cell.row || (cell.row === source.cell.row + 1 && (isNote || gap.startsWith(' /\n')));
}

/** Other values that the rest of the row offers for a field, as in "+1 or +2" and "Strong (X-Trans IV), Weak". */
function otherValues(pair, { field, value, token: source }) {
  const alternatives = [];
  let sensor = pair.label.after.kind === 'sensor';
  const isUnderSensor = source.before?.kind === 'sensor' && source.cell.row > pair.label.cell.row;
  let offered = false;
  let remark = false;
  let last;
  let token = pair.label.start > source.start ? pair.label.after : pair.values.at(-1).after;
  for (let steps = 0; steps < LOOK_AHEAD && continuesRow(token, source); steps++, token = token.after) {
    if (token.label || token.pair) break;
    sensor ||= token.kind === 'sensor';
    remark ||= token.kind === 'word';
    if (token.kind === 'sensor') last = token;
    const other = token.kind === 'value' && readValues(pair.label, [token])?.find((each) => each.field === field);
    // The words in "-2 (Low)" only describe the number.
    if (!other || other.value === value || (token.means.level && source.means.number !== undefined)) continue;
    if (token.cell.doubtful && token.cell !== source.cell) continue;
    alternatives.push(other.value);
    last = token;
    offered ||= !token.aside && (!remark || token.signed || !token.means.number);
  }
  if (isUnderSensor) return { alternatives, last, doubt: DOUBT.sensor };
  if (alternatives.length === 0 || !(sensor || offered)) return {};
  return { alternatives, last, doubt: sensor ? DOUBT.sensor : DOUBT.conflict };
}

function statementsOfPair(pair) {
  const rank = pair.readings.length > 0 && !namesSomethingElse(pair) && rankOfPair(pair);
  if (!rank) return [];
  const { label } = pair;
  return pair.readings.map(mendNumber).map((reading) => {
    const { field, value, token } = reading;
    const { alternatives, last, doubt } = label.shared ? {} : otherValues(pair, reading);
    const prose = rank === RANK.mention || pair.words > 0 ? DOUBT.prose : undefined;
    const repair = reading.mended ? DOUBT.repaired : (token.doubt ?? label.doubt);
    const reason = doubt ?? repair ?? pair.doubt ?? doubtOfPicture(reading) ?? prose ?? doubtOfQualifier(pair, reading);
    const tokens = [label, ...pair.values, ...(last ? [last] : [])];
    return { field, value, rank, doubt: reason, alternatives, tokens, source: token };
  });
}

/** Labels with a second meaning, which holds when a neighbour has taken the first and none has the second. */
const SECOND_MEANINGS = [
  { fits: ({ label }) => label === 'chromeFx', first: 'colorChromeEffect', second: 'colorChromeBlue' },
  { fits: ({ text }) => text === 'sh', first: 'shadow', second: 'sharpness', mayRepeat: true },
];

function resolveMeanings(statements) {
  statements.forEach((statement, index) => {
    const meaning = SECOND_MEANINGS.find(({ fits, first }) => statement.field === first && fits(statement.tokens[0]));
    if (!meaning) return;
    const near = statements.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1);
    const isTaken = (field) => near.some((other) => other.field === field && !meaning.fits(other.tokens[0]));
    // A card may show the same setting twice, in short and in full.
    const isRepeat =
      meaning.mayRepeat &&
      near.some(
        (other) => other.field === meaning.first && other.value === statement.value && other.tokens[0].text.length > 2,
      );
    if (isTaken(meaning.first) && !isTaken(meaning.second) && !isRepeat) statement.field = meaning.second;
  });
  return statements;
}

/** Everything that the paired tokens say, in reading order. */
export const findStatements = (tokens) =>
  resolveMeanings(
    tokens.flatMap((token) => {
      if (token.pair) return token.pair.label === token ? statementsOfPair(token.pair) : [];
      return token.kind === 'value' ? statementsOfValue(token) : [];
    }),
  );
