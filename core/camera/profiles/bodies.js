// What each body has, from bodies.json. docs/cameras.md names the sources.
import { SIMULATIONS } from '../../recipe/model.js';
import data from './bodies.json' with { type: 'json' };
import { builtInLayout } from './layouts/index.js';

/**
 * @typedef {object} Evidence
 * @property {'confirmed' | 'inferred' | 'learnable' | 'unavailable'} status Another project did it on that body; it should
 *   work; it may, once the owner's camera has taught its layout; it cannot
 * @property {string} note
 *
 * @typedef {object} Body
 * @property {string} model
 * @property {number} slotCount
 * @property {number} nameLength
 * @property {number} lastSimulation It has this many of SIMULATION_ORDER
 * @property {number} [realaFrom] The firmware that added the twentieth. The X-H2S's is not known, so its read-back decides
 * @property {boolean} halfSteps
 * @property {boolean} autoPriorities
 * @property {boolean} firstGeneration The X-T3 and X-T30
 * @property {boolean} filmDial
 * @property {Evidence} bluetooth
 * @property {Evidence & { route?: 'properties' | 'file' }} usb
 * @property {Evidence['status']} tether
 * @property {Evidence} wifi Exposure over the camera's Wi-Fi
 */

const CONTRIBUTED = { status: 'inferred', note: 'Its file was mapped on one owner’s camera' };

function completeBody(row) {
  const layout = builtInLayout(row.model);
  return { ...data.defaults, ...row, ...(layout && { bluetooth: layout.evidence ?? CONTRIBUTED }) };
}

/** @type {Body[]} */
export const BODIES = data.bodies.map(completeBody);

/** The order in which Fujifilm's bodies gained them. */
export const SIMULATION_ORDER = data.simulationOrder;

// Whole names only, since X-T5 begins X-T50. Spacing and case vary between the camera's own strings.
const keyOf = (model) => String(model).toUpperCase().replace(/\s/g, '');
const BY_KEY = new Map(BODIES.map((body) => [keyOf(body.model), body]));

/** A supported body on that firmware, or null. An unknown firmware is taken to be the newest. */
export function findBody(model, firmware) {
  const body = BY_KEY.get(keyOf(model));
  if (!body) return null;
  const beforeReala = parseFloat(firmware) < body.realaFrom;
  const lastSimulation = beforeReala ? SIMULATION_ORDER.indexOf('realaAce') : body.lastSimulation;
  return { ...body, firmware: firmware ?? null, lastSimulation };
}

/** In menu order. With no body, all of them. */
export const simulationsOf = (body) =>
  SIMULATIONS.map(({ value }) => value).filter(
    (baseSim) => !body || SIMULATION_ORDER.indexOf(baseSim) < body.lastSimulation,
  );

/** `{ [fieldId]: reason }` for each setting that this body's menu does not have. */
export function lackedFields(body) {
  if (!body?.firstGeneration) return {};
  const lacks = `The ${body.model} does not have this setting.`;
  return { monoMG: lacks, grainSize: lacks, colorChromeBlue: lacks, clarity: lacks };
}

/** `{ [fieldId]: reason }` for each setting that cannot be sent to this body, though its menu may have it. */
export function missingFields(body) {
  if (!body?.firstGeneration) return {};
  const shared = `The ${body.model} shares one shift among all slots. Set it by hand.`;
  const unmapped = `The app cannot reach this setting on the ${body.model}. Set it by hand.`;
  return { monoWC: unmapped, wbShiftR: shared, wbShiftB: shared, dRangePriority: unmapped, ...lackedFields(body) };
}
