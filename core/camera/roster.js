// The stored cameras: which is current, and what links have told of each.
import { NEW_CAMERA, chosenCamera, factsOf, isSameCamera } from './cameras.js';

export function createRoster({ storage: { cameras, currentId }, newId, clock }) {
  const timestamp = () => new Date(clock.now()).toISOString();
  const find = (seen) => cameras.all().find((camera) => isSameCamera(camera, seen));
  const update = (id, revise) => cameras.update(id, (camera) => camera && revise(camera));
  const withFacts = (camera, seen) => ({ ...camera, ...factsOf(seen), lastSeen: timestamp() });

  return {
    find,
    update,
    current: () => chosenCamera(cameras.all(), currentId.get()),
    noteSeen: (id, seen) => update(id, (camera) => withFacts(camera, seen)),

    /** Null `slots` mean that the last reading no longer stands. */
    noteSlots: (id, seen, slots) =>
      update(id, (camera) => ({ ...withFacts(camera, seen), slots, readAt: slots && timestamp() })),

    /** Makes a camera that was just paired or plugged in the current one. One that is already known keeps its history. */
    async adopt(seen) {
      const id = find(seen)?.id ?? newId();
      await cameras.update(id, (known) => withFacts({ ...NEW_CAMERA, ...known, id }, seen));
      await currentId.set(id);
      return cameras.get(id);
    },
  };
}
