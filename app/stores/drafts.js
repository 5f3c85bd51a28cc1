import { newId } from '../data/ids';

let current = null;

/**
 * Hands the editor something that was read, and returns the params to open it with.
 * `result` is `{ values, uncertain, clamped, evidence }`, `photos` are `shrinkPicture` results to attach,
 * and `pages` are the scanned pictures (`{ uri, width, height }`) that the evidence's frames point into.
 */
export function startDraft({ result, source, photos = [], pages = [] }) {
  current = { id: newId(), result, source, photos, pages };
  return { draft: current.id };
}

export const findDraft = (id) => (current?.id === id ? current : null);
