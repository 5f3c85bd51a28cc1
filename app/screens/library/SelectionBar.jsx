import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { MAX_COMPARED } from '../../../core/recipe/model';
import { Caption, Icon, Row, attempt } from '../../components';
import { POSITIONS } from '../../stores/palettes';
import { colors } from '../../theme';
import deleteWithUndo from '../deleteWithUndo';
import { BarAction } from './Library.styles';
import TagSheet from './TagSheet';

export default function SelectionBar({ recipes, onDone }) {
  const navigation = useNavigation();
  const [isTagging, setIsTagging] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const openWithIds = (route, param) => {
    navigation.navigate(route, { [param]: recipes.map(({ id }) => id).join() });
    onDone();
  };
  async function remove() {
    setIsDeleting(true);
    const isDeleted = await attempt(() => deleteWithUndo(recipes));
    setIsDeleting(false);
    if (isDeleted) onDone();
  }
  const actions = [
    { label: 'Tag', icon: 'pricetag-outline', onPress: () => setIsTagging(true) },
    {
      label: 'Compare',
      icon: 'git-compare-outline',
      fewest: 2,
      most: MAX_COMPARED,
      onPress: () => openWithIds('Compare', 'ids'),
    },
    { label: 'Palette', icon: 'albums-outline', most: POSITIONS, onPress: () => openWithIds('Palette', 'recipeIds') },
    { label: isDeleting ? 'Deleting…' : 'Delete', icon: 'trash-outline', onPress: remove },
  ];
  return (
    <Row role="toolbar" aria-label="Selected recipes" gap={0} justifyContent="center" marginVertical={-6}>
      {actions.map(({ label, icon, fewest = 1, most = Infinity, onPress }) => (
        <BarAction
          key={icon}
          disabled={isDeleting || recipes.length < fewest || recipes.length > most}
          onPress={onPress}
        >
          <Icon name={icon} />
          <Caption fontSize={12} color={colors.text}>
            {recipes.length > most ? `Up to ${most}` : label}
          </Caption>
        </BarAction>
      ))}
      {isTagging && <TagSheet recipes={recipes} onClose={() => setIsTagging(false)} onDone={onDone} />}
    </Row>
  );
}
