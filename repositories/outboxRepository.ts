import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { isOneOf, selectRows, selectRowsByKeys, toJsonTable } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, outbox, reviews, settings, tombstones } from '@/database/schema';

export type OutboxEntry = Omit<typeof outbox.$inferSelect, 'errorCode'>;
export type RecordType = OutboxEntry['recordType'];

/** A record that is already queued gets a new revision and loses its error. */
const REQUEUE_ON_CONFLICT = sql`ON CONFLICT DO UPDATE SET revision = revision + 1, error_code = NULL`;

/** Queues records for the next push. */
export function enqueueRecords(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): void {
  database.run(sql`
    INSERT INTO ${outbox} (record_type, record_id, revision)
    SELECT ${recordType}, value, 1 FROM ${toJsonTable(recordIds)} WHERE true
    ${REQUEUE_ON_CONFLICT}
  `);
}

export function enqueueAllRecords(database: Database): void {
  database.run(sql`
    INSERT INTO ${outbox} (record_type, record_id, revision)
    SELECT record_type, id, 1 FROM (
      SELECT 'exhibit' AS record_type, id, number FROM ${exhibits}
      UNION ALL SELECT 'exhibit', id, number FROM ${tombstones}
      UNION ALL SELECT 'review', id, NULL FROM ${reviews}
      UNION ALL SELECT 'settings', id, NULL FROM ${settings}
    ) ORDER BY number
    ${REQUEUE_ON_CONFLICT}
  `);
}

function isEntryOf(recordType: RecordType, recordIds: readonly string[]): SQL | undefined {
  return and(eq(outbox.recordType, recordType), isOneOf(outbox.recordId, recordIds));
}

export function dequeueRecords(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): void {
  database.delete(outbox).where(isEntryOf(recordType, recordIds)).run();
}

/** Returns those of `recordIds` that have an entry, refused or not. */
export function findQueuedIds(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): string[] {
  return selectRowsByKeys(database, {
    columns: { recordId: outbox.recordId },
    keyColumn: outbox.recordId,
    keys: recordIds,
    where: eq(outbox.recordType, recordType),
  }).map((entry) => entry.recordId);
}

/**
 * Lists exhibits first, the latest at the head. The server then knows the highest number before it
 * renumbers anything, and a restoring device receives the top of the Gallery first.
 */
export function listPendingEntries(database: Database): OutboxEntry[] {
  const { rowId, recordType, recordId, revision } = outbox;
  const entries = selectRows(database, {
    columns: { rowId, recordType, recordId, revision },
    from: outbox,
    where: isNull(outbox.errorCode),
  }).sort((left, right) => right.rowId - left.rowId);
  return recordType.enumValues.flatMap((type) =>
    entries.filter((entry) => entry.recordType === type),
  );
}

/** Removes those of `entries` whose record has not been saved again. */
export function completeEntries(database: Database, entries: readonly OutboxEntry[]): void {
  for (const recordType of outbox.recordType.enumValues) {
    const typeEntries = entries.filter((entry) => entry.recordType === recordType);
    for (const revision of new Set(typeEntries.map((entry) => entry.revision))) {
      const recordIds = typeEntries
        .filter((entry) => entry.revision === revision)
        .map((entry) => entry.recordId);
      database
        .delete(outbox)
        .where(and(isEntryOf(recordType, recordIds), eq(outbox.revision, revision)))
        .run();
    }
  }
}

/** Excludes `entry` from pushes until its record is saved again. */
export function refuseEntry(database: Database, entry: OutboxEntry, errorCode: string): void {
  database
    .update(outbox)
    .set({ errorCode })
    .where(
      and(
        eq(outbox.recordType, entry.recordType),
        eq(outbox.recordId, entry.recordId),
        eq(outbox.revision, entry.revision),
      ),
    )
    .run();
}
