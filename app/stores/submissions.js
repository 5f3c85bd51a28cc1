import { completeRecipe } from '../../core/recipe/model';
import * as sync from '../../core/sync';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { createCollection } from './collection';
import { usePhotos } from './photos';
import { syncNow } from './sync';

/** The `Submission`s of core/sync/submissions.js. */
export const useSubmissions = createCollection('submission');

export const queueSubmission = (accountId, recipe, anonymous) =>
  useSubmissions.save({
    id: newId(),
    accountId,
    recipe: { ...completeRecipe(recipe), tags: recipe.tags, libraryId: recipe.libraryId },
    // Those that the page showed.
    photoIds: recipe.photoIds.filter(usePhotos.get),
    anonymous,
    refusal: null,
  });

export async function cancelSubmission(id) {
  await sync.cancelSubmission(database, id);
  syncNow();
}
