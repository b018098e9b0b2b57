import { getMediaFileName, MEDIA_FIELDS, type MediaFile } from '@/domain/sync/media';
import { findExhibit } from '@/repositories/exhibitRepository';
import { deleteObsoleteFiles } from '@/repositories/mediaFileRepository';

import { fetchMedia } from './api';
import type { Session } from './syncContext';

function deleteUnreferencedFile({ database, fileStore }: Session, file: MediaFile): void {
  const fileName = getMediaFileName(file);
  const field = MEDIA_FIELDS[file.kind][file.variant];
  if (findExhibit(database, file.exhibitId)?.[field] !== fileName) fileStore.deleteMedia(fileName);
}

/**
 * Downloads `files` into the file store and calls `attachFiles` to record them. A file that its
 * exhibit does not reference afterwards, because the exhibit changed meanwhile, is deleted.
 */
export async function downloadFiles(
  session: Session,
  files: readonly MediaFile[],
  attachFiles: () => void,
): Promise<void> {
  const { database, fileMutex, fileStore } = session;
  const downloads = await Promise.all(
    files.map(async (file) => ({
      fileName: getMediaFileName(file),
      bytes: await fetchMedia(session, file.mediaId, file.variant),
    })),
  );

  await fileMutex.runExclusive(async () => {
    // A cut-out that is made again has its former id, and so may be queued for deletion.
    deleteObsoleteFiles(database, fileStore);
    try {
      for (const { fileName, bytes } of downloads) await fileStore.writeMedia(fileName, bytes);
      attachFiles();
    } finally {
      for (const file of files) deleteUnreferencedFile(session, file);
    }
  });
  session.onMuseumChange();
}
