import { useState } from 'react';

interface DraftWriter {
  hasWriteFailed: boolean;
  runWrite: (writeDraft: () => void) => void;
}

/** Keeps a form usable when its draft cannot be stored, as on a full disk. */
export function useDraftWriter(): DraftWriter {
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  return {
    hasWriteFailed,
    runWrite(writeDraft) {
      try {
        writeDraft();
        setHasWriteFailed(false);
      } catch {
        setHasWriteFailed(true);
      }
    },
  };
}
