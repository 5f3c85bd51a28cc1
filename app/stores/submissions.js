import { completeRecipe } from '../../core/recipe/model';
import * as sync from '../../core/sync';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { createCollection } from './collection';
import { syncNow } from './sync';

/** The `Submission`s of core/sync/submissions.js. */
export const useSubmissions = createCollection('submission');

export const queueSubmission = (accountId, recipe, { photos, anonymous }) =>
  useSubmissions.save({
    id: newId(),
    accountId,
    recipe: { ...completeRecipe(recipe), tags: recipe.tags, libraryId: recipe.libraryId },
    photoIds: photos.map(({ id }) => id),
    anonymous,
    refusal: null,
  });

export async function cancelSubmission(id) {
  await sync.cancelSubmission(database, id);
  syncNow();
}
