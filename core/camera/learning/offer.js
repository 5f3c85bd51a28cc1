// What a set-up can do for a camera, and by which ways.
import { profileOf } from '../cameras.js';
import { layoutProblem } from '../profiles/layout.js';
import { isSameFirmware } from '../profiles/profile.js';

/** The record that keeps a layout by model, firmware and size. It outlives the camera, and is only ever a candidate. */
export const storedLayout = (layout, { demo }) => ({
  id: [demo && 'demo', layout.model, layout.firmware, layout.size].filter(Boolean).join(' '),
  demo: Boolean(demo),
  layout,
});

/** Why the app cannot set the rounds itself over the cable, or null. */
export function cableProblem({ model, support }) {
  if (model === 'X-M5') return 'An X-M5 can hang when it is read over the cable after its slots were set.';
  return support.usb.route === 'properties' ? null : `The cable cannot set single settings on the ${model}.`;
}

/**
 * `{ need, candidate }`, or null for a body that the app does not know. `need` is `learn`; `reprove`, after a firmware
 * update; `confirm`, for a built-in layout; or null once it is set up. A `candidate` shortens the work to one round.
 */
export function setupOffer(camera, storedLayouts = []) {
  const { body, layout } = profileOf(camera);
  if (!body) return null;
  const own = camera.layouts ?? [];
  if (own.includes(layout)) return { need: null, candidate: null };

  const others = storedLayouts.filter(({ demo }) => demo === Boolean(camera.demo)).map((stored) => stored.layout);
  const usable = [...others, ...own].filter((one) => one.model === body.model && !layoutProblem(one));
  const candidate = usable.find(({ firmware }) => isSameFirmware(firmware, camera.firmware)) ?? usable.at(-1) ?? null;
  if (own.length > 0) return { need: 'reprove', candidate };
  return { need: layout ? 'confirm' : 'learn', candidate };
}
