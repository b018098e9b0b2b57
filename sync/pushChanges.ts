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
import { reconcilePhotoUploads } from '@/repositories/photoUploadRepository';
import { findExhibitRecords, findTombstones } from '@/repositories/recordRepository';
import { findReviews } from '@/repositories/reviewRepository';
import { getSettings, SETTINGS_ID } from '@/repositories/settingsRepository';

import { type Schemas, sendBatch } from './api';
import { runConcurrently } from './runConcurrently';
import type { Session } from './syncContext';

const MAX_BATCH_SIZE = 500;
// The device reads and sends one batch while the server merges another.
const PUSH_CONCURRENCY = 3;

function getRecordIds(entries: readonly OutboxEntry[], recordType: RecordType): string[] {
  return entries.filter((entry) => entry.recordType === recordType).map((entry) => entry.recordId);
}

function readBatch(database: Database, entries: OutboxEntry[]): Schemas['PushRequestInput'] {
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

function storeResponse(
  database: Database,
  entries: OutboxEntry[],
  { rejectedRecords, missingMediaIds }: Schemas['PushResponse'],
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

  // The response says nothing about the photo of an exhibit that was edited during the request.
  const acceptedIds = getRecordIds(acceptedEntries, 'exhibit');
  const editedIds = new Set(findQueuedIds(database, 'exhibit', acceptedIds));
  const completedIds = acceptedIds.filter((id) => !editedIds.has(id));
  reconcilePhotoUploads(database, completedIds, missingMediaIds);
}

async function pushBatch(session: Session, entries: OutboxEntry[]): Promise<void> {
  const response = await sendBatch(session, readBatch(session.database, entries));
  session.database.transaction((transaction) => storeResponse(transaction, entries, response));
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
