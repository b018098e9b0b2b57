import type { Attachment } from '@/domain/capture/captureEntry';
import { countUnsavedEntries } from '@/domain/capture/captureSession';
import type { Draft } from '@/domain/capture/draft';
import {
  advanceSession,
  endSession,
  updateCurrentEntry,
} from '@/domain/capture/sessionTransitions';
import type { SessionTransition } from '@/repositories/captureSessionRepository';

import { useCaptureQueue } from './useCaptureQueue';
import { useCaptureStore } from './useCaptureSession';
import { useDraftWriter } from './useDraftWriter';

interface CaptureActions {
  hasWriteFailed: boolean;
  hasUnsavedWork: () => boolean;
  storeDraft: (draft: Draft) => void;
  addAttachments: (attachments: readonly Attachment[]) => void;
  removePhoto: () => void;
  skipEntry: () => void;
  setKeepAdding: (isKeepAdding: boolean) => void;
  discardSession: () => void;
}

/** Changes the session on behalf of the form that was loaded at `revision`. */
export function useCaptureActions(revision: number): CaptureActions {
  const { readSession, updateSession } = useCaptureStore();
  const { addAttachments } = useCaptureQueue();
  const { runWrite, hasWriteFailed, getHasWriteFailed } = useDraftWriter();

  function applyTransition(transition: SessionTransition): void {
    runWrite(() => updateSession(transition));
  }

  // A late keystroke or a second tap must not reach the entry that replaced this form's.
  function applyToOwnEntry(transition: SessionTransition): void {
    applyTransition((session) => (session.revision === revision ? transition(session) : session));
  }

  return {
    hasWriteFailed,
    hasUnsavedWork: () => getHasWriteFailed() || countUnsavedEntries(readSession()) > 0,
    storeDraft: (draft) => applyToOwnEntry((session) => updateCurrentEntry(session, { draft })),
    addAttachments: (attachments) => runWrite(() => addAttachments(attachments, 'picker')),
    removePhoto: () =>
      applyToOwnEntry((session) =>
        updateCurrentEntry(session, { photoId: null, pendingUri: null }),
      ),
    skipEntry: () => applyToOwnEntry((session) => advanceSession(session, 'skipped')),
    setKeepAdding: (isKeepAdding) => applyTransition((session) => ({ ...session, isKeepAdding })),
    discardSession: () => applyTransition(endSession),
  };
}
