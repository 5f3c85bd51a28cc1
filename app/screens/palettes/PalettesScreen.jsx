import { FlashList } from '@shopify/flash-list';
import { View } from 'tamagui';
import { Body, Button, Card, Heading, IconButton, Screen } from '../../components';
import { usePalettes } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import { space } from '../../theme';
import PaletteCard from './PaletteCard';
import StarterPalettes from './StarterPalettes';

const LIST_PADDING = { padding: space.lg, paddingTop: space.sm };

function OwnPalette({ palette: { id, name, slots }, navigation }) {
  const recipes = useRecipes((state) => state.byId);
  const positions = slots.map((recipeId) => recipes.get(recipeId));
  const isEmpty = !positions.some(Boolean);
  const open = (page) => () => navigation.navigate(page, { paletteId: id });
  return (
    <View paddingBottom={space.lg}>
      <PaletteCard name={name} positions={positions} onOpen={() => navigation.navigate('Palette', { id })}>
        <IconButton label="Share" icon="share-outline" disabled={isEmpty} onPress={open('Share')} />
        <Button kind="primary" label="Load all" disabled={isEmpty} onPress={open('LoadPalette')} />
      </PaletteCard>
    </View>
  );
}

export default function PalettesScreen({ navigation }) {
  const palettes = [...usePalettes((state) => state.list)].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  const create = () => navigation.navigate('Palette');
  const invitation = (
    <Card marginBottom={space.lg}>
      <Heading>Seven looks for one shoot</Heading>
      <Body tone="quiet">A palette puts a recipe in each of C1 to C7, and loads them all in one pass.</Body>
      <Button kind="primary" label="Make a palette" onPress={create} />
    </Card>
  );
  return (
    <Screen
      title="Palettes"
      scroll={false}
      actions={<IconButton label="New palette" icon="add-outline" onPress={create} />}
    >
      <FlashList
        data={palettes}
        renderItem={({ item }) => <OwnPalette palette={item} navigation={navigation} />}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_PADDING}
        ListEmptyComponent={invitation}
        ListFooterComponent={
          <View paddingTop={space.sm}>
            <StarterPalettes addedNames={palettes.map(({ name }) => name)} />
          </View>
        }
      />
    </Screen>
  );
}
