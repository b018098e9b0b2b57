import { and, eq, sql } from 'drizzle-orm';

import { isOneOf } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { outbox } from '@/database/schema';

export type OutboxEntry = typeof outbox.$inferSelect;
export type RecordType = OutboxEntry['recordType'];

/** Queues records for the next push. A queued record gets a new revision and loses its error. */
export function enqueueRecords(
  database: Database,
  recordType: RecordType,
  recordIds: readonly string[],
): void {
  database.run(sql`
    INSERT INTO ${outbox} (record_type, record_id, revision)
    SELECT ${recordType}, value, 1 FROM json_each(${JSON.stringify(recordIds)}) WHERE true
    ON CONFLICT DO UPDATE SET revision = revision + 1, error_code = NULL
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
