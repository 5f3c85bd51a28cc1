import { DOUBT } from '../doubts.js';
import { AXES } from '../labels.js';

// The "- " of "Shadow: - 1", and the "-**" of "-**1**"
const SIGN_AT_END = /([+±−-])([ *_"'`]{0,3})$/;
// The " - " of "Shadow - 1" and the ":-" of "Shadow:-1"
const DASH_FIRST = /^[*_]{0,2}( ?) {0,8}(:?)-+( ?)/;
// The dashes of "Shadow ---- 1"
const LEADER = /---$|-- $/;
// The "- " that opens a line of a list
const BULLET = /\n {0,8}- +$/;

// A minus that was misread or mistyped. Quotes and emphasis close again after the number.
const STRAY_MARK = /(?:^|[^_*"])([~_*"▲△])$/;
// "↓ 2"
const ARROW_DOWN = /[↓⬇▼▽] ?$/;
// The " (cool)" of "2 (cool)"
const MINUS_AFTER = /^ \(?(?:minus|negative|down|less|cool|magenta)(?:$|[),.;|])/i;
// The "--" of "Shadow: --1", and the "+-" of "+-1". In "Clarity--2" the first dash only parts the label from its value.
const DOUBLED_SIGN = /[\s:=(](?:--|-\+|\+-)$/;
// The "O" of "1O" and the "l" of "-2l": a letter that may be a digit, with nothing of its own after it
const DIGIT_LOOKALIKE = /^[oli](?![\p{L}\d])(?! ?[:=+-] ?[+-]?\d)/iu;
const NEARBY = 12;
// The " +" of "Color +2"
const PLUS_FIRST = /^ *\+/;
// The " - -" of "Shadow - -1"
const DASH_THEN_MINUS = /- *-$/;
// The " -> -" of "Shadow -> -1"
const TWO_DASHES = /-.*-/;
// The ": - " of "Shadow: - 1"
const SEPARATOR_THEN_DASH = /[:=(,\t|-].*-/;
// "±", "+/-"
const PLUS_OR_MINUS = /(?:\+\/?-|±) ?$/;
// The " -" of "Auto -R2"
const SIGN_BEFORE_LETTER = /[^a-z]([+-])$/;
// The ", -" of "Auto, -R 2"
const DASH_BEFORE_LETTER = /[^\s-] -$/;
// The "•" of "Colour: •4"
const SIGN_READ_AS_DOT = /[•·«»]$/;
// The "-, " of "Shadow 2-, Color"
const TRAILING_MINUS = /^-[\s,]/;
// The " -" and line break between "Shadow" and "1"
const MINUS_APART = /^[^-\n]*-\s+$/;
// The "+" of ": +"
const ANY_SIGN = /[+±−-]/;

const isNumber = (token) => token.means.number !== undefined;

/** The spacing of the dash that follows a label, such as ' - ' or ':-', or undefined when there is none. */
function dashAfterLabel(before, token) {
  const match = before?.kind === 'label' && DASH_FIRST.exec(token.gap);
  return match ? `${match[1]}${match[2]}-${match[3]}` : undefined;
}

/** What the text's other dashes show about its writer's habits. */
function surveyDashes(tokens) {
  const habits = { beforeMinus: new Set(), beforeOthers: new Set(), barePlus: false, bullets: false };
  tokens.forEach((token, index) => {
    const before = tokens[index - 1];
    if (!isNumber(token) && BULLET.test(token.gap)) habits.bullets = true;
    if (token.kind !== 'value' || before?.kind !== 'label' || token.gap.includes('\n')) return;
    const dash = dashAfterLabel(before, token);
    if (!dash) habits.barePlus ||= PLUS_FIRST.test(token.gap) && !AXES[before.label];
    else if (isNumber(token) && DASH_THEN_MINUS.test(token.gap)) habits.beforeMinus.add(dash);
    else if (!(token.means.number > 0 && token.means.number < 100) || token.gap.includes('+')) {
      if (before.text !== 'dr' && dash !== ' -') habits.beforeOthers.add(dash);
    }
  });
  return habits;
}

/** Whether a lone dash before a number is its sign, and whether that is sure. */
function judgeDash(token, before, spaced, habits) {
  if (BULLET.test(token.gap)) return { minus: !habits.bullets, sure: !habits.bullets };
  if (LEADER.test(token.gap)) return { minus: false, sure: false };
  const dash = TWO_DASHES.test(token.gap) ? undefined : dashAfterLabel(before, token);
  if (!dash) return { minus: true, sure: !spaced || SEPARATOR_THEN_DASH.test(token.gap) };
  if (AXES[before.label] && !spaced) return { minus: true, sure: true };
  // A speck in a picture doubles a dash more often than its writer does.
  if (habits.beforeMinus.has(dash) && token.cell.recognised && !spaced) return { minus: true, sure: false };
  if (habits.beforeMinus.has(dash)) return { minus: false, sure: !habits.barePlus };
  if (!habits.beforeOthers.has(dash)) return { minus: true, sure: !spaced || habits.barePlus };
  if (habits.barePlus) return { minus: true, sure: !spaced };
  // Hardly any recipe raises noise reduction.
  return { minus: !spaced || before.label === 'highIsoNR', sure: false };
}

/** What the characters around a number with no sign suggest. Small words are punctuation in a gap, so this reads the cell. */
function hintedSign({ cell, start, end }) {
  const [from, to] = [start - cell.start, end - cell.start];
  const [before, after] = [cell.text.slice(Math.max(0, from - NEARBY), from), cell.text.slice(to, to + NEARBY)];
  if (ARROW_DOWN.test(before) || MINUS_AFTER.test(after)) return { minus: true, sure: false, doubt: DOUBT.mark };
  const mark = STRAY_MARK.exec(before)?.[1];
  return mark && !after.includes(mark) ? { minus: false, sure: false, doubt: DOUBT.mark } : undefined;
}

function signOf(tokens, index, habits) {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const [, sign, space] = SIGN_AT_END.exec(token.gap.slice(-4)) ?? [];
  if (PLUS_OR_MINUS.test(token.gap)) return { minus: sign === '-', sure: false, doubt: DOUBT.mark };
  if (DOUBLED_SIGN.test(token.gap) && !LEADER.test(token.gap))
    return { minus: sign === '-', sure: false, doubt: DOUBT.mark };
  if (sign === '-') return judgeDash(token, before, space.includes(' '), habits);
  if (sign) return { minus: sign === '−', sure: true };
  // The sign may stand before the letter, as in "-R2 +B5", or after the number.
  const early = AXES[before?.label] && token.gap === '' && SIGN_BEFORE_LETTER.exec(before.gap);
  if (early) return { minus: early[1] === '-', sure: true };
  if (AXES[before?.label] && DASH_BEFORE_LETTER.test(before.gap)) return { minus: true, sure: false };
  if (SIGN_READ_AS_DOT.test(token.gap) && before?.label) return { minus: false, sure: false };
  if (TRAILING_MINUS.test(after.gap) && !isNumber(after)) return { minus: true, sure: false };
  // A line break or a wide space may part a minus from its number.
  if (before?.label && MINUS_APART.test(token.gap))
    return { minus: judgeDash(token, before, true, habits).minus, sure: false };
  return hintedSign(token);
}

/** Gives each number its sign. A dash may be a minus or a separator, so the whole text decides. */
export function applySigns(tokens) {
  const habits = surveyDashes(tokens);
  tokens.forEach((token, index) => {
    if (!isNumber(token)) return;
    const [from, { text }] = [token.end - token.cell.start, token.cell];
    if (DIGIT_LOOKALIKE.test(text.slice(from, from + NEARBY))) token.doubt ??= DOUBT.repaired;
    const sign = signOf(tokens, index, habits);
    if (!sign) return;
    const { means } = token;
    token.signed = ANY_SIGN.test(token.gap) || !sign.doubt;
    if (!sign.sure && means.number > 0 && means.number < 100) token.doubt ??= sign.doubt ?? DOUBT.dash;
    if (!sign.minus || means.number >= 100) return;
    means.number = 0 - means.number;
    if (means.halves) means.halves[0] = 0 - means.halves[0];
  });
  return tokens;
}
