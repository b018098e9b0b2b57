import type { Database } from '@/database/database';
import type { CaptureEntry } from '@/domain/capture/captureEntry';
import { type CaptureSave, listEntries } from '@/domain/capture/captureSession';
import type { Draft } from '@/domain/capture/draft';
import {
  advanceSession,
  restoreEntries,
  updateCurrentEntry,
} from '@/domain/capture/sessionTransitions';
import type { EditContext } from '@/domain/edits/editContext';
import type { ExhibitInput } from '@/domain/exhibits/exhibitInput';
import type { Crypto } from '@/services/crypto';

import { readCaptureSession, writeCaptureSession } from './captureSessionRepository';
import { copyPhoto, deleteDraftPhotos, type PhotoServices } from './draftPhotoRepository';
import { findExhibits } from './exhibitRepository';
import { addExhibits, deleteExhibits } from './exhibitWriteRepository';

interface CaptureSubmission {
  revision: number;
  draft: Draft;
  /** The input of the form, then those of the queued entries that are saved with it. */
  inputs: readonly ExhibitInput[];
}

/** Returns null when the form of `revision` was already saved or discarded. */
export function saveCaptureEntries(
  database: Database,
  crypto: Crypto,
  { revision, draft, inputs }: CaptureSubmission,
  context: EditContext,
): CaptureSave | null {
  const session = updateCurrentEntry(readCaptureSession(database), { draft });
  if (session.revision !== revision) return null;

  const newExhibits = inputs.map((input) => ({ id: crypto.createUuid(), input }));
  return database.transaction((transaction) => {
    writeCaptureSession(transaction, advanceSession(session, 'saved', inputs.length));
    return { exhibits: addExhibits(transaction, newExhibits, context), previousSession: session };
  });
}

/** The restored photos get new ids, because the server deletes those of a deleted exhibit. */
export async function undoCaptureSave(
  database: Database,
  { crypto, fileStore }: PhotoServices,
  { exhibits, previousSession }: CaptureSave,
  context: EditContext,
): Promise<void> {
  const exhibitIds = exhibits.map((exhibit) => exhibit.id);
  const isAlreadyUndone = findExhibits(database, exhibitIds).length === 0;
  if (isAlreadyUndone) return;

  const entries: CaptureEntry[] = [];
  try {
    for (const entry of listEntries(previousSession).slice(0, exhibits.length)) {
      const photoId = crypto.createUuid();
      entries.push(entry.photoId === null ? entry : { ...entry, photoId });
      if (entry.photoId !== null) await copyPhoto(fileStore, entry.photoId, photoId);
    }
    database.transaction((transaction) => {
      const { completedCount } = previousSession;
      const session = readCaptureSession(transaction);
      deleteExhibits(transaction, exhibitIds, context);
      writeCaptureSession(transaction, restoreEntries(session, entries, completedCount));
    });
  } catch (error) {
    const copiedPhotoIds = entries.flatMap((entry) => entry.photoId ?? []);
    deleteDraftPhotos(database, fileStore, copiedPhotoIds);
    throw error;
  }
}
