import { toImageAttachment } from '@/domain/capture/captureEntry';
import { countUnsavedEntries } from '@/domain/capture/captureSession';
import { hasUnsavedChanges } from '@/domain/capture/editSession';
import { endSession } from '@/domain/capture/sessionTransitions';
import { reportError } from '@/lib/reportError';
import { findExhibit } from '@/repositories/exhibitRepository';
import {
  attachEditPhoto,
  readEditSession,
  replaceEditSession,
} from '@/repositories/editSessionRepository';

import { useMuseum } from '../useMuseum';
import { useServices } from '../useServices';
import { useCaptureQueue } from './useCaptureQueue';
import { useCaptureStore } from './useCaptureSession';

interface RecoveredForms {
  editedExhibitId: string | null;
  hasCapture: boolean;
}

/** Returns the function that finds, at launch, the forms that were open when the app was killed. */
export function useFormRecovery(): () => Promise<RecoveredForms> {
  const { database } = useMuseum();
  const services = useServices();
  const { readSession, updateSession } = useCaptureStore();
  const { addAttachments } = useCaptureQueue();

  const hasCapture = (): boolean => countUnsavedEntries(readSession()) > 0;

  function recoverEdit(): string | null {
    const session = readEditSession(database);
    if (session && hasUnsavedChanges(session) && findExhibit(database, session.exhibitId)) {
      return session.exhibitId;
    }
    replaceEditSession(database, services.fileStore, null);
    return null;
  }

  return async () => {
    const wasEditOnTop = readEditSession(database) !== null && !hasCapture();
    if (!hasCapture()) updateSession(endSession);

    const uris = await services.photoPicker.recoverPendingPhotos();
    if (wasEditOnTop && uris[0]) {
      await attachEditPhoto(database, services, uris[0]).catch(reportError);
    } else {
      addAttachments(uris.map(toImageAttachment), 'picker');
    }
    return { editedExhibitId: recoverEdit(), hasCapture: hasCapture() };
  };
}
