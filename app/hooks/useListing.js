import { useEffect, useState } from 'react';
import { fetchPage, useEdition, useSeen } from '../stores/discover';

const TYPING_PAUSE_MS = 200;

/**
 * The library's pages for a `filter` (the query parameters of `GET /recipes`).
 * `recipes` is null until the first page arrives; `error` is the last request's failure.
 */
export default function useListing(filter) {
  const key = JSON.stringify([filter, useEdition()]);
  const seen = useSeen();
  const [stored, setListing] = useState(null);
  const listing = stored?.key === key ? stored : { key, recipes: null, cursor: null, error: null, loading: 'first' };
  const { loading, cursor } = listing;

  useEffect(() => {
    if (!loading) return;
    let wanted = true;
    const [query] = JSON.parse(key);
    const settle = (change) =>
      wanted &&
      setListing((old) => {
        const before = old?.key === key ? old : { key, recipes: null, cursor: null };
        return { ...before, error: null, loading: null, ...change(before) };
      });
    const load = () =>
      fetchPage(query, loading === 'more' ? cursor : null).then(
        (page) =>
          settle((before) => (loading === 'more' ? { ...page, recipes: [...before.recipes, ...page.recipes] } : page)),
        (error) => settle(() => ({ error })),
      );
    const timer = setTimeout(load, query.query && loading === 'first' ? TYPING_PAUSE_MS : 0);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [key, loading, cursor]);

  return {
    recipes: listing.recipes?.filter(({ id }) => seen[id] !== null) ?? null,
    error: listing.error,
    isLoading: Boolean(loading),
    hasMore: Boolean(cursor),
    loadMore: () => cursor && !loading && setListing({ ...listing, loading: 'more' }),
    reload: () => setListing({ ...listing, loading: 'first' }),
  };
}
