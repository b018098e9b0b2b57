import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useMuseum } from './useMuseum';

/** Every change to the museum invalidates the queries whose key starts with this. */
export const MUSEUM_QUERY_KEY = 'museum';

export function refreshMuseumQueries(queryClient: QueryClient): void {
  const queryKey = [MUSEUM_QUERY_KEY];
  // A screen that opens renders invalidated data first, and a form would keep it as its values.
  queryClient.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ queryKey });
}

/**
 * Reads from the database, and again after each change. A screen in the background waits until it
 * is focused. When `key` changes, the previous data stays until the new data is read.
 */
export function useMuseumQuery<Data>(
  key: readonly unknown[],
  readData: (database: Database) => Data,
): UseQueryResult<Data> {
  const { database } = useMuseum();
  return useQuery({
    queryKey: [MUSEUM_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
