// The stages, in order: lay the input out as rows, find labels and values, pair them, collect what they state,
// part the recipes, and judge each field. docs/scanning.md walks through them.
import { findCaptions } from './judging/captions.js';
import { doubtEditorNotes } from './judging/editors.js';
import { judge } from './judging/judge.js';
import { isFirm } from './judging/ranks.js';
import { splitIntoRecipes } from './judging/recipes.js';
import { findStatements } from './judging/statements.js';
import { layOut } from './layout/rows.js';
import { pairLeftovers } from './pairing/leftovers.js';
import { pairAcrossRows } from './pairing/pairAcrossRows.js';
import { pairInRows } from './pairing/pairInRows.js';
import { findTokens } from './tokens/index.js';

export const MAX_TEXT_LENGTH = 100000;

function checkInput(input) {
  const isLines = Array.isArray(input) && input.every((line) => typeof line?.text === 'string');
  if (!isLines && typeof input !== 'string') throw new TypeError('Give a string, or lines that each have a text.');
  const length = isLines ? input.reduce((sum, { text }) => sum + Math.max(1, text.length), 0) : input.length;
  if (length > MAX_TEXT_LENGTH) {
    throw new RangeError('This text is longer than 100,000 characters. Copy only the part with the recipe.');
  }
}

const firstFirm = (statements) => (statements.find(isFirm) ?? statements[0]).tokens[0];

/** Each recipe's share of the tokens. Advice stays with the settings above it, and a heading goes with those below. */
function shareTokens(tokens, recipes) {
  let from = 0;
  return recipes.map((statements, index) => {
    const nextStart = recipes[index + 1] ? firstFirm(recipes[index + 1]).start : Infinity;
    const lastSetting = statements.findLast(isFirm)?.source.start ?? 0;
    const isOwn = ({ start, gap, label }) =>
      start <= lastSetting || nextStart === Infinity || !gap.includes('\n') || /Advice$|^other$/.test(label);
    const start = from;
    while (from < tokens.length && tokens[from].start < nextStart && isOwn(tokens[from])) from++;
    return tokens.slice(start, from);
  });
}

/**
 * Every recipe in a text, or in recognised lines `[{ text, frame?, page?, signsChecked?, doubtful? }]`,
 * each as `{ values, uncertain, clamped, evidence }`. Throws a RangeError past `MAX_TEXT_LENGTH`.
 */
export function parseRecipeTexts(input) {
  checkInput(input);
  const page = layOut(input);
  const tokens = findTokens(page);
  pairInRows(tokens);
  pairAcrossRows(tokens);
  pairLeftovers(tokens);
  const recipes = splitIntoRecipes(doubtEditorNotes(findStatements(tokens), page.text), tokens);
  return shareTokens(tokens, recipes).map((own, index) => {
    const result = judge(recipes[index], own, page.text);
    Object.assign(result.values, findCaptions(own, firstFirm(recipes[index]), page.text));
    return result;
  });
}

/** The first recipe. With none, `values` is empty. */
export const parseRecipeText = (input) =>
  parseRecipeTexts(input)[0] ?? { values: {}, uncertain: [], clamped: [], evidence: {} };
