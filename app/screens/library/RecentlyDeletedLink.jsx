import { useNavigation } from '@react-navigation/native';
import { Button, Icon } from '../../components';
import { useDeletedRecipes } from '../../stores/recipes';
import { colors } from '../../theme';
import { LayoutChoice } from './Library.styles';

const LABEL = 'Recently deleted';

/** Shown only while there is something to restore. */
export default function RecentlyDeletedLink({ compact = false }) {
  const navigation = useNavigation();
  const isEmpty = useDeletedRecipes((state) => state.byId.size === 0);
  if (isEmpty) return null;
  const open = () => navigation.navigate('RecentlyDeleted');
  if (!compact) return <Button kind="plain" label={LABEL} icon="trash-outline" onPress={open} />;
  return (
    <LayoutChoice aria-label={LABEL} onPress={open}>
      <Icon name="trash-outline" size={19} color={colors.caption} />
    </LayoutChoice>
  );
}
