import type { Emitter } from '@/lib/emitter';
import type { MuseumChange } from '@/lib/museumChange';

const BATCH_INTERVAL_MS = 500;

export interface ChangeBatcher {
  addChange: () => void;
  /** Emits a pending notification at once. */
  flushChanges: () => void;
}

/** Combines the changes of a long transfer, since each notification reruns the screen's queries. */
export function createChangeBatcher(changes: Emitter<MuseumChange>): ChangeBatcher {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function flushChanges(): void {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    changes.emit({ origin: 'sync' });
  }

  return {
    addChange() {
      timer ??= setTimeout(flushChanges, BATCH_INTERVAL_MS);
    },
    flushChanges,
  };
}
