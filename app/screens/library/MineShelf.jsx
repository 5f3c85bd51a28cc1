import { RecipeList } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import usePairedBody from '../../hooks/usePairedBody';
import { useRecipes } from '../../stores/recipes';
import EmptyMine from './EmptyMine';
import { applyFilter, sortRecipes, tagsOf } from './filter';
import FilterBar from './FilterBar';
import NoMatches from './NoMatches';

export default function MineShelf({ filter, onFilter }) {
  const recipes = useRecipes((state) => state.list);
  const failed = useRecipes((state) => state.status === 'failed');
  const coverOf = useCoverOf();
  const body = usePairedBody();
  const sorted = sortRecipes(recipes, filter.sort);
  const tags = tagsOf(recipes);

  if (recipes.length === 0) return failed ? null : <EmptyMine />;
  return (
    <>
      <FilterBar filter={filter} onFilter={onFilter} tags={tags} hasFavourites />
      <RecipeList
        recipes={applyFilter(sorted, filter, body)}
        coverOf={coverOf}
        resetKey={filter}
        ListEmptyComponent={<NoMatches onFilter={onFilter} />}
      />
    </>
  );
}
