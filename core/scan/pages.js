import { SETTINGS, parseRecipeTexts } from '../recipe/index.js';
import { cornersOf, frameAround } from './geometry.js';
import { slanting } from './slant.js';

// Among the scraps read from any photograph, one may pass for a setting.
const holdsRecipe = ({ values }) => SETTINGS.filter(({ id }) => id in values).length >= 2;

function onPicture(evidence, pages) {
  if (!evidence.frame) return evidence;
  const { page = 0 } = evidence.frame;
  const frame = frameAround(cornersOf(evidence.frame).map(({ x, y }) => slanting(pages[page].slant)(x, y)));
  return { ...evidence, frame: { ...frame, page } };
}

/** The recipes on recognised pages (`{ lines, slant }`) that continue one another. Evidence frames point into the pictures. */
export function recipesOnPages(pages) {
  const lines = pages.flatMap((recognised, page) => recognised.lines.map((line) => ({ ...line, page })));
  return parseRecipeTexts(lines)
    .filter(holdsRecipe)
    .map((result) => ({
      ...result,
      evidence: Object.fromEntries(Object.entries(result.evidence).map(([id, found]) => [id, onPicture(found, pages)])),
    }));
}
