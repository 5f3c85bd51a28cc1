import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useRecipes } from '../../stores/recipes';

const NONE = new Map();

const idsOf = (recipes) => recipes.map(({ id }) => id);

/** Choosing several recipes of Mine. `recipes` is in the order chosen, without any that have since been deleted. */
export default function useSelection(isAllowed) {
  const [ids, setIds] = useState(null);
  const isActive = isAllowed && ids !== null;
  const byId = useRecipes((state) => (isActive ? state.byId : NONE));
  const recipes = (ids ?? []).map((id) => byId.get(id)).filter(Boolean);
  const positions = new Map(recipes.map(({ id }, index) => [id, index + 1]));

  // Android's Back ends a selection before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  const add = (added) => setIds((old) => [...new Set([...(old ?? []), ...idsOf(added)])]);
  function remove(removed) {
    const removedIds = new Set(idsOf(removed));
    setIds((old) => old.filter((id) => !removedIds.has(id)));
  }
  return {
    isActive,
    recipes,
    positionOf: (recipe) => positions.get(recipe.id),
    start: () => setIds([]),
    add,
    remove,
    toggle: (recipe) => (positions.has(recipe.id) ? remove : add)([recipe]),
    end: () => setIds(null),
  };
}
