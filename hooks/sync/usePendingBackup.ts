import { type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PendingBackup } from '@/domain/sync/syncStatus';
import { getPendingBackup, retryRefusedRecords } from '@/repositories/backupRepository';

import { useMuseumMutation } from '../useMuseumMutation';
import { MUSEUM_QUERY_KEY, useMuseumQuery } from '../useMuseumQuery';
import { useSyncEngine } from './useSyncEngine';

const PENDING_BACKUP_KEY = 'pendingBackup';

/** Counts the outbox, so its cost grows with it. `useSyncStatus` has a constant cost. */
export function usePendingBackup(): UseQueryResult<PendingBackup> {
  const { subscribe } = useSyncEngine();
  const queryClient = useQueryClient();
  useEffect(() => {
    const invalidateQuery = (): void =>
      void queryClient.invalidateQueries({ queryKey: [MUSEUM_QUERY_KEY, PENDING_BACKUP_KEY] });
    // The outbox may have changed while no screen was subscribed.
    invalidateQuery();
    return subscribe(invalidateQuery);
  }, [queryClient, subscribe]);
  return useMuseumQuery([PENDING_BACKUP_KEY], getPendingBackup);
}

export function useRetryRefusedRecords(): UseMutationResult<void, Error, void> {
  return useMuseumMutation(retryRefusedRecords);
}
