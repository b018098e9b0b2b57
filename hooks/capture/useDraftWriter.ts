import { useCallback, useEffect, useRef, useState } from 'react';

import { useMuseum } from '../useMuseum';

interface DraftWriter {
  runWrite: (writeDraft: () => void) => void;
  hasWriteFailed: boolean;
  /** The same value, up to date before the next render. */
  getHasWriteFailed: () => boolean;
}

/** Keeps a form usable when its draft cannot be stored, as on a full disk. */
export function useDraftWriter(): DraftWriter {
  const { changes } = useMuseum();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const hasWriteFailedRef = useRef(false);

  const recordFailure = useCallback((hasFailed: boolean) => {
    hasWriteFailedRef.current = hasFailed;
    setHasWriteFailed(hasFailed);
  }, []);

  // A successful save stores what the failed write could not.
  useEffect(
    () =>
      changes.subscribe(({ origin }) => {
        if (origin === 'user') recordFailure(false);
      }),
    [changes, recordFailure],
  );

  return {
    runWrite(writeDraft) {
      try {
        writeDraft();
        recordFailure(false);
      } catch {
        recordFailure(true);
      }
    },
    hasWriteFailed,
    getHasWriteFailed: () => hasWriteFailedRef.current,
  };
}
