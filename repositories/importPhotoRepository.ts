import { z } from 'zod';

import type { Database } from '@/database/database';
import { getPhotoFileName } from '@/domain/exhibits/exhibitFiles';
import type { FileStore } from '@/services/fileStore';

import { listMuseumIds } from './importRepository';
import { defineLocalState } from './localStateRepository';

/** The photos that an import is extracting. It is stored because the app can be killed meanwhile. */
export const importPhotoIdsState = defineLocalState('importPhotoIds', z.array(z.string()));

/** Deletes the files before it writes to the database, since the disk may be full. */
export function deleteUnusedImportPhotos(database: Database, fileStore: FileStore): void {
  const importPhotoIds = importPhotoIdsState.read(database);
  if (importPhotoIds === null) return;

  const { photoIds } = listMuseumIds(database);
  for (const photoId of importPhotoIds.filter((id) => !photoIds.has(id))) {
    fileStore.deleteMedia(getPhotoFileName(photoId, 'full'));
    fileStore.deleteMedia(getPhotoFileName(photoId, 'thumbnail'));
  }
  importPhotoIdsState.clear(database);
}
