import { FlashList } from '@shopify/flash-list';
import { groupPhotos } from '../../../core/recipe';
import { Button, Column, IconButton, Notice, ProgressBar, Screen, attempt } from '../../components';
import { useRecipes } from '../../stores/recipes';
import { space } from '../../theme';
import GroupRow from './GroupRow';
import SkippedFiles from './SkippedFiles';
import useSamples from './useSamples';
import { countOf } from './wording';

const MARGINS = { paddingHorizontal: space.lg, paddingBottom: space.md };
const NO_ANCHOR = { disabled: true };

/** A batch of photos, grouped by the recipe that made them. */
export default function Matches({ batch, error, onChoose, onSaveAsNew }) {
  const recipes = useRecipes((state) => state.list);
  const samples = useSamples();
  const groups = groupPhotos(batch.photos, recipes, batch.versions);
  const open = groups.filter(samples.canAdd);
  const failure = error ?? samples.error;

  const footer = (failure || samples.busy || open.length > 1) && (
    <>
      {failure && <Notice tone="danger" text={failure.message} />}
      {samples.busy && <ProgressBar label="Adding samples…" value={samples.progress} />}
      {!samples.busy && open.length > 1 && (
        <Button kind="primary" label={`Add samples to ${open.length} recipes`} onPress={() => samples.add(open)} />
      )}
    </>
  );
  return (
    <Screen
      title={countOf(batch.photos.length, 'photo')}
      scroll={false}
      footer={footer}
      actions={<IconButton label="Choose photos" icon="images-outline" disabled={samples.busy} onPress={onChoose} />}
    >
      <FlashList
        data={groups}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <GroupRow group={item} samples={samples} onSaveAsNew={() => attempt(() => onSaveAsNew(item.photos[0]))} />
        )}
        ListHeaderComponent={
          <Column>
            <SkippedFiles batch={batch} />
          </Column>
        }
        contentContainerStyle={MARGINS}
        maintainVisibleContentPosition={NO_ANCHOR}
      />
    </Screen>
  );
}
