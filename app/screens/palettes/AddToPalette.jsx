import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Caption, Column, Icon, ListRow, Notice, Sheet, SlotGrid, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { newestFirst, savePalette, usePalettes } from '../../stores/palettes';
import { copyAmong, keepInMine, useRecipes } from '../../stores/recipes';
import { colors, space } from '../../theme';
import usePositionTiles from './usePositionTiles';

const LIST_PADDING = { paddingHorizontal: space.lg };

/** Puts a recipe in the first empty position of a palette, or asks which recipe of a full one it replaces. */
export default function AddToPalette({ recipe, onClose }) {
  const navigation = useNavigation();
  const palettes = usePalettes((state) => state.list);
  const mine = useRecipes((state) => state.byId);
  const ownId = useRecipes(({ byId, list }) => (byId.get(recipe.id) ?? copyAmong(list, recipe))?.id);
  const tilesOf = usePositionTiles();
  const [full, setFull] = useState(null);
  const { busy, error, run } = useTask();

  async function put(palette, slot) {
    const slots = palette.slots.map((id, index) => (index + 1 === slot ? recipe : id));
    if (!(await run(() => savePalette({ id: palette.id, name: palette.name, slots, opened: palette })))) return;
    onClose();
    notify(`C${slot} of “${palette.name}”`, {
      label: 'Open',
      onPress: () => navigation.navigate('Palette', { id: palette.id }),
    });
  }
  async function startPalette() {
    const kept = await run(() => keepInMine(recipe));
    if (!kept) return;
    onClose();
    navigation.navigate('Palette', { recipeIds: kept.id });
  }
  const failure = error && <Notice tone="danger" text={error.message} />;

  if (full) {
    return (
      <Sheet title={`Replace which in “${full.name}”?`} onClose={onClose}>
        <SlotGrid
          label="Positions"
          tiles={tilesOf(full.slots.map((id) => mine.get(id))).map((tile) => ({ ...tile, disabled: busy }))}
          onPress={(slot) => put(full, slot)}
        />
        {failure}
      </Sheet>
    );
  }

  const renderItem = ({ item: palette }) => {
    const heldSlot = palette.slots.indexOf(ownId) + 1;
    const emptySlot = palette.slots.findIndex((id) => !mine.has(id)) + 1;
    const room = emptySlot ? `Into C${emptySlot}` : 'Full';
    return (
      <ListRow
        icon="albums-outline"
        label={palette.name}
        detail={heldSlot ? `Already in C${heldSlot}` : room}
        disabled={busy || heldSlot > 0}
        trailing={heldSlot ? <Icon name="checkmark" size={18} color={colors.accent} /> : undefined}
        onPress={() => (emptySlot ? put(palette, emptySlot) : setFull(palette))}
      />
    );
  };
  return (
    <Sheet title="Add to palette" onClose={onClose} scroll={false}>
      <Column paddingHorizontal={space.lg} gap={0}>
        {failure}
        <ListRow icon="add-outline" label="New palette" disabled={busy} onPress={startPalette} />
      </Column>
      <FlashList
        data={newestFirst(palettes)}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
        ListEmptyComponent={<Caption>No palettes yet.</Caption>}
      />
    </Sheet>
  );
}
