// The cameras that the app knows, as stored records.
import { findBody } from './profiles/bodies.js';
import { resolveProfile } from './profiles/profile.js';

/**
 * @typedef {object} StoredCamera
 * @property {string} id
 * @property {string} model
 * @property {string | null} firmware
 * @property {string | null} serial
 * @property {boolean} demo
 * @property {boolean} supported
 * @property {string | null} bleId
 * @property {object | null} pairing Null for a camera known only by cable
 * @property {boolean | null} connectWhileOff Null where the body has no such option
 * @property {string} lastSeen
 * @property {object[] | null} slots The recipes as last read, with their names
 * @property {string | null} readAt
 * @property {import('./profiles/layout.js').Layout[]} [layouts] Learned and proved on this camera
 * @property {import('./jobs/learning.js').Setup | null} [setup] A set-up of wireless sending that has not ended
 * @property {import('./slot-origins.js').Origin[]} [origins]
 * @property {Record<string, Record<number, string | null>>} [picks] By palette, the recipe chosen for a slot
 */

const DEFAULT_SLOT_COUNT = 7;

export const NEW_CAMERA = {
  bleId: null,
  serial: null,
  pairing: null,
  connectWhileOff: null,
  slots: null,
  readAt: null,
};

const profiles = new WeakMap();

export function profileOf(camera) {
  if (!profiles.has(camera)) profiles.set(camera, resolveProfile(camera, camera.layouts));
  return profiles.get(camera);
}

export const bodyOf = (camera) => (camera ? profileOf(camera).body : null);

export const slotCountOf = (camera) =>
  (camera && profileOf(camera).slotCount) ?? camera?.slots?.length ?? DEFAULT_SLOT_COUNT;

export const cameraName = ({ model, demo }) => (demo ? `Demo camera (${model})` : model);

/** The camera with `id`, or else the first. */
export const chosenCamera = (cameras, id) => cameras.find((camera) => camera.id === id) ?? cameras[0] ?? null;

/** Whether the camera that a link has `seen` is the `stored` one. */
export function isSameCamera(stored, seen) {
  if (!stored || !seen || stored.demo !== Boolean(seen.demo) || stored.model !== seen.model) return false;
  if (stored.serial && seen.serial) return stored.serial === seen.serial;
  return seen.pairing ? stored.bleId === seen.id : !stored.pairing;
}

/** What to store of a link's camera. */
export function factsOf({ id, model, firmware, serial, demo, pairing, connectWhileOff }) {
  return {
    model,
    firmware: firmware ?? null,
    demo: Boolean(demo),
    supported: findBody(model) !== null,
    ...(serial && { serial }),
    ...(pairing && { bleId: id, pairing, connectWhileOff: connectWhileOff ?? null }),
  };
}
