import type { Database } from '@/database/database';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import type { FileStore } from '@/services/fileStore';
import type { Services } from '@/services/services';

import { deleteObsoleteFiles, discardPhotos } from './mediaFileRepository';

export type PhotoServices = Pick<Services, 'crypto' | 'fileStore' | 'imageEncoder'>;

/** Deletes at once, because no change notification follows a change to a draft. */
export function deleteDraftPhotos(
  database: Database,
  fileStore: FileStore,
  photoIds: readonly string[],
): void {
  if (photoIds.length === 0) return;
  discardPhotos(database, photoIds);
  deleteObsoleteFiles(database, fileStore);
}

/** Copies the bytes, since encoding the JPEG again would lose quality. */
export async function copyPhoto(
  fileStore: FileStore,
  sourcePhotoId: string,
  targetPhotoId: string,
): Promise<void> {
  for (const variant of ['full', 'thumbnail'] as const) {
    const sourceUri = fileStore.getMediaUri(getPhotoFileName(sourcePhotoId, variant));
    const bytes = await fileStore.readBytes(sourceUri);
    await fileStore.writeMedia(getPhotoFileName(targetPhotoId, variant), bytes);
  }
}
