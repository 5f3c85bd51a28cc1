import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { View } from '@tamagui/core';
import { Body, Button, Card, Heading, IconButton, Screen } from '../../components';
import { newestFirst, usePalettes } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import { PAGE_WIDTH, TARGET, space } from '../../theme';
import PaletteCard from './PaletteCard';
import StarterPalettes from './StarterPalettes';

const LIST_PADDING = { paddingHorizontal: space.sm, paddingBottom: space.sm };
const NARROWEST_CARD = 380;

function OwnPalette({ palette: { id, name, slots }, navigation }) {
  const recipes = useRecipes((state) => state.byId);
  const positions = slots.map((recipeId) => recipes.get(recipeId));
  const isEmpty = !positions.some(Boolean);
  const open = (page) => () => navigation.navigate(page, { paletteId: id });
  return (
    <View padding={space.sm}>
      <PaletteCard name={name} positions={positions} onOpen={() => navigation.navigate('Palette', { id })}>
        <IconButton label="Share" icon="share-outline" disabled={isEmpty} onPress={open('Share')} />
        <Button minHeight={TARGET} label="Load all" disabled={isEmpty} onPress={open('LoadPalette')} />
      </PaletteCard>
    </View>
  );
}

export default function PalettesScreen({ navigation }) {
  const palettes = newestFirst(usePalettes((state) => state.list));
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / NARROWEST_CARD));
  const create = () => navigation.navigate('Palette');
  const invitation = (
    <Card margin={space.sm} maxWidth={PAGE_WIDTH}>
      <Heading>Seven recipes for one shoot</Heading>
      <Body tone="quiet">Load C1 to C7 in one pass.</Body>
      <Button kind="primary" label="Make a palette" onPress={create} />
    </Card>
  );
  return (
    <Screen
      title="Palettes"
      wide
      scroll={false}
      actions={<IconButton label="New palette" icon="add-outline" onPress={create} />}
    >
      <FlashList
        data={palettes}
        numColumns={columns}
        renderItem={({ item }) => <OwnPalette palette={item} navigation={navigation} />}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
        ListEmptyComponent={invitation}
        ListFooterComponent={
          <View paddingTop={space.lg}>
            <StarterPalettes columns={columns} addedNames={palettes.map(({ name }) => name)} />
          </View>
        }
      />
    </Screen>
  );
}
