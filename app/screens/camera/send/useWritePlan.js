import { useState } from 'react';
import { planWrite } from '../../../../core/camera';
import { completeRecipe } from '../../../../core/recipe';
import useConnection from '../../../hooks/useConnection';
import { profileOf } from '../../../stores/cameras';

/**
 * The plan for writing `{ [slot]: recipe }` to a camera, and the `recipes` to send for it.
 * `substitute(recipeId, changes)` swaps a setting that the body lacks, for this send only.
 */
export default function useWritePlan(camera, wanted) {
  const { transport, support } = useConnection(camera);
  const [swaps, setSwaps] = useState({});
  const recipes = Object.fromEntries(
    Object.entries(wanted).map(([slot, recipe]) => [slot, completeRecipe({ ...recipe, ...swaps[recipe.id] })]),
  );
  const plan = planWrite({ profile: profileOf(camera), transport, recipes, current: camera.slots });
  return {
    ...plan,
    slots: plan.slots.map((entry) => ({ ...entry, original: wanted[entry.slot], swap: swaps[wanted[entry.slot].id] })),
    recipes,
    transport,
    support,
    substitute: (id, changes) => setSwaps({ ...swaps, [id]: { ...swaps[id], ...changes } }),
  };
}

/** What differs between a recipe and what the camera will be given, as `{ field, from, to }`. */
export const changesOf = ({ original, swap = {}, rounded }) => [
  ...Object.entries(swap).map(([field, to]) => ({ field, from: original[field], to })),
  ...rounded,
];
