import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  isNotNull,
  isNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database } from '@/database/database';
import { exhibits, outbox, photoUploads } from '@/database/schema';
import type { PendingBackup, RefusedRecord } from '@/domain/sync/syncStatus';

import { getSettings } from './settingsRepository';

// What the server does not have yet: the outbox of records and that of photos, read together.

const MAX_LISTED_REFUSALS = 20;
const QUEUES = [outbox, photoUploads] as const;

function hasRows(database: Database, queue: (typeof QUEUES)[number], condition?: SQL): boolean {
  return database.select().from(queue).where(condition).limit(1).all().length > 0;
}

/** The default settings are queued too, but they are not a change that the user made. */
function isUserChange(database: Database): SQL | undefined {
  const isEdited = Object.values(getSettings(database).editedAt).some((editedAt) => editedAt > 0);
  return isEdited ? undefined : ne(outbox.recordType, 'settings');
}

export function hasUnsyncedChanges(database: Database): boolean {
  return hasRows(database, outbox, isUserChange(database)) || hasRows(database, photoUploads);
}

export function hasRefusedRecords(database: Database): boolean {
  return QUEUES.some((queue) => hasRows(database, queue, isNotNull(queue.errorCode)));
}

function getRefusals(database: Database): Pick<PendingBackup, 'refusedCount' | 'refusedRecords'> {
  // One row for each exhibit. `min` prefers the exhibit to its photo, and that to its review.
  const refusals = sql`(
    SELECT record_id, min(subject) AS subject, error_code FROM (
      SELECT record_id, record_type AS subject, error_code FROM ${outbox}
      UNION ALL SELECT exhibit_id, 'photo', error_code FROM ${photoUploads}
    ) WHERE error_code IS NOT NULL GROUP BY record_id
  ) AS refusals`;
  const rows = database
    .select({
      subject: sql<RefusedRecord['subject']>`refusals.subject`,
      errorCode: sql<string>`refusals.error_code`,
      exhibit: { id: exhibits.id, number: exhibits.number, title: exhibits.title },
      refusedCount: sql<number>`count(*) OVER ()`,
    })
    .from(refusals)
    .leftJoin(exhibits, eq(exhibits.id, sql`refusals.record_id`))
    .orderBy(desc(exhibits.number))
    .limit(MAX_LISTED_REFUSALS)
    .all();
  return {
    refusedCount: rows[0]?.refusedCount ?? 0,
    refusedRecords: rows.map(({ subject, errorCode, exhibit }) => ({
      subject,
      errorCode,
      exhibit,
    })),
  };
}

export function getPendingBackup(database: Database): PendingBackup {
  // A review has the id of its exhibit.
  const changes = database
    .select({ count: countDistinct(outbox.recordId) })
    .from(outbox)
    .where(and(isNull(outbox.errorCode), isUserChange(database)))
    .get();
  const photos = database
    .select({ count: count() })
    .from(photoUploads)
    .where(isNull(photoUploads.errorCode))
    .get();
  return {
    changeCount: changes?.count ?? 0,
    photoCount: photos?.count ?? 0,
    ...getRefusals(database),
  };
}

export function retryRefusedRecords(database: Database): void {
  for (const queue of QUEUES) {
    database.update(queue).set({ errorCode: null }).where(isNotNull(queue.errorCode)).run();
  }
}
