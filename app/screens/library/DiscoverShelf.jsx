import { useEffect, useState } from 'react';
import { simulationsOf } from '../../../core/camera';
import { Button, EmptyState, Notice, RecipeList } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useListing from '../../hooks/useListing';
import usePairedBody from '../../hooks/usePairedBody';
import { fetchTags, useCachedRecipes } from '../../stores/discover';
import { applyFilter, isNarrowed, sortRecipes, tagsOf, worksOn } from './filter';
import FilterBar from './FilterBar';
import { Inset } from './Library.styles';
import NoMatches from './NoMatches';

function queryOf({ query, baseSims, tags, sort }, body) {
  const wanted = baseSims.length === 0 && body ? simulationsOf(body) : baseSims;
  return { query: query.trim(), baseSim: wanted.join(), tags: tags.join(), sort: sort === 'newest' ? '' : sort };
}

export default function DiscoverShelf({ filter, onFilter }) {
  const pairedBody = usePairedBody();
  const body = filter.onMyCamera ? pairedBody : null;
  const listing = useListing(queryOf(filter, body));
  const cached = useCachedRecipes();
  const coverOf = useCoverOf();
  const [serverTags, setServerTags] = useState(null);
  const isOnline = !listing.error;
  useEffect(() => {
    // Without the server's tags, those of the cached recipes are offered.
    if (isOnline) fetchTags().then(setServerTags, () => {});
  }, [isOnline]);

  const recipes =
    listing.recipes?.filter((recipe) => !body || worksOn(body, recipe)) ??
    applyFilter(sortRecipes(cached, filter.sort), filter, body);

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
      <FilterBar filter={filter} onFilter={onFilter} tags={serverTags ?? tagsOf(cached)} />
      {listing.error && (
        <Inset>
          <Notice
            tone="warning"
            title={recipes.length > 0 ? 'Showing saved results' : 'Discover is unavailable'}
            text={listing.error.message}
          >
            <Button label="Try again" busy={listing.isLoading} onPress={listing.reload} />
          </Notice>
        </Inset>
      )}
      <RecipeList
        recipes={recipes}
        coverOf={coverOf}
        resetKey={filter}
        onEndReached={() => isOnline && listing.loadMore()}
        onEndReachedThreshold={2}
        onRefresh={listing.reload}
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
