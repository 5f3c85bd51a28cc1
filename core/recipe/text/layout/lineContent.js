import { AXES, FREE_LABELS } from '../labels.js';
import { findTokens } from '../tokens/index.js';

/** The tokens of one recognised line, read alone. The last marks the end. */
export const tokensOfLine = (text) =>
  findTokens({ text: `${text}\n`, cells: [{ text, start: 0, end: text.length, row: 0, page: 0, recognised: true }] });

/** A label that opens an entry of a list. "Red" and "Blue" may be part of a value. */
export const isEntryLabel = (token) => Boolean(token?.label) && !AXES[token.label];

/**
 * @typedef {object} LineContent
 * @property {object[]} tokens Without the end
 * @property {string} ending The punctuation after the last token
 * @property {string | undefined} setting The label of a setting that opens the line
 * @property {boolean} hasValue
 * @property {boolean} isLabel Whether it is a label and no value
 */

/** @returns {LineContent} */
export function contentOf(text) {
  const tokens = tokensOfLine(text);
  const ending = tokens.pop().gap.trim();
  // A bullet or an icon may have been read as a letter.
  const opener = tokens.find(({ kind, text: word }) => kind !== 'word' || word.length > 2);
  const hasValue = tokens.some(({ kind }) => kind === 'value');
  return {
    tokens,
    ending,
    setting: isEntryLabel(opener) && !FREE_LABELS.has(opener.label) ? opener.label : undefined,
    hasValue,
    isLabel: !hasValue && tokens.some(({ label }) => label),
  };
}
