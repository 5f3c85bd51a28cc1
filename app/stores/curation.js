import { request } from '../data/api';
import { forgetLibraryRecipe, noteLibraryAddition, recipeOfEntry } from './discover';
import { useSession } from './session';

const post = (path, body) => request(path, { method: 'POST', body });

/** An entry whose photos are not public, so that loading them takes the token. */
function unlistedRecipe(entry) {
  const recipe = recipeOfEntry(entry);
  const headers = { authorization: `Bearer ${useSession.getState().token}` };
  return { ...recipe, photos: recipe.photos.map((photo) => ({ ...photo, headers })) };
}

export const fetchOwnEntries = async () => (await request('/creators/me/recipes')).items.map(unlistedRecipe);

export const fetchCreator = (id) => request(`/creators/${encodeURIComponent(id)}`);

/** The oldest page of the queue. Deciding those brings the next. */
export async function fetchQueue() {
  const { items, cursor } = await request('/curator/queue');
  return { recipes: items.map(unlistedRecipe), hasMore: Boolean(cursor) };
}

/** `decision` is approve, reject, takedown or dismiss. */
export async function decide(id, decision, reason) {
  await post(`/curator/${encodeURIComponent(id)}/${decision}`, reason ? { reason } : undefined);
  if (decision === 'approve') noteLibraryAddition();
  if (decision === 'takedown') await forgetLibraryRecipe(id);
}

export async function withdraw(id) {
  await request(`/recipes/${id}`, { method: 'DELETE' });
  await forgetLibraryRecipe(id);
}

export const askForRemoval = (id, details) => post(`/recipes/${encodeURIComponent(id)}/removal-requests`, details);
