import type { Database } from '@/database/database';
import {
  type CaptureSession,
  captureSessionSchema,
  EMPTY_SESSION,
  listPendingUris,
  listPhotoIds,
} from '@/domain/capture/captureSession';
import { dropUnreadablePhoto, setStoredPhoto } from '@/domain/capture/sessionTransitions';
import type { FileStore } from '@/services/fileStore';
import { UnreadableImageError } from '@/services/imageEncoder';

import { deleteDraftPhotos, type PhotoServices } from './draftPhotoRepository';
import { defineLocalState } from './localStateRepository';
import { storePhoto } from './mediaFileRepository';

const sessionState = defineLocalState('captureSession', captureSessionSchema);

export function readCaptureSession(database: Database): CaptureSession {
  return sessionState.read(database) ?? EMPTY_SESSION;
}

/** Deletes no files, unlike `updateCaptureSession`. */
export const writeCaptureSession = sessionState.write;

export type SessionTransition = (session: CaptureSession) => CaptureSession;

/** Applies `transition` and deletes the files that the session no longer refers to. */
export function updateCaptureSession(
  database: Database,
  fileStore: FileStore,
  transition: SessionTransition,
): CaptureSession {
  const previousSession = readCaptureSession(database);
  const session = transition(previousSession);
  writeCaptureSession(database, session);

  function listDropped(listValues: (session: CaptureSession) => string[]): string[] {
    const keptValues = new Set(listValues(session));
    return listValues(previousSession).filter((value) => !keptValues.has(value));
  }
  deleteDraftPhotos(database, fileStore, listDropped(listPhotoIds));
  for (const uri of listDropped(listPendingUris)) fileStore.deleteTemporaryFile(uri);
  return session;
}

/** Drops an unreadable image. Any other failure rejects and leaves the image pending. */
export async function storePendingPhoto(
  database: Database,
  services: PhotoServices,
  pendingUri: string,
): Promise<void> {
  const { fileStore } = services;
  try {
    const photoId = await storePhoto(services, pendingUri);
    const updatedSession = updateCaptureSession(database, fileStore, (session) =>
      setStoredPhoto(session, pendingUri, photoId),
    );
    const wasDiscardedMeanwhile = !listPhotoIds(updatedSession).includes(photoId);
    if (wasDiscardedMeanwhile) deleteDraftPhotos(database, fileStore, [photoId]);
  } catch (error) {
    if (!(error instanceof UnreadableImageError)) throw error;
    updateCaptureSession(database, fileStore, (session) =>
      dropUnreadablePhoto(session, pendingUri),
    );
  }
}
