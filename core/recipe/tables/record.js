// One record, from any format, as a reading.
import { FIELD } from '../fields.js';
import { makeReading } from '../reading.js';
import { findRecordCaptions } from './captions.js';
import { readEntries } from './entries.js';
import { judgeEntries } from './settings.js';

/**
 * @typedef {object} RecipeRecord
 * @property {Cell[]} cells
 * @property {string} [title] What it is filed under, which stands in for a name.
 * @property {string[]} [staleFields] Fields to drop when they do not apply, besides Kelvin and mono colour.
 * @property {string} [doubt] A reason to doubt all of its settings.
 * @property {boolean} [isCutGuessed]
 *
 * @typedef {object} Cell
 * @property {string[]} path The keys that lead to the value, outermost first.
 * @property {string} value
 * @property {boolean} [isInherited] It was said of the whole collection.
 * @property {string} [doubt]
 */

const WILD_SLIDER = 10;

/** A desktop editor's preset has sliders that run to 100, and no film simulation. */
function isDesktopPreset({ values, evidence, clamped }) {
  const wild = clamped.filter((id) => FIELD[id].max < WILD_SLIDER && Math.abs(evidence[id].original) >= WILD_SLIDER);
  return !values.baseSim && wild.length >= 2;
}

/** The reading of a {@link RecipeRecord}, or undefined when it is no recipe. */
export function readRecord({ cells, title, isCutGuessed = false, ...rules }) {
  const entries = readEntries(cells);
  const { unreadEntries, ...judged } = judgeEntries(entries, rules);
  const hasSettings =
    Object.keys(judged.values).length > 0 || unreadEntries.filter(({ isSetting }) => isSetting).length > 1;
  if (!hasSettings || isDesktopPreset(judged)) return undefined;
  const captions = findRecordCaptions(
    entries.filter((entry) => entry.label === 'notes' || !unreadEntries.includes(entry)),
    title,
  );
  const unreadInBlocks = entries.flatMap(({ isBlock, reading }) => (isBlock ? reading.unread : []));
  return makeReading({
    ...judged,
    values: { ...judged.values, ...captions.values },
    unreadLines: [...unreadEntries.map(({ line }) => line), ...unreadInBlocks].map((text) => ({ text })),
    guessed: captions.guessed,
    isCutGuessed,
    source: entries.map(({ line }) => line).join('\n'),
  });
}
