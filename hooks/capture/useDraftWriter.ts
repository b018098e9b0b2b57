import { useRef, useState } from 'react';

import { useMuseumChangeListener } from '../useMuseumChangeListener';

interface DraftWriter {
  runWrite: (writeDraft: () => void) => void;
  hasWriteFailed: boolean;
  /** The same value, up to date before the next render. */
  getHasWriteFailed: () => boolean;
}

/** Keeps a form usable when its draft cannot be stored, as on a full disk. */
export function useDraftWriter(): DraftWriter {
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const hasWriteFailedRef = useRef(false);

  function recordFailure(hasFailed: boolean): void {
    hasWriteFailedRef.current = hasFailed;
    setHasWriteFailed(hasFailed);
  }

  // A successful save stores what the failed write could not.
  useMuseumChangeListener(({ origin }) => {
    if (origin === 'user') recordFailure(false);
  });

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
