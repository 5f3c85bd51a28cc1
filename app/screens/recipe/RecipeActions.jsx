import { useNavigation } from '@react-navigation/native';
import { Column, ListRow, attempt, confirm, notify } from '../../components';
import { palettesUsing } from '../../stores/palettes';
import { deleteRecipe } from '../../stores/recipes';
import { useIsCurator } from '../../stores/session';

function confirmPalettes(recipe) {
  const names = palettesUsing(recipe.id).map(({ name }) => `“${name}”`);
  if (names.length === 0) return true;
  return confirm({
    title: `Delete “${recipe.name}”?`,
    message: `It is in ${names.length === 1 ? 'the palette' : 'the palettes'} ${names.join(', ')}. Its position there will be empty.`,
    action: 'Delete',
    destructive: true,
  });
}

export default function RecipeActions({ recipe, isMine }) {
  const navigation = useNavigation();
  const isCurator = useIsCurator();
  const open = (route) => () => navigation.navigate(route, { id: recipe.id });

  async function remove() {
    if (!(await confirmPalettes(recipe))) return;
    const { undo } = await deleteRecipe(recipe);
    navigation.goBack();
    notify(`Deleted “${recipe.name}”`, { label: 'Undo', onPress: () => attempt(undo) });
  }

  return (
    <Column gap={0}>
      <ListRow icon="aperture-outline" label="Preview on a RAW" onPress={open('RawPreview')} />
      {isMine && <ListRow icon="cloud-upload-outline" label="Publish" onPress={open('Publish')} />}
      {isMine && <ListRow icon="trash-outline" label="Delete" trailing={false} onPress={() => attempt(remove)} />}
      {!isMine && (
        <ListRow icon="flag-outline" label={isCurator ? 'Take down' : 'Ask for removal'} onPress={open('Removal')} />
      )}
    </Column>
  );
}
