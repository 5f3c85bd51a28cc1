import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { formatValue } from '../../../core/recipe/model';
import { DAYS_IN_RECENTLY_DELETED, daysLeft } from '../../../core/records';
import { Button, Caption, EmptyState, Grow, Notice, RecipeRow, Row, Screen, confirm, notify } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useTask from '../../hooks/useTask';
import { eraseRecipes, restoreRecipes, useDeletedRecipes } from '../../stores/recipes';
import { space } from '../../theme';

const LIST = { paddingHorizontal: space.lg, paddingBottom: space.md };
const RULE = `A deleted recipe waits here for ${DAYS_IN_RECENTLY_DELETED} days, with its photos and versions.`;

const describeRecipes = (recipes) =>
  recipes.length === 1 ? `“${recipes[0].name}”` : `${recipes.length.toLocaleString('en')} recipes`;

function describeWait(recipe, now) {
  const days = Math.min(DAYS_IN_RECENTLY_DELETED, daysLeft(recipe, now));
  return `${formatValue('baseSim', recipe.baseSim)} · ${days > 1 ? `${days} days left` : 'last day'}`;
}

const confirmErasing = (recipes) =>
  confirm({
    title: `Delete ${describeRecipes(recipes)} for good?`,
    message: 'Photos and versions go too. This cannot be undone.',
    action: 'Delete for good',
    destructive: true,
  });

export default function RecentlyDeletedScreen() {
  const deleted = useDeletedRecipes((state) => state.list);
  const coverOf = useCoverOf();
  const [now] = useState(() => new Date().toISOString());
  const [chosenIds, setChosenIds] = useState([]);
  const { busy, error, run } = useTask();

  const recipes = [...deleted].sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
  const chosen = recipes.filter(({ id }) => chosenIds.includes(id));
  const targets = chosen.length > 0 ? chosen : recipes;
  const scope = chosen.length > 0 ? chosen.length.toLocaleString('en') : 'all';
  const toggle = (id) => setChosenIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));

  const apply = (work, message) =>
    run(async () => {
      await work(targets.map(({ id }) => id));
      setChosenIds([]);
      notify(message);
    });
  const restore = () => apply(restoreRecipes, `Restored ${describeRecipes(targets)} to Mine`);
  const erase = async () =>
    (await confirmErasing(targets)) && apply(eraseRecipes, `Deleted ${describeRecipes(targets)} for good`);

  if (recipes.length === 0) {
    return (
      <Screen title="Recently deleted">
        <EmptyState icon="trash-outline" title="Nothing was deleted lately" text={RULE} />
      </Screen>
    );
  }

  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <Row>
        <Grow>
          <Button kind="danger" label={`Delete ${scope}`} disabled={busy} onPress={erase} />
        </Grow>
        <Grow>
          <Button kind="primary" label={`Restore ${scope}`} busy={busy} onPress={restore} />
        </Grow>
      </Row>
    </>
  );
  const renderItem = ({ item }) => (
    <RecipeRow
      testID="recipe-card"
      role="checkbox"
      aria-checked={chosenIds.includes(item.id)}
      recipe={item}
      photo={coverOf(item)}
      detail={describeWait(item, now)}
      selection={chosenIds.includes(item.id)}
      onPress={() => toggle(item.id)}
    />
  );
  return (
    <Screen title="Recently deleted" scroll={false} footer={footer}>
      <FlashList
        data={recipes}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST}
        ListHeaderComponent={<Caption paddingBottom={space.sm}>{`${RULE} Tap some to choose only those.`}</Caption>}
      />
    </Screen>
  );
}
