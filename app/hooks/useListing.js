import { useInfiniteQuery } from '@tanstack/react-query';
import { listingQuery, reloadListing, useSeen } from '../stores/discover';

/**
 * The library's pages for a `filter` (the query parameters of `GET /recipes`).
 * `recipes` is null until the first page arrives; `error` is the last request's failure.
 */
export default function useListing(filter) {
  const seen = useSeen();
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } = useInfiniteQuery(
    listingQuery(filter),
  );
  const loadMore = () => hasNextPage && fetchNextPage({ cancelRefetch: false });
  return {
    recipes: data?.pages.flatMap((page) => page.recipes).filter(({ id }) => seen[id] !== null) ?? null,
    error,
    isLoading: isFetching,
    hasMore: hasNextPage,
    loadMore,
    reload: () => (isFetchNextPageError ? loadMore() : reloadListing(filter)),
  };
}
