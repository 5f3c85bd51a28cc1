import { useState } from 'react';
import { Button, Caption, Column, FetchState, Heading, Sheet, SlotGrid, attempt, notify } from '../../components';
import useFetched from '../../hooks/useFetched';
import { fetchStarterPalettes, savePalette } from '../../stores/palettes';
import PaletteCard from './PaletteCard';
import usePositionTiles from './usePositionTiles';

const SOURCE = 'Made of starter recipes, which are not camera-verified. Adding one saves its recipes to Mine.';

/** The ready-made palettes, less those already added. */
export default function StarterPalettes({ addedNames }) {
  const fetched = useFetched(fetchStarterPalettes);
  const tilesOf = usePositionTiles();
  const [adding, setAdding] = useState(null);
  const [opened, setOpened] = useState(null);
  const starters = fetched.data?.filter(({ name }) => !addedNames.includes(name));
  if (starters?.length === 0) return null;

  async function add(starter) {
    setOpened(null);
    setAdding(starter.name);
    if (await attempt(() => savePalette(starter))) notify(`Added “${starter.name}”`);
    setAdding(null);
  }
  return (
    <Column gap={16}>
      <Column gap={2}>
        <Heading>Starter palettes</Heading>
        <Caption>{SOURCE}</Caption>
      </Column>
      {!starters && <FetchState label="Loading starter palettes" fetched={fetched} />}
      {starters?.map((starter) => (
        <PaletteCard key={starter.name} name={starter.name} positions={starter.slots} onOpen={() => setOpened(starter)}>
          <Button
            icon="add-outline"
            label="Add"
            busy={adding === starter.name}
            disabled={Boolean(adding)}
            onPress={() => add(starter)}
          />
        </PaletteCard>
      ))}
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <SlotGrid label="Positions" tiles={tilesOf(opened.slots)} />
          <Button kind="primary" label="Add to my palettes" disabled={Boolean(adding)} onPress={() => add(opened)} />
        </Sheet>
      )}
    </Column>
  );
}
