import { isOneOf, upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { obsoleteFiles } from '@/database/schema';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';

const PHOTO_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 640;

/**
 * Stores the image at `sourceUri` as an upright JPEG without metadata, with a thumbnail, and
 * returns its new photo id. Rejects with `UnreadableImageError` when it cannot be decoded.
 */
export async function storePhoto(
  { crypto, fileStore, imageEncoder }: Pick<Services, 'crypto' | 'fileStore' | 'imageEncoder'>,
  sourceUri: string,
): Promise<string> {
  const photoId = crypto.createUuid();
  const photoUri = await imageEncoder.encodeJpeg(sourceUri, PHOTO_EDGE_PIXELS);
  const thumbnailUri = await imageEncoder.encodeJpeg(photoUri, THUMBNAIL_EDGE_PIXELS);
  await fileStore.moveToMedia(photoUri, getPhotoFileName(photoId, 'full'));
  await fileStore.moveToMedia(thumbnailUri, getPhotoFileName(photoId, 'thumbnail'));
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
