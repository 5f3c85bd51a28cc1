import { useNavigation } from '@react-navigation/native';
import { Menu } from '../../components';
import { IMPORT, WAYS_TO_CREATE } from './waysToCreate';

export default function NewRecipeMenu() {
  const navigation = useNavigation();
  const items = [...WAYS_TO_CREATE, IMPORT].map(({ route, ...way }) => ({
    ...way,
    onPress: () => navigation.navigate(route),
  }));
  return <Menu label="New recipe" icon="add" items={items} />;
}
