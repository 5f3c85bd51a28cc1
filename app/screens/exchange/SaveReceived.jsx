import { useNavigation } from '@react-navigation/native';
import { Button, Notice, confirmSameLook, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { saveReceivedPalette, saveReceivedRecipe } from '../../stores/received';
import { findSameLook } from '../../stores/recipes';

/** The footer that saves the recipe or the palette of a code. */
export default function SaveReceived({ recipe, palette }) {
  const navigation = useNavigation();
  const { busy, error, run } = useTask();

  async function save() {
    if (palette) {
      await saveReceivedPalette(palette);
      notify('Saved to Palettes');
      navigation.navigate('Tabs', { screen: 'Palettes' }, { pop: true });
    } else if (await confirmSameLook(findSameLook(recipe))) {
      const { id } = await saveReceivedRecipe(recipe);
      notify('Saved to Mine');
      navigation.replace('Recipe', { id });
    }
  }

  return (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <Button kind="primary" label="Save" disabled={!recipe && !palette} busy={busy} onPress={() => run(save)} />
    </>
  );
}
