import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { CaptureSession } from '@/domain/capture/captureSession';
import {
  readCaptureSession,
  type SessionTransition,
  updateCaptureSession,
} from '@/repositories/captureSessionRepository';

import { useMuseum } from '../useMuseum';
import { useServices } from '../useServices';

// Not a museum query: a keystroke must refresh no other screen.
const SESSION_QUERY_KEY = ['captureSession'];

export function useCaptureSession(): CaptureSession {
  const { readSession } = useCaptureStore();
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: readSession,
    initialData: readSession,
    refetchOnMount: 'always',
  }).data;
}

interface CaptureStore {
  readSession: () => CaptureSession;
  updateSession: (transition: SessionTransition) => void;
  /** Shows a change that a repository made to the stored session. */
  refreshSession: () => void;
}

export function useCaptureStore(): CaptureStore {
  const { database } = useMuseum();
  const { fileStore } = useServices();
  const queryClient = useQueryClient();

  const readSession = (): CaptureSession => readCaptureSession(database);
  const cacheSession = (session: CaptureSession): void =>
    void queryClient.setQueryData(SESSION_QUERY_KEY, session);
  return {
    readSession,
    updateSession: (transition) =>
      cacheSession(updateCaptureSession(database, fileStore, transition)),
    refreshSession: () => cacheSession(readSession()),
  };
}
