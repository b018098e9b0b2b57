import { getYear } from '@/domain/dates/calendarDate';

import type { GalleryExhibit } from './gallery';

export interface GridRow {
  year: number;
  isFirstOfYear: boolean;
  exhibits: GalleryExhibit[];
}

/** Splits exhibits that are ordered by let-go date into rows. Each year starts a new row. */
export function buildGridRows(exhibits: readonly GalleryExhibit[], columnCount: number): GridRow[] {
  const rows: GridRow[] = [];
  for (const exhibit of exhibits) {
    const year = getYear(exhibit.letGoAt);
    const lastRow = rows.at(-1);
    if (lastRow?.year === year && lastRow.exhibits.length < columnCount) {
      lastRow.exhibits.push(exhibit);
    } else {
      rows.push({ year, isFirstOfYear: lastRow?.year !== year, exhibits: [exhibit] });
    }
  }
  return rows;
}
