import { useEffect } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import { endChecklist, useChecklist } from '../../stores/checklists';
import Checklist from './Checklist';

export default function ChecklistScreen({ navigation, route }) {
  const id = route.params?.checklist;
  const checklist = useChecklist(id);
  useEffect(() => () => endChecklist(id), [id]);
  if (checklist) return <Checklist key={id} checklist={checklist} />;
  return (
    <Screen title="Checklist">
      <EmptyState
        icon="documents-outline"
        title="This import has ended"
        text="What you saved is in Mine. Import the files again for the rest."
      >
        <Button kind="primary" label="Import" onPress={() => navigation.popTo('Import')} />
      </EmptyState>
    </Screen>
  );
}
