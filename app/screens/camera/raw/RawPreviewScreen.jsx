import { useRef, useState } from 'react';
import { formatValue } from '../../../../core/recipe';
import { Button, Caption, Column, ListRow, Notice, RecipePicker, Screen, Section, Tap } from '../../../components';
import ZoomViewer from '../../../components/ZoomViewer';
import useCoverOf from '../../../hooks/useCoverOf';
import useRecipe from '../../../hooks/useRecipe';
import { cancelRendering, isRendering, startRendering, useRenderJob } from '../../../stores/raw';
import { useRecipes } from '../../../stores/recipes';
import { Paywall } from '../../purchases';
import KeptRenders from './KeptRenders';
import Picture from './Picture';
import RawSource from './RawSource';
import RenderActions from './RenderActions';
import RenderProgress from './RenderProgress';
import useRawSetup from './useRawSetup';

function Render({ result }) {
  const [zoomed, setZoomed] = useState(false);
  if (result.problem) return <Notice tone="danger" text={result.problem} />;
  const label = `${result.rawName} in ${result.recipe.name}`;
  return (
    <Column>
      <Tap aria-label={`Zoom into ${label}`} onPress={() => setZoomed(true)}>
        <Picture uri={result.file.uri} label={label} />
      </Tap>
      <Caption>
        {result.demo ? `${label}. A drawing from the demo camera, not the real result.` : `${label}. Tap to zoom.`}
      </Caption>
      {result.notes.length > 0 && <Notice tone="warning" text={result.notes.join(' ')} />}
      <RenderActions results={[result]} />
      {zoomed && <ZoomViewer uri={result.file.uri} label={label} onClose={() => setZoomed(false)} />}
    </Column>
  );
}

export default function RawPreviewScreen({ navigation, route }) {
  const { recipe } = useRecipe(route.params?.id);
  const recipes = useRecipes((state) => state.list);
  const coverOf = useCoverOf();
  const { entitled, source, busy, canRender } = useRawSetup();
  const job = useRenderJob('rawPreview');
  const [picking, setPicking] = useState(false);
  const scroller = useRef(null);

  function pick({ id }) {
    setPicking(false);
    navigation.setParams({ id });
  }

  async function render() {
    await startRendering('rawPreview', source, [recipe], { fullSize: true });
    scroller.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      {job && <RenderProgress job={job} />}
      {isRendering(job) ? (
        <Button label="Cancel" onPress={() => cancelRendering(job)} />
      ) : (
        <Button kind="primary" label="Render" disabled={!canRender || !recipe} onPress={render} />
      )}
    </>
  );
  return (
    <Screen title="RAW preview" scrollRef={scroller} footer={entitled && footer}>
      <Paywall feature="RAW preview">
        {job?.results[0] && <Render result={job.results[0]} />}
        <RawSource source={source} disabled={busy} />
        <Section title="Recipe" gap={0}>
          <ListRow
            icon="film-outline"
            label={recipe?.name ?? 'Choose a recipe'}
            detail={recipe && formatValue('baseSim', recipe.baseSim)}
            onPress={() => setPicking(true)}
          />
        </Section>
      </Paywall>
      <KeptRenders />
      {picking && (
        <RecipePicker
          title="Recipe"
          recipes={recipes}
          coverOf={coverOf}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
