import { createSlotFinder } from '../../core/camera/slot-origins';
import { useCameras } from '../stores/cameras';

const finders = new WeakMap();

// A library asks once for each card, so the work on a camera's slots is shared until they are read again.
function finderOf(camera) {
  if (!finders.has(camera)) finders.set(camera, createSlotFinder(camera));
  return finders.get(camera);
}

/**
 * Returns `findSlots(recipe)`: where it is on every camera, as last read, as `{ camera, slot, label, isCurrent,
 * needsUpdate }`. A slot that is not `isCurrent` holds the settings that the recipe had when it was sent.
 */
export default function useOnCamera() {
  const cameras = useCameras((state) => state.list);
  const labelOf = ({ demo, model }, slot) => `${demo ? 'Demo ' : ''}${model} · C${slot}`;
  return (recipe) =>
    cameras.flatMap((camera) =>
      finderOf(camera)(recipe).map((found) => ({ ...found, camera, label: labelOf(camera, found.slot) })),
    );
}
