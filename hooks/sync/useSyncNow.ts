import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSyncEngine } from './useSyncEngine';

/** Never fails: `useSyncStatus` has the outcome. */
export function useSyncNow(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSyncEngine().syncNow });
}
