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

/** Returns false when the exhibits are already deleted, as after the first tap of a double tap. */
function revertSave(
  database: Database,
  { exhibits, previousSession }: CaptureSave,
  entries: readonly CaptureEntry[],
  context: EditContext,
): boolean {
  const exhibitIds = exhibits.map((exhibit) => exhibit.id);
  if (findExhibits(database, exhibitIds).length === 0) return false;

  const session = restoreEntries(
    readCaptureSession(database),
    entries,
    previousSession.completedCount,
  );
  database.transaction((transaction) => {
    deleteExhibits(transaction, exhibitIds, context);
    writeCaptureSession(transaction, session);
  });
  return true;
}

/** The restored photos get new ids, because the server deletes those of a deleted exhibit. */
export async function undoCaptureSave(
  database: Database,
  { crypto, fileStore }: PhotoServices,
  save: CaptureSave,
  context: EditContext,
): Promise<void> {
  const entries: CaptureEntry[] = [];
  let isReverted = false;
  try {
    for (const entry of listEntries(save.previousSession).slice(0, save.exhibits.length)) {
      const photoId = entry.photoId && crypto.createUuid();
      entries.push({ ...entry, photoId });
      if (entry.photoId && photoId) await copyPhoto(fileStore, entry.photoId, photoId);
    }
    isReverted = revertSave(database, save, entries, context);
  } finally {
    const copiedPhotoIds = entries.flatMap((entry) => entry.photoId ?? []);
    if (!isReverted) deleteDraftPhotos(database, fileStore, copiedPhotoIds);
  }
}
