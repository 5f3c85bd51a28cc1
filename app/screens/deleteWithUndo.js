import { attempt, confirm, notify } from '../components';
import { usePalettes } from '../stores/palettes';
import { deleteRecipes } from '../stores/recipes';

const MOST_NAMED = 3;

function describePalettes(recipes) {
  const ids = new Set(recipes.map(({ id }) => id));
  const names = usePalettes
    .all()
    .filter(({ slots }) => slots.some((id) => ids.has(id)))
    .map(({ name }) => `“${name}”`);
  if (names.length === 0) return undefined;
  const listed = `${names.length === 1 ? 'the palette' : 'the palettes'} ${names.join(', ')}`;
  const where = names.length > MOST_NAMED ? `${names.length} palettes` : listed;
  return recipes.length === 1
    ? `It is in ${where}. Its position there will be empty.`
    : `This leaves empty positions in ${where}.`;
}

/** Deletes recipes of Mine, asking first when they are several or in a palette. Resolves to whether it did. */
export default async function deleteWithUndo(recipes) {
  const what = recipes.length === 1 ? `“${recipes[0].name}”` : `${recipes.length.toLocaleString('en')} recipes`;
  const message = describePalettes(recipes);
  const mustAsk = Boolean(message) || recipes.length > 1;
  if (mustAsk && !(await confirm({ title: `Delete ${what}?`, message, action: 'Delete', destructive: true })))
    return false;
  const { undo } = await deleteRecipes(recipes.map(({ id }) => id));
  notify(`Deleted ${what}`, { label: 'Undo', onPress: () => attempt(undo) });
  return true;
}
