import { create } from 'zustand';
import { newId } from '../data/ids';

/**
 * @typedef {object} Draft A Finding of core/import/sources.js, under review.
 * @property {object[]} [photos] `shrinkPicture` results to attach.
 * @property {object[]} [problems] What came with it and gave no recipe.
 * @property {object} [answers] From an earlier review of it.
 * @property {(review: { recipe, answers, photos }) => void} [onDone] Takes the outcome, in place of saving it.
 */

const useDrafts = create(() => ({}));

/** Hands the editor a {@link Draft}, and returns the params to open it with. */
export function startDraft(draft) {
  const id = newId();
  useDrafts.setState({ [id]: { photos: [], pages: [], problems: [], ...draft, id } });
  return { draft: id };
}

export const useDraft = (id) => useDrafts((drafts) => drafts[id]);

export const reviseDraft = (id, change) =>
  useDrafts.setState((drafts) => ({ [id]: drafts[id] && { ...drafts[id], ...change } }));

export const endDraft = (id) => useDrafts.setState(({ [id]: ended, ...others }) => others, true);
