import { useStore } from 'zustand';
import { database } from '../data/records';

export const loadCollections = database.load;

/** The hook for one kind of core/records/kinds.js, carrying its collection's functions: `get`, `all`, `save` and so on. */
export function createCollection(kind) {
  const collection = database.collections[kind];
  if (!collection) throw new Error(`The kind “${kind}” is not in core/records/kinds.js.`);
  const useCollection = (selector) => useStore(collection, selector);
  return Object.assign(useCollection, collection);
}
