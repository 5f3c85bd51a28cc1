import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Column, Icon, ListRow, Notice, RecipeThumbnail, Sheet, SlotGrid, notify } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useTask from '../../hooks/useTask';
import { newestFirst, savePalette, usePalettes } from '../../stores/palettes';
import { copyAmong, keepInMine, useRecipes } from '../../stores/recipes';
import { colors, space } from '../../theme';
import usePositionTiles from './usePositionTiles';

const LIST_PADDING = { paddingHorizontal: space.lg };
const ROW_HEIGHT = 76;

/** Puts a recipe in the first empty position of a palette, or asks which recipe of a full one it replaces. */
export default function AddToPalette({ recipe, onClose }) {
  const navigation = useNavigation();
  const palettes = usePalettes((state) => state.list);
  const mine = useRecipes((state) => state.byId);
  const ownId = useRecipes(({ byId, list }) => (byId.get(recipe.id) ?? copyAmong(list, recipe))?.id);
  const coverOf = useCoverOf();
  const tilesOf = usePositionTiles();
  const [full, setFull] = useState(null);
  const { busy, error, run } = useTask();

  async function put(palette, slot) {
    const slots = palette.slots.map((id, index) => (index + 1 === slot ? recipe : id));
    if (!(await run(() => savePalette({ id: palette.id, name: palette.name, slots, opened: palette })))) return;
    onClose();
    notify(`Added to “${palette.name}” as C${slot}`, {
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
    const first = mine.get(palette.slots.find((id) => mine.has(id)));
    return (
      <ListRow
        leading={<RecipeThumbnail recipe={first} photo={coverOf(first)} icon="albums-outline" />}
        label={palette.name}
        detail={heldSlot ? `Already in C${heldSlot}` : room}
        disabled={busy || heldSlot > 0}
        trailing={heldSlot ? <Icon name="checkmark" size={18} color={colors.accent} /> : undefined}
        onPress={() => (emptySlot ? put(palette, emptySlot) : setFull(palette))}
      />
    );
  };
  return (
    <Sheet title="Add to palette" onClose={onClose} scroll={false} listHeight={ROW_HEIGHT * (palettes.length + 1)}>
      <Column paddingHorizontal={space.lg} gap={0}>
        {failure}
        <ListRow
          leading={<RecipeThumbnail icon="add-outline" />}
          label="New palette"
          disabled={busy}
          onPress={startPalette}
        />
      </Column>
      <FlashList
        data={newestFirst(palettes)}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
      />
    </Sheet>
  );
}
