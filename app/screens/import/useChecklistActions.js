import { useNavigation } from '@react-navigation/native';
import { counted } from '../../../core/counted';
import { withReview } from '../../../core/import';
import { attempt, confirm, notify } from '../../components';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import { getChecklist, reviseEntries, saveEntries, undoSaves } from '../../stores/checklists';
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
export default function useChecklistActions(checklist, groups, batch) {
  const { id, entries } = checklist;
  const navigation = useNavigation();
  const saving = useTask();
  const ticked = [...groups.ready, ...groups.inMine].filter(({ isTicked }) => isTicked).map(({ entry }) => entry);
  const savedCount = entries.filter(({ saved }) => saved).length;
  const isPartlySaved = savedCount > 0 && groups.toCheck.length > 0;
  const guard = useLeaveGuard(isPartlySaved || ticked.some(({ answers }) => answers), confirmLeaving);

  function review({ index, finding, recipe, answers, photos = [] }) {
    const { result } = finding;
    const named = result.values.name ? result : { ...result, values: { ...result.values, name: recipe.name } };
    const onDone = (outcome) => reviseEntries(id, [index], (entry) => withReview(entry, outcome));
    navigation.push('RecipeEditor', startDraft({ ...finding, result: named, answers, photos, onDone }));
  }

  async function save() {
    const inOrder = [...ticked].sort((a, b) => a.index - b.index);
    await saveEntries(id, inOrder, batch);
    const after = getChecklist(id);
    // The list stays while recipes wait on it, and has its own Undo.
    if (after && groups.toCheck.length > 0) return;
    const undo = () => attempt(async () => navigation.navigate('Checklist', await undoSaves(after)));
    notify(
      `Saved ${counted(savedCount + inOrder.length, 'recipe')} to Mine`,
      after && { label: 'Undo', onPress: undo },
    );
    if (after) showMine();
  }

  function showMine() {
    guard.release();
    navigation.popTo('Tabs', { screen: 'Library', params: { shelf: 'mine' } });
  }

  return {
    tickedCount: ticked.length,
    saving,
    savedCount,
    save: () => saving.run(save),
    undo: () => attempt(() => undoSaves(checklist)),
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
