import { simulationsOf } from '../../../core/camera/profiles/bodies';
import { isNarrowed, searchRecipes, tagsOf } from '../../../core/recipe/model';
import { Button, EmptyState, FilterBar, NoMatches, Notice, RecipeList } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useFetched from '../../hooks/useFetched';
import useFoundRecipes, { recipesThatWorkOn } from '../../hooks/useFoundRecipes';
import useListing from '../../hooks/useListing';
import usePairedBody from '../../hooks/usePairedBody';
import usePlaceOf from '../../hooks/usePlaceOf';
import { tagsQuery, useCachedRecipes } from '../../stores/discover';
import { useLibraryLayout } from '../../stores/shelves';
import { Inset } from './Library.styles';
import ShelfHeader from './ShelfHeader';

function queryOf({ query, baseSims, tags, sort }, body) {
  const wanted = baseSims.length === 0 && body ? simulationsOf(body) : baseSims;
  return { query: query.trim(), baseSim: wanted.join(), tags: tags.join(), sort: sort === 'newest' ? '' : sort };
}

/**
 * The server matches whole queries against names and tags. Settings, near matches and the pages that it fails to give
 * come from the recipes at hand.
 */
function joinResults(listing, local, { query, light }, body) {
  if (!listing.recipes) return local;
  const listed = recipesThatWorkOn(body, searchRecipes(listing.recipes, { light }).recipes);
  const needsLocal = listing.error || (!listing.hasMore && query.trim() !== '');
  if (!needsLocal) return { recipes: listed, partialCount: 0, hasMore: listing.hasMore };
  const listedIds = new Set(listed.map(({ id }) => id));
  const isUnlisted = ({ id }) => !listedIds.has(id);
  const partialCount = local.recipes.slice(local.recipes.length - local.partialCount).filter(isUnlisted).length;
  return { recipes: [...listed, ...local.recipes.filter(isUnlisted)], partialCount };
}

export default function DiscoverShelf({ filter, onFilter, openId, onOpen }) {
  const pairedBody = usePairedBody();
  const body = filter.onMyCamera ? pairedBody : null;
  const listing = useListing(queryOf(filter, body));
  const cached = useCachedRecipes();
  const coverOf = useCoverOf();
  const placeOf = usePlaceOf();
  const { data: serverTags, reload: reloadTags } = useFetched(tagsQuery);
  const isOnline = !listing.error;
  const reload = () => Promise.all([listing.reload(), reloadTags()]);

  const layout = useLibraryLayout();
  const found = joinResults(listing, useFoundRecipes(cached, filter, body), filter, body);
  const { recipes } = found;

  function renderEmpty() {
    if (listing.isLoading) return <EmptyState busy title="Loading recipes" />;
    if (listing.hasMore) return null;
    if (isNarrowed(filter)) return <NoMatches onFilter={onFilter} />;
    const text = listing.error
      ? 'Discover needs a connection the first time. Mine works without one.'
      : 'Nothing has been published yet.';
    return <EmptyState icon="cloud-offline-outline" title="Nothing to show" text={text} />;
  }

  return (
    <>
      <FilterBar
        filter={filter}
        onFilter={onFilter}
        getTags={() => serverTags ?? tagsOf(cached)}
        hasCamera={Boolean(pairedBody)}
      />
      {listing.error && (
        <Inset>
          <Notice
            tone="warning"
            title={recipes.length > 0 ? 'Showing saved results' : 'Discover is unavailable'}
            text={listing.error.message}
          >
            <Button label="Try again" busy={listing.isLoading} onPress={reload} />
          </Notice>
        </Inset>
      )}
      <RecipeList
        recipes={recipes}
        coverOf={coverOf}
        placeOf={placeOf}
        layout={layout}
        openId={openId}
        onPress={onOpen}
        ListHeaderComponent={<ShelfHeader found={found} layout={layout} />}
        resetKey={filter}
        onEndReached={() => isOnline && listing.loadMore()}
        onEndReachedThreshold={2}
        onRefresh={reload}
        refreshing={false}
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={
          listing.hasMore ? (
            <Button kind="plain" label="Show more" busy={listing.isLoading} onPress={listing.loadMore} />
          ) : null
        }
      />
    </>
  );
}
