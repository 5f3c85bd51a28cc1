import { useState } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  Menu,
  Notice,
  Screen,
  TextField,
  attempt,
  confirmDiscard,
  notify,
} from '../../components';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import { POSITIONS, paletteNameProblem, savePalette, suggestPaletteName, usePalettes } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import Positions from './Positions';

const slotsOf = (ids = []) => Array.from({ length: POSITIONS }, (_, index) => ids[index] ?? null);

/** The route's `id` is the palette to edit. Without one, `recipeIds` (joined by commas) start a new palette. */
export default function PaletteScreen({ navigation, route }) {
  const { id, recipeIds } = route.params ?? {};
  const stored = usePalettes((state) => state.byId.get(id));
  const mine = useRecipes((state) => state.byId);
  const [blank] = useState(() => ({ name: suggestPaletteName(), slots: slotsOf() }));
  // `opened` is the palette as it was at the first edit, which a sync may overtake.
  const [edits, setEdits] = useState(
    !id && recipeIds ? { ...blank, opened: blank, slots: slotsOf(recipeIds.split(',')) } : null,
  );
  const { busy, error, run } = useTask();
  const before = edits?.opened ?? stored ?? blank;
  const { name, slots } = edits ?? before;
  const edit = (changes) => setEdits({ opened: before, name, slots, ...changes });
  const isChanged = name !== before.name || slots.some((slot, index) => slot !== before.slots[index]);
  const guard = useLeaveGuard(isChanged, confirmDiscard);

  if (id && !stored && !isChanged) {
    return (
      <Screen title="Palette">
        <EmptyState
          icon="albums-outline"
          title="This palette is gone"
          text="It was deleted, or is on another device."
        />
      </Screen>
    );
  }

  const nameProblem = paletteNameProblem(name);
  async function save() {
    if (nameProblem) return;
    const saved = await run(() => savePalette({ id, name, slots, opened: id && before }));
    if (!saved) return;
    setEdits(null);
    navigation.setParams({ id: saved.id, recipeIds: undefined });
    notify('Palette saved');
  }
  async function remove() {
    await usePalettes.remove(id);
    guard.release();
    navigation.goBack();
    notify(`Deleted “${before.name}”`, { label: 'Undo', onPress: () => attempt(() => savePalette(stored)) });
  }

  const isSaved = stored && !isChanged;
  const isEmpty = !slots.some((slot) => mine.has(slot));
  const open = (page) => () => navigation.navigate(page, { paletteId: id });
  const actions = stored && (
    <>
      <IconButton label="Share" icon="share-outline" disabled={!isSaved || isEmpty} onPress={open('Share')} />
      <Menu label="More" items={[{ label: 'Delete', icon: 'trash-outline', onPress: () => attempt(remove) }]} />
    </>
  );
  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      {isSaved ? (
        <Button
          kind="primary"
          icon="bluetooth-outline"
          label="Load all"
          disabled={isEmpty}
          onPress={open('LoadPalette')}
        />
      ) : (
        <Button kind="primary" label="Save" busy={busy} onPress={save} />
      )}
    </>
  );
  return (
    <Screen title={stored ? 'Palette' : 'New palette'} actions={actions} footer={footer}>
      <TextField
        label="Name"
        placeholder="Weekend in Lisbon"
        value={name}
        error={nameProblem}
        selectTextOnFocus={!stored}
        onChangeText={(text) => edit({ name: text })}
      />
      <Positions slots={slots} startsPicking={!id && !recipeIds} onChange={(next) => edit({ slots: next })} />
    </Screen>
  );
}
