import type { Database } from '@/database/database';
import type { ArchivedExhibit } from '@/domain/archive/manifest';
import { getYear } from '@/domain/dates/calendarDate';
import type { EditContext } from '@/domain/edits/editContext';
import { type ImportedExhibit, planImport, selectExhibits } from '@/domain/transfer/importPlan';
import type { ImportResult } from '@/domain/transfer/results';
import {
  deleteUnusedImportPhotos,
  importPhotoIdsState,
} from '@/repositories/importPhotoRepository';
import { addImportedExhibits, listMuseumIds } from '@/repositories/importRepository';
import type { ImageServices } from '@/repositories/mediaFileRepository';

import { extractPhotos } from './extractPhotos';
import type { ImportFile } from './openImportFile';
import { reportProgress, type TransferTask } from './transferTask';

type ImportDependencies = ImageServices & { database: Database };

export interface ImportRequest {
  file: ImportFile;
  exhibits: readonly ImportedExhibit[];
  shouldRestoreDeleted: boolean;
}

function listPhotoIds(exhibits: readonly ArchivedExhibit[]): string[] {
  return exhibits.flatMap(({ photoRemoteId }) => photoRemoteId ?? []);
}

function summarizeImport(
  exhibits: readonly ArchivedExhibit[],
  storedPhotoIds: ReadonlySet<string>,
): ImportResult {
  const photoIds = listPhotoIds(exhibits);
  const photoCount = photoIds.filter((photoId) => storedPhotoIds.has(photoId)).length;
  const years = new Set(exhibits.map(({ letGoAt }) => getYear(letGoAt)));
  return {
    exhibitCount: exhibits.length,
    photoCount,
    missingPhotoCount: photoIds.length - photoCount,
    latestYear: years.size > 0 ? Math.max(...years) : undefined,
  };
}

/** Adds all of the exhibits with their photos or, on failure or cancellation, nothing. */
export async function importExhibits(
  dependencies: ImportDependencies,
  request: ImportRequest,
  editContext: EditContext,
  task: TransferTask,
): Promise<ImportResult> {
  const { database, fileStore } = dependencies;
  const plan = planImport(request.exhibits, listMuseumIds(database));
  const exhibits = selectExhibits(plan, request.shouldRestoreDeleted);
  const archive = request.file.format === 'archive' ? request.file : null;

  const photoIds = listPhotoIds(exhibits);
  if (photoIds.length > 0) importPhotoIdsState.write(database, photoIds);
  try {
    const storedPhotoIds = new Set(
      archive ? await extractPhotos(dependencies, archive, exhibits, task) : [],
    );
    await reportProgress(task, {
      phase: 'saving',
      completedCount: exhibits.length,
      totalCount: exhibits.length,
    });
    const content = { exhibits, storedPhotoIds, header: archive?.header ?? null };
    return summarizeImport(addImportedExhibits(database, content, editContext), storedPhotoIds);
  } finally {
    deleteUnusedImportPhotos(database, fileStore);
  }
}
