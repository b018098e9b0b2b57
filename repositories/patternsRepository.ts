import { and, count, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { exhibits, reviews } from '@/database/schema';
import type { DisposalMethod } from '@/domain/exhibits/exhibit';
import { sumExhibitCounts } from '@/domain/patterns/aggregates';
import {
  type DisposalCount,
  MIN_PATTERN_EXHIBIT_COUNT,
  type Patterns,
  type YearPreview,
} from '@/domain/patterns/patterns';
import type { Proportion } from '@/domain/patterns/proportion';
import { type CategoryUsage, summarizeUsage } from '@/domain/patterns/usage';

import { listYearCounts, type YearCount } from './exhibitRepository';
import { getSettings } from './settingsRepository';
import { countExhibitsByReason, getTotalPaid, isLetGoInYear } from './statisticsRepository';
import { listRankedExhibits } from './yearInReviewRepository';

const usedDays = sql`julianday(${exhibits.lastUsedAt}) - julianday(${exhibits.boughtAt})`;
const ownedDays = sql`julianday(${exhibits.letGoAt}) - julianday(${exhibits.boughtAt})`;

function listCategoryUsages(database: Database, year?: number): CategoryUsage[] {
  return database
    .select({
      category: exhibits.category,
      exhibitCount: count(),
      totalOwnedDays: sql<number>`total(${ownedDays})`,
      // The default build of SQLite has no median function.
      usedDayCounts: sql`
        json_group_array(CAST(${usedDays} AS INTEGER)) FILTER (WHERE ${isNotNull(exhibits.lastUsedAt)})
      `.mapWith((json: string) => JSON.parse(json) as number[]),
    })
    .from(exhibits)
    .where(and(isLetGoInYear(year), isNotNull(exhibits.boughtAt)))
    .groupBy(exhibits.category)
    .all();
}

/** Most common first. */
function countExhibitsByDisposalMethod(database: Database, year?: number): DisposalCount[] {
  return database
    .select({
      disposalMethod: sql<DisposalMethod>`${exhibits.disposalMethod}`,
      exhibitCount: count(),
    })
    .from(exhibits)
    .where(and(isLetGoInYear(year), isNotNull(exhibits.disposalMethod)))
    .groupBy(exhibits.disposalMethod)
    .orderBy(desc(count()), exhibits.disposalMethod)
    .all();
}

function countGoodCalls(database: Database, year?: number): Proportion {
  const exhibitIds = database.select({ id: exhibits.id }).from(exhibits).where(isLetGoInYear(year));
  const isInYear = year === undefined ? undefined : inArray(reviews.id, exhibitIds);
  const [goodCalls = { matchCount: 0, totalCount: 0 }] = database
    .select({
      matchCount: sql<number>`count(*) FILTER (WHERE ${eq(reviews.answer, 'no_regret')})`,
      totalCount: count(),
    })
    .from(reviews)
    .where(and(isInYear, isNotNull(reviews.answer)))
    .all();
  return goodCalls;
}

function findYearPreview(database: Database, yearCount: YearCount | undefined): YearPreview | null {
  if (!yearCount) return null;
  const [exhibit] = listRankedExhibits(database, yearCount.year, 1);
  return exhibit ? { ...yearCount, exhibit } : null;
}

/** Covers all time when `requestedYear` is undefined or no longer selectable. */
export function getPatterns(database: Database, requestedYear?: number): Patterns {
  const yearCounts = listYearCounts(database);
  const museumExhibitCount = sumExhibitCounts(yearCounts);
  const isYearSelectable = yearCounts.length > 1 && museumExhibitCount >= MIN_PATTERN_EXHIBIT_COUNT;
  const selectableYearCounts = isYearSelectable ? yearCounts : [];
  const yearCount = selectableYearCounts.find((candidate) => candidate.year === requestedYear);
  const year = yearCount?.year;

  return {
    year,
    selectableYears: selectableYearCounts.map((candidate) => candidate.year),
    exhibitCount: yearCount?.exhibitCount ?? museumExhibitCount,
    reasonCounts: countExhibitsByReason(database, year),
    ...summarizeUsage(listCategoryUsages(database, year)),
    totalPaid: getTotalPaid(database, getSettings(database).displayCurrency, year),
    disposalCounts: countExhibitsByDisposalMethod(database, year),
    goodCalls: countGoodCalls(database, year),
    yearPreview: findYearPreview(database, yearCount ?? yearCounts[0]),
  };
}
