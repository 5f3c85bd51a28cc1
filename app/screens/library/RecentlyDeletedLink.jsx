import { useNavigation } from '@react-navigation/native';
import { Button, IconButton } from '../../components';
import { useDeletedRecipes } from '../../stores/recipes';

/** Shown only while there is something to restore. */
export default function RecentlyDeletedLink({ compact = false }) {
  const navigation = useNavigation();
  const isEmpty = useDeletedRecipes((state) => state.byId.size === 0);
  if (isEmpty) return null;
  const link = {
    label: 'Recently deleted',
    icon: 'trash-outline',
    onPress: () => navigation.navigate('RecentlyDeleted'),
  };
  return compact ? <IconButton {...link} /> : <Button kind="plain" {...link} />;
}
