import { createContext, useEffect, useState } from 'react';

import { createSyncEngine, type SyncEngine } from '@/sync/syncEngine';

import { useMuseum } from '../useMuseum';
import { useRequiredContext } from '../useRequiredContext';
import { useServices } from '../useServices';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}

/** Creates an engine that syncs for as long as the calling component is mounted. */
export function useStartedSyncEngine(): SyncEngine {
  const services = useServices();
  const { database, changes } = useMuseum();
  const [engine] = useState(() => createSyncEngine(services, database, changes));
  useEffect(() => engine.start(), [engine]);
  return engine;
}
