import { FIELD, clampToField } from '../../fields.js';
import { DOUBT } from '../doubts.js';
import { AXES, FREE_LABELS, isInRange, mainFieldOf } from '../labels.js';
import { evidenceOf } from './evidence.js';
import { RANK, isFirm } from './ranks.js';

const MOST_ALTERNATIVES = 4;
// The ": a" of "Color: a"
const COLON_THEN_WORD = /: *[a-z]/i;

// Notes on editing afterwards use the same labels, with sliders that run to 100.
const isSlider = (statement) => !isInRange(statement) && Math.abs(statement.value) >= 10;
const toField = (field, value) => (FIELD[field].kind === 'number' ? clampToField(field, value) : value);

const hasColon = ({ tokens }) => tokens[0].after.gap.includes(':');
// "Toning" may mean either axis of the mono colour, and "WC" only one.
const namesField = ({ field, tokens }) => field !== 'monoWC' || tokens[0].label !== 'mono';
const worthOf = (statement) =>
  [isInRange(statement), !statement.doubt, hasColon(statement), namesField(statement)].reduce(
    (worth, holds) => worth * 2 + holds,
    statement.rank,
  );

/** The first of two equal statements stands, unless it is a title above the simulation, or lacks the other's filter. */
function isBetter(later, earlier, listStart) {
  if (worthOf(later) !== worthOf(earlier)) return worthOf(later) > worthOf(earlier);
  if (later.field !== 'baseSim' || later.source.cell === earlier.source.cell || later.value === earlier.value)
    return false;
  // Of the simulations that an article talks about, the last before the list is the one that it is for.
  if (later.rank < RANK.bare && later.source.start < listStart) return true;
  return later.value.startsWith(earlier.value) || (later.rank === RANK.bare && earlier.source.after === later.source);
}

/** The statement to believe among those about one field, with the values of the others as alternatives. */
function weigh(statements, listStart) {
  const best = statements.reduce((earlier, later) => (isBetter(later, earlier, listStart) ? later : earlier));
  const { field, value } = best;
  // A title may name another simulation, but any other firm statement that differs is a conflict.
  const floor = field === 'baseSim' ? best.rank : Math.min(best.rank, RANK.bare);
  const isForSensor = ({ source }) => source.clause.row.hasSensor && source.cell.row >= best.source.cell.row;
  const rivals = statements.filter(
    (other) =>
      other.value !== value &&
      !isSlider(other) &&
      (other.rank >= floor || isForSensor(other) || other.source.clause.row.corrects),
  );
  const conflict = rivals.some(isForSensor) ? DOUBT.sensor : DOUBT.conflict;
  const alternatives = [...(best.alternatives ?? []), ...rivals.map((rival) => rival.value)];
  if ([DOUBT.dash, DOUBT.mark, DOUBT.unsigned].includes(best.doubt)) alternatives.push(-value);
  return {
    ...best,
    alternatives,
    rivals: rivals.slice(0, MOST_ALTERNATIVES),
    doubt: best.doubt ?? (rivals.length > 0 ? conflict : undefined),
  };
}

/** A temperature means Kelvin white balance, unless a named one stands beside it, as in "Daylight (5500K)". */
function reconcileWhiteBalance(chosen) {
  const [mode, kelvin] = [chosen.get('wbMode'), chosen.get('wbKelvin')];
  if (!kelvin || mode?.value === 'kelvin') return;
  const isCustom = mode?.value.startsWith('custom') && mode.doubt === DOUBT.incomplete;
  if (!mode || isCustom || mode.rank < kelvin.rank) {
    const doubt = [DOUBT.prose, DOUBT.pairing, DOUBT.column].includes(kelvin.doubt) ? kelvin.doubt : undefined;
    chosen.set('wbMode', { ...kelvin, field: 'wbMode', value: 'kelvin', alternatives: [], rivals: [], doubt });
    return;
  }
  chosen.delete('wbKelvin');
  if (kelvin.rank === mode.rank && !kelvin.source.gap.includes('('))
    chosen.set('wbMode', { ...mode, doubt: DOUBT.conflict, alternatives: ['kelvin'], rivals: [kelvin] });
}

/** Labels that plainly had a value, which could not be read. An empty one in typed text is just not stated. */
function unreadLabels(tokens) {
  return tokens.filter(({ label, pair, before, after, cell, clause, text, end, doubt, aside }) => {
    if (!label || pair || doubt || aside || FREE_LABELS.has(label) || !mainFieldOf(label)) return false;
    if (AXES[label] && before?.pair && before.cell === cell) return clause.unknown === 0;
    if (cell.recognised) return text.length > 4 && clause.unknown === 0;
    const hasWords =
      after.cell === cell
        ? (!after.label || after.doubt) && !after.means.unstated
        : COLON_THEN_WORD.test(cell.text.slice(end - cell.start));
    return after.gap.includes(':') && hasWords;
  });
}

/** One recipe's statements as `{ values, uncertain, clamped, evidence }`. */
export function judge(statements, tokens, text) {
  const byField = new Map();
  for (const statement of statements) {
    if (!byField.has(statement.field)) byField.set(statement.field, []);
    byField.get(statement.field).push(statement);
  }
  const listStart = statements.find(isFirm)?.source.start;
  const chosen = new Map([...byField].map(([field, all]) => [field, weigh(all, listStart)]));
  reconcileWhiteBalance(chosen);

  const result = { values: {}, uncertain: [], clamped: [], evidence: {} };
  for (const [field, { value, doubt, alternatives, rivals, tokens: sources }] of chosen) {
    const evidence = evidenceOf(sources, text, rivals);
    const held = toField(field, value);
    result.values[field] = held;
    result.evidence[field] = evidence;
    if (held !== value) {
      result.clamped.push(field);
      evidence.original = value;
    }
    if (!doubt) continue;
    result.uncertain.push(field);
    evidence.reason = doubt;
    const others = new Set(
      alternatives.filter((other) => isInRange({ field, value: other })).map((other) => toField(field, other)),
    );
    others.delete(held);
    if (others.size > 0) evidence.alternatives = [...others].slice(0, MOST_ALTERNATIVES);
  }
  for (const label of unreadLabels(tokens)) {
    const field = mainFieldOf(label.label);
    if (field in result.evidence) continue;
    result.uncertain.push(field);
    result.evidence[field] = { ...evidenceOf([label], text), reason: DOUBT.unread };
  }
  // In "Color Chrome: Strong, Weak" the second word may be the blue effect.
  const chrome = result.evidence.colorChromeEffect;
  if (chrome?.reason === DOUBT.conflict && !result.evidence.colorChromeBlue) {
    result.uncertain.push('colorChromeBlue');
    result.evidence.colorChromeBlue = { ...chrome, reason: DOUBT.pairing };
  }
  if (result.values.wbMode === 'kelvin' && !('wbKelvin' in result.values)) {
    result.uncertain.push('wbKelvin');
    result.evidence.wbKelvin = { ...result.evidence.wbMode, reason: DOUBT.unread, alternatives: [] };
  }
  return result;
}
