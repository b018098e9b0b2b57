import { MEDIA_FIELDS, type MediaFile, type MediaKind } from '@/domain/sync/media';
import { findExhibit } from '@/repositories/exhibitRepository';
import {
  attachMediaFile,
  countMissingThumbnails,
  listMissingCutouts,
  listMissingThumbnails,
  type PageRange,
} from '@/repositories/mediaDownloadRepository';

import { downloadFiles } from './downloadFiles';
import { hasErrorCode, RequestError } from './requestError';
import { runConcurrently } from './runConcurrently';
import { readSession } from './session';
import type { Session, SyncContext } from './syncContext';

// Android allows five requests to a host at once; one stays free for the backup.
const DOWNLOAD_CONCURRENCY = 4;
const PAGE_SIZE = 24;

/** Returns false when the server lacks one of `files`: its device has yet to upload it. */
async function downloadExhibitFiles(session: Session, files: MediaFile[]): Promise<boolean> {
  try {
    for (const file of files) {
      await downloadFiles(session, [file], () => attachMediaFile(session.database, file));
    }
    return true;
  } catch (error) {
    if (hasErrorCode(error, ['not_found'])) return false;
    throw error;
  }
}

/** Downloads until `listMissing` has only unavailable files left. Returns their exhibit count. */
async function downloadPages(
  session: Session,
  listMissing: (range: PageRange) => MediaFile[][],
  onPageComplete?: (exhibitCount: number) => void,
): Promise<number> {
  let unavailableCount = 0;
  let page = listMissing({ offset: 0, limit: PAGE_SIZE });
  while (page.length > 0) {
    let downloadedCount = 0;
    await runConcurrently(page, DOWNLOAD_CONCURRENCY, async (files) => {
      if (await downloadExhibitFiles(session, files)) downloadedCount += 1;
    });
    unavailableCount += page.length - downloadedCount;
    onPageComplete?.(downloadedCount);
    page = listMissing({ offset: unavailableCount, limit: PAGE_SIZE });
  }
  return unavailableCount;
}

function downloadThumbnails(session: Session): Promise<number> {
  const { database, onRestoreProgress } = session;
  let completedCount = 0;
  function reportProgress(exhibitCount: number): void {
    completedCount += exhibitCount;
    // Less than a page is an ordinary sync, not a restore.
    if (completedCount < PAGE_SIZE) return;
    const totalCount = completedCount + countMissingThumbnails(database);
    onRestoreProgress({ stage: 'images', completedCount, totalCount });
  }
  return downloadPages(session, (range) => listMissingThumbnails(database, range), reportProgress);
}

/**
 * Downloads every missing thumbnail, then every missing cut-out, newest first. Rejects with the
 * code `not_found` if some were unavailable, so that the caller retries.
 */
export async function downloadMissingMedia(session: Session): Promise<void> {
  const unavailableCount =
    (await downloadThumbnails(session)) +
    (await downloadPages(session, (range) => listMissingCutouts(session.database, range)));
  if (unavailableCount > 0) throw new RequestError('not_found');
}

export async function downloadFullSizeMedia(
  context: SyncContext,
  exhibitId: string,
  kind: MediaKind,
): Promise<string | null> {
  const fields = MEDIA_FIELDS[kind];
  const exhibit = findExhibit(context.database, exhibitId);
  const mediaId = exhibit?.[fields.id];
  if (mediaId && exhibit[fields.full] === null) {
    const file: MediaFile = { exhibitId, kind, mediaId, variant: 'full' };
    await downloadExhibitFiles(await readSession(context), [file]);
  }
  return findExhibit(context.database, exhibitId)?.[fields.full] ?? null;
}
