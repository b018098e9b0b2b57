import { isOneOf, upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { obsoleteFiles } from '@/database/schema';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';

const PHOTO_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 640;

export type ImageServices = Pick<Services, 'fileStore' | 'imageEncoder'>;

async function storeJpeg(
  { fileStore, imageEncoder }: ImageServices,
  sourceUri: string,
  fileName: string,
  maxEdgePixels: number,
): Promise<void> {
  const encodedUri = await imageEncoder.encodeJpeg(sourceUri, maxEdgePixels);
  try {
    await fileStore.moveToMedia(encodedUri, fileName);
  } catch (error) {
    fileStore.deleteTemporaryFile(encodedUri);
    throw error;
  }
}

/** Makes the thumbnail of a photo whose full-size file is stored. */
export function storeThumbnail(services: ImageServices, photoId: string): Promise<void> {
  const photoUri = services.fileStore.getMediaUri(getPhotoFileName(photoId, 'full'));
  return storeJpeg(
    services,
    photoUri,
    getPhotoFileName(photoId, 'thumbnail'),
    THUMBNAIL_EDGE_PIXELS,
  );
}

/**
 * Stores the image at `sourceUri` as an upright JPEG without metadata, with a thumbnail, and
 * returns its new photo id. Rejects with `UnreadableImageError` when it cannot be decoded.
 */
export async function storePhoto(
  services: ImageServices & Pick<Services, 'crypto'>,
  sourceUri: string,
): Promise<string> {
  const photoId = services.crypto.createUuid();
  const photoFileName = getPhotoFileName(photoId, 'full');
  await storeJpeg(services, sourceUri, photoFileName, PHOTO_EDGE_PIXELS);
  try {
    await storeThumbnail(services, photoId);
  } catch (error) {
    services.fileStore.deleteMedia(photoFileName);
    throw error;
  }
  return photoId;
}

/** Marks the files of photos that never became part of an exhibit for deletion. */
export function discardPhotos(database: Database, photoIds: readonly string[]): void {
  const rows = photoIds.flatMap((photoId) => [
    { fileName: getPhotoFileName(photoId, 'full') },
    { fileName: getPhotoFileName(photoId, 'thumbnail') },
  ]);
  upsertRows(database, obsoleteFiles, rows);
}

/** Files are deleted after their transaction commits, so a rollback never loses a photo. */
export function deleteObsoleteFiles(database: Database, fileStore: FileStore): void {
  const fileNames = database
    .select()
    .from(obsoleteFiles)
    .all()
    .map((row) => row.fileName);
  if (fileNames.length === 0) return;
  for (const fileName of fileNames) fileStore.deleteMedia(fileName);
  database.delete(obsoleteFiles).where(isOneOf(obsoleteFiles.fileName, fileNames)).run();
}
