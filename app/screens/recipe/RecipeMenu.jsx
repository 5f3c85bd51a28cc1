import { useNavigation } from '@react-navigation/native';
import { Menu, attempt, notify } from '../../components';
import { duplicateRecipe } from '../../stores/recipeActions';
import deleteWithUndo from '../deleteWithUndo';

export default function RecipeMenu({ recipe, onOpen, onDeleted }) {
  const navigation = useNavigation();
  async function duplicate() {
    const copy = await duplicateRecipe(recipe);
    onOpen(copy.id);
    notify(`Saved as “${copy.name}”`);
  }
  async function remove() {
    if (await deleteWithUndo([recipe])) onDeleted();
  }
  const items = [
    { label: 'Duplicate', icon: 'copy-outline', onPress: () => attempt(duplicate) },
    {
      label: 'Publish',
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('Publish', { id: recipe.id }),
    },
    { label: 'Delete', icon: 'trash-outline', onPress: () => attempt(remove) },
  ];
  return <Menu label="More" items={items} />;
}
