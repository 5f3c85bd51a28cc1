import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { libraryRecipeQuery, useCachedRecipes, useSeen } from '../stores/discover';
import { usePhotos } from '../stores/photos';
import { useRecipes } from '../stores/recipes';

/** A recipe of Mine or Discover. While `recipe` is null, `status` is loading, missing or failed. */
export default function useRecipe(id) {
  const mine = useRecipes((state) => state.byId.get(id));
  const storedPhotos = usePhotos((state) => state.byId);
  const seen = useSeen((state) => state[id]);
  const cached = useCachedRecipes().find((recipe) => recipe.id === id);
  // A recipe that is deleted while it is open is not the server's to answer for.
  const [localId] = useState(mine?.id);
  const isRemote = Boolean(id) && !mine && id !== localId;
  const { isError, refetch } = useQuery({ ...libraryRecipeQuery(id), enabled: isRemote });

  const recipe = mine ?? (seen === undefined ? cached : seen) ?? null;
  const waiting = isError ? 'failed' : 'loading';
  const absent = isRemote && seen !== null ? waiting : 'missing';
  return {
    recipe,
    photos: mine?.photoIds.map((photoId) => storedPhotos.get(photoId)).filter(Boolean) ?? recipe?.photos ?? [],
    isMine: Boolean(mine),
    status: recipe ? 'ready' : absent,
    retry: () => refetch(),
  };
}
