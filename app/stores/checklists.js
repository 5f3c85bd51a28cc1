import { create } from 'zustand';
import { withBatch } from '../../core/import';
import { newId } from '../data/ids';
import { deleteRecipes, eraseRecipes, saveRecipes, useRecipes } from './recipes';

/** By id: `{ id, entries, problems, maker, tags }`, with the batch's maker and tags as they were typed. */
const useChecklists = create(() => ({}));

/** Holds the recipes of one import while the user goes through them, and returns the params for their screen. */
export function startChecklist({ id = newId(), ...checklist }) {
  useChecklists.setState({ [id]: { maker: '', tags: '', ...checklist, id } });
  return { checklist: id };
}

export const useChecklist = (id) => useChecklists((checklists) => checklists[id]);
export const getChecklist = (id) => useChecklists.getState()[id];

export const reviseChecklist = (id, change) =>
  useChecklists.setState((checklists) => ({ [id]: checklists[id] && { ...checklists[id], ...change } }));

/** Puts `revise(entry)` in place of each entry at one of the `indexes`. */
export function reviseEntries(id, indexes, revise) {
  const chosen = new Set(indexes);
  const entries = getChecklist(id)?.entries.map((entry) => (chosen.has(entry.index) ? revise(entry) : entry));
  reviseChecklist(id, { entries });
}

export const endChecklist = (id) => useChecklists.setState(({ [id]: ended, ...others }) => others, true);

/** Saves entries, all or none. Resolves to `undo()`, which takes them out of Mine and puts them back on the checklist. */
export async function saveEntries(id, entries, batch) {
  const before = getChecklist(id);
  const saved = await saveRecipes(
    entries.map((entry) => ({ values: withBatch(entry, batch), source: entry.finding.source, photos: entry.photos })),
  );
  const savedIds = new Map(entries.map(({ index }, at) => [index, saved[at].id]));
  reviseEntries(id, savedIds.keys(), (entry) => ({ ...entry, savedId: savedIds.get(entry.index) }));
  const after = getChecklist(id) ?? before;

  return async function undo() {
    const present = saved.filter((recipe) => useRecipes.get(recipe.id));
    // One that was changed since stays in Recently deleted.
    const unchanged = present.filter((recipe) => useRecipes.get(recipe.id).updatedAt === recipe.updatedAt);
    await deleteRecipes(present.map((recipe) => recipe.id));
    await eraseRecipes(unchanged.map((recipe) => recipe.id));
    startChecklist(getChecklist(id) ?? after);
    reviseEntries(id, savedIds.keys(), ({ savedId, ...entry }) => entry);
  };
}
