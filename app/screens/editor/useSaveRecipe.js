import { useNavigation } from '@react-navigation/native';
import { diff } from '../../../core/recipe';
import { confirmSameLook, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { findSameLook, saveRecipe } from '../../stores/recipes';

/** Saves an editor's recipe, over the `stored` one or as a new one from `source`, and leaves past the `guard`. */
export default function useSaveRecipe({ recipe, photos, openedPhotos }, { stored, source = 'scratch', guard }) {
  const navigation = useNavigation();
  const saving = useTask();

  function store() {
    if (!stored) return saveRecipe(recipe, { source, photos });
    // A photo that has not reached this device was not shown, so it was not removed either.
    return saveRecipe(recipe, { opened: { ...stored, photoIds: openedPhotos.map(({ id }) => id) }, photos });
  }

  async function save() {
    const hasNewSettings = !stored || diff(stored, recipe).length > 0;
    if (hasNewSettings && !(await confirmSameLook(findSameLook(recipe, stored?.id)))) return;
    const saved = await saving.run(store);
    if (!saved) return;
    guard.release();
    notify('Saved to Mine');
    if (stored) navigation.goBack();
    else navigation.replace('Recipe', { id: saved.id });
  }

  return { ...saving, save };
}
