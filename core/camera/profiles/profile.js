// Everything that the app knows of one camera's kind, resolved once on connecting and passed down.
import { findBody } from './bodies.js';
import { layoutProblem } from './layout.js';
import { builtInLayout } from './layouts/index.js';

/**
 * @typedef {object} Support Whether slots can be written over one link
 * @property {'confirmed' | 'learned' | 'inferred' | 'learnable' | 'unavailable'} status
 * @property {string} message
 * @property {'file' | 'properties' | null} route
 *
 * @typedef {object} Profile
 * @property {string} model
 * @property {string | null} firmware
 * @property {import('./bodies.js').Body | null} body Null for a model that the app does not know
 * @property {import('./layout.js').Layout | null} layout
 * @property {number | null} slotCount Null when only the camera can say
 * @property {{ bluetooth: Support, usb: Support }} support
 */

export const LINK_NAMES = { bluetooth: 'Bluetooth', usb: 'USB', wifi: 'Wi-Fi' };

const OTHER_LINK = {
  confirmed: (name) => `Use ${name}, where others have confirmed it.`,
  inferred: (name) => `${name} may work, though nobody has confirmed it.`,
  learnable: (name) => `${name} may work once wireless sending is set up.`,
  unavailable: (name) => `No way over ${name} is known.`,
};

function unknownBodySupport(model, transport) {
  const unknown = `The ${model} is not a body that the app knows.`;
  if (transport === 'usb')
    return { status: 'inferred', route: 'properties', message: `${unknown} Each write is checked by reading it back.` };
  const message = `${unknown} Its slots cannot be used over Bluetooth. USB may work.`;
  return { status: 'unavailable', route: null, message };
}

function publishedSupport(body, transport) {
  const { status, route = 'file' } = body[transport];
  const over = `over ${LINK_NAMES[transport]}`;
  if (status === 'unavailable' || status === 'learnable') {
    const other = transport === 'usb' ? 'bluetooth' : 'usb';
    const advice = OTHER_LINK[body[other].status](LINK_NAMES[other]);
    const until = status === 'learnable' ? ' until wireless sending is set up' : '';
    return {
      status,
      route: null,
      message: `The ${body.model}’s slots cannot be read or written ${over}${until}. ${advice}`,
    };
  }
  const subject = `Sending to the ${body.model} ${over}`;
  if (status === 'inferred') return { status, route, message: `${subject} is not confirmed on a real camera.` };
  const measured = transport === 'bluetooth' && builtInLayout(body.model).firmware;
  if (measured && !isSameFirmware(measured, body.firmware)) {
    const yours = body.firmware ? `firmware ${body.firmware}` : 'this firmware';
    return {
      status: 'inferred',
      route,
      message: `${subject} is not confirmed on ${yours}; others measured ${measured}.`,
    };
  }
  return { status, route, message: `${subject} was confirmed by other projects, though not yet with this app.` };
}

const LEARNED = { status: 'learned', route: 'file', message: 'The app learned where this camera keeps its slots.' };

/** Links spell a version differently, as in 01.30 and 1.30. */
export const isSameFirmware = (a, b) => (a ?? null) === (b ?? null) || parseFloat(a) === parseFloat(b);

/**
 * The Profile of a camera. Of `layouts`, the last for this model and firmware takes the place of a built-in one.
 * Those of another firmware are not used: only a built-in layout has been tried on enough cameras for that.
 */
export function resolveProfile({ model: reported, firmware = null }, layouts = []) {
  const body = findBody(reported, firmware);
  const model = body?.model ?? reported;
  const learned = layouts.findLast(
    (layout) => layout?.model === model && isSameFirmware(layout.firmware, firmware) && !layoutProblem(layout),
  );
  const layout = learned ?? builtInLayout(model);
  function supportOver(transport) {
    const published = body ? publishedSupport(body, transport) : unknownBodySupport(model, transport);
    return learned && published.route !== 'properties' ? LEARNED : published;
  }
  return {
    model,
    firmware,
    body,
    layout,
    slotCount: layout?.slotCount ?? body?.slotCount ?? null,
    support: { bluetooth: supportOver('bluetooth'), usb: supportOver('usb') },
  };
}
