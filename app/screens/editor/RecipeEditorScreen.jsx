import { useState } from 'react';
import { RecipeUnavailable, Screen } from '../../components';
import useRecipe from '../../hooks/useRecipe';
import { findDraft } from '../../stores/drafts';
import RecipeForm from './RecipeForm';

export default function RecipeEditorScreen({ route }) {
  const { id, draft, field } = route.params ?? {};
  return <Editor key={`${id} ${draft}`} id={id} draftId={draft} field={field} />;
}

function Editor({ id, draftId, field }) {
  const { recipe, photos, isMine } = useRecipe(id);
  // Held from the start, so that a change from another device cannot pull the form away.
  const [subject] = useState(() => ({ recipe: isMine ? recipe : null, photos, draft: findDraft(draftId) }));
  if (!id || subject.recipe) return <RecipeForm {...subject} startAt={field} />;
  return (
    <Screen title="Edit recipe">
      <RecipeUnavailable status="missing" />
    </Screen>
  );
}
