// Carries `{ title, text, url, files }` from the service worker, which receives a share, to the page that it opens.
import { createStore, del, get, set } from 'idb-keyval';

const KEY = 'shared';
const openInbox = () => createStore('camera-film-recipe-inbox', 'inbox');

export const leaveShare = (share) => set(KEY, share, openInbox());

export async function takeShare() {
  const inbox = openInbox();
  const share = await get(KEY, inbox);
  await del(KEY, inbox);
  return share;
}
