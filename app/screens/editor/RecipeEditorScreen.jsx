import { useEffect, useState } from 'react';
import { Button, EmptyState, RecipeUnavailable, Screen } from '../../components';
import useRecipe from '../../hooks/useRecipe';
import { endDraft, useDraft } from '../../stores/drafts';
import RecipeForm from './RecipeForm';
import Review from './review/Review';

export default function RecipeEditorScreen({ navigation, route }) {
  const { id, draft, field } = route.params ?? {};
  if (draft) return <DraftEditor key={draft} id={draft} onScan={() => navigation.popTo('Scan')} />;
  return <Editor key={id} id={id} field={field} />;
}

function DraftEditor({ id, onScan }) {
  const draft = useDraft(id);
  useEffect(() => () => endDraft(id), [id]);
  if (draft) return <Review draft={draft} />;
  return (
    <Screen title="Review">
      <EmptyState icon="scan-outline" title="This review has ended" text="What was read is kept only once it is saved.">
        <Button kind="primary" label="Scan again" onPress={onScan} />
      </EmptyState>
    </Screen>
  );
}

function Editor({ id, field }) {
  const { recipe, photos, isMine } = useRecipe(id);
  // Held from the start, so that a change from another device cannot pull the form away.
  const [subject] = useState(() => ({ recipe: isMine ? recipe : null, photos }));
  if (!id || subject.recipe) return <RecipeForm {...subject} startAt={field} />;
  return (
    <Screen title="Edit recipe">
      <RecipeUnavailable status="missing" />
    </Screen>
  );
}
