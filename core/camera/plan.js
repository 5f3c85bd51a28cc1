import { FIELD, SETTINGS, applies, completeRecipe, diff, formatValue, validateRecipe } from '../recipe/model.js';
import { CameraError } from './errors.js';
import { lackedFields, missingFields } from './profiles/bodies.js';
import { fitRecipe } from './profiles/fit.js';
import { uncodedField, unconfirmedFields, unmappedFields } from './profiles/layout.js';
import { slotName } from './profiles/slot-name.js';

const MOST_SLOTS = 7;
const ADVICE_FIELDS = ['isoAdvice', 'exposureAdvice'];

/** What `slot` lacks of `wanted`, as `{ field, from, to }`, its name included. Fields absent from `wanted` do not count. */
export function slotDifferences(slot, wanted) {
  const name = slot.name === wanted.name ? [] : [{ field: 'name', from: slot.name, to: wanted.name }];
  const unread = Object.keys({ ...slot.unknown, ...wanted.unknown });
  const unlike = unread
    .filter((field) => slot.unknown?.[field] !== wanted.unknown?.[field])
    .map((field) => ({ field, from: slot[field] ?? null, to: wanted[field] ?? null }));
  const settings = diff(slot, { ...slot, ...wanted }).filter(({ field }) => !unread.includes(field));
  return [...name, ...unlike, ...settings];
}

export function slotProblem(slot, slotCount = MOST_SLOTS) {
  if (Number.isInteger(slot) && slot >= 1 && slot <= slotCount) return null;
  return `This camera has slots C1 to C${slotCount}. Choose one of those.`;
}

// The name is cut to fit and the other texts are not sent, so only the settings that would be written can be at fault.
function recipeProblem(body, recipe) {
  if (typeof recipe !== 'object' || typeof (recipe.name ?? '') !== 'string') return 'That is not a recipe.';
  const messages = validateRecipe(recipe);
  const missing = missingFields(body);
  return messages[SETTINGS.find(({ id }) => messages[id] && !missing[id] && applies(id, recipe))?.id] ?? null;
}

function codeProblem(layout, recipe) {
  const id = layout && uncodedField(layout, recipe);
  if (!id) return null;
  const setting = FIELD[id].label.toLowerCase();
  const unlearned = `The app has not learned how this camera stores ${formatValue(id, recipe[id])}`;
  return { blockedField: id, blocked: `${unlearned} as a ${setting}. Pick another.` };
}

const valuesOf = (recipe, fields) => fields.map((field) => ({ field, value: recipe[field] }));

/** What the camera's menu has and the slot did not get. A default counts too, since the camera's own value stays. */
function settingsToSetByHand(body, wanted, fit) {
  const lacked = lackedFields(body);
  const unsent = SETTINGS.map(({ id }) => id).filter((id) => !(id in fit.recipe) && !lacked[id] && applies(id, wanted));
  return valuesOf(wanted, [...ADVICE_FIELDS.filter((id) => wanted[id]), ...unsent]);
}

function planSlot({ profile: { body, slotCount }, layout, slot, wanted, current, unwritable }) {
  const replaces = current?.[slot - 1] ?? null;
  const problem = slotProblem(slot, slotCount ?? current?.length) ?? recipeProblem(body, wanted);
  if (problem)
    return { slot, replaces, recipe: null, leftOut: [], rounded: [], byHand: [], unconfirmed: [], blocked: problem };
  const fit = fitRecipe(body, wanted, { ...(layout && unmappedFields(layout)), ...unwritable });
  if (layout) fit.recipe.name = slotName(fit.recipe.name, { nameLength: layout.names[0].length - 1 });
  return {
    slot,
    replaces,
    ...fit,
    ...(!fit.blocked && codeProblem(layout, fit.recipe)),
    byHand: settingsToSetByHand(body, completeRecipe(wanted), fit),
    unconfirmed: valuesOf(fit.recipe, layout ? unconfirmedFields(layout, fit.recipe, replaces) : []),
    renamed: fit.recipe.name !== wanted.name,
    unchanged: replaces !== null && slotDifferences(replaces, fit.recipe).length === 0,
  };
}

/** What to tell the user once slots have changed. */
export const adviceAfterWrite = (body) => [
  'Select the slot again on the camera to see the change.',
  ...(body?.filmDial ? ['Set the film simulation dial to C, or it overrides the slot’s simulation.'] : []),
];

/**
 * What a write would do, without doing it. The confirm sheet and the links both use this.
 * `recipes` is `{ [slot]: recipe }`, where null leaves a slot alone; `current` lists the slots as last read, if known.
 */
export function planWrite({ profile, transport = 'bluetooth', recipes, current, unwritable }) {
  const { body, model } = profile;
  const support = profile.support[transport];
  const layout = support.route === 'file' ? profile.layout : null;
  const slots = Object.entries(recipes ?? {})
    .filter(([, wanted]) => wanted !== null && wanted !== undefined)
    .map(([slot, wanted]) => planSlot({ profile, layout, slot: Number(slot), wanted, current, unwritable }));

  const stopped = slots.find(({ blocked }) => blocked);
  const blocks = [
    !support.route && support.message,
    slots.length === 0 && 'There is nothing to send. Choose a recipe for at least one slot.',
    stopped && (slots.length > 1 ? `C${stopped.slot}: ${stopped.blocked}` : stopped.blocked),
  ];
  const doubts = [...new Set(slots.flatMap(({ unconfirmed }) => unconfirmed.map(({ field }) => field)))].map(
    (id) => FIELD[id].label,
  );
  const notes = [
    doubts.length > 0 && `Not confirmed on the ${model}, so check on the camera: ${doubts.join(', ')}.`,
    body?.firstGeneration &&
      `On the ${body.model}, white balance shift, mono toning and D-Range Priority stay as they are. Check them by hand.`,
  ];
  return { slots, blocked: blocks.find(Boolean) ?? null, notes: notes.filter(Boolean) };
}

/** `{ [slot]: fitted recipe }` for a link to write, or a `blocked` error that says why not. */
export function plannedRecipes(request) {
  const { slots, blocked } = planWrite(request);
  if (blocked) throw new CameraError('blocked', { reason: blocked });
  return Object.fromEntries(slots.map(({ slot, recipe }) => [slot, recipe]));
}
