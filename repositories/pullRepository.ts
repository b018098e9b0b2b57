import { sql } from 'drizzle-orm';

import { toJsonTable, upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, outbox, tombstones } from '@/database/schema';
import type { ExhibitRecord, Tombstone } from '@/domain/exhibits/exhibit';
import { refreshGeneratedValues } from '@/domain/exhibits/refreshGeneratedValues';
import type { Review } from '@/domain/reviews/review';
import type { Settings } from '@/domain/settings/settings';
import { getRetainedFiles, MEDIA_FIELDS } from '@/domain/sync/media';

import { storeTombstones } from './exhibitRepository';
import { buildExhibitRow } from './exhibitRow';
import { dequeueRecords, findQueuedIds, type RecordType } from './outboxRepository';
import { cancelExistingCutoutRequests, findQueuedRemovalIds } from './pedestalQueueRepository';
import { findMediaByExhibitId } from './recordRepository';
import { storeReviews } from './reviewRepository';
import { SETTINGS_ID, storeSettings } from './settingsRepository';

function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

function getIdsWithCutout(records: readonly ExhibitRecord[]): string[] {
  return getIds(records.filter((record) => record.cutoutRemoteId !== null));
}

/**
 * Returns the ids that a pull must not overwrite: those of deleted exhibits, and those of queued
 * records, which the server merges and sends again after the push.
 */
function findProtectedIds(database: Database, recordType: RecordType, ids: string[]): Set<string> {
  const rows = database.all<{ value: string }>(sql`
    SELECT value FROM ${toJsonTable(ids)}
    WHERE EXISTS (SELECT 1 FROM ${tombstones} WHERE ${tombstones.id} = value)
      OR EXISTS (SELECT 1 FROM ${outbox} WHERE record_type = ${recordType} AND record_id = value)
  `);
  return new Set(rows.map(({ value }) => value));
}

function adoptNumbers(database: Database, records: readonly ExhibitRecord[]): void {
  if (records.length === 0) return;
  const numbersById = Object.fromEntries(records.map(({ id, number }) => [id, number]));
  for (const table of [exhibits, tombstones]) {
    database.run(sql`
      UPDATE ${table} SET number = pulled.value
      FROM ${toJsonTable(numbersById)} AS pulled WHERE ${table.id} = pulled.key
    `);
  }
}

function omitRemovedCutouts(database: Database, records: ExhibitRecord[]): ExhibitRecord[] {
  const removalIds = new Set(findQueuedRemovalIds(database, getIdsWithCutout(records)));
  return records.map((record) =>
    removalIds.has(record.id) ? { ...record, cutoutRemoteId: null } : record,
  );
}

export function storePulledExhibits(
  database: Database,
  records: readonly ExhibitRecord[],
): { hasNewMedia: boolean } {
  if (records.length === 0) return { hasNewMedia: false };

  const protectedIds = findProtectedIds(database, 'exhibit', getIds(records));
  const protectedRecords = records.filter(({ id }) => protectedIds.has(id));
  const otherRecords = records.filter(({ id }) => !protectedIds.has(id));
  adoptNumbers(database, protectedRecords);
  cancelExistingCutoutRequests(database, getIdsWithCutout(records));

  const replacements = omitRemovedCutouts(database, otherRecords);
  const localMedia = findMediaByExhibitId(database, getIds(replacements));
  const rows = replacements.map((record) =>
    buildExhibitRow(
      refreshGeneratedValues(record),
      getRetainedFiles(localMedia.get(record.id), record),
    ),
  );
  upsertRows(database, exhibits, rows);

  const hasNewMedia = Object.values(MEDIA_FIELDS).some(({ id: field }) =>
    replacements.some(
      (record) => record[field] !== null && record[field] !== localMedia.get(record.id)?.[field],
    ),
  );
  return { hasNewMedia };
}

/** A deletion wins over whatever this device has queued. */
export function storePulledTombstones(database: Database, records: readonly Tombstone[]): void {
  if (records.length === 0) return;
  storeTombstones(database, records);
  dequeueRecords(database, 'exhibit', getIds(records));
}

export function storePulledReviews(database: Database, records: readonly Review[]): void {
  if (records.length === 0) return;
  const protectedIds = findProtectedIds(database, 'review', getIds(records));
  const replacements = records.filter(({ id }) => !protectedIds.has(id));
  storeReviews(database, replacements);
}

export function storePulledSettings(database: Database, record: Settings): void {
  const isQueued = findQueuedIds(database, 'settings', [SETTINGS_ID]).length > 0;
  if (!isQueued) storeSettings(database, record);
}
