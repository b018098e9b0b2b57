import { desc, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import { getYear } from '@/domain/dates/calendarDate';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { sumExhibitCounts } from '@/domain/patterns/aggregates';
import { FEATURED_EXHIBIT_COUNT, resolveFeaturedIds } from '@/domain/yearInReview/featuredExhibits';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';

import { exhibitColumns, findExhibit, findExhibits } from './exhibitRepository';
import { defineLocalState } from './localStateRepository';
import { getSettings } from './settingsRepository';
import {
  countExhibitsByCategory,
  countExhibitsByReason,
  getTotalPaid,
  isLetGoInYear,
} from './statisticsRepository';

const featuredIdsByYear = defineLocalState(
  'featuredExhibitIdsByYear',
  z.record(z.string(), z.array(z.string())),
);

/** Ranks pedestals first, then photos, then the longest time together. */
export function listRankedExhibits(
  database: Database,
  year: number,
  limit = Number.MAX_SAFE_INTEGER,
): Exhibit[] {
  return database
    .select(exhibitColumns)
    .from(exhibits)
    .where(isLetGoInYear(year))
    .orderBy(
      isNull(exhibits.cutoutRemoteId),
      isNull(exhibits.photoRemoteId),
      desc(sql`julianday(${exhibits.letGoAt}) - julianday(${exhibits.boughtAt})`),
      desc(exhibits.letGoAt),
      desc(exhibits.number),
    )
    .limit(limit)
    .all();
}

function listFeaturedExhibits(database: Database, year: number): Exhibit[] {
  const storedIds = featuredIdsByYear.read(database)?.[year] ?? [];
  const validIds = findExhibits(database, storedIds)
    .filter((exhibit) => getYear(exhibit.letGoAt) === year)
    .map((exhibit) => exhibit.id);
  const featuredIds = resolveFeaturedIds(
    storedIds.map((id) => (validIds.includes(id) ? id : null)),
    listRankedExhibits(database, year, FEATURED_EXHIBIT_COUNT).map((exhibit) => exhibit.id),
  );
  return featuredIds.flatMap((id) => findExhibit(database, id) ?? []);
}

/** Returns null for a `year` without exhibits. */
export function getYearInReview(database: Database, year: number): YearInReview | null {
  const reasonCounts = countExhibitsByReason(database, year);
  const [topReason] = reasonCounts;
  const [topCategory] = countExhibitsByCategory(database, year);
  if (!topReason || !topCategory) return null;

  return {
    year,
    exhibitCount: sumExhibitCounts(reasonCounts),
    topReasonCode: topReason.reasonCode,
    topCategory: topCategory.category,
    totalPaid: getTotalPaid(database, getSettings(database).displayCurrency, year),
    featuredExhibits: listFeaturedExhibits(database, year),
  };
}

export interface FeaturedSelection {
  year: number;
  exhibitIds: string[];
}

export function saveFeaturedExhibits(
  database: Database,
  { year, exhibitIds }: FeaturedSelection,
): void {
  featuredIdsByYear.write(database, { ...featuredIdsByYear.read(database), [year]: exhibitIds });
}
