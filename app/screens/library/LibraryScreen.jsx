import { useEffect, useState } from 'react';
import { Button, Grow, Row, Screen, Segments } from '../../components';
import useIsWide from '../../hooks/useIsWide';
import { SHELVES, changeFilter, getLastShelf, rememberShelf, useShelfFilters } from '../../stores/shelves';
import { deferred } from '../deferred';
import DiscoverShelf from './DiscoverShelf';
import { DetailPane } from './Library.styles';
import MineShelf from './MineShelf';
import NewRecipeMenu from './NewRecipeMenu';
import SelectionBar from './SelectionBar';
import StorageFaults from './StorageFaults';
import useSelection from './useSelection';

const RecipePage = deferred('RecipePage');

/** The route's `shelf` is mine or discover. In a wide window, its `recipe` is the id of the one open beside the list. */
export default function LibraryScreen({ navigation, route }) {
  const [firstShelf] = useState(getLastShelf);
  const shelf = (route.params?.shelf ?? firstShelf) === 'mine' ? 'mine' : 'discover';
  useEffect(() => {
    rememberShelf(shelf);
  }, [shelf]);

  const filter = useShelfFilters((filters) => filters[shelf]);
  const selection = useSelection(shelf === 'mine');
  const isWide = useIsWide();
  const openId = isWide && !selection.isActive ? route.params?.recipe : undefined;
  const openBeside = (id) => navigation.setParams({ recipe: id });
  const open = ({ id }) => (isWide ? openBeside(id) : navigation.navigate('Recipe', { id }));

  const Shelf = shelf === 'mine' ? MineShelf : DiscoverShelf;
  const browsing = {
    title: 'Library',
    actions: (
      <>
        <Segments
          role="tab"
          label="Library"
          options={SHELVES}
          value={shelf}
          onChange={(next) => navigation.setParams({ shelf: next, recipe: undefined })}
        />
        <NewRecipeMenu />
      </>
    ),
  };
  const selecting = {
    title: `${selection.recipes.length.toLocaleString('en')} selected`,
    actions: <Button kind="plain" label="Cancel" onPress={selection.end} />,
    footer: <SelectionBar recipes={selection.recipes} onDone={selection.end} />,
  };
  return (
    <Row flex={1} alignItems="stretch" gap={0}>
      <Grow>
        <Screen wide scroll={false} {...(selection.isActive ? selecting : browsing)}>
          <StorageFaults />
          <Shelf
            filter={filter}
            onFilter={(change) => changeFilter(shelf, change)}
            selection={selection}
            openId={openId}
            onOpen={open}
          />
        </Screen>
      </Grow>
      {openId && (
        <DetailPane>
          <RecipePage key={openId} id={openId} pane onOpen={openBeside} onClose={() => openBeside(undefined)} />
        </DetailPane>
      )}
    </Row>
  );
}
