import { useEffect, useState } from 'react';
import { versionsOf } from '../../core/recipe/model';
import { useHistories } from '../stores/recipes';

// The React Compiler takes any other use of a hook's name for a mistake.
const { isReadable: isHistoryReadable, loadOne: loadHistory } = useHistories;

/** The earlier versions of a recipe in Mine, newest first, read only now. `status` is loading, ready or failed. */
export default function useVersions(recipe) {
  const { id } = recipe;
  const history = useHistories((state) => state.byId.get(id));
  const isReadable = useHistories(() => isHistoryReadable(id));
  const [triedId, setTriedId] = useState(null);
  useEffect(() => {
    if (isReadable) return;
    const settle = () => setTriedId(id);
    loadHistory(id).then(settle, settle);
  }, [id, isReadable]);

  const waiting = triedId === id ? 'failed' : 'loading';
  return { versions: versionsOf(recipe, history), status: isReadable ? 'ready' : waiting };
}
