import { useState } from 'react';
import { overlappedSends, planWrite, profileOf, sendContents, slotsOfRequest } from '../../../../core/camera';
import { useConnection } from '../../../stores/cameraManager';
import { useKeptSends } from '../../../stores/cameras';

/**
 * The plan for writing `{ [slot]: recipe }` to a camera, and the `contents` of the request that does it.
 * `substitute(recipe, field, value)` swaps a setting that the body lacks, for this send only.
 */
export default function useWritePlan(camera, wanted) {
  const { transport, can } = useConnection(camera);
  const keptSends = useKeptSends((state) => state.list);
  const [swaps, setSwaps] = useState([]);
  const swapsOf = ({ id }) => swaps.filter(({ recipeId }) => recipeId === id).map(({ swap }) => swap);
  const contents = sendContents(wanted, swapsOf);
  const planOf = (recipes) => planWrite({ profile: profileOf(camera), transport, recipes, current: camera.slots });
  const plan = planOf(contents.recipes);

  function substitute(recipe, field, to) {
    const others = swaps.filter(({ recipeId, swap }) => recipeId !== recipe.id || swap.field !== field);
    setSwaps([...others, { recipeId: recipe.id, swap: { field, from: recipe[field], to } }]);
  }
  return {
    ...plan,
    slots: plan.slots.map((entry) => ({ ...entry, original: wanted[entry.slot], swaps: swapsOf(wanted[entry.slot]) })),
    contents,
    can,
    overlaps: overlappedSends(keptSends, { cameraId: camera.id, slots: slotsOfRequest(contents) }),
    substitute,
    /** Whether a slot's recipe gets past `field` with that `value`. */
    accepts: (slot, field, value) =>
      planOf({ [slot]: { ...contents.recipes[slot], [field]: value } }).slots[0].blockedField !== field,
  };
}
