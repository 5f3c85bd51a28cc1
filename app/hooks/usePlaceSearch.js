import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { request } from '../data/api';
import { typingPause } from '../data/queries';

/** Places whose name matches, once typing pauses. `status` is idle, loading, ready or failed (with `error`). */
export default function usePlaceSearch(text) {
  const query = text.trim();
  const isAsked = query.length >= 2;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', query],
    async queryFn({ signal }) {
      await typingPause(signal);
      return (await request('/places', { query: { query } })).items;
    },
    enabled: isAsked,
    placeholderData: keepPreviousData,
  });
  if (!isAsked) return { status: 'idle', places: [] };
  if (isFetching) return { status: 'loading', places: data ?? [] };
  return { status: error ? 'failed' : 'ready', places: data ?? [], error, retry: () => refetch() };
}
