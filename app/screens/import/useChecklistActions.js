import { useNavigation } from '@react-navigation/native';
import { counted, withReview } from '../../../core/import';
import { attempt, confirm, notify } from '../../components';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import { getChecklist, reviseEntries, saveEntries } from '../../stores/checklists';
import { startDraft } from '../../stores/drafts';

const confirmLeaving = () =>
  confirm({
    title: 'Leave without saving the rest?',
    message: 'The recipes still on this list are not in Mine, and what you changed in them is lost.',
    action: 'Leave',
    cancel: 'Stay',
    destructive: true,
  });

/** Reviewing, ticking and saving the entries of a checklist, given its `groups` and its `batch` maker and tags. */
export default function useChecklistActions({ id, entries }, groups, batch) {
  const navigation = useNavigation();
  const saving = useTask();
  const ticked = [...groups.ready, ...groups.inMine].filter(({ isTicked }) => isTicked).map(({ entry }) => entry);
  const isPartlySaved = entries.some(({ savedId }) => savedId) && groups.toCheck.length > 0;
  const guard = useLeaveGuard(isPartlySaved || ticked.some(({ answers }) => answers), confirmLeaving);

  function review({ index, finding, recipe, answers, photos = [] }) {
    const { result } = finding;
    const named = result.values.name ? result : { ...result, values: { ...result.values, name: recipe.name } };
    const onDone = (outcome) => reviseEntries(id, [index], (entry) => withReview(entry, outcome));
    navigation.push('RecipeEditor', startDraft({ ...finding, result: named, answers, photos, onDone }));
  }

  async function undoSave(undo) {
    const isOpen = Boolean(getChecklist(id));
    await undo();
    if (!isOpen) navigation.navigate('Checklist', { checklist: id });
  }

  async function save() {
    const inOrder = [...ticked].sort((a, b) => a.index - b.index);
    const undo = await saving.run(() => saveEntries(id, inOrder, batch));
    if (!undo) return;
    const action = { label: 'Undo', onPress: () => attempt(() => undoSave(undo)) };
    notify(`Saved ${counted(inOrder.length, 'recipe')} to Mine`, action);
    if (groups.toCheck.length === 0) showMine();
  }

  function showMine() {
    guard.release();
    navigation.popTo('Tabs', { screen: 'Library', params: { shelf: 'mine' } });
  }

  return {
    tickedCount: ticked.length,
    saving,
    save,
    showMine,
    review,
    tick: (rows, isTicked) =>
      reviseEntries(
        id,
        rows.map(({ entry }) => entry.index),
        (entry) => ({ ...entry, isTicked }),
      ),
  };
}
