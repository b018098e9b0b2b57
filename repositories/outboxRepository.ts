import { and, eq, isNull, sql } from 'drizzle-orm';

import { isOneOf, selectRows, toJsonTable } from '@/database/bulkStatements';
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

export function dequeueRecords(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): void {
  database
    .delete(outbox)
    .where(and(eq(outbox.recordType, recordType), isOneOf(outbox.recordId, recordIds)))
    .run();
}

/** Returns those of `recordIds` that have an entry, refused or not. */
export function findQueuedIds(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): string[] {
  return database
    .select({ recordId: outbox.recordId })
    .from(outbox)
    .where(and(eq(outbox.recordType, recordType), isOneOf(outbox.recordId, recordIds)))
    .all()
    .map((entry) => entry.recordId);
}

/**
 * Lists exhibits first, the latest at the head. The server then knows the highest number before it
 * renumbers anything, and a restoring device receives the top of the Gallery first.
 */
export function listPendingEntries(database: Database): OutboxEntry[] {
  const { recordType, recordId, revision } = outbox;
  return selectRows(database, {
    columns: { recordType, recordId, revision },
    from: outbox,
    where: isNull(outbox.errorCode),
    orderBy: sql`${recordType}, rowid DESC`,
  });
}

/** Removes those of `entries` whose record has not been saved again. */
export function completeEntries(database: Database, entries: readonly OutboxEntry[]): void {
  for (const recordType of new Set(entries.map((entry) => entry.recordType))) {
    const revisionsById = Object.fromEntries(
      entries
        .filter((entry) => entry.recordType === recordType)
        .map(({ recordId, revision }) => [recordId, revision]),
    );
    // CROSS JOIN makes SQLite look up each id, where it would otherwise scan the outbox.
    database.run(sql`
      DELETE FROM ${outbox} WHERE rowid IN (
        SELECT ${outbox}.rowid FROM ${toJsonTable(revisionsById)} CROSS JOIN ${outbox}
        ON record_type = ${recordType} AND record_id = key AND revision = value
      )
    `);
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
