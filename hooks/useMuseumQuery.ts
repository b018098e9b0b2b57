import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/database/database';

import { useMuseum } from './useMuseum';

/** Every change to the museum invalidates the queries whose key starts with this. */
export const MUSEUM_QUERY_KEY = 'museum';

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
