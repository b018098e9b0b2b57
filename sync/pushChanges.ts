import type { Database } from '@/database/database';
import { splitIntoBatches } from '@/lib/splitIntoBatches';
import {
  completeEntries,
  findQueuedIds,
  listPendingEntries,
  type OutboxEntry,
  type RecordType,
  refuseEntry,
} from '@/repositories/outboxRepository';
import { dequeuePhotoUploads, enqueuePhotoUploads } from '@/repositories/photoUploadRepository';
import { findExhibitRecords, findTombstones } from '@/repositories/recordRepository';
import { findReviews } from '@/repositories/reviewRepository';
import { getSettings, SETTINGS_ID } from '@/repositories/settingsRepository';

import { type Schemas, sendBatch } from './api';
import { runConcurrently } from './runConcurrently';
import type { Session } from './syncContext';

const MAX_BATCH_SIZE = 500;
// The device reads and sends one batch while the server merges another.
const PUSH_CONCURRENCY = 3;

type Batch = Required<Schemas['PushRequestInput']>;

function getRecordIds(entries: readonly OutboxEntry[], recordType: RecordType): string[] {
  return entries.filter((entry) => entry.recordType === recordType).map((entry) => entry.recordId);
}

function readBatch(database: Database, entries: OutboxEntry[]): Batch {
  const exhibitIds = getRecordIds(entries, 'exhibit');
  return {
    exhibits: [
      ...findExhibitRecords(database, exhibitIds).map((record) => ({ ...record, deletedAt: null })),
      ...findTombstones(database, exhibitIds),
    ],
    reviews: findReviews(database, getRecordIds(entries, 'review')),
    settings: getRecordIds(entries, 'settings').length > 0 ? getSettings(database) : null,
  };
}

function updateOutbox(
  database: Database,
  entries: OutboxEntry[],
  rejectedRecords: Schemas['RejectedRecord'][],
): void {
  const acceptedEntries: OutboxEntry[] = [];
  for (const entry of entries) {
    const rejection = rejectedRecords.find(
      ({ type, id }) => type === entry.recordType && (id ?? SETTINGS_ID) === entry.recordId,
    );
    if (rejection) refuseEntry(database, entry, rejection.code);
    else acceptedEntries.push(entry);
  }
  completeEntries(database, acceptedEntries);
}

/** Queues each photo that the server is missing, and dequeues those it has or no longer needs. */
function updatePhotoUploads(database: Database, batch: Batch, missingMediaIds: string[]): void {
  const exhibitIds = batch.exhibits.map(({ id }) => id);
  // The response says nothing about an exhibit that was refused, or edited during the request.
  const queuedIds = new Set(findQueuedIds(database, 'exhibit', exhibitIds));
  const missingPhotoIds = new Set<string | null>(missingMediaIds);
  const idsToEnqueue: string[] = [];
  const idsToDequeue: string[] = [];
  for (const exhibit of batch.exhibits) {
    if (exhibit.deletedAt !== null || queuedIds.has(exhibit.id)) continue;
    if (missingPhotoIds.has(exhibit.photoRemoteId)) idsToEnqueue.push(exhibit.id);
    else idsToDequeue.push(exhibit.id);
  }
  enqueuePhotoUploads(database, idsToEnqueue);
  dequeuePhotoUploads(database, idsToDequeue);
}

async function pushBatch(session: Session, entries: OutboxEntry[]): Promise<void> {
  const batch = readBatch(session.database, entries);
  const { rejectedRecords, missingMediaIds } = await sendBatch(session, batch);
  session.database.transaction((transaction) => {
    updateOutbox(transaction, entries, rejectedRecords);
    updatePhotoUploads(transaction, batch, missingMediaIds);
  });
  session.onOutboxChange();
}

/** Pushes the entries that the outbox has when it is called. Returns their count. */
export async function pushChanges(session: Session): Promise<number> {
  const entries = listPendingEntries(session.database);
  const [firstBatch, ...otherBatches] = splitIntoBatches(entries, MAX_BATCH_SIZE);
  // The first batch has the highest numbers, so it must commit before any other.
  if (firstBatch) await pushBatch(session, firstBatch);
  await runConcurrently(otherBatches, PUSH_CONCURRENCY, (batch) => pushBatch(session, batch));
  return entries.length;
}
