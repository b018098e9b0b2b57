import { useMutation, useMutationState } from '@tanstack/react-query';

import type { Attachment } from '@/domain/capture/captureEntry';
import { listPendingUris } from '@/domain/capture/captureSession';
import { addPickedAttachments, addSharedAttachments } from '@/domain/capture/sessionTransitions';
import { storePendingPhoto } from '@/repositories/captureSessionRepository';

import { useMuseum } from '../useMuseum';
import { useServices } from '../useServices';
import { useCaptureStore } from './useCaptureSession';

const PREPARATION_ID = 'capturePhotoPreparation';

interface CaptureQueue {
  addAttachments: (attachments: readonly Attachment[], origin: 'picker' | 'share') => void;
  /** Stores the pending photos in order, in the background. */
  startPreparation: () => void;
  /** Resolves once no photo is pending. */
  finishPreparation: () => Promise<void>;
}

export function useCaptureQueue(): CaptureQueue {
  const { database } = useMuseum();
  const services = useServices();
  const { readSession, updateSession, refreshSession } = useCaptureStore();

  const preparation = useMutation({
    mutationKey: [PREPARATION_ID],
    // Mutations of one scope run in turn, so only one decoded image is in memory.
    scope: { id: PREPARATION_ID },
    async mutationFn() {
      const findPendingUri = (): string | undefined => listPendingUris(readSession())[0];
      for (let uri = findPendingUri(); uri !== undefined; uri = findPendingUri()) {
        await storePendingPhoto(database, services, uri);
        refreshSession();
      }
    },
  });

  return {
    addAttachments(attachments, origin) {
      const addToSession = origin === 'share' ? addSharedAttachments : addPickedAttachments;
      updateSession((session) => addToSession(session, attachments));
      for (const { type, uri } of attachments) {
        if (type === 'file') services.fileStore.deleteTemporaryFile(uri);
      }
      preparation.mutate();
    },
    startPreparation: preparation.mutate,
    finishPreparation: preparation.mutateAsync,
  };
}

/** Whether the latest preparation stopped because a photo could not be written. */
export function useHasPreparationFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: [PREPARATION_ID] },
    select: (mutation) => mutation.state.status,
  });
  return statuses.at(-1) === 'error';
}
