// What is stored of cameras. Screens read it here, and change it through the camera manager.
import { chosenCamera } from '../../core/camera/cameras';
import { createCollection } from './collection';
import { getPreference, setPreference, usePreference, watchPreferences } from './preferences';

const CURRENT = 'camera';

/** Each is a StoredCamera of core/camera/cameras.js. */
export const useCameras = createCollection('camera');

/** Sends that wait for their camera: `{ id, cameraId, request }`. */
export const useKeptSends = createCollection('keptSend');

export const currentCameraId = {
  get: () => getPreference(CURRENT),
  set: (id) => setPreference(CURRENT, id),
  subscribe: watchPreferences,
};

export function useCurrentCamera() {
  const id = usePreference(CURRENT);
  return useCameras(({ list }) => chosenCamera(list, id));
}
