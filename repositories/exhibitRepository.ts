import { desc, getTableColumns, max } from 'drizzle-orm';

import { isOneOf, selectRowsByKeys, upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, reviews, tombstones, yearCounts } from '@/database/schema';
import type { Exhibit, Tombstone } from '@/domain/exhibits/exhibit';

import { buildExhibitRow } from './exhibitRow';
import { dequeueRecords } from './outboxRepository';

const { normalizedName, normalizedText, ...exhibitColumns } = getTableColumns(exhibits);

/** The selection that returns an `Exhibit`. */
export { exhibitColumns };

export function findExhibits(database: Database, exhibitIds: readonly string[]): Exhibit[] {
  return selectRowsByKeys(database, {
    columns: exhibitColumns,
    keyColumn: exhibits.id,
    keys: exhibitIds,
  });
}

export function findExhibit(database: Database, exhibitId: string): Exhibit | null {
  return findExhibits(database, [exhibitId])[0] ?? null;
}

export interface YearCount {
  year: number;
  exhibitCount: number;
}

/** Returns the years that have exhibits, latest first. */
export function listYearCounts(database: Database): YearCount[] {
  return database.select().from(yearCounts).orderBy(desc(yearCounts.year)).all();
}

/** Counts deleted exhibits too. Returns 0 for a museum that never had an exhibit. */
export function getHighestExhibitNumber(database: Database): number {
  const highestNumbers = [exhibits, tombstones].map(
    (table) =>
      database
        .select({ number: max(table.number) })
        .from(table)
        .get()?.number ?? 0,
  );
  return Math.max(...highestNumbers);
}

/** Writes exhibits as given, without queueing them for sync. */
export function storeExhibits(database: Database, records: readonly Exhibit[]): void {
  const rows = records.map((exhibit) => buildExhibitRow(exhibit, exhibit));
  upsertRows(database, exhibits, rows);
}

/** Replaces exhibits and their reviews with tombstones, without queueing those for sync. */
export function storeTombstones(database: Database, records: readonly Tombstone[]): void {
  if (records.length === 0) return;
  const exhibitIds = records.map((tombstone) => tombstone.id);
  upsertRows(database, tombstones, records);
  database.delete(exhibits).where(isOneOf(exhibits.id, exhibitIds)).run();
  database.delete(reviews).where(isOneOf(reviews.id, exhibitIds)).run();
  dequeueRecords(database, 'review', exhibitIds);
}
