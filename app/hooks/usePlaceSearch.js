import { useEffect, useState } from 'react';
import { request } from '../data/api';

const PAUSE_MS = 250;

/** Places whose name matches, once typing pauses. `status` is idle, loading, ready or failed (with `error`). */
export default function usePlaceSearch(text) {
  const query = text.trim();
  const isAsked = query.length >= 2;
  const [answer, setAnswer] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!isAsked) return;
    let wanted = true;
    const settle = (result) => wanted && setAnswer({ query, attempt, ...result });
    const timer = setTimeout(() => {
      request('/places', { query: { query } }).then(
        ({ items }) => settle({ status: 'ready', places: items }),
        (error) => settle({ status: 'failed', places: [], error }),
      );
    }, PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [query, isAsked, attempt]);

  if (!isAsked) return { status: 'idle', places: [] };
  if (answer?.query !== query || answer.attempt !== attempt) return { status: 'loading', places: answer?.places ?? [] };
  return { ...answer, retry: () => setAttempt(attempt + 1) };
}
