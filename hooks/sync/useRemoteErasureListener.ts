import { useEffect, useEffectEvent } from 'react';

import { useSyncEngine } from './useSyncEngine';

/**
 * Calls `onErasure` when sync erases the museum because another device deleted the account. Unlike
 * signing out, that can happen on any screen and during any task.
 */
export function useRemoteErasureListener(onErasure: () => void): void {
  const { subscribe, getStatus } = useSyncEngine();
  const handleErasure = useEffectEvent(onErasure);

  useEffect(() => {
    let hadDeletionNotice = getStatus().hasDeletionNotice;
    return subscribe(() => {
      const { hasDeletionNotice } = getStatus();
      if (hasDeletionNotice && !hadDeletionNotice) handleErasure();
      hadDeletionNotice = hasDeletionNotice;
    });
  }, [subscribe, getStatus]);
}
