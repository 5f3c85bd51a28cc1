// Which recipe made each of many photos.
import { closestRecipes } from '../closest.js';
import { effectiveValue, hasSameSettings } from '../diff.js';
import { SETTINGS, applies } from '../fields.js';
import { settingsOf } from '../versions.js';

export const MAX_MATCHED_PHOTOS = 500;

// Further off than this, a recipe is no help in naming a photo.
const MOST_DIFFERENCES = 4;
const KINDS = ['same', 'earlier', 'close', 'new'];

/**
 * @typedef {object} PhotoGroup Photos that one recipe, or one set of settings, made.
 * @property {string} key
 * @property {'same' | 'earlier' | 'close' | 'new'} kind A recipe as it is, an earlier version of it, one near it, or none.
 * @property {object[]} photos As they were given, each with its `result` from `readRecipeFromPhoto`.
 * @property {object} [recipe]
 * @property {string} [savedAt] Of the earlier version.
 * @property {string[]} [differences] The ids of the settings in which a close recipe differs.
 */

/** Whether a stored photo was made with the settings that the recipe has now. */
export const isShotWith = ({ shotWith, illustration }, recipe) =>
  Boolean(shotWith?.baseSim) && !illustration && hasSameSettings(shotWith, recipe);

// A value that was cut to its range, or not understood, is not the one that made the photo.
const doubtsOf = ({ uncertain, clamped }) => [...uncertain, ...clamped];

/** An older body writes no tag for a setting that it lacks. No body writes D-Range Priority while it is off. */
const unstatedIn = (values) =>
  SETTINGS.filter(({ id }) => !(id in values) && id !== 'dRangePriority' && applies(id, values)).map(({ id }) => id);

const keyOf = (settings, ignored) =>
  SETTINGS.map((field) => (ignored.includes(field.id) ? '' : effectiveValue(field, settings))).join();

/** Finds the candidates with given settings. There is one index for each set of unstated settings, and so for each body. */
function createFinder(candidates, settingsIn) {
  const indexes = new Map();
  function indexIgnoring(ignored) {
    const index = new Map();
    for (const candidate of candidates) {
      const key = keyOf(settingsIn(candidate), ignored);
      if (!index.has(key)) index.set(key, candidate);
    }
    return index;
  }
  function find(values, ignored) {
    const name = ignored.join();
    if (!indexes.has(name)) indexes.set(name, indexIgnoring(ignored));
    return indexes.get(name).get(keyOf(values, ignored));
  }
  // One that leaves the unstated settings at their defaults comes first.
  return (values) => find(values, []) ?? find(values, unstatedIn(values));
}

function findClose(result, recipes) {
  const sameSimulation = recipes.filter(({ baseSim }) => baseSim === result.values.baseSim);
  const [closest] = closestRecipes(result.values, sameSimulation, { limit: 1 });
  const differences = closest && [...new Set([...closest.differences, ...doubtsOf(result)])];
  return differences?.length <= MOST_DIFFERENCES
    ? { kind: 'close', recipe: closest.recipe, differences }
    : { kind: 'new' };
}

/**
 * Groups photos by the recipe that made them: matches first, and larger groups before smaller.
 * @param {{ result: object }[]} photos
 * @param {{ recipe: object, savedAt: string, settings: object }[]} versions Earlier versions of `recipes`.
 * @returns {PhotoGroup[]}
 */
export function groupPhotos(photos, recipes, versions = []) {
  const findRecipe = createFinder(recipes, (recipe) => recipe);
  const findVersion = createFinder(versions, ({ settings }) => settings);

  function identify(result, settingsKey) {
    const isExact = doubtsOf(result).length === 0;
    const recipe = isExact && findRecipe(result.values);
    if (recipe) return { key: recipe.id, kind: 'same', recipe };
    const version = isExact && findVersion(result.values);
    if (!version) return { key: settingsKey, ...findClose(result, recipes) };
    const { savedAt } = version;
    return { key: `${version.recipe.id} ${savedAt}`, kind: 'earlier', recipe: version.recipe, savedAt };
  }

  const identities = new Map();
  const groups = new Map();
  for (const photo of photos) {
    const settingsKey = JSON.stringify([photo.result.values, photo.result.evidence]);
    if (!identities.has(settingsKey)) identities.set(settingsKey, identify(photo.result, settingsKey));
    const identity = identities.get(settingsKey);
    if (!groups.has(identity.key)) groups.set(identity.key, { ...identity, photos: [] });
    groups.get(identity.key).photos.push(photo);
  }
  return [...groups.values()].sort(
    (a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || b.photos.length - a.photos.length,
  );
}

/** The settings to store with a photo as its `shotWith`, or undefined when the file leaves one in doubt. */
export const shotWithOf = (result) => (doubtsOf(result).length > 0 ? undefined : settingsOf(result.values));
