// What a set-up can do for a camera, and by which ways.
import { formatValue } from '../../recipe/model.js';
import { profileOf } from '../cameras.js';
import { simulationsOf } from '../profiles/bodies.js';
import { codeOf } from '../profiles/codes.js';
import { layoutProblem, mappedFields } from '../profiles/layout.js';
import { isSameFirmware } from '../profiles/profile.js';
import { learnableFields } from './assess.js';
import { labelsOf } from './rounds.js';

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
 * `{ need, isNeeded, candidate }`, or null for a body that the app does not know. `need` is `learn`; `reprove`, after a firmware
 * update; `confirm`, for a built-in layout; or null once it is set up. `isNeeded` says that Bluetooth cannot reach the
 * slots without it. A `candidate` shortens the work to one round.
 */
export function setupOffer(camera, storedLayouts = []) {
  const { body, layout } = profileOf(camera);
  if (!body) return null;
  const own = camera.layouts ?? [];
  if (own.includes(layout)) return { need: null, isNeeded: false, candidate: null };

  const others = storedLayouts.filter(({ demo }) => demo === Boolean(camera.demo)).map((stored) => stored.layout);
  const usable = [...others, ...own].filter((one) => one.model === body.model && !layoutProblem(one));
  const candidate = usable.find(({ firmware }) => isSameFirmware(firmware, camera.firmware)) ?? usable.at(-1) ?? null;
  const firstNeed = layout ? 'confirm' : 'learn';
  return { need: own.length > 0 ? 'reprove' : firstNeed, isNeeded: !layout, candidate };
}

/** What a learned layout cannot do, or has not confirmed, as sentences. */
export function layoutLimits({ body, layout }) {
  const unwritten = learnableFields(body).filter((id) => !mappedFields(layout).includes(id));
  const films = simulationsOf(body);
  const coded = films.filter((film) => codeOf(layout, 'baseSim').encode(film) !== undefined);
  const filmNames = coded.map((film) => formatValue('baseSim', film)).join(', ');
  const hasDoubts = Object.keys(layout.doubted ?? {}).length > 0 || layout.inferred?.length > 0;
  return [
    unwritten.length > 0 && `Not found, so yours to set by hand: ${labelsOf(unwritten)}.`,
    coded.length < films.length && `Only these film simulations can be sent: ${filmNames}.`,
    hasDoubts && 'Some codes are borrowed from other bodies. A send names any that it uses, for you to check.',
  ].filter(Boolean);
}
