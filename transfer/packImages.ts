import { getImageBaseName, toArchivedExhibit } from '@/domain/archive/archivedExhibit';
import type { ArchivedExhibit } from '@/domain/archive/manifest';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { type DownloadFullSizeMedia, MEDIA_FIELDS, type MediaKind } from '@/domain/sync/media';
import type { ExportRecord } from '@/repositories/exportRepository';
import type { FileStore } from '@/services/fileStore';

import { raceWithCancellation, reportProgress, type TransferTask } from './transferTask';
import type { ZipWriter } from './zip/ZipWriter';

export type ExportFileStore = Pick<
  FileStore,
  'getMediaUri' | 'readBytes' | 'createTemporaryFile' | 'deleteTemporaryFile'
>;

export interface ImageSource {
  fileStore: ExportFileStore;
  downloadMedia: DownloadFullSizeMedia;
}

// Each failure can take a whole timeout, so an unreachable server is not asked for every photo.
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** Returns a `downloadMedia` that resolves with null instead of rejecting. */
function suppressDownloadErrors(downloadMedia: DownloadFullSizeMedia): DownloadFullSizeMedia {
  let failureCount = 0;
  return async (exhibitId, kind) => {
    if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return null;
    try {
      const fileName = await downloadMedia(exhibitId, kind);
      failureCount = 0;
      return fileName;
    } catch {
      failureCount += 1;
      return null;
    }
  };
}

/** Adds one image at a time, and returns the exhibits with the paths of the images it obtained. */
export async function packImages(
  zipWriter: ZipWriter,
  records: readonly ExportRecord[],
  { fileStore, downloadMedia }: ImageSource,
  task: TransferTask,
): Promise<ArchivedExhibit[]> {
  const tryDownload = suppressDownloadErrors(downloadMedia);

  async function packImage(
    exhibit: Exhibit,
    kind: MediaKind,
    path: string,
  ): Promise<string | null> {
    const fields = MEDIA_FIELDS[kind];
    if (exhibit[fields.id] === null) return null;
    const fileName =
      exhibit[fields.full] ?? (await raceWithCancellation(task, tryDownload(exhibit.id, kind)));
    if (fileName === null) return null;
    // Sync can delete a file while the export runs. It then counts as missing.
    const bytes = await fileStore.readBytes(fileStore.getMediaUri(fileName)).catch(() => null);
    if (bytes === null) return null;
    zipWriter.addImage(path, bytes);
    return path;
  }

  const totalCount = records.filter(({ exhibit }) => exhibit.photoRemoteId !== null).length;
  let completedCount = 0;
  const archivedExhibits: ArchivedExhibit[] = [];
  for (const { exhibit, ...details } of records) {
    if (exhibit.photoRemoteId !== null) {
      await reportProgress(task, { phase: 'packingPhotos', completedCount, totalCount });
      completedCount += 1;
    }
    const baseName = getImageBaseName(exhibit);
    const photoPath = await packImage(exhibit, 'photo', `photos/${baseName}.jpg`);
    const cutoutPath = await packImage(exhibit, 'cutout', `cutouts/${baseName}.webp`);
    archivedExhibits.push(toArchivedExhibit(exhibit, { ...details, photoPath, cutoutPath }));
  }
  return archivedExhibits;
}
