// Cuts a picture's lines at the gutters between columns that each have their own labels and values.
import { middleOf, rightOf } from './frames.js';
import { joinWrapped } from './wrapped.js';

const FEWEST_ENTRIES = 2;
const FEWEST_REPEATS = 3;
// In heights of the label.
const VALUE_ABOVE_LABEL = 4;
// These two bound the work on a page of scattered labels.
const MOST_GUTTERS = 60;
const MOST_CUTS = 5;

const settingsIn = (lines) => lines.flatMap(({ content }) => content.setting ?? []);

/** A column of labels alone, or of values alone, is half of a table and has no entries. */
function countEntries(lines) {
  const labels = settingsIn(lines).length;
  const values = lines.filter(({ content }) => content.hasValue).length;
  return 2 * values >= labels ? Math.min(labels, values) : 0;
}

/** The stretches of lines that leave a gutter free at `x`, as `{ from, to }`. */
function bandsAt(lines, x) {
  const bands = [{ from: 0, to: lines.length }];
  lines.forEach(({ frame }, index) => {
    if (frame.left >= x || rightOf(frame) <= x) return;
    bands.at(-1).to = index;
    bands.push({ from: index + 1, to: lines.length });
  });
  return bands;
}

function sidesOf(lines, x) {
  return { left: lines.filter(({ frame }) => frame.left < x), right: lines.filter(({ frame }) => frame.left >= x) };
}

function findGutter(lines) {
  const edges = lines
    .filter(({ content }) => content.setting || content.hasValue)
    .map(({ frame }) => frame.left - frame.height / 3);
  let best = { entries: FEWEST_ENTRIES - 1 };
  for (const x of [...new Set(edges.map(Math.floor))].slice(0, MOST_GUTTERS)) {
    for (const { from, to } of bandsAt(lines, x)) {
      const { left, right } = sidesOf(lines.slice(from, to), x);
      const entries = Math.min(countEntries(left), countEntries(right));
      const isLonger = entries === best.entries && to - from > best.to - best.from;
      if (entries > best.entries || isLonger) best = { entries, x, from, to };
    }
  }
  return best.x === undefined ? undefined : best;
}

function statesSameSettings({ left, right }) {
  // Joined, or the "White Balance" above "Shift" would pass for a second white balance.
  const onLeft = new Set(settingsIn(joinWrapped(left)));
  const onRight = [...new Set(settingsIn(joinWrapped(right)))];
  const repeats = onRight.filter((setting) => onLeft.has(setting)).length;
  return repeats >= Math.min(FEWEST_REPEATS, onLeft.size) && 2 * repeats >= onRight.length && repeats > 1;
}

/** The lines above a band's first entry, whose value may stand above its label. */
function countHeadings(band) {
  const label = band.find(({ content }) => content.setting).frame;
  const isNear = ({ frame }) => frame.top > label.top - VALUE_ABOVE_LABEL * label.height;
  const first = band.find((line) => line.content.setting || (line.content.hasValue && isNear(line)));
  return band.findIndex(({ frame }) => middleOf(frame) >= first.frame.top);
}

/**
 * Lines, sorted from top to bottom, as the regions to read in turn: `[{ lines, startsRecipe }]`.
 * A column that states the same settings as the one before it is another recipe.
 */
export function cutIntoRegions(lines, startsRecipe = false, cuts = 0) {
  if (lines.length === 0) return [];
  const gutter = cuts < MOST_CUTS && findGutter(lines);
  if (!gutter) return [{ lines, startsRecipe }];
  const band = lines.slice(gutter.from, gutter.to);
  const areRecipes = statesSameSettings(sidesOf(band, gutter.x));
  // Each of two recipes has its own title, but the title of one belongs to neither column.
  const headings = areRecipes ? 0 : countHeadings(band);
  const above = lines.slice(0, gutter.from + headings);
  const { left, right } = sidesOf(band.slice(headings), gutter.x);
  return [
    ...cutIntoRegions(above, startsRecipe, cuts + 1),
    ...cutIntoRegions(left, startsRecipe && above.length === 0, cuts + 1),
    ...cutIntoRegions(right, areRecipes, cuts + 1),
    ...cutIntoRegions(lines.slice(gutter.to), false, cuts + 1),
  ];
}
