import { useState } from 'react';
import { View } from '@tamagui/core';
import { Button, Caption, Column, FetchState, Heading, Sheet, SlotGrid, Wrap, attempt, notify } from '../../components';
import useFetched from '../../hooks/useFetched';
import { savePalette, starterPalettesQuery } from '../../stores/palettes';
import { space } from '../../theme';
import PaletteCard from './PaletteCard';
import usePositionTiles from './usePositionTiles';

const SOURCE = 'Not camera-verified. Their recipes join Mine.';

/** The ready-made palettes, less those already added. */
export default function StarterPalettes({ addedNames, columns }) {
  const fetched = useFetched(starterPalettesQuery);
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
    <Column gap={space.sm}>
      <Column gap={2} paddingHorizontal={space.sm}>
        <Heading>Starter palettes</Heading>
        <Caption>{SOURCE}</Caption>
      </Column>
      {!starters && <FetchState label="Loading starter palettes" fetched={fetched} />}
      <Wrap gap={0} alignItems="flex-start">
        {starters?.map((starter) => (
          <View key={starter.name} width={`${100 / columns}%`} padding={space.sm}>
            <PaletteCard name={starter.name} positions={starter.slots} onOpen={() => setOpened(starter)}>
              <Button
                icon="add-outline"
                label="Add"
                busy={adding === starter.name}
                disabled={Boolean(adding)}
                onPress={() => add(starter)}
              />
            </PaletteCard>
          </View>
        ))}
      </Wrap>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <SlotGrid label="Positions" tiles={tilesOf(opened.slots)} />
          <Button kind="primary" label="Add to my palettes" disabled={Boolean(adding)} onPress={() => add(opened)} />
        </Sheet>
      )}
    </Column>
  );
}
