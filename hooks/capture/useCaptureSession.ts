import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { CaptureSession } from '@/domain/capture/captureSession';
import {
  readCaptureSession,
  type SessionTransition,
  updateCaptureSession,
} from '@/repositories/captureSessionRepository';

import { useMuseum } from '../useMuseum';
import { useMuseumChangeListener } from '../useMuseumChangeListener';
import { useServices } from '../useServices';

// Not a museum query: a keystroke must refresh no other screen.
const SESSION_QUERY_KEY = ['captureSession'];

export function useCaptureSession(): CaptureSession {
  const { readSession, refreshSession } = useCaptureStore();

  // A refetch would resolve later, and could overwrite a newer session in the cache.
  const refreshOnMount = useEffectEvent(refreshSession);
  useEffect(() => refreshOnMount(), []);
  // Erasing the museum also erases the session, and a form of the old revision could not be saved.
  useMuseumChangeListener(refreshSession);

  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: readSession, initialData: readSession })
    .data;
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
