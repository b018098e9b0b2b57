import { and, between, count, desc, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import { getYearBounds } from '@/domain/dates/calendarDate';
import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import type { GalleryExhibit } from '@/domain/gallery/gallery';
import { parseSearchQuery } from '@/domain/gallery/searchQuery';
import { sumExhibitCounts } from '@/domain/patterns/aggregates';

import { listYearCounts } from './exhibitRepository';
import { isLetGoInYear } from './statisticsRepository';

const PAGE_SIZE = 24;

const galleryColumns = {
  id: exhibits.id,
  number: exhibits.number,
  name: exhibits.name,
  title: exhibits.title,
  isTitleEdited: exhibits.isTitleEdited,
  category: exhibits.category,
  letGoAt: exhibits.letGoAt,
  photoRemoteId: exhibits.photoRemoteId,
  photoThumbnailFileName: exhibits.photoThumbnailFileName,
  cutoutThumbnailFileName: exhibits.cutoutThumbnailFileName,
};

/** The sort key of a page's last exhibit. Numbers can repeat until a sync resolves them. */
export type GalleryCursor = Pick<GalleryExhibit, 'letGoAt' | 'number' | 'id'>;

export interface GalleryPage {
  exhibits: GalleryExhibit[];
  nextCursor: GalleryCursor | null;
}

function buildSearchCondition(searchText: string): SQL | undefined {
  const { terms, exhibitNumber } = parseSearchQuery(searchText);
  return or(
    // Unlike LIKE, instr gives `%` and `_` no meaning.
    and(...terms.map((term) => sql`instr(${exhibits.normalizedText}, ${term}) > 0`)),
    exhibitNumber === null ? undefined : eq(exhibits.number, exhibitNumber),
  );
}

/** Covers every property of `filter` except `year`. */
function buildMatchCondition(filter: ExhibitFilter): SQL | undefined {
  return and(
    filter.category && eq(exhibits.category, filter.category),
    filter.reasonCode && eq(exhibits.reasonCode, filter.reasonCode),
    filter.disposalMethod && eq(exhibits.disposalMethod, filter.disposalMethod),
    filter.needsName ? eq(exhibits.name, '') : undefined,
    buildSearchCondition(filter.searchText ?? ''),
  );
}

function buildRangeCondition(
  year: number | undefined,
  cursor: GalleryCursor | null,
): SQL | undefined {
  const isAfterCursor = cursor
    ? sql`(${exhibits.letGoAt}, ${exhibits.number}, ${exhibits.id}) < (${cursor.letGoAt}, ${cursor.number}, ${cursor.id})`
    : undefined;
  if (year === undefined) return isAfterCursor;

  // SQLite seeks to one upper bound only, so both must be at the cursor.
  const [firstDate, lastDate] = getYearBounds(year);
  return and(isAfterCursor, between(exhibits.letGoAt, firstDate, cursor?.letGoAt ?? lastDate));
}

/** Latest let-go date first. A null `cursor` selects the first page. */
export function listGalleryPage(
  database: Database,
  filter: ExhibitFilter,
  cursor: GalleryCursor | null,
): GalleryPage {
  const rows = database
    .select(galleryColumns)
    .from(exhibits)
    .where(and(buildRangeCondition(filter.year, cursor), buildMatchCondition(filter)))
    .orderBy(desc(exhibits.letGoAt), desc(exhibits.number), desc(exhibits.id))
    .limit(PAGE_SIZE)
    .all();
  return { exhibits: rows, nextCursor: rows[PAGE_SIZE - 1] ?? null };
}

export function countGalleryExhibits(database: Database, filter: ExhibitFilter): number {
  const matchCondition = buildMatchCondition(filter);
  if (matchCondition === undefined) {
    return sumExhibitCounts(
      listYearCounts(database).filter(
        ({ year }) => filter.year === undefined || year === filter.year,
      ),
    );
  }

  const [row] = database
    .select({ exhibitCount: count() })
    .from(exhibits)
    .where(and(isLetGoInYear(filter.year), matchCondition))
    .all();
  return row?.exhibitCount ?? 0;
}

export function listGalleryExhibitIds(database: Database, filter: ExhibitFilter): string[] {
  return database
    .select({ id: exhibits.id })
    .from(exhibits)
    .where(and(isLetGoInYear(filter.year), buildMatchCondition(filter)))
    .all()
    .map(({ id }) => id);
}

export function findHighestNumberedExhibit(database: Database): GalleryExhibit | null {
  const [exhibit] = database
    .select(galleryColumns)
    .from(exhibits)
    .orderBy(desc(exhibits.number))
    .limit(1)
    .all();
  return exhibit ?? null;
}
