import { useState } from 'react';
import { sortRecipes } from '../../../../core/recipe';
import { Button, CheckRow, ListRow, RecipePicker, Row, Screen, Section } from '../../../components';
import useCoverOf from '../../../hooks/useCoverOf';
import { startRendering, useRenderJob } from '../../../stores/raw';
import { useRecipes } from '../../../stores/recipes';
import { Paywall } from '../../purchases';
import BracketGrid from './BracketGrid';
import KeptRenders from './KeptRenders';
import RawSource from './RawSource';
import toggled from './toggled';
import useRawSetup from './useRawSetup';

export default function BracketScreen() {
  const mine = useRecipes((state) => state.list);
  const coverOf = useCoverOf();
  const { entitled, source, busy, canRender } = useRawSetup();
  const job = useRenderJob('bracket');
  const [skipped, setSkipped] = useState(new Set());
  const [fullSize, setFullSize] = useState(false);
  const [picking, setPicking] = useState(false);
  if (job) return <BracketGrid job={job} />;

  const recipes = sortRecipes(mine, 'name');
  const chosen = recipes.filter(({ id }) => !skipped.has(id));
  const start = () => startRendering('bracket', source, chosen, { fullSize });
  const footer = (
    <Button kind="primary" label="Render all" disabled={!canRender || chosen.length === 0} onPress={start} />
  );
  return (
    <Screen title="Virtual bracket" footer={entitled && footer}>
      <Paywall feature="Virtual bracket">
        <RawSource source={source} disabled={busy} />
        <Section title="Recipes" gap={0}>
          <ListRow
            icon="film-outline"
            label={`${chosen.length} of ${recipes.length} in Mine`}
            detail={recipes.length === 0 ? 'Save or create a recipe in the library first.' : undefined}
            onPress={() => setPicking(true)}
          />
          <CheckRow
            label="Full resolution"
            detail="Slower, and up to 27 MB for each picture"
            checked={fullSize}
            onChange={setFullSize}
          />
        </Section>
      </Paywall>
      <KeptRenders />
      {picking && (
        <RecipePicker
          title="Recipes to render"
          recipes={recipes}
          coverOf={coverOf}
          chosenIds={new Set(chosen.map(({ id }) => id))}
          onPick={({ id }) => setSkipped(toggled(skipped, id))}
          onClose={() => setPicking(false)}
        >
          <Row>
            <Button kind="plain" label="All" onPress={() => setSkipped(new Set())} />
            <Button kind="plain" label="None" onPress={() => setSkipped(new Set(recipes.map(({ id }) => id)))} />
          </Row>
        </RecipePicker>
      )}
    </Screen>
  );
}
