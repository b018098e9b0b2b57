import { and, desc, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';

import { isOneOf, joinKeys } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, pedestalRequests, photoUploads } from '@/database/schema';

export type PhotoUpload = typeof photoUploads.$inferSelect;

/** Makes the photos of `exhibitIds` ready for upload, where this device holds their files. */
export function enqueuePhotoUploads(database: Database, exhibitIds: readonly string[]): void {
  if (exhibitIds.length === 0) return;
  database.run(sql`
    INSERT INTO ${photoUploads} (exhibit_id, photo_id, revision)
    SELECT id, photo_remote_id, 1 FROM ${joinKeys(exhibits.id, exhibitIds)}
    WHERE photo_file_name IS NOT NULL
    ON CONFLICT DO UPDATE SET revision = revision + 1, error_code = NULL
  `);
}

export function dequeuePhotoUploads(database: Database, exhibitIds: readonly string[]): void {
  if (exhibitIds.length === 0) return;
  database.delete(photoUploads).where(isOneOf(photoUploads.exhibitId, exhibitIds)).run();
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
