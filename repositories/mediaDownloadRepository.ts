import { and, count, desc, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import type { MediaVariant } from '@/domain/exhibits/exhibitFiles';
import {
  getMediaFileName,
  MEDIA_FIELDS,
  type MediaFile,
  type MediaKind,
} from '@/domain/sync/media';

import { mediaColumns } from './recordRepository';

// In the order of the index `exhibits_missing_thumbnail`, which SQLite otherwise would not use.
const THUMBNAIL_KINDS: readonly MediaKind[] = ['photo', 'cutout'];

export interface PageRange {
  offset: number;
  limit: number;
}

function isMissing(kinds: readonly MediaKind[], variant: MediaVariant): SQL | undefined {
  return or(
    ...kinds.map((kind) => {
      const fields = MEDIA_FIELDS[kind];
      return and(isNotNull(exhibits[fields.id]), isNull(exhibits[fields[variant]]));
    }),
  );
}

/** Returns the missing files of each exhibit that has some, in the Gallery's order. */
function listMissingFiles(
  database: Database,
  kinds: readonly MediaKind[],
  variant: MediaVariant,
  { offset, limit }: PageRange,
): MediaFile[][] {
  const rows = database
    .select(mediaColumns)
    .from(exhibits)
    .where(isMissing(kinds, variant))
    .orderBy(desc(exhibits.letGoAt), desc(exhibits.number))
    .limit(limit)
    .offset(offset)
    .all();
  return rows.map((row) =>
    kinds.flatMap((kind) => {
      const mediaId = row[MEDIA_FIELDS[kind].id];
      const isDownloaded = row[MEDIA_FIELDS[kind][variant]] !== null;
      return mediaId === null || isDownloaded ? [] : { exhibitId: row.id, kind, mediaId, variant };
    }),
  );
}

export function listMissingThumbnails(database: Database, range: PageRange): MediaFile[][] {
  return listMissingFiles(database, THUMBNAIL_KINDS, 'thumbnail', range);
}

export function listMissingCutouts(database: Database, range: PageRange): MediaFile[][] {
  return listMissingFiles(database, ['cutout'], 'full', range);
}

/** Counts exhibits, not files. */
export function countMissingThumbnails(database: Database): number {
  const row = database
    .select({ exhibitCount: count() })
    .from(exhibits)
    .where(isMissing(THUMBNAIL_KINDS, 'thumbnail'))
    .get();
  return row?.exhibitCount ?? 0;
}

/** Records that this device holds `file`, unless its exhibit has other media by now. */
export function attachMediaFile(database: Database, file: MediaFile): void {
  const fields = MEDIA_FIELDS[file.kind];
  database
    .update(exhibits)
    .set({ [fields[file.variant]]: getMediaFileName(file) })
    .where(and(eq(exhibits.id, file.exhibitId), eq(exhibits[fields.id], file.mediaId)))
    .run();
}
