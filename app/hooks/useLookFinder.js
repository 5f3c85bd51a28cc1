import { bodyOf, findLook } from '../../core/camera';
import { useCachedRecipes, useSeen } from '../stores/discover';
import { useRecipes } from '../stores/recipes';

/** A function from what a slot of this camera holds to the recipe, of Mine or else of Discover, that gives that look. */
export default function useLookFinder(camera) {
  const mine = useRecipes((state) => state.list);
  const seen = useSeen();
  const cached = useCachedRecipes();
  const recipes = [...mine, ...Object.values(seen).filter(Boolean), ...cached];
  const body = bodyOf(camera);
  return (held) => findLook(body, held, recipes);
}
