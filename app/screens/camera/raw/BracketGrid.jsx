import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Button, Caption, Screen, confirm } from '../../../components';
import ZoomViewer from '../../../components/ZoomViewer';
import { cancelRendering, clearRenders, isRendering } from '../../../stores/raw';
import { space } from '../../../theme';
import BracketTile from './BracketTile';
import RenderActions from './RenderActions';
import RenderProgress from './RenderProgress';
import toggled from './toggled';

const GRID_PADDING = { paddingHorizontal: space.md };

export default function BracketGrid({ job }) {
  const [chosenIds, setChosenIds] = useState(new Set());
  const [zoomed, setZoomed] = useState(null);
  const toggle = ({ id }) => setChosenIds((ids) => toggled(ids, id));
  const rendering = isRendering(job);
  const pictures = job.results.filter(({ file }) => file);
  const tiles = rendering ? job.request.recipes.map((recipe, index) => job.results[index] ?? { recipe }) : job.results;

  async function startOver() {
    const message = 'Pictures that you have not kept, exported or attached are discarded.';
    if (
      pictures.length === 0 ||
      (await confirm({ title: 'Start a new bracket?', message, action: 'Discard', destructive: true }))
    ) {
      clearRenders('bracket');
    }
  }

  const summary = [
    `${job.state === 'cancelled' ? 'Cancelled: ' : ''}${pictures.length} of ${job.request.recipes.length} rendered.`,
    pictures.length > 0 && 'Choose pictures to keep, export or attach.',
    pictures[0]?.demo && 'These are the demo camera’s drawings, not the real results.',
  ];
  const footer = (
    <>
      <RenderProgress job={job} />
      {rendering ? (
        <Button label="Cancel" onPress={() => cancelRendering(job)} />
      ) : (
        <>
          <Caption role="status">{summary.filter(Boolean).join(' ')}</Caption>
          <RenderActions results={pictures.filter(({ id }) => chosenIds.has(id))} onDone={toggle} />
        </>
      )}
    </>
  );
  return (
    <Screen
      title="Virtual bracket"
      scroll={false}
      footer={footer}
      actions={!rendering && <Button kind="plain" label="New" aria-label="New bracket" onPress={startOver} />}
    >
      <FlashList
        data={tiles}
        numColumns={2}
        extraData={chosenIds}
        keyExtractor={({ recipe }) => recipe.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={GRID_PADDING}
        renderItem={({ item }) => (
          <BracketTile
            result={item}
            chosen={chosenIds.has(item.id)}
            onChoose={() => toggle(item)}
            onZoom={() => setZoomed(item)}
          />
        )}
      />
      {zoomed && <ZoomViewer uri={zoomed.file.uri} label={zoomed.recipe.name} onClose={() => setZoomed(null)} />}
    </Screen>
  );
}
