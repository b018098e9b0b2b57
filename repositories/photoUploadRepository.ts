import { and, desc, eq, gt, inArray, isNull, not, type SQL, sql } from 'drizzle-orm';

import { isOneOf } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, pedestalRequests, photoUploads } from '@/database/schema';

export type PhotoUpload = typeof photoUploads.$inferSelect;

/**
 * Applies the answer to a push of `exhibitIds`: queues each missing photo that this device holds,
 * and dequeues the other photos, which the server has or no longer needs.
 */
export function reconcilePhotoUploads(
  database: Database,
  exhibitIds: readonly string[],
  missingPhotoIds: readonly string[],
): void {
  if (exhibitIds.length === 0) return;
  database
    .delete(photoUploads)
    .where(
      and(
        isOneOf(photoUploads.exhibitId, exhibitIds),
        not(isOneOf(photoUploads.photoId, missingPhotoIds)),
      ),
    )
    .run();
  database.run(sql`
    INSERT INTO ${photoUploads} (exhibit_id, photo_id, revision)
    SELECT id, photo_remote_id, 1 FROM ${exhibits}
    WHERE ${isOneOf(exhibits.id, exhibitIds)}
      AND ${isOneOf(exhibits.photoRemoteId, missingPhotoIds)}
      AND photo_file_name IS NOT NULL
    ON CONFLICT DO UPDATE SET revision = revision + 1, error_code = NULL
  `);
}

/** Lists the photos that a pedestal is waiting for, then the newest. */
export function listReadyPhotoUploads(database: Database, limit: number): PhotoUpload[] {
  const requestedIds = database.select({ id: pedestalRequests.exhibitId }).from(pedestalRequests);
  return database
    .select()
    .from(photoUploads)
    .where(and(gt(photoUploads.revision, 0), isNull(photoUploads.errorCode)))
    .orderBy(desc(inArray(photoUploads.exhibitId, requestedIds)), desc(sql`rowid`))
    .limit(limit)
    .all();
}

/** Matches nothing if the photo was replaced, or reported missing again, during its upload. */
function isUnchanged({ exhibitId, photoId, revision }: PhotoUpload): SQL | undefined {
  return and(
    eq(photoUploads.exhibitId, exhibitId),
    eq(photoUploads.photoId, photoId),
    eq(photoUploads.revision, revision),
  );
}

export function completePhotoUpload(database: Database, upload: PhotoUpload): void {
  database.delete(photoUploads).where(isUnchanged(upload)).run();
}

/** Excludes `upload` from the queue until its exhibit is pushed again. */
export function refusePhotoUpload(
  database: Database,
  upload: PhotoUpload,
  errorCode: string,
): void {
  database.update(photoUploads).set({ errorCode }).where(isUnchanged(upload)).run();
}
