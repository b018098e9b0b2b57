import { getTableColumns } from 'drizzle-orm';

import { selectRowsByKeys } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, tombstones } from '@/database/schema';
import type { ExhibitRecord, Tombstone } from '@/domain/exhibits/exhibit';
import type { LocalMediaState } from '@/domain/sync/media';

import { exhibitColumns } from './exhibitRepository';

const {
  photoFileName,
  photoThumbnailFileName,
  cutoutFileName,
  cutoutThumbnailFileName,
  ...recordColumns
} = exhibitColumns;

/** The selection that returns an exhibit's id and its `LocalMediaState`. */
export const mediaColumns = {
  id: exhibits.id,
  photoRemoteId: exhibits.photoRemoteId,
  cutoutRemoteId: exhibits.cutoutRemoteId,
  photoFileName,
  photoThumbnailFileName,
  cutoutFileName,
  cutoutThumbnailFileName,
};

/** Returns exhibits without the file names, which never leave this device. */
export function findExhibitRecords(
  database: Database,
  exhibitIds: readonly string[],
): ExhibitRecord[] {
  return selectRowsByKeys(database, {
    columns: recordColumns,
    keyColumn: exhibits.id,
    keys: exhibitIds,
  });
}

export function findMediaByExhibitId(
  database: Database,
  exhibitIds: readonly string[],
): Map<string, LocalMediaState> {
  const rows = selectRowsByKeys(database, {
    columns: mediaColumns,
    keyColumn: exhibits.id,
    keys: exhibitIds,
  });
  return new Map(rows.map((row) => [row.id, row]));
}

export function findTombstones(database: Database, exhibitIds: readonly string[]): Tombstone[] {
  return selectRowsByKeys(database, {
    columns: getTableColumns(tombstones),
    keyColumn: tombstones.id,
    keys: exhibitIds,
  });
}
