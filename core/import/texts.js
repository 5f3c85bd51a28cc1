// A pasted or shared text: recipes in words, share codes, or just a link.
import { linksIn } from '../recipe/captions.js';
import {
  FIELD,
  RecipeInputError,
  SETTINGS,
  clampToField,
  classifyPastedText,
  findShareCode,
  readRecipeText,
  readShareCode,
} from '../recipe/index.js';
import { makeReading, settingsOf } from '../recipe/reading.js';

// Where "CFR1…" or "CFP1…" may start
const CODE_START = /(?<![0-9A-Z])CF[RP][1-9]/gi;
// More than a palette's code takes, however it is spaced.
const LONGEST_CODE = 8000;
const FULL_RECIPE = 4;
// A browser shares a page's title with its link.
const LONGEST_TITLE = 200;

/** Every intact share code in a text, each once. */
export function findShareCodes(text) {
  const pieces = [...text.matchAll(CODE_START)].map(({ index }) => text.slice(index, index + LONGEST_CODE));
  return [...new Set([text, ...pieces].map(findShareCode))].filter(Boolean);
}

/** A code has room for values that a recipe cannot hold. */
export function withinRanges(reading) {
  const fitted = { ...reading, values: { ...reading.values }, clamped: [], evidence: {} };
  for (const id of settingsOf(reading).filter((each) => FIELD[each].kind === 'number')) {
    const original = reading.values[id];
    fitted.values[id] = clampToField(id, original);
    if (fitted.values[id] === original) continue;
    fitted.clamped.push(id);
    fitted.evidence[id] = { original };
  }
  return fitted;
}

/** A reading for each recipe of a code. Throws for one from a newer release. */
function readingsOfCode(shareCode) {
  const { recipe, palette } = readShareCode(shareCode);
  return (palette?.slots ?? [recipe]).filter(Boolean).map((fields) => {
    const values = Object.fromEntries(Object.entries(fields).filter(([, value]) => (value ?? null) !== null));
    return withinRanges(makeReading({ values, shareCode }));
  });
}

const isFullRecipe = (reading) => reading.values.baseSim && settingsOf(reading).length >= FULL_RECIPE;
const describes = (words, coded) =>
  SETTINGS.every(({ id }) => !(id in words.values) || words.values[id] === coded.values[id]);

const isDamagedCode = (text) => classifyPastedText(text).kind === 'damaged';
const withoutCode = (text, code) => text.replace(new RegExp([...code].join('[^0-9A-Z]*'), 'gi'), '');

/**
 * The recipes of a text, given the `readings` of its words. A code's symbols can pass for settings ("…NC54K8092…"), so the
 * words are read again without them, and a damaged code is refused. A code in a recipe's notes is only a note.
 */
export async function withCodes(text, readings, options) {
  const notes = readings.filter(isFullRecipe).flatMap(({ values }) => values.notes ?? []);
  const noted = new Set(notes.flatMap(findShareCodes));
  const codes = findShareCodes(text).filter((code) => !noted.has(code));
  if (codes.length === 0) {
    if (isDamagedCode(text) && !notes.some(isDamagedCode)) throw new RecipeInputError('Code damaged or incomplete.');
    return readings;
  }
  const coded = codes.flatMap(readingsOfCode);
  const worded = await readRecipeText(codes.reduce(withoutCode, text), options);
  // A code is exact, so it wins over words that describe it.
  return [...coded, ...worded.filter((words) => isFullRecipe(words) && !coded.some((own) => describes(words, own)))];
}

/** The link in a text that holds little else. */
export function loneLinkIn(text) {
  const [link] = text.length <= FIELD.sourceUrl.maxLength + LONGEST_TITLE ? linksIn(text) : [];
  return link && text.trim().length <= link.length + LONGEST_TITLE ? link : undefined;
}
