import { useState } from 'react';
import { readTags, tagsOf } from '../../../core/recipe/model';
import { Button, Notice, Pill, Sheet, TextField, Wrap, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { retagRecipes } from '../../stores/recipeActions';
import { useRecipes } from '../../stores/recipes';

const MOST_OFFERED = 20;

/** Adds tags to the recipes, and takes off those that they all have. */
export default function TagSheet({ recipes, onClose, onDone }) {
  const library = useRecipes((state) => state.list);
  const [shared] = useState(() => recipes[0].tags.filter((tag) => recipes.every(({ tags }) => tags.includes(tag))));
  const [offered] = useState(() => [...new Set([...shared, ...tagsOf(library).slice(0, MOST_OFFERED)])]);
  const [chosen, setChosen] = useState(shared);
  const [typed, setTyped] = useState('');
  const { busy, error, run } = useTask();

  const add = [...chosen, ...readTags(typed)].filter((tag) => !shared.includes(tag));
  const remove = shared.filter((tag) => !chosen.includes(tag));
  const what = recipes.length === 1 ? '1 recipe' : `${recipes.length.toLocaleString('en')} recipes`;
  const toggle = (tag) => setChosen(chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag]);
  async function save() {
    if (!(await run(() => retagRecipes(recipes, { add, remove }).then(() => true)))) return;
    onDone();
    notify(`Tags saved on ${what}`);
  }
  return (
    <Sheet title={`Tag ${what}`} onClose={onClose}>
      <TextField
        label="New tags"
        placeholder="street, night"
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}
      />
      <Wrap rowGap={0}>
        {offered.map((tag) => (
          <Pill key={tag} label={tag} on={chosen.includes(tag)} onPress={() => toggle(tag)} />
        ))}
      </Wrap>
      {error && <Notice tone="danger" text={error.message} />}
      <Button kind="primary" label="Save tags" busy={busy} disabled={add.length + remove.length === 0} onPress={save} />
    </Sheet>
  );
}
