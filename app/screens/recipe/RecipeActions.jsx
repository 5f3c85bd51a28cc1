import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Column, ListRow } from '../../components';
import { useIsCurator } from '../../stores/session';
import { AddToPalette } from '../palettes';
import VersionsRow from './VersionsRow';

export default function RecipeActions({ recipe, isMine }) {
  const navigation = useNavigation();
  const isCurator = useIsCurator();
  const [isAdding, setIsAdding] = useState(false);
  const open = (route) => () => navigation.navigate(route, { id: recipe.id });
  return (
    <Column gap={0} marginVertical={-8}>
      {isMine && <VersionsRow recipe={recipe} onPress={open('Versions')} />}
      <ListRow icon="albums-outline" label="Add to palette" onPress={() => setIsAdding(true)} />
      <ListRow icon="aperture-outline" label="Preview on a RAW" onPress={open('RawPreview')} />
      {!isMine && (
        <ListRow icon="flag-outline" label={isCurator ? 'Take down' : 'Ask for removal'} onPress={open('Removal')} />
      )}
      {isAdding && <AddToPalette recipe={recipe} onClose={() => setIsAdding(false)} />}
    </Column>
  );
}
