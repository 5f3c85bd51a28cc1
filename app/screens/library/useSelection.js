import { useState } from 'react';
import { useRecipes } from '../../stores/recipes';

const NONE = new Map();

/** Choosing several recipes of Mine. `recipes` is in the order chosen, without any that have since been deleted. */
export default function useSelection(isAllowed) {
  const [ids, setIds] = useState(null);
  const isActive = isAllowed && ids !== null;
  const byId = useRecipes((state) => (isActive ? state.byId : NONE));
  const recipes = (ids ?? []).flatMap((id) => byId.get(id) ?? []);
  const positions = new Map(recipes.map(({ id }, index) => [id, index + 1]));
  return {
    isActive,
    recipes,
    positionOf: (recipe) => positions.get(recipe.id),
    select: (chosen) => setIds(chosen.map(({ id }) => id)),
    toggle: ({ id }) =>
      setIds((old) => (old?.includes(id) ? old.filter((other) => other !== id) : [...(old ?? []), id])),
    end: () => setIds(null),
  };
}
