import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

import { createEmitter } from '@/lib/emitter';

const queueChanges = createEmitter();
let queuedIds: readonly string[] = [];

function setQueuedIds(modalIds: readonly string[]): void {
  queuedIds = modalIds;
  queueChanges.emit();
}

/** Whether the caller is first in the queue. iOS drops a Modal that is presented over another. */
export function useIsFirstQueuedModal(isQueued: boolean): boolean {
  const modalId = useId();

  useLayoutEffect(() => {
    if (!isQueued) return undefined;
    setQueuedIds([...queuedIds, modalId]);
    return () => setQueuedIds(queuedIds.filter((queuedId) => queuedId !== modalId));
  }, [isQueued, modalId]);

  return useSyncExternalStore(queueChanges.subscribe, () => queuedIds[0] === modalId);
}
