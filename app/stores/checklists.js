import { create } from 'zustand';
import { withBatch } from '../../core/import';
import { newId } from '../data/ids';
import { deleteRecipes, eraseRecipes, saveRecipes, useRecipes } from './recipes';

/** By id: `{ id, entries, problems, maker, tags }`, with the batch's maker and tags as typed. */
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

/** Saves entries, all or none. */
export async function saveEntries(id, entries, batch) {
  const recipes = await saveRecipes(
    entries.map((entry) => ({ values: withBatch(entry, batch), source: entry.finding.source, photos: entry.photos })),
  );
  const saved = new Map(entries.map(({ index }, at) => [index, recipes[at]]));
  reviseEntries(id, saved.keys(), (entry) => ({ ...entry, saved: saved.get(entry.index) }));
}

/** Takes all that a checklist saved out of Mine, and puts it back on the list, even one that has ended. */
export async function undoSaves(checklist) {
  const present = checklist.entries.flatMap(({ saved }) => (saved && useRecipes.get(saved.id) ? saved : []));
  // One that was changed since stays in Recently deleted.
  const unchanged = present.filter(({ id, updatedAt }) => useRecipes.get(id).updatedAt === updatedAt);
  await deleteRecipes(present.map(({ id }) => id));
  await eraseRecipes(unchanged.map(({ id }) => id));
  return startChecklist({ ...checklist, entries: checklist.entries.map(({ saved, ...entry }) => entry) });
}
