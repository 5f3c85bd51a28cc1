import { SETTINGS, parseRecipeTexts } from '../recipe/index.js';
import { cornersOf, frameAround } from './geometry.js';
import { slanting } from './slant.js';

// Among the scraps read from any photograph, one may pass for a setting.
const holdsRecipe = ({ values }) => SETTINGS.filter(({ id }) => id in values).length >= 2;

// Beside or below a label whose value went unread, the reader may still make it out.
const withSurroundings = ({ top, height }, { centre }) => ({ left: 0, top, width: 2 * centre.x, height: 3 * height });

function onPicture(evidence, hasValue, pages) {
  if (!evidence.frame) return evidence;
  const { page = 0 } = evidence.frame;
  const { slant } = pages[page];
  const corners = cornersOf(hasValue ? evidence.frame : withSurroundings(evidence.frame, slant));
  return { ...evidence, frame: { ...frameAround(corners.map(({ x, y }) => slanting(slant)(x, y))), page } };
}

/** The recipes on recognised pages (`{ lines, slant }`) that continue one another. Evidence frames point into the pictures. */
export function recipesOnPages(pages) {
  const lines = pages.flatMap((recognised, page) => recognised.lines.map((line) => ({ ...line, page })));
  return parseRecipeTexts(lines)
    .filter(holdsRecipe)
    .map((result) => ({
      ...result,
      evidence: Object.fromEntries(
        Object.entries(result.evidence).map(([id, found]) => [id, onPicture(found, id in result.values, pages)]),
      ),
    }));
}
