import { create } from 'zustand';
import { NO_FILTER } from '../../core/recipe/model';
import { getPreference, setPreference, usePreference } from './preferences';

export const SHELVES = [
  { value: 'discover', label: 'Discover' },
  { value: 'mine', label: 'Mine' },
];

/** The RecipeFilter of each shelf of the library. It lasts until the app closes, so no launch hides recipes. */
export const useShelfFilters = create(() => ({ discover: NO_FILTER, mine: NO_FILTER }));

export const changeFilter = (shelf, change) =>
  useShelfFilters.setState((filters) => ({ [shelf]: { ...filters[shelf], ...change } }));

export const useLibraryLayout = () => usePreference('libraryLayout', 'cards');
export const setLibraryLayout = (layout) => setPreference('libraryLayout', layout);

export const getLastShelf = () => getPreference('shelf') ?? 'discover';

export function rememberShelf(shelf) {
  // The shelf is already showing, so a failure to remember it is not the user's concern.
  if (shelf !== getLastShelf()) setPreference('shelf', shelf).catch(() => {});
}
