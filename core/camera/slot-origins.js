// Which recipe each slot came from, so that the library can say what is on the camera and offer an update.
import { lookKey } from '../recipe/model.js';
import { bodyOf } from './cameras.js';
import { slotDifferences } from './plan.js';
import { fitRecipe } from './profiles/fit.js';

/**
 * @typedef {object} Origin It counts only while the slot still reads as `held`
 * @property {number} slot
 * @property {string} recipeId
 * @property {string} settings The recipe's `lookKey` at the time, before any fitting
 * @property {string} name The recipe's name at the time
 * @property {object} held
 */

// Enough that an undo or a restore of a recent backup still finds where its slots came from.
const MOST_ORIGINS = 50;

/** What identifies a recipe as it is now, for a request's `sources` and for an Origin. */
export const sourceOf = (recipe) => ({ recipeId: recipe.id, settings: lookKey(recipe), name: recipe.name });

/** The camera record, with `{ [slot]: source }` noted as where its slots' present contents came from. */
export function withOrigins(camera, sources) {
  const added = Object.entries(sources)
    .filter(([slot]) => camera.slots?.[slot - 1])
    .map(([slot, { recipeId, settings, name }]) => ({
      slot: Number(slot),
      recipeId,
      settings,
      name,
      held: camera.slots[slot - 1],
    }));
  return { ...camera, origins: [...(camera.origins ?? []), ...added].slice(-MOST_ORIGINS) };
}

/** The Origin of what a slot held when last read, or undefined. */
export function originOf({ slots, origins = [] }, slot) {
  const held = slots?.[slot - 1];
  return held && origins.findLast((origin) => origin.slot === slot && slotDifferences(held, origin.held).length === 0);
}

/**
 * Returns `find(recipe)`, which lists this camera's slots that hold it, as last read: `{ slot, isCurrent, needsUpdate }`.
 * A slot that `isCurrent` has the recipe's settings. One that `needsUpdate` came from it before it was edited or renamed.
 */
export function createSlotFinder(camera) {
  const slots = (camera.slots ?? []).map((held, index) => ({
    slot: index + 1,
    held,
    key: held.unknown ? null : lookKey(held),
    origin: originOf(camera, index + 1),
  }));
  return function find(recipe) {
    const cameFrom = (origin) => Boolean(origin) && [recipe.id, recipe.libraryId].includes(origin.recipeId);
    const candidates = slots.filter(({ held, origin }) => held.baseSim === recipe.baseSim || cameFrom(origin));
    if (candidates.length === 0) return [];
    const fittedKey = lookKey(fitRecipe(bodyOf(camera), recipe).recipe);
    return candidates.flatMap(({ slot, key, origin }) => {
      const isOwn = cameFrom(origin);
      const isCurrent = key === fittedKey || (isOwn && origin.settings === lookKey(recipe));
      const needsUpdate = isOwn && (!isCurrent || origin.name !== recipe.name);
      return isCurrent || needsUpdate ? [{ slot, isCurrent, needsUpdate }] : [];
    });
  };
}
