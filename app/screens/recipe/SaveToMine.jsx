import { Button, Notice, confirmSameLook, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { findSameLook, keepInMine } from '../../stores/recipes';

export default function SaveToMine({ recipe, copy, onOpen }) {
  const { busy, error, run } = useTask();
  if (copy) return <Button icon="checkmark" label="Already in Mine: open" onPress={() => onOpen(copy.id)} />;

  async function save() {
    if (!(await confirmSameLook(findSameLook(recipe)))) return;
    if (await run(() => keepInMine(recipe))) notify('Saved to Mine');
  }
  return (
    <>
      <Button icon="bookmark-outline" label="Save to Mine" busy={busy} onPress={save} />
      {error && <Notice tone="danger" text={error.message} />}
    </>
  );
}
