import { tagsOf } from '../../../core/recipe/model';
import { Body, FilterBar, NoMatches, RecipeList } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useFoundRecipes from '../../hooks/useFoundRecipes';
import usePairedBody from '../../hooks/usePairedBody';
import usePlaceOf from '../../hooks/usePlaceOf';
import useWhileFocused from '../../hooks/useWhileFocused';
import { POSITIONS } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import { useLibraryLayout } from '../../stores/shelves';
import EmptyMine from './EmptyMine';
import { TextControl } from './Library.styles';
import RecentlyDeletedLink from './RecentlyDeletedLink';
import ShelfHeader from './ShelfHeader';

/** All and None change only the `recipes` in view, so that a selection can be gathered from several searches. */
function describeSelectControl(selection, recipes) {
  if (!selection.isActive) return { label: 'Select', onPress: selection.start };
  return recipes.every(selection.positionOf)
    ? { label: 'None', onPress: () => selection.remove(recipes) }
    : { label: 'All', onPress: () => selection.add(recipes) };
}

function SelectControl({ selection, recipes }) {
  const { label, onPress } = describeSelectControl(selection, recipes);
  return (
    <TextControl onPress={onPress}>
      <Body fontSize={14}>{label}</Body>
    </TextControl>
  );
}

export default function MineShelf({ filter, onFilter, selection, openId, onOpen }) {
  const recipes = useWhileFocused(useRecipes((state) => state.list));
  const failed = useRecipes((state) => state.status === 'failed');
  const coverOf = useCoverOf();
  const placeOf = usePlaceOf();
  const body = usePairedBody();
  const layout = useLibraryLayout();
  const found = useFoundRecipes(recipes, filter, body);

  // The order matters only while the selection could be a palette or a comparison.
  function selectionOf(recipe) {
    const position = selection.positionOf(recipe);
    return position && selection.recipes.length <= POSITIONS ? String(position) : Boolean(position);
  }

  if (recipes.length === 0) return failed ? null : <EmptyMine />;
  return (
    <>
      <FilterBar
        filter={filter}
        onFilter={onFilter}
        getTags={() => tagsOf(recipes)}
        hasFavourites
        hasCamera={Boolean(body)}
      />
      <RecipeList
        recipes={found.recipes}
        coverOf={coverOf}
        placeOf={placeOf}
        layout={layout}
        openId={openId}
        selectionOf={selection.isActive ? selectionOf : undefined}
        onPress={selection.isActive ? selection.toggle : onOpen}
        onLongPress={selection.toggle}
        resetKey={filter}
        ListHeaderComponent={
          <ShelfHeader found={found} layout={layout}>
            {!selection.isActive && <RecentlyDeletedLink compact />}
            <SelectControl selection={selection} recipes={found.recipes} />
          </ShelfHeader>
        }
        ListEmptyComponent={<NoMatches onFilter={onFilter} />}
      />
    </>
  );
}
