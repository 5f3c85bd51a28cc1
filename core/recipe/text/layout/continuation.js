// Whether the words of one line run on into the next. wrapped.js decides whether their places allow it.
import { AXES } from '../labels.js';
import { DIGIT } from '../patterns.js';
import { contentOf, isEntryLabel, tokensOfLine } from './lineContent.js';

// Enough of each line to hold the longest term and its label.
const CONTEXT = 60;
/** "Strong," and "+2 Red &". The tokens give "up to" as "~". */
const OPEN_ENDING = /[,&/+(~-]$/;
/** "& -4 Blue" and "(Ambience Priority)" */
const OPEN_START = /^[&(/,]/;
/** "Auto (Ambience" */
const OPEN_BRACKET = /\([^)]*$/;
/** The sign of "Blue -", whose figure went to the next line. */
const LOOSE_SIGN = /[ :][+-]$/;

const isAxis = (token) => Boolean(AXES[token?.label]);
const isNumber = (token) => token?.means.number !== undefined;
const isAboutColour = (token) => isAxis(token) || ['wb', 'auto', 'kelvin'].some((kind) => token.means[kind]);

export const joinTexts = (upper, lower) => upper + (LOOSE_SIGN.test(upper) && DIGIT.test(lower[0]) ? '' : ' ') + lower;

/** "Classic" and "Negative", or "Color Chrome FX" and "Blue: Weak". */
function cutsTerm(upperText, lowerText) {
  const before = upperText.slice(-CONTEXT);
  const tokens = tokensOfLine(`${before} ${lowerText.slice(0, CONTEXT)}`);
  return tokens.some(({ start, end, kind }) => kind !== 'word' && start < before.length && end > before.length + 1);
}

/** A label at the end of a line, whose value is on the next: "Grain:", or "Shadow +1, Color". */
function endsWithLabel({ tokens, ending, hasValue }, lower) {
  const last = tokens.at(-1);
  if (!last.label) return false;
  if (ending.includes(':')) return lower.hasValue;
  if (lower.tokens[0].kind !== 'value') return false;
  if (isAxis(last)) return isNumber(lower.tokens[0]) && (hasValue || lower.tokens.some(isAxis));
  return hasValue && tokens.filter(({ label }) => label).length > 1;
}

/** A number at the end of a line, whose colour opens the next: "+4 Red & -5" and "Blue". */
function endsWithShift({ tokens }, lower) {
  if (!isNumber(tokens.at(-1)) || !isAxis(lower.tokens[0])) return false;
  const axes = [...tokens, ...lower.tokens].filter(isAxis);
  const numbersFirst = isNumber(axes[0].before) && axes[0].cell === tokens[0].cell;
  return axes.length > 1 && (numbersFirst || !lower.hasValue || !tokens.some(isAxis));
}

/** Two values that often share a label, though each may have its own: "Daylight" and "R +2", "Weak" and "Small". */
function sharesTopic(upper, lower) {
  const [last, [first, second]] = [upper.tokens.at(-1), lower.tokens];
  if (!upper.hasValue || !lower.hasValue) return false;
  const opensShift = isAxis(first) || (isNumber(first) && isAxis(second));
  return opensShift ? upper.tokens.some(isAboutColour) : Boolean(last.means.strength && first.means.size);
}

/** 'sure' when the upper line is unfinished, 'likely' when the lower only suits it, and else undefined. */
export function continuationOf(upperLine, lowerText) {
  const [upper, lower] = [upperLine.content, contentOf(lowerText.slice(0, CONTEXT))];
  // "Monochrome" is a simulation, though with the "WC" under it, it would spell a label.
  if (upper.tokens.at(-1)?.means.sim && isAxis(lower.tokens[0]) && !lower.tokens[0].means.filter) return undefined;
  if (cutsTerm(upperLine.text, lowerText)) return 'sure';
  if (upper.tokens.length === 0 || lower.tokens.length === 0) return undefined;
  if (!upper.hasValue && !upper.isLabel) return undefined;
  const isOpen = OPEN_ENDING.test(upper.ending) || OPEN_BRACKET.test(upperLine.text) || OPEN_START.test(lowerText);
  const [first] = lower.tokens;
  // "ISO: Auto, up to" may go on with "ISO 6400".
  if (isEntryLabel(first))
    return isOpen && upper.tokens.some(({ label }) => label === first.label) ? 'sure' : undefined;
  if (isOpen || endsWithLabel(upper, lower) || endsWithShift(upper, lower)) return 'sure';
  return sharesTopic(upper, lower) ? 'likely' : undefined;
}
