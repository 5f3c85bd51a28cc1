import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** The answer to a store's query, asked again whenever the screen comes into view. */
export default function useFetched(query) {
  const { data, error, refetch } = useQuery({ ...query, enabled: useIsFocused() });
  return { data, error, reload: () => refetch() };
}
