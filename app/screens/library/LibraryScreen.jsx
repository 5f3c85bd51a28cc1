import { useState } from 'react';
import { Screen } from '../../components';
import DiscoverShelf from './DiscoverShelf';
import { NO_FILTER } from './filter';
import MineShelf from './MineShelf';
import NewRecipeMenu from './NewRecipeMenu';
import ShelfTabs from './ShelfTabs';
import StorageFaults from './StorageFaults';

export default function LibraryScreen({ navigation, route }) {
  const shelf = route.params?.shelf === 'mine' ? 'mine' : 'discover';
  const [filters, setFilters] = useState({ discover: NO_FILTER, mine: NO_FILTER });
  const Shelf = shelf === 'mine' ? MineShelf : DiscoverShelf;
  const actions = (
    <>
      <ShelfTabs shelf={shelf} onChange={(next) => navigation.setParams({ shelf: next })} />
      <NewRecipeMenu />
    </>
  );
  return (
    <Screen title="Library" actions={actions} scroll={false}>
      <StorageFaults />
      <Shelf
        filter={filters[shelf]}
        onFilter={(change) => setFilters((all) => ({ ...all, [shelf]: { ...all[shelf], ...change } }))}
      />
    </Screen>
  );
}
