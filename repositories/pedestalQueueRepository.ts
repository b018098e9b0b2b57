import { and, desc, eq, getTableColumns, isNotNull, isNull, or, sql } from 'drizzle-orm';

import { isOneOf, selectRowsByKeys } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, outbox, pedestalRequests, photoUploads } from '@/database/schema';
import { getCutoutFileName } from '@/domain/exhibits/exhibitFiles';
import type { PedestalRequest } from '@/domain/pedestals/pedestal';

import { findExhibit } from './exhibitRepository';
import { enqueueRecords } from './outboxRepository';
import { findPedestalRequest } from './pedestalRepository';

export interface QueuedPedestalRequest extends PedestalRequest {
  photoRemoteId: string | null;
  /** Set when the server refused the exhibit or its photo. */
  backupErrorCode: string | null;
}

const isPending = isNull(pedestalRequests.errorCode);

export function hasPendingPedestalRequests(database: Database): boolean {
  return database.select().from(pedestalRequests).where(isPending).limit(1).all().length > 0;
}

/** Returns the newest pending request that waits for neither a push nor an upload. */
export function findNextPedestalRequest(database: Database): QueuedPedestalRequest | null {
  const { exhibitId } = pedestalRequests;
  const backupErrorCode = sql<
    string | null
  >`coalesce(${outbox.errorCode}, ${photoUploads.errorCode})`;
  const isBackedUp = and(isNull(outbox.recordId), isNull(photoUploads.exhibitId));
  const [request] = database
    .select({
      ...getTableColumns(pedestalRequests),
      photoRemoteId: exhibits.photoRemoteId,
      backupErrorCode,
    })
    .from(pedestalRequests)
    .innerJoin(exhibits, eq(exhibits.id, exhibitId))
    .leftJoin(outbox, and(eq(outbox.recordType, 'exhibit'), eq(outbox.recordId, exhibitId)))
    .leftJoin(photoUploads, eq(photoUploads.exhibitId, exhibitId))
    .where(and(isPending, or(isBackedUp, isNotNull(backupErrorCode))))
    .orderBy(desc(sql`${pedestalRequests}.rowid`))
    .limit(1)
    .all();
  return request ?? null;
}

/** While a request is in progress, the user can reframe it, withdraw it or replace the photo. */
function isCurrent(database: Database, request: QueuedPedestalRequest): boolean {
  const storedRequest = findPedestalRequest(database, request.exhibitId);
  return (
    storedRequest?.action === request.action &&
    JSON.stringify(storedRequest.region) === JSON.stringify(request.region) &&
    findExhibit(database, request.exhibitId)?.photoRemoteId === request.photoRemoteId
  );
}

/** The file store must already hold the files of `cutoutId`, which is null for a removal. */
export function completePedestalRequest(
  database: Database,
  request: QueuedPedestalRequest,
  cutoutId: string | null,
): void {
  const { exhibitId } = request;
  database.transaction((transaction) => {
    if (!isCurrent(transaction, request)) return;
    transaction
      .update(exhibits)
      .set({
        cutoutRemoteId: cutoutId,
        cutoutFileName: cutoutId && getCutoutFileName(cutoutId, 'full'),
        cutoutThumbnailFileName: cutoutId && getCutoutFileName(cutoutId, 'thumbnail'),
      })
      .where(eq(exhibits.id, exhibitId))
      .run();
    transaction.delete(pedestalRequests).where(eq(pedestalRequests.exhibitId, exhibitId)).run();
    // A concurrent pull may carry an older or a newer cut-out. The outbox entry makes that pull
    // skip the exhibit, and a later one fetch its final state.
    enqueueRecords(transaction, 'exhibit', [exhibitId]);
  });
}

export function failPedestalRequest(
  database: Database,
  request: QueuedPedestalRequest,
  errorCode: string,
): void {
  if (!isCurrent(database, request)) return;
  database
    .update(pedestalRequests)
    .set({ errorCode })
    .where(eq(pedestalRequests.exhibitId, request.exhibitId))
    .run();
}

export function findQueuedRemovalIds(database: Database, exhibitIds: readonly string[]): string[] {
  return selectRowsByKeys(database, {
    columns: { exhibitId: pedestalRequests.exhibitId },
    keyColumn: pedestalRequests.exhibitId,
    keys: exhibitIds,
    where: eq(pedestalRequests.action, 'remove'),
  }).map((request) => request.exhibitId);
}

/** Cut-outs cannot be pushed, so a server that may have lost them is asked to make them again. */
export function requestExistingCutouts(database: Database): void {
  database.run(sql`
    INSERT INTO ${pedestalRequests} (exhibit_id, action)
    SELECT id, 'create' FROM ${exhibits} WHERE cutout_remote_id IS NOT NULL ORDER BY number
    ON CONFLICT DO NOTHING
  `);
}

/** Reverses `requestExistingCutouts` for the exhibits whose cut-out the server still has. */
export function cancelExistingCutoutRequests(
  database: Database,
  exhibitIds: readonly string[],
): void {
  if (exhibitIds.length === 0) return;
  database.run(sql`
    DELETE FROM ${pedestalRequests} WHERE action = 'create' AND region IS NULL AND exhibit_id IN (
      SELECT id FROM ${exhibits}
      WHERE ${isOneOf(exhibits.id, exhibitIds)} AND cutout_remote_id IS NOT NULL
    )
  `);
}
