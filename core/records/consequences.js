// What follows from a change, whoever makes it: the editor, an import or a sync. It is stored in the same transaction.
import { withVersion } from '../recipe/versions.js';
import { diff } from '../recipe/diff.js';
import { KINDS, isValidRecord } from './kinds.js';

/** The id of a record's sync mark. */
export const markId = (kind, id) => `${kind}/${id}`;

async function keepEarlierVersions(transaction, recipeChanges) {
  const retuned = recipeChanges.filter(({ before, after }) => before && after && diff(before, after).length > 0);
  await transaction.fetch(
    'history',
    retuned.map(({ id }) => id),
  );
  for (const { id, before } of retuned) {
    const history = withVersion(transaction.get('history', id), before);
    if (transaction.isReadable('history', id) && isValidRecord('history', history)) transaction.put('history', history);
  }
}

function keepDeletedRecipes(transaction, recipeChanges) {
  for (const { id, before, after } of recipeChanges) {
    if (!after) transaction.put('deletedRecipe', { ...before, deletedAt: transaction.now() });
    else if (transaction.get('deletedRecipe', id)) transaction.remove('deletedRecipe', id);
  }
}

/** Only a deletion noted here is synced: a record that is merely absent was lost, and sync puts it back. */
async function noteDeletions(transaction, changes) {
  const comingsAndGoings = changes.filter(({ kind, before, after }) => KINDS[kind].synced && !(before && after));
  await transaction.fetch(
    'mark',
    comingsAndGoings.map(({ kind, id }) => markId(kind, id)),
  );
  for (const { kind, id, after } of comingsAndGoings) {
    const mark = transaction.get('mark', markId(kind, id));
    if (mark && mark.deleted !== !after) transaction.put('mark', { ...mark, deleted: !after });
  }
}

export async function addConsequences(transaction) {
  const changes = transaction.changes().filter(({ isQuiet }) => !isQuiet);
  const recipeChanges = changes.filter(({ kind }) => kind === 'recipe');
  await keepEarlierVersions(transaction, recipeChanges);
  keepDeletedRecipes(transaction, recipeChanges);
  await noteDeletions(transaction, changes);
}
