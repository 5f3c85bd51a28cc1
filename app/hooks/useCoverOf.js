import { usePhotos } from '../stores/photos';

/** A function from a recipe, of Mine or Discover, to its first photo. */
export default function useCoverOf() {
  const photos = usePhotos((state) => state.byId);
  return (recipe) => recipe?.photos?.[0] ?? photos.get(recipe?.photoIds?.[0]);
}
