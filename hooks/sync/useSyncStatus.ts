import { useSyncExternalStore } from 'react';

import type { SyncStatus } from '@/domain/sync/syncStatus';

import { useSyncEngine } from './useSyncEngine';

export function useSyncStatus(): SyncStatus {
  const { subscribe, getStatus } = useSyncEngine();
  return useSyncExternalStore(subscribe, getStatus);
}
