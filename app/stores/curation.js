import { request } from '../data/api';
import { refreshAccountQueries } from '../data/queries';
import { forgetLibraryRecipe, recipeOfEntry, reloadListing } from './discover';
import { useSession } from './session';

const post = (path, body) => request(path, { method: 'POST', body });

/** An entry whose photos are not public, so that loading them takes the token. */
function unlistedRecipe(entry) {
  const recipe = recipeOfEntry(entry);
  const headers = { authorization: `Bearer ${useSession.getState().token}` };
  return { ...recipe, photos: recipe.photos.map((photo) => ({ ...photo, headers })) };
}

/** `queuedCount` is in the key so that a submission that has just left the device is never in neither list. */
export const ownEntriesQuery = (accountId, queuedCount) => ({
  queryKey: ['account', accountId, 'entries', queuedCount],
  queryFn: async () => (await request('/creators/me/recipes')).items.map(unlistedRecipe),
});

export const creatorQuery = (id) => ({
  queryKey: ['creator', id],
  queryFn: () => request(`/creators/${encodeURIComponent(id)}`),
});

/** The oldest page of the queue. Deciding those brings the next. */
export const queueQuery = {
  queryKey: ['account', 'queue'],
  async queryFn() {
    const { items, cursor } = await request('/curator/queue');
    return { recipes: items.map(unlistedRecipe), hasMore: Boolean(cursor) };
  },
};

/** Whether a decision failed because the recipe was withdrawn, or another curator came first. */
export const isOvertaken = ({ field }) => field === 'id';

/** `decision` is approve, reject, takedown or dismiss. */
export async function decide(id, decision, reason) {
  try {
    await post(`/curator/${encodeURIComponent(id)}/${decision}`, reason ? { reason } : undefined);
  } catch (error) {
    if (isOvertaken(error)) refreshAccountQueries();
    throw error;
  }
  if (decision === 'approve') reloadListing();
  if (decision === 'takedown') await forgetLibraryRecipe(id);
  await refreshAccountQueries();
}

export async function withdraw(id) {
  await request(`/recipes/${id}`, { method: 'DELETE' });
  await forgetLibraryRecipe(id);
  await refreshAccountQueries();
}

export const askForRemoval = (id, details) => post(`/recipes/${encodeURIComponent(id)}/removal-requests`, details);
