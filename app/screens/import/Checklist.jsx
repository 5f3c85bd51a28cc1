import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { counted, groupEntries, indexBySettings, validateBatch } from '../../../core/import';
import { readTags } from '../../../core/recipe';
import { Button, Caption, Column, Grow, Notice, Problems, Row, Screen } from '../../components';
import { useRecipes } from '../../stores/recipes';
import { space } from '../../theme';
import BatchFields from './BatchFields';
import EntryRow from './EntryRow';
import GroupTabs from './GroupTabs';
import { LIST } from './Import.styles';
import useChecklistActions from './useChecklistActions';

const ADVICE = {
  toCheck: 'Open each one to settle it. Until then it is not saved.',
  ready: 'Open one to see or change it.',
  inMine: 'Mine has these settings. Tick one to save it too.',
};

// Rows come and go as they are settled, and the list should not follow them.
const UNANCHORED = { disabled: true };

export default function Checklist({ checklist }) {
  const { entries, problems } = checklist;
  const mine = useRecipes((state) => state.list);
  const mineBySettings = useMemo(() => indexBySettings(mine), [mine]);
  const groups = useMemo(() => groupEntries(entries, mineBySettings), [entries, mineBySettings]);
  const batch = { maker: checklist.maker.trim(), tags: readTags(checklist.tags) };
  const errors = validateBatch(batch);
  const { tickedCount, saving, save, showMine, review, tick } = useChecklistActions(checklist, groups, batch);

  const [chosen, setChosen] = useState(null);
  const shown = [chosen, ...Object.keys(ADVICE)].find((group) => groups[group]?.length > 0) ?? 'ready';
  const rows = groups[shown];
  const isAllTicked = rows.every(({ isTicked }) => isTicked);
  const savedCount = entries.filter(({ savedId }) => savedId).length;

  const header = (
    <Column paddingTop={space.xs}>
      {problems.length > 0 && (
        <Problems title={`${problems.length.toLocaleString('en')} left out`} problems={problems} />
      )}
      {savedCount > 0 && <Notice tone="success" text={`${counted(savedCount, 'recipe')} saved to Mine.`} />}
      <BatchFields checklist={checklist} errors={errors} />
      <GroupTabs groups={groups} shown={shown} onShow={setChosen} />
      <Row minHeight={44}>
        <Grow>
          <Caption>{ADVICE[shown]}</Caption>
        </Grow>
        {shown !== 'toCheck' && rows.length > 1 && (
          <Button
            kind="plain"
            paddingHorizontal={0}
            label={isAllTicked ? 'Untick all' : 'Tick all'}
            onPress={() => tick(rows, !isAllTicked)}
          />
        )}
      </Row>
    </Column>
  );

  const hasNothingToAdd = groups.ready.length + groups.toCheck.length + tickedCount === 0;
  const footer = (
    <>
      {saving.error && <Notice tone="danger" title="Nothing was saved" text={saving.error.message} />}
      {hasNothingToAdd && <Button kind="primary" label="Open Mine" onPress={showMine} />}
      {!hasNothingToAdd && (
        <Button
          kind="primary"
          label={tickedCount > 0 ? `Save ${tickedCount.toLocaleString('en')}` : 'Save'}
          busy={saving.busy}
          disabled={tickedCount === 0 || Boolean(errors.maker || errors.tags)}
          onPress={save}
        />
      )}
    </>
  );
  return (
    <Screen title={`${counted(entries.length, 'recipe')} found`} scroll={false} footer={footer}>
      <FlashList
        data={rows}
        keyExtractor={({ entry }) => String(entry.index)}
        renderItem={({ item }) => <EntryRow row={item} batch={batch} onOpen={review} onTick={tick} />}
        ListHeaderComponent={header}
        contentContainerStyle={LIST}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNANCHORED}
      />
    </Screen>
  );
}
