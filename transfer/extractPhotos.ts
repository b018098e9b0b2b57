import type { ArchivedExhibit } from '@/domain/archive/manifest';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import { MAX_IMAGE_BYTE_COUNT } from '@/domain/transfer/limits';
import { type ImageServices, storeThumbnail } from '@/repositories/mediaFileRepository';
import { UnreadableImageError } from '@/services/imageEncoder';

import type { ArchiveFile } from './openImportFile';
import { getImageEntry } from './readArchive';
import { reportProgress, type TransferTask } from './transferTask';
import { readZipEntry } from './zip/readZipEntry';

/** Returns false for an intact entry that is no image: one bad photo must not block a restore. */
async function tryStorePhoto(
  services: ImageServices,
  photoId: string,
  bytes: Uint8Array,
): Promise<boolean> {
  await services.fileStore.writeMedia(getPhotoFileName(photoId, 'full'), bytes);
  try {
    await storeThumbnail(services, photoId);
    return true;
  } catch (error) {
    if (error instanceof UnreadableImageError) return false;
    throw error;
  }
}

/** Stores the photos of `exhibits` one at a time, and returns their ids. */
export async function extractPhotos(
  services: ImageServices,
  archive: ArchiveFile,
  exhibits: readonly ArchivedExhibit[],
  task: TransferTask,
): Promise<string[]> {
  const photos = exhibits.flatMap(({ photoRemoteId, photoPath, cutoutPath }) =>
    photoRemoteId && photoPath ? [{ photoId: photoRemoteId, photoPath, cutoutPath }] : [],
  );
  const storedPhotoIds: string[] = [];
  const reader = await services.fileStore.openReader(archive.uri);
  const readImage = (path: string): Promise<Uint8Array> =>
    readZipEntry(reader, getImageEntry(archive, path), MAX_IMAGE_BYTE_COUNT);

  try {
    for (const [completedCount, { photoId, photoPath, cutoutPath }] of photos.entries()) {
      await reportProgress(task, {
        phase: 'readingPhotos',
        completedCount,
        totalCount: photos.length,
      });
      // The server makes the cut-out again; reading this one only verifies its checksum.
      if (cutoutPath !== null) await readImage(cutoutPath);
      if (await tryStorePhoto(services, photoId, await readImage(photoPath)))
        storedPhotoIds.push(photoId);
    }
    return storedPhotoIds;
  } finally {
    reader.close();
  }
}
