import type { Database } from '@/database/database';
import {
  type EditSession,
  editSessionSchema,
  hasUnsavedChanges,
  selectChanges,
} from '@/domain/capture/editSession';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import type { FileStore } from '@/services/fileStore';

import { deleteDraftPhotos, type PhotoServices } from './draftPhotoRepository';
import { findExhibit } from './exhibitRepository';
import { updateExhibits } from './exhibitWriteRepository';
import { defineLocalState } from './localStateRepository';
import { storePhoto } from './mediaFileRepository';

const sessionState = defineLocalState('editSession', editSessionSchema);

export const readEditSession = sessionState.read;

/** Stores `session`, or none, and deletes an unsaved photo that it no longer refers to. */
export function replaceEditSession(
  database: Database,
  fileStore: FileStore,
  session: EditSession | null,
): void {
  const previousSession = readEditSession(database);
  if (session) sessionState.write(database, session);
  else sessionState.clear(database);

  if (!previousSession?.photoId) return;
  const { exhibitId, photoId } = previousSession;
  const keptPhotoIds = [session?.photoId, findExhibit(database, exhibitId)?.photoRemoteId];
  if (!keptPhotoIds.includes(photoId)) deleteDraftPhotos(database, fileStore, [photoId]);
}

/** Makes the temporary image at `uri` the session's photo and returns its id. */
export async function attachEditPhoto(
  database: Database,
  services: PhotoServices,
  uri: string,
): Promise<string> {
  const { fileStore } = services;
  const exhibitId = readEditSession(database)?.exhibitId;
  const photoId = await storePhoto(services, uri).finally(() => fileStore.deleteTemporaryFile(uri));

  const session = readEditSession(database);
  const isStillOpen = session !== null && session.exhibitId === exhibitId;
  if (isStillOpen) replaceEditSession(database, fileStore, { ...session, photoId });
  else deleteDraftPhotos(database, fileStore, [photoId]);
  return photoId;
}

/** Returns false, and changes nothing, when the exhibit was deleted meanwhile. */
export function saveEditSession(
  database: Database,
  { session, input }: { session: EditSession; input: ExhibitInput },
  context: EditContext,
): boolean {
  if (!findExhibit(database, session.exhibitId)) return false;

  database.transaction((transaction) => {
    const update = { exhibitIds: [session.exhibitId], changes: selectChanges(session, input) };
    if (hasUnsavedChanges(session)) updateExhibits(transaction, update, context);
    sessionState.clear(transaction);
  });
  return true;
}
