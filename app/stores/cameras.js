import { findBody, resolveProfile } from '../../core/camera';
import { newId } from '../data/ids';
import { createCollection } from './collection';
import { getPreference, setPreference, usePreference } from './preferences';

/**
 * `{ id, bleId, model, firmware, serial, demo, supported, pairing, connectWhileOff, lastSeen, slots, readAt }`.
 * `slots` are the recipes as last read, with their names. A camera known only by cable has no `pairing`.
 */
export const useCameras = createCollection('camera');

const chosenAmong = (cameras, id) => cameras.find((camera) => camera.id === id) ?? cameras[0] ?? null;

export const currentCamera = () => chosenAmong(useCameras.all(), getPreference('camera'));

export function useCurrentCamera() {
  const id = usePreference('camera');
  return useCameras(({ list }) => chosenAmong(list, id));
}

export const chooseCamera = (id) => setPreference('camera', id);

export const cameraName = ({ model, demo }) => (demo ? `Demo camera (${model})` : model);

export const profileOf = (camera) => resolveProfile(camera);

export const bodyOf = (camera) => (camera ? findBody(camera.model, camera.firmware) : null);

export const slotCountOf = (camera) => bodyOf(camera)?.slotCount ?? camera?.slots?.length ?? 7;

/** Whether a link's camera is the stored one. */
export function isSameCamera(stored, seen) {
  if (!stored || !seen || stored.demo !== Boolean(seen.demo) || stored.model !== seen.model) return false;
  if (stored.serial && seen.serial) return stored.serial === seen.serial;
  return seen.pairing ? stored.bleId === seen.id : !stored.pairing;
}

const NEW_CAMERA = { bleId: null, serial: null, pairing: null, connectWhileOff: null, slots: null, readAt: null };

/** Stores what a link says of the camera with `id`, and the `slots` that it has just read. */
export function noteCamera(id, seen, slots) {
  const now = new Date().toISOString();
  return useCameras.update(
    id,
    (stored) => stored && { ...stored, ...factsOf(seen), lastSeen: now, ...(slots && { slots, readAt: now }) },
  );
}

function factsOf({ id, model, firmware, serial, demo, pairing, connectWhileOff }) {
  return {
    model,
    firmware: firmware ?? null,
    demo: Boolean(demo),
    supported: findBody(model) !== null,
    ...(serial && { serial }),
    ...(pairing && { bleId: id, pairing, connectWhileOff: connectWhileOff ?? null }),
  };
}

/** Makes a camera that was just paired or plugged in the current one. One that is already known keeps its history. */
export async function adoptCamera(seen) {
  const known = useCameras.all().find((stored) => isSameCamera(stored, seen));
  const camera = known
    ? await noteCamera(known.id, seen)
    : await useCameras.save({ ...NEW_CAMERA, ...factsOf(seen), id: newId(), lastSeen: new Date().toISOString() });
  await chooseCamera(camera.id);
  return camera;
}
