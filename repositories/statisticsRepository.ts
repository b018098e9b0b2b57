import { between, count, desc, min, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { exhibits } from '@/database/schema';
import { getYearBounds } from '@/domain/dates/calendarDate';
import type { CategoryCount, ReasonCount, TotalPaid } from '@/domain/statistics/statistics';

/** The condition for an aggregate over one year. Matches every exhibit when `year` is undefined. */
export function isLetGoInYear(year: number | undefined): SQL | undefined {
  if (year === undefined) return undefined;
  // The unary plus disables the date index: for a large year, one sequential scan of the table is
  // about twice as fast as a row lookup for each index entry.
  return between(sql`+${exhibits.letGoAt}`, ...getYearBounds(year));
}

/** Most common first. A tie puts "other" last, and otherwise the earliest exhibit's reason first. */
export function countExhibitsByReason(database: Database, year?: number): ReasonCount[] {
  return database
    .select({ reasonCode: exhibits.reasonCode, exhibitCount: count() })
    .from(exhibits)
    .where(isLetGoInYear(year))
    .groupBy(exhibits.reasonCode)
    .orderBy(desc(count()), sql`${exhibits.reasonCode} = 'other'`, min(exhibits.number))
    .all();
}

/** Ordered like `countExhibitsByReason`. */
export function countExhibitsByCategory(database: Database, year?: number): CategoryCount[] {
  return database
    .select({ category: exhibits.category, exhibitCount: count() })
    .from(exhibits)
    .where(isLetGoInYear(year))
    .groupBy(exhibits.category)
    .orderBy(desc(count()), sql`${exhibits.category} = 'other'`, min(exhibits.number))
    .all();
}

export function getTotalPaid(database: Database, currencyCode: string, year?: number): TotalPaid {
  const { priceMinor, priceCurrency } = exhibits;
  const [totals = { totalMinor: 0, pricedCount: 0, otherCurrencyCount: 0 }] = database
    .select({
      totalMinor: sql<number>`total(${priceMinor}) FILTER (WHERE ${priceCurrency} = ${currencyCode})`,
      pricedCount: sql<number>`count(${priceMinor}) FILTER (WHERE ${priceCurrency} = ${currencyCode})`,
      otherCurrencyCount: sql<number>`count(${priceMinor}) FILTER (WHERE ${priceCurrency} <> ${currencyCode})`,
    })
    .from(exhibits)
    .where(isLetGoInYear(year))
    .all();
  return { currencyCode, ...totals };
}
