import { FIELD, SETTINGS, applies, completeRecipe, formatValue } from '../../recipe/model.js';
import { missingFields, simulationsOf } from './bodies.js';
import { slotName } from './slot-name.js';
import { KELVIN_PRESETS } from './codes.js';

const nearestPreset = (kelvin) =>
  KELVIN_PRESETS.reduce((best, preset) => (Math.abs(preset - kelvin) < Math.abs(best - kelvin) ? preset : best));

// A half step is as near to one neighbour as to the other, so it takes the milder. Adding zero turns -0 into 0.
const wholeStep = (value, body) => (body.halfSteps ? value : Math.trunc(value) + 0);

const NEAREST = {
  wbMode: (mode, body) => (!body.autoPriorities && mode.startsWith('auto') ? 'auto' : mode),
  wbKelvin: (kelvin, body) => (body.firstGeneration ? nearestPreset(kelvin) : kelvin),
  highlight: wholeStep,
  shadow: wholeStep,
};

const NOT_BLOCKED = { blocked: null, blockedField: null };

function blockOf(body, { baseSim, wbMode }) {
  if (!simulationsOf(body).includes(baseSim)) {
    const update = baseSim === 'realaAce' && body.realaFrom ? ` before firmware ${body.realaFrom.toFixed(2)}` : '';
    const lacks = `The ${body.model} does not have ${formatValue('baseSim', baseSim)}${update}`;
    return { blockedField: 'baseSim', blocked: `${lacks.replace(/\.$/, '')}. Pick another film simulation.` };
  }
  if (body.firstGeneration && wbMode.startsWith('custom')) {
    const blocked = `The app cannot set a custom white balance on the ${body.model}. Pick another white balance.`;
    return { blockedField: 'wbMode', blocked };
  }
  return NOT_BLOCKED;
}

/**
 * The recipe as this body (or null, for no limits) can hold it: its slot name and settings, less those left out.
 * A missing setting is reported only when the recipe uses it. `unwritable` adds fields that this one camera cannot take.
 */
export function fitRecipe(body, values, unwritable = {}) {
  const wanted = completeRecipe(values);
  const bodyLimits = missingFields(body);
  const missing = { ...unwritable, ...bodyLimits };
  const kept = SETTINGS.filter(({ id }) => !missing[id]).map(({ id }) => [id, wanted[id]]);
  const recipe = { name: slotName(wanted.name, body), ...Object.fromEntries(kept) };

  const leftOut = SETTINGS.filter(({ id }) => missing[id])
    .map(({ id }) => [id, missing[id]])
    .filter(([field]) => applies(field, wanted) && (!bodyLimits[field] || wanted[field] !== FIELD[field].default))
    .map(([field, reason]) => ({ field, reason }));

  const rounded = Object.entries(body ? NEAREST : {})
    .filter(([field]) => !missing[field] && applies(field, recipe))
    .map(([field, nearest]) => ({ field, from: recipe[field], to: nearest(recipe[field], body) }))
    .filter(({ from, to }) => from !== to);
  for (const { field, to } of rounded) recipe[field] = to;

  return { recipe, leftOut, rounded, ...(body ? blockOf(body, wanted) : NOT_BLOCKED) };
}
