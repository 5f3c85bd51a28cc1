// Values of several words become one token. Each rule looks at the token so far and the ones after it,
// and returns how many of those it takes and what the whole then means.
import { DOUBT } from '../doubts.js';
import { VALUE_END } from '../patterns.js';

const PRIORITY_INITIALS = new Map(Object.entries({ w: 'autoWhite', a: 'autoAmbience' }));
// The gaps of "Provia/Standard" and "Kelvin (5500)"
const JOINS_WORDS = /^[ (:=_/.+*-]{0,5}$/;
// The ": +" of "Red: +2"
const BEFORE_AMOUNT = /^[ :=+-]*$/;
// The gaps of "Acros + R" and "Acros [Ye]"
const JOINS_FILTER = /^[ ([_/+&,*:-]{0,5}$/;
// The gap between "Acros" and a "+ Red" on the next line
const JOINS_FILTER_BELOW = /^\s*[:+]?\s*$/;
// The "+" of "+ Red"
const COLON_OR_PLUS = /[:+]/;
// The gap of "Acros + R"
const ONLY_A_PLUS = /^ ?\+ ?$/;
// The ": " of "Film: Red Acros"
const COLON_AT_END = /: ?$/;
// The gaps of "Fluorescent #1" and "Custom-2"
const JOINS_NUMBER = /^[ _(#-]{0,2}$/;
// The gaps of "Auto (white priority)" and "Auto, ambience"
const JOINS_PRIORITY = /^[ (,:/_-]{0,4}\n?$/;
// The gaps of "Auto (W)" and "Auto-A"
const JOINS_INITIAL = /^ ?[(-]?$/;
// The gap of "White priority (auto)"
const SPACE_OR_BRACKET = /^ ?\(?$/;
// The gaps of "DR400" and "DR-Auto"
const JOINS_RANGE = /^[ _-]?$/;

const takesFilter = ({ sim, simHint }) => (sim ?? simHint) === 'acros' || (sim ?? simHint) === 'monochrome';
const isNumbered = ({ kind, means }) => kind === 'value' && (means.wb === 'fluorescent' || means.wb === 'custom');
const isClose = (token) => JOINS_WORDS.test(token.gap);
const hasPriority = ({ wb }) => wb === 'autoWhite' || wb === 'autoAmbience';
const isKelvin = ({ means }) => means.number >= 1000 && means.number < 100000;
const isRange = ({ means }) => [100, 200, 400].includes(means.number);

const isAmount = (token) => token?.means.number < 100 && BEFORE_AMOUNT.test(token.gap);

/** A filter on a row of its own must be unmistakable, since a bare "Red" there is the white balance shift. */
const isFilterNear = ({ gap, label }) =>
  JOINS_FILTER.test(gap) || (JOINS_FILTER_BELOW.test(gap) && (!label || COLON_OR_PLUS.test(gap)));

function filteredSimulation({ means }, next, second, third) {
  if (!takesFilter(means) || means.anyFilter || !next.means.filter || !isFilterNear(next)) return undefined;
  const sim = means.sim ?? means.simHint;
  // A list of filters leaves the choice open.
  const isList = second.means.filter && second.means.filter !== next.means.filter && second.cell === next.cell;
  if (isList && second.gap.includes('(') && !isAmount(third))
    return { count: 2, means: { sim: sim + next.means.filter }, doubt: DOUBT.conflict };
  if (isList && !isAmount(third)) return { count: 2, means: { sim, anyFilter: true } };
  const isShift = next.label && isAmount(second) && !ONLY_A_PLUS.test(next.gap);
  // In "Monochrome G: -3" the letter may be what is left of a label.
  const doubt = isAmount(second) && second.gap.includes(':') ? DOUBT.qualified : undefined;
  return isShift ? undefined : { count: 1, means: { sim: sim + next.means.filter }, doubt };
}

/** "Film Simulation: Red Acros". Elsewhere the colour may end a white balance shift. */
function leadingFilter({ means, gap }, next) {
  const leads = means.filter && COLON_AT_END.test(gap) && next.gap === ' ' && takesFilter({ sim: next.means.sim });
  return leads ? { count: 1, means: { sim: next.means.sim + means.filter } } : undefined;
}

/** "Provia/Standard", "Eterna Bleach Bypass" across a line break, or one name in two languages. */
function describedSimulation({ means }, next, afterNext) {
  if (!means.sim && !means.simHint) return undefined;
  const { sim, simHint, filter } = next.means;
  if (means.anyFilter && filter && !next.gap.includes('\n')) return { count: 1, means };
  if (means.sim === 'eterna' && sim === 'eternaBleachBypass' && !next.text.startsWith('eterna')) {
    return { count: 1, means: next.means };
  }
  const describes =
    (means.sim || takesFilter(means)) &&
    next.kind === 'value' &&
    ((sim ?? simHint) === (means.sim ?? means.simHint) || simHint === 'provia');
  const namesAnother = sim && afterNext.means.filter && next.gap.includes('(');
  return describes && isClose(next) && !namesAnother ? { count: 1, means } : undefined;
}

function temperature(token, next) {
  if (!isClose(next)) return undefined;
  if (token.means.kelvin && next.means.wb === 'kelvin' && next.kind === 'value')
    return { count: 1, means: token.means };
  if (isKelvin(token) && next.means.wb === 'kelvin' && next.kind === 'value') {
    return { count: 1, means: { kelvin: token.means.number } };
  }
  const named = token.kind === 'value' && token.means.wb === 'kelvin' && isKelvin(next);
  return named ? { count: 1, means: { kelvin: next.means.number } } : undefined;
}

function numberedWhiteBalance(token, next) {
  const number = Math.abs(next.means.number);
  if (!isNumbered(token) || !(number >= 1 && number <= 3 && Number.isInteger(number))) return undefined;
  const whole = { count: 1, means: { wb: token.means.wb + number } };
  if (next.gap === '\n') return { ...whole, doubt: DOUBT.pairing };
  return JOINS_NUMBER.test(next.gap) && next.gap !== ' -' ? whole : undefined;
}

function autoWithPriority({ means }, next, afterNext) {
  const isAuto = ({ auto, wb }) => auto || wb === 'auto';
  if (!JOINS_PRIORITY.test(next.gap)) return undefined;
  if (isAuto(means) && hasPriority(next.means) && !next.text.startsWith('auto')) return { count: 1, means: next.means };
  if (isAuto(means) && next.text === 'white' && next.kind === 'word') return { count: 1, means: { wb: 'autoWhite' } };
  const initial = isAuto(means) && JOINS_INITIAL.test(next.gap) && PRIORITY_INITIALS.get(next.text);
  if (initial && VALUE_END.test(afterNext.gap)) return { count: 1, means: { wb: initial }, doubt: DOUBT.incomplete };
  return hasPriority(means) && next.means.auto && SPACE_OR_BRACKET.test(next.gap) ? { count: 1, means } : undefined;
}

function namedRange(token, next, afterNext) {
  if (token.text === 'dr' && token.label && JOINS_RANGE.test(next.gap)) {
    if (isRange(next)) return { count: 1, means: { range: `DR${next.means.number}` } };
    if (next.means.auto) return { count: 1, means: { range: 'auto' } };
  }
  const isValueFirst = isRange(token) && next.text === 'dr' && next.gap.length <= 1 && next.gap !== '\n';
  const hasOwnValue = isRange(afterNext) || afterNext.gap.includes(':');
  return isValueFirst && !hasOwnValue ? { count: 1, means: { range: `DR${token.means.number}` } } : undefined;
}

const RULES = [
  filteredSimulation,
  leadingFilter,
  describedSimulation,
  temperature,
  numberedWhiteBalance,
  autoWithPriority,
  namedRange,
];

function firstMatch(token, tokens, index) {
  const next = tokens[index + 1];
  const mayLead = token.kind === 'value' || token.text === 'dr' || token.means.filter;
  if (!mayLead || next.kind === 'end' || next.gap === '\t') return undefined;
  for (const rule of RULES) {
    const match = rule(token, next, tokens[index + 2], tokens[index + 3]);
    if (match) return match;
  }
  return undefined;
}

export function joinCompounds(tokens) {
  const joined = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    for (let match; (match = firstMatch(token, tokens, index)); index += match.count) {
      const last = tokens[index + match.count];
      Object.assign(token, { kind: 'value', label: undefined, means: match.means, end: last.end });
      token.doubt ??= match.doubt ?? (last.doubt === DOUBT.dash ? undefined : last.doubt);
    }
    if (isNumbered(token)) {
      Object.assign(token, { means: { wb: `${token.means.wb}1` }, doubt: DOUBT.incomplete });
    }
    joined.push(token);
  }
  return joined;
}
