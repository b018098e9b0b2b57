import { desc, eq, getTableColumns, max } from 'drizzle-orm';

import { isOneOf, upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, reviews, tombstones, yearCounts } from '@/database/schema';
import type { Exhibit, Tombstone } from '@/domain/exhibits/exhibit';
import { normalizeText } from '@/domain/text/normalizeText';

import { dequeueRecords } from './outboxRepository';

const { normalizedName, normalizedText, ...exhibitColumns } = getTableColumns(exhibits);

/** The selection that returns an `Exhibit`. */
export { exhibitColumns };

export function findExhibit(database: Database, exhibitId: string): Exhibit | null {
  const [exhibit] = database
    .select(exhibitColumns)
    .from(exhibits)
    .where(eq(exhibits.id, exhibitId))
    .all();
  return exhibit ?? null;
}

export function findExhibits(database: Database, exhibitIds: readonly string[]): Exhibit[] {
  return database
    .select(exhibitColumns)
    .from(exhibits)
    .where(isOneOf(exhibits.id, exhibitIds))
    .all();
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

function addSearchColumns(exhibit: Exhibit): typeof exhibits.$inferSelect {
  const { name, title, reasonText } = exhibit;
  const nameAndTitle = title.includes(name) ? title : `${name} ${title}`;
  return {
    normalizedName: normalizeText(name),
    normalizedText: normalizeText(`${nameAndTitle} ${reasonText ?? ''}`),
    ...exhibit,
  };
}

/** Writes exhibits as given, without queueing them for sync. */
export function storeExhibits(database: Database, records: readonly Exhibit[]): void {
  upsertRows(database, exhibits, records.map(addSearchColumns));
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
