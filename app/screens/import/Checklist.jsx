import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { counted } from '../../../core/counted';
import { groupEntries, indexBySettings, validateBatch } from '../../../core/import';
import { readTags } from '../../../core/recipe';
import { Button, Caption, Column, Grow, Notice, Problems, Row, Screen } from '../../components';
import { useRecipes } from '../../stores/recipes';
import { space } from '../../theme';
import BatchFields from './BatchFields';
import EntryRow from './EntryRow';
import GroupTabs from './GroupTabs';
import { LIST } from './Import.styles';
import SharedAnswer from './SharedAnswer';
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
  const { tickedCount, savedCount, saving, save, undo, showMine, review, tick } = useChecklistActions(
    checklist,
    groups,
    batch,
  );

  const list = useRef(null);
  const [chosen, setChosen] = useState(null);
  const shown = [chosen, ...Object.keys(ADVICE)].find((group) => groups[group]?.length > 0) ?? 'ready';
  const rows = groups[shown];
  const isAllTicked = rows.every(({ isTicked }) => isTicked);

  async function saveAndShowRest() {
    await save();
    setChosen(null);
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }

  const header = (
    <Column paddingTop={space.xs}>
      {savedCount > 0 && (
        <Notice tone="success" text={`Saved ${counted(savedCount, 'recipe')} to Mine`}>
          <Button label="Undo" onPress={undo} />
        </Notice>
      )}
      {problems.length > 0 && <Problems title="Left out" problems={problems} />}
      <BatchFields checklist={checklist} errors={errors} />
      <GroupTabs groups={groups} shown={shown} onShow={setChosen} />
      <SharedAnswer id={checklist.id} entries={entries} />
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

  const otherAction =
    groups.toCheck.length > 0
      ? { label: 'Check the next', onPress: () => review(groups.toCheck[0].entry) }
      : { label: 'Open Mine', onPress: showMine };
  const offersSave = tickedCount > 0 || (groups.toCheck.length === 0 && groups.ready.length > 0);
  const footer = (
    <>
      {saving.error && <Notice tone="danger" title="Nothing was saved" text={saving.error.message} />}
      {offersSave ? (
        <Button
          kind="primary"
          label={`Save ${tickedCount.toLocaleString('en')}`}
          busy={saving.busy}
          disabled={tickedCount === 0 || Boolean(errors.maker || errors.tags)}
          onPress={saveAndShowRest}
        />
      ) : (
        <Button kind="primary" {...otherAction} />
      )}
    </>
  );
  return (
    <Screen title={`${counted(entries.length, 'recipe')} found`} scroll={false} footer={footer}>
      <FlashList
        ref={list}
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
