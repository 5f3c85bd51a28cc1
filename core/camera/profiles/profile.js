import { SIMULATIONS } from '../../recipe/index.js';
import { BODIES, SIMULATION_ORDER } from './table.js';

// Whole names only, since X-T5 begins X-T50. Spacing and case vary between the camera's own strings.
const keyOf = (model) => String(model).toUpperCase().replace(/\s/g, '');
const BY_KEY = new Map(BODIES.map((body) => [keyOf(body.model), body]));

/** The profile of a supported body on that firmware, or null. An unknown firmware is taken to be the newest. */
export function findBody(model, firmware) {
  const body = BY_KEY.get(keyOf(model));
  if (!body) return null;
  const beforeReala = parseFloat(firmware) < body.realaFrom;
  return { ...body, firmware: firmware ?? null, lastSimulation: beforeReala ? 19 : body.lastSimulation };
}

/** In menu order. With no body, all of them. */
export const simulationsOf = (body) =>
  SIMULATIONS.map(({ value }) => value).filter(
    (baseSim) => !body || SIMULATION_ORDER.indexOf(baseSim) < body.lastSimulation,
  );

/** `{ [fieldId]: reason }` for each setting that cannot be sent to this body. */
export function missingFields(body) {
  if (!body?.firstGeneration) return {};
  const lacks = `The ${body.model} does not have this setting.`;
  const shared = `The ${body.model} shares one shift among all slots. Set it by hand.`;
  const unmapped = `The app cannot reach this setting on the ${body.model}. Set it by hand.`;
  return {
    monoWC: unmapped,
    monoMG: lacks,
    grainSize: lacks,
    colorChromeBlue: lacks,
    wbShiftR: shared,
    wbShiftB: shared,
    dRangePriority: unmapped,
    clarity: lacks,
  };
}

const LINK_NAMES = { bluetooth: 'Bluetooth', usb: 'USB' };

const OTHER_LINK = {
  confirmed: (name) => `Use ${name}, where others have confirmed it.`,
  inferred: (name) => `${name} may work, though nobody has confirmed it.`,
  unavailable: (name) => `No way over ${name} is known either, so enter recipes by hand.`,
};

/** Whether slots can be written over `transport`: `{ status: confirmed | inferred | unavailable, message }`. */
export function slotSupport({ model, firmware }, transport) {
  const body = findBody(model, firmware);
  const over = `over ${LINK_NAMES[transport]}`;
  if (!body) {
    const unknown = `The ${model} is not a body that the app knows.`;
    return transport === 'usb'
      ? { status: 'inferred', message: `${unknown} Each write is checked by reading it back.` }
      : { status: 'unavailable', message: `${unknown} Its slots cannot be used ${over}. USB may work.` };
  }
  const { status, firmware: measured } = body[transport];
  const subject = `Sending to the ${body.model} ${over}`;
  if (status === 'unavailable') {
    const other = transport === 'usb' ? 'bluetooth' : 'usb';
    const advice = OTHER_LINK[body[other].status](LINK_NAMES[other]);
    return { status, message: `The ${body.model}’s slots cannot be read or written ${over}. ${advice}` };
  }
  if (status === 'inferred') return { status, message: `${subject} is not confirmed on a real camera.` };
  if (measured && parseFloat(measured) !== parseFloat(firmware)) {
    const yours = firmware ? `firmware ${firmware}` : 'this firmware';
    return { status: 'inferred', message: `${subject} is not confirmed on ${yours}; others measured ${measured}.` };
  }
  return { status, message: `${subject} was confirmed by other projects, though not yet with this app.` };
}
