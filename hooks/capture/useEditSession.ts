import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  createEditSession,
  type EditSession,
  hasUnsavedChanges,
} from '@/domain/capture/editSession';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import {
  attachEditPhoto,
  readEditSession,
  replaceEditSession,
  saveEditSession,
} from '@/repositories/editSessionRepository';

import { useExhibit } from '../useExhibits';
import { useLocale } from '../useLocale';
import { useMuseum } from '../useMuseum';
import { useMuseumMutation } from '../useMuseumMutation';
import { useServices } from '../useServices';
import type { DraftSubmission } from './useDraftForm';
import { useDraftWriter } from './useDraftWriter';

export function useDiscardEditSession(): () => void {
  const { database } = useMuseum();
  const { fileStore } = useServices();
  const { runWrite } = useDraftWriter();
  return () => runWrite(() => replaceEditSession(database, fileStore, null));
}

/** Reads the exhibit, and discards the stored edit once the exhibit is deleted. */
export function useEditedExhibit(exhibitId: string): UseQueryResult<Exhibit | null> {
  const exhibitQuery = useExhibit(exhibitId);
  const discardSession = useEffectEvent(useDiscardEditSession());
  const isDeleted = exhibitQuery.data === null;
  useEffect(() => {
    if (isDeleted) discardSession();
  }, [isDeleted]);
  return exhibitQuery;
}

interface EditSessionControls {
  session: EditSession;
  hasWriteFailed: boolean;
  hasUnsavedWork: () => boolean;
  updateSession: (changes: Partial<Pick<EditSession, 'draft' | 'photoId'>>) => void;
  /** Takes the URI of a temporary image. */
  photoMutation: UseMutationResult<string, Error, string>;
  /** The result is false when the exhibit was deleted meanwhile. */
  saveMutation: UseMutationResult<boolean, Error, DraftSubmission>;
}

/** Resumes the stored edit of `exhibit`, or begins one. */
export function useEditSession(exhibit: Exhibit): EditSessionControls {
  const { database } = useMuseum();
  const services = useServices();
  const { localeTag } = useLocale();
  const { runWrite, hasWriteFailed, getHasWriteFailed } = useDraftWriter();

  function readOwnSession(): EditSession | null {
    const storedSession = readEditSession(database);
    return storedSession?.exhibitId === exhibit.id ? storedSession : null;
  }

  const [session, setSession] = useState(
    () => readOwnSession() ?? createEditSession(exhibit, localeTag),
  );

  function updateSession(changes: Partial<EditSession>): void {
    const nextSession = { ...(readOwnSession() ?? session), ...changes };
    setSession(nextSession);
    runWrite(() => replaceEditSession(database, services.fileStore, nextSession));
  }

  const photoMutation = useMutation({
    mutationFn: (uri: string) => attachEditPhoto(database, services, uri),
    onSuccess: (photoId) => setSession((previousSession) => ({ ...previousSession, photoId })),
  });
  const saveMutation = useMuseumMutation((_database, { draft, input }: DraftSubmission, context) =>
    saveEditSession(database, { session: { ...session, draft }, input }, context),
  );

  function hasUnsavedWork(): boolean {
    const storedSession = readOwnSession();
    return getHasWriteFailed() || (storedSession !== null && hasUnsavedChanges(storedSession));
  }

  return { session, hasWriteFailed, hasUnsavedWork, updateSession, photoMutation, saveMutation };
}
