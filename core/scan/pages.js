import { FIELDS, SETTINGS, parseRecipeTexts, readShareCode } from '../recipe/index.js';
import { makeReading } from '../recipe/reading.js';
import { overlaps } from '../recipe/text/layout/frames.js';
import { findGaps } from './gaps.js';
import { cornersOf, frameAround } from './geometry.js';
import { slanting } from './slant.js';

/**
 * @typedef {object} Page What was recognised in one picture. Frames are `{ left, top, width, height }`, levelled by `slant`.
 * @property {{ text: string, frame: object, signsChecked?: boolean, doubtful?: boolean, isGarbled?: boolean }[]} lines
 * @property {object} slant See slant.js
 * @property {object[]} [unreadInk] The frames of ink that gave no line, when the engine can tell
 * @property {boolean} [hasForeignScript] Much of the lettering is in a script that the engine cannot read
 * @property {string | null} [shareCode] The code in the QR of one of the app's own cards
 */

// Among the scraps read from any photograph, one may pass for a setting.
const FEWEST_SETTINGS = 2;
// Japanese or Russian text has figures and a few Latin words, which must not pass for its recipe.
const FEWEST_BESIDE_FOREIGN_SCRIPT = 5;

const settingsIn = ({ values }) => SETTINGS.map(({ id }) => id).filter((id) => id in values);

/** The settings of a result with their places, as `[{ id, frame }]`, from the first picture's top on. */
const sourcesOf = (result) =>
  Object.entries(result.evidence)
    .flatMap(([id, { frame }]) => (frame && id in result.values ? { id, frame } : []))
    .sort((a, b) => a.frame.page - b.frame.page || a.frame.top - b.frame.top || a.frame.left - b.frame.left);

/** Whether a picture's list starts again and differs. One that was only scrolled on agrees with what went before. */
function restartsList(before, next) {
  if (!before || !next) return false;
  const shared = settingsIn(next).filter((id) => id in before.values);
  const isSure = (id) => ![before, next].some(({ uncertain }) => uncertain.includes(id));
  const differs = shared.some((id) => isSure(id) && before.values[id] !== next.values[id]);
  const isSameList = [before, next].every((result) => settingsIn(result).length === shared.length);
  const isRenamed = isSameList && before.values.name && next.values.name && before.values.name !== next.values.name;
  return sourcesOf(before)[0]?.id === sourcesOf(next)[0]?.id && (differs || Boolean(isRenamed));
}

function linesOfPages(pages) {
  const lines = [];
  pages.forEach((recognised, page) => {
    const own = recognised.lines.map((line) => ({ ...line, page }));
    if (lines.length > 0 && restartsList(parseRecipeTexts(lines).at(-1), parseRecipeTexts(own)[0])) {
      own[0].startsRecipe = true;
    }
    lines.push(...own);
  });
  return lines;
}

function holdsRecipe(result, pages) {
  const sources = sourcesOf(result);
  if (!sources.every(({ frame }) => pages[frame.page].hasForeignScript)) return sources.length >= FEWEST_SETTINGS;
  const isClear = ({ frame }) => !pages[frame.page].lines.some((line) => line.isGarbled && overlaps(line.frame, frame));
  return sources.filter(isClear).length >= FEWEST_BESIDE_FOREIGN_SCRIPT;
}

/** A title in a script that the engine cannot read comes out as random letters. */
function withoutGarbledName(result, pages) {
  const { name, ...values } = result.values;
  const isItsSource = (line) => line.isGarbled && line.text.includes(name);
  if (!name || !pages.some((page) => page.hasForeignScript && page.lines.some(isItsSource))) return result;
  return { ...result, values, guessed: result.guessed.filter((id) => id !== 'name') };
}

function withGaps(result, pages) {
  const sources = sourcesOf(result);
  const numbers = [...new Set(sources.map(({ frame }) => frame.page))];
  const gaps = numbers.flatMap((page) => {
    const own = sources.filter(({ frame }) => frame.page === page);
    const isKnown = (gap) => result.unreadLines.some(({ frame }) => frame?.page === page && overlaps(frame, gap.frame));
    return findGaps(pages[page], own, result)
      .filter((gap) => !isKnown(gap))
      .map(({ text, frame }) => ({ text, frame: { ...frame, page } }));
  });
  const unreadLines = [...result.unreadLines, ...gaps];
  return { ...result, pages: numbers, unreadLines, unread: unreadLines.map(({ text }) => text) };
}

// Beside or below a label whose value went unread, the reader may still make it out.
const withSurroundings = ({ top, height }, { centre }) => ({ left: 0, top, width: 2 * centre.x, height: 3 * height });

function onPicture(found, pages, { isWidened = false } = {}) {
  if (!found.frame) return found;
  const { page } = found.frame;
  const { slant } = pages[page];
  const corners = cornersOf(isWidened ? withSurroundings(found.frame, slant) : found.frame);
  return { ...found, frame: { ...frameAround(corners.map(({ x, y }) => slanting(slant)(x, y))), page } };
}

function withPictureFrames(result, pages) {
  const evidence = Object.entries(result.evidence).map(([id, found]) => [
    id,
    onPicture(found, pages, { isWidened: !(id in result.values) }),
  ]);
  const unreadLines = result.unreadLines.map((line) => onPicture(line, pages));
  return { ...result, evidence: Object.fromEntries(evidence), unreadLines };
}

/** The recipes in a card's code. A code from a newer version gives none, and the card's words are read instead. */
function recipesInCode(shareCode) {
  if (!shareCode) return [];
  try {
    const { recipe, palette } = readShareCode(shareCode);
    return recipe ? [recipe] : palette.slots.filter(Boolean);
  } catch (error) {
    if (error.kind) return [];
    throw error;
  }
}

function readingOfCard(recipe, shareCode, page) {
  const stated = FIELDS.map(({ id }) => [id, recipe[id]]).filter(([, value]) => value !== undefined && value !== null);
  return { ...makeReading({ values: Object.fromEntries(stated) }), shareCode, pages: [page] };
}

/**
 * The recipes on recognised pages, in order. A page may continue the one before. Each result is a Reading with the
 * numbers of its `pages`, and with frames that point into the pictures. One from a card's code has its `shareCode`.
 * @param {Page[]} pages
 */
export function recipesOnPages(pages) {
  const cards = pages.map(({ shareCode }, page) =>
    recipesInCode(shareCode).map((recipe) => readingOfCard(recipe, shareCode, page)),
  );
  // A card's code is exact, so it wins over the card's words.
  const worded = pages.map((page, at) => (cards[at].length > 0 ? { ...page, lines: [] } : page));
  const read = parseRecipeTexts(linesOfPages(worded))
    .filter((result) => holdsRecipe(result, worded))
    .map((result) => withPictureFrames(withGaps(withoutGarbledName(result, worded), worded), worded));
  return [...cards.flat(), ...read].sort((a, b) => a.pages[0] - b.pages[0]);
}
