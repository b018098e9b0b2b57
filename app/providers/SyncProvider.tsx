import type { PropsWithChildren, ReactNode } from 'react';

import { SyncEngineContext, useStartedSyncEngine } from '@/hooks/sync/useSyncEngine';

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const engine = useStartedSyncEngine();
  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
