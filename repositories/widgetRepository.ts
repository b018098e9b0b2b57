import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { exhibits, yearCounts } from '@/database/schema';
import { toWidgetExhibit, type WidgetSnapshot } from '@/domain/widget/widgetSnapshot';

import { exhibitColumns } from './exhibitRepository';

/** Reads two indexed rows, whatever the size of the museum. */
export function getWidgetSnapshot(database: Database, year: number): WidgetSnapshot {
  const [yearCount] = database.select().from(yearCounts).where(eq(yearCounts.year, year)).all();
  const [latestExhibit] = database
    .select(exhibitColumns)
    .from(exhibits)
    .orderBy(desc(exhibits.number))
    .limit(1)
    .all();
  return {
    year,
    exhibitCount: yearCount?.exhibitCount ?? 0,
    latestExhibit: latestExhibit ? toWidgetExhibit(latestExhibit) : null,
  };
}
