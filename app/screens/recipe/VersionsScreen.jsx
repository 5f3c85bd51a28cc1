import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { describeChanges, diff, formatValue } from '../../../core/recipe';
import {
  Body,
  Button,
  Caption,
  EmptyState,
  Grow,
  RecipeRow,
  RecipeUnavailable,
  Row,
  Screen,
  SettingsGrid,
  Sheet,
  Tap,
  attempt,
  notify,
} from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useVersions from '../../hooks/useVersions';
import { useRecipes } from '../../stores/recipes';
import { restoreVersion } from '../../stores/versions';
import { space } from '../../theme';
import { Dot, Timeline } from './Recipe.styles';

const LIST_PADDING = { paddingHorizontal: space.lg, paddingBottom: space.lg };
const NO_ANCHOR = { disabled: true };

const dateOf = ({ savedAt }) => format(new Date(savedAt), 'd MMM yyyy, HH:mm');

/** One version under the change that replaced it, so that the list reads upwards as what happened. */
function Version({ version, isCurrent, onOpen, onRestore }) {
  return (
    <Timeline role="group" aria-label={dateOf(version)}>
      <Caption testID="version-changes" figures paddingVertical={space.md}>
        {describeChanges(version.settings, version.next).join('\n')}
      </Caption>
      <Row>
        <Dot />
        <Tap flex={1} minHeight={48} justifyContent="center" onPress={onOpen}>
          <Body figures>{dateOf(version)}</Body>
          {isCurrent && <Caption>Same as now</Caption>}
        </Tap>
        {!isCurrent && <Button label="Restore" onPress={onRestore} />}
      </Row>
    </Timeline>
  );
}

function VersionSheet({ recipe, version, onRestore, onClose }) {
  const differences = diff(version.settings, recipe);
  const marks = differences.map(({ field, to }) => [field, { tone: 'accent', note: `Now ${formatValue(field, to)}` }]);
  return (
    <Sheet title={dateOf(version)} onClose={onClose}>
      <SettingsGrid recipe={version.settings} marks={Object.fromEntries(marks)} />
      <Button kind="primary" label="Restore" disabled={differences.length === 0} onPress={onRestore} />
    </Sheet>
  );
}

function VersionList({ recipe, onLeave }) {
  const coverOf = useCoverOf();
  const { versions, status } = useVersions(recipe);
  const [opened, setOpened] = useState(null);

  async function restore(version) {
    setOpened(null);
    if (!(await attempt(() => restoreVersion(recipe.id, version)))) return;
    onLeave();
    notify(`Restored ${dateOf(version)}`);
  }

  if (status === 'loading') return <EmptyState busy title="Loading versions" />;
  if (status === 'failed')
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The versions could not be read"
        text="Reopen the app and try again."
      />
    );
  if (versions.length === 0)
    return (
      <EmptyState icon="time-outline" title="No earlier versions" text="Each change of settings keeps one here." />
    );

  const renderItem = ({ item }) => (
    <Version
      version={item}
      isCurrent={diff(item.settings, recipe).length === 0}
      onOpen={() => setOpened(item)}
      onRestore={() => restore(item)}
    />
  );
  return (
    <Grow>
      <FlashList
        data={versions}
        renderItem={renderItem}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListHeaderComponent={<RecipeRow recipe={recipe} photo={coverOf(recipe)} detail="Now" onPress={onLeave} />}
      />
      {opened && (
        <VersionSheet
          recipe={recipe}
          version={opened}
          onRestore={() => restore(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </Grow>
  );
}

export default function VersionsScreen({ navigation, route }) {
  const recipe = useRecipes((state) => state.byId.get(route.params.id));
  // Two quick taps must go back once.
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <Screen title="Versions" scroll={false}>
      {recipe ? <VersionList recipe={recipe} onLeave={leave} /> : <RecipeUnavailable status="missing" />}
    </Screen>
  );
}
