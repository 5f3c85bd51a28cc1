import { completeRecipe } from '../../core/recipe';
import { request } from '../data/api';
import { newId } from '../data/ids';
import { isPassing, uploadPicture } from '../data/uploads';
import { readFile } from '../device/files';
import { createCollection } from './collection';
import { photoPath } from './photos';

/** Recipes on their way to the curators: `{ id, accountId, recipe, photoIds, anonymous, refusal }`. */
export const useSubmissions = createCollection('submission');

export const queueSubmission = (accountId, recipe, anonymous) =>
  useSubmissions.save({
    id: newId(),
    accountId,
    recipe: { ...completeRecipe(recipe), tags: recipe.tags, libraryId: recipe.libraryId },
    photoIds: recipe.photoIds,
    anonymous,
    refusal: null,
  });

const readPhoto = (id) =>
  readFile(photoPath(id)).catch((cause) => {
    throw new Error('One of its photos is not on this device. Publish it again.', { cause });
  });

async function send({ id, recipe, photoIds, anonymous }, token) {
  const photoUrls = [];
  for (const photoId of photoIds) photoUrls.push(await uploadPicture(await readPhoto(photoId), token));
  await request('/recipes', { method: 'POST', token, body: { requestId: id, recipe, photoUrls, anonymous } });
}

/** Sends what the account has queued. A refusal stays on its submission; a passing failure rejects. */
export async function sendSubmissions(accountId, token) {
  for (const submission of useSubmissions.all().filter((queued) => queued.accountId === accountId && !queued.refusal)) {
    try {
      await send(submission, token);
      await useSubmissions.remove(submission.id);
    } catch (error) {
      if (isPassing(error)) throw error;
      await useSubmissions.update(submission.id, (queued) => queued && { ...queued, refusal: error.message });
    }
  }
}
