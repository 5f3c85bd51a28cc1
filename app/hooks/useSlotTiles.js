import { slotCountOf } from '../../core/camera';
import useCoverOf from './useCoverOf';
import useLookFinder from './useLookFinder';

/** The camera's slots as last read, as SlotGrid tiles. Each also has what it holds (`held`) and its library `match`. */
export default function useSlotTiles(camera) {
  const findLook = useLookFinder(camera);
  const coverOf = useCoverOf();
  return Array.from({ length: slotCountOf(camera) }, (_, index) => {
    const held = camera.slots?.[index];
    const match = held && findLook(held);
    return {
      slot: index + 1,
      label: `C${index + 1}`,
      name: held ? held.name || 'No name' : 'Not read',
      baseSim: held?.baseSim,
      photo: coverOf(match),
      held,
      match,
    };
  });
}
