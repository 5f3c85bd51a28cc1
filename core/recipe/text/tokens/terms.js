import { isMono } from '../../simulations.js';
import { DOUBT } from '../doubts.js';
import { PLAIN_CHROMES } from '../labels.js';
import { CELL_END, VALUE_END } from '../patterns.js';
import { mergeWords } from './phrases.js';

const TONE_WORDS = new Map(Object.entries({ high: 'highlight', low: 'shadow' }));
const LONE_DIGITS = new Map(Object.entries({ o: 0, l: 1, i: 1 }));

// Azul, синий and xanh
const BLUE_INITIALS = ['a', 'с', 'x'];
// The ", " of "CC, DR400"
const ENTRY_END = /[,;|]/;
// The " / " of "WB / Color Temperature"
const JOINS_SECOND_NAME = /[/(&]/;
// "md", "ng"
const NEARLY_MG = /^(m.|.g)$/;
// The ": -" of "High: -1"
const COLON_OR_SIGN = /[:+-]/;
// The " (+" of "High (+2)"
const ENTRY_END_OR_BRACKET = /[,;|(]/;
// The space after the "minus" of "minus 2"
const LEADING_SPACE = /^ /;

const sameRow = (a, b) => a?.cell.row === b?.cell.row;
const isNumber = (token) => token?.means.number !== undefined;
const isSmallNumber = (token) => token?.means.number < 100;

/** Whether a term that can be a label or a value, such as "CC", "Sombra" or "S", is a value here. */
function isValueHere(token, [before, earlier], after) {
  const { label, wb, size, simHint } = token.means;
  if (!wb && !size && !simHint) return false;
  const next = sameRow(token, after) && !ENTRY_END.test(after.gap) ? after : undefined;
  // "CC / CCB: Strong / Weak" names both Color Chrome effects.
  const sharesLabel = next?.means.label === 'colorChromeBlue' && !before?.label;
  const hasValue = after.means.strength || before?.means.strength || isNumber(next);
  if (simHint) return before?.label === 'baseSim' || !(hasValue || sharesLabel);
  const followsEffect = [...PLAIN_CHROMES, 'colorChromeBlue'].includes(before?.label) && sameRow(before, token);
  if (size)
    return !isNumber(next) && (before?.label?.startsWith('grain') || followsEffect || Boolean(before?.means.strength));
  if (label === 'wbMode') {
    const isSecondName = JOINS_SECOND_NAME.test(token.gap) && !token.gap.includes(':');
    // Under "White Balance", "Color Temperature" is its value unless it has a temperature of its own.
    const isUnder = token.cell.row === before?.cell.row + 1 && before.text !== token.text && after.gap.startsWith(',');
    return before?.label === 'wbMode' && (sameRow(before, token) || isUnder) && !isSecondName;
  }
  const isInColumnOfLabels = after.means.label && earlier?.kind !== 'value';
  return before?.label === 'wbMode' && (sameRow(before, token) || !(isSmallNumber(next) || isInColumnOfLabels));
}

/** "O", "l" or "I" where only a number can stand. */
function isLoneDigit(token, before, after) {
  if (!LONE_DIGITS.has(token.text) || before?.label?.startsWith('grain')) return false;
  const standsAlone = CELL_END.test(after.gap) && (CELL_END.test(token.gap) || before?.label);
  return standsAlone || (before?.label && after.means.label);
}

/** The second half of a pair, known by the first: the "WB" of "WR -3, WB +2", the A of azul, or a misread "MG". */
function secondHalf(token, [before, earlier], after) {
  if (!earlier?.label || !isNumber(before) || !isSmallNumber(after)) return undefined;
  if (earlier.text === 'wr' && token.text === 'wb') return { kind: 'label', label: 'wbShiftB' };
  if (earlier.label === 'wbShiftR' && BLUE_INITIALS.includes(token.text) && sameRow(before, token))
    return { kind: 'label', label: 'wbShiftB' };
  const isMisread = earlier.label === 'monoWC' && token.kind === 'word' && NEARLY_MG.test(token.text);
  return isMisread ? { kind: 'label', label: 'monoMG', doubt: DOUBT.repaired } : undefined;
}

/** What a word or term is in this place, as changes to its token. */
function classify(token, behind, after) {
  const [before] = behind;
  const { label, mark, numeral, filter } = token.means;
  if (isLoneDigit(token, before, after)) {
    return { kind: 'value', means: { number: LONE_DIGITS.get(token.text) }, doubt: DOUBT.repaired };
  }
  // "High: -1" is the highlights, and "Color: High" a level.
  if (
    TONE_WORDS.has(token.text) &&
    isSmallNumber(after) &&
    sameRow(token, after) &&
    !(before?.label && sameRow(before, token)) &&
    COLON_OR_SIGN.test(after.gap) &&
    !ENTRY_END_OR_BRACKET.test(after.gap)
  )
    return { kind: 'label', label: TONE_WORDS.get(token.text) };
  const half = secondHalf(token, behind, after);
  if (half || token.kind === 'word') return half;
  // In "К+2 С-4" the К is красный, not Kelvin.
  if (token.text === 'к' && isSmallNumber(after) && after.gap.length <= 2) return { kind: 'label', label: 'wbShiftR' };
  // The camera marks ambience priority with an A.
  if (token.text === 'a' && before?.means.auto && VALUE_END.test(after.gap)) return { kind: 'word' };
  if (numeral) return { kind: 'value', means: { number: Number(numeral), spelt: true } };
  if (label && !isValueHere(token, behind, after)) return { kind: 'label', label };
  return { kind: mark && !(filter && isMono(before?.means.sim)) ? 'mark' : 'value' };
}

/** "Both color chromes" is read as "Color Chrome & FX Blue". */
function spellOutChromes(term) {
  if (term.means.label !== 'chromes') return term;
  return [
    { ...term, means: { label: 'colorChromeEffect' }, end: term.end - 1 },
    { ...term, means: { label: 'colorChromeBlue' }, start: term.end - 1, gap: ' & ' },
  ];
}

/** Words become labels and values. Small words such as "and" turn into punctuation in the next token's gap. */
export function findTerms(words) {
  const terms = mergeWords(words).flatMap(spellOutChromes);
  const tokens = [];
  terms.forEach((token, index) => {
    const after = terms[index + 1];
    if (token.kind === 'word' || token.kind === 'term') {
      Object.assign(token, classify(token, [tokens.at(-1), tokens.at(-2)], after));
    }
    if (token.kind === 'mark')
      after.gap = token.gap.slice(-40) + token.means.mark.trim() + after.gap.replace(LEADING_SPACE, '');
    else tokens.push(token);
  });
  return tokens;
}
