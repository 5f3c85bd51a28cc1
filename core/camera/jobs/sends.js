// Requests to send recipes, and the sends that are kept until their camera is back.
import { completeRecipe } from '../../recipe/model.js';
import { sourceOf } from '../slot-origins.js';
import { isSettled } from './report.js';

/**
 * @typedef {{ field: string, from: unknown, to: unknown }} Swap A setting that the body lacks, and what is sent in its place
 * @typedef {{ id: string, cameraId: string, request: object }} KeptSend
 */

export const isSend = ({ kind }) => kind === 'sendSlot' || kind === 'loadPalette';

const mapSlots = (bySlot, change) =>
  Object.fromEntries(Object.entries(bySlot).map(([slot, value]) => [slot, change(value, slot)]));

/** A swap lapses once the recipe no longer has the value that it stood in for. */
function withSwaps(recipe, swaps) {
  const live = swaps.filter(({ field, from }) => recipe[field] === from);
  return completeRecipe({ ...recipe, ...Object.fromEntries(live.map(({ field, to }) => [field, to])) });
}

/** The `recipes` and `sources` of a request for `{ [slot]: library recipe }`. `swapsOf(recipe, slot)` gives its Swaps. */
export function sendContents(recipes, swapsOf = () => []) {
  return {
    recipes: mapSlots(recipes, (recipe, slot) => withSwaps(recipe, swapsOf(recipe, slot))),
    sources: mapSlots(recipes, (recipe, slot) => ({ ...sourceOf(recipe), swaps: swapsOf(recipe, slot) })),
  };
}

export const sendRequest = (recipe, slot) => ({
  kind: 'sendSlot',
  title: recipe.name,
  ...sendContents({ [slot]: recipe }),
});

/** A kept request, with each recipe as `findRecipe(id)` has it now. One that is gone is sent as it was kept. */
export function refreshRequest(request, findRecipe) {
  const found = Object.keys(request.recipes)
    .map((slot) => [slot, findRecipe(request.sources?.[slot]?.recipeId)])
    .filter(([, recipe]) => recipe);
  const fresh = sendContents(Object.fromEntries(found), (recipe, slot) => request.sources[slot].swaps);
  const recipes = { ...request.recipes, ...fresh.recipes };
  const title = request.kind === 'sendSlot' ? Object.values(recipes)[0].name : request.title;
  return { ...request, title, recipes, sources: { ...request.sources, ...fresh.sources } };
}

/** The kept sends that a newer send to these `slots` takes the place of, as `{ kept, slots }`. */
export function overlappedSends(keptSends, { cameraId, slots, keptId }) {
  return keptSends
    .filter((kept) => kept.cameraId === cameraId && kept.id !== keptId)
    .map((kept) => ({ kept, slots: slots.filter((slot) => kept.request.recipes[slot]) }))
    .filter((overlap) => overlap.slots.length > 0);
}

async function dropSlots(keptSends, { kept, slots }) {
  const rest = Object.entries(kept.request.recipes).filter(([slot]) => !slots.includes(Number(slot)));
  if (rest.length === 0) return keptSends.remove(kept.id);
  return keptSends.save({ ...kept, request: { ...kept.request, recipes: Object.fromEntries(rest) } });
}

export const slotsOfRequest = ({ recipes }) => Object.keys(recipes).map(Number);

/** Keeps a failed job's request. Earlier kept sends lose the slots that it covers, so say so first. */
export async function keepSend(keptSends, { id: jobId, cameraId, request: { earlierRows, ...request } }) {
  const id = request.keptId ?? jobId;
  await keptSends.save({ id, cameraId, request: { ...request, keptId: id } });
  for (const overlap of overlappedSends(keptSends.all(), { cameraId, slots: slotsOfRequest(request), keptId: id }))
    await dropSlots(keptSends, overlap);
}

/** The slots that an ended send has filled. */
export const filledSlots = ({ request, report }) =>
  (report?.slots ?? []).filter((row) => isSettled(row) && request.recipes[row.slot]).map(({ slot }) => slot);

/** Takes the slots that a send has filled out of the kept sends, which would put older choices over them. */
export async function settleKeptSends(keptSends, job) {
  // A recovered job is older than any send but its own that was kept since.
  const older = keptSends.all().filter(({ id }) => !job.recovered || id === job.request.keptId);
  for (const overlap of overlappedSends(older, { cameraId: job.cameraId, slots: filledSlots(job) }))
    await dropSlots(keptSends, overlap);
}
