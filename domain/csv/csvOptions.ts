import type { CalendarDate } from '@/domain/dates/calendarDate';

import { type ColumnMapping, isHeaderRow, suggestMapping } from './columnMapping';
import type { CsvTable } from './csvTable';
import type { DateOrder } from './parseDate';

/** What the user can decide about a CSV file before it is imported. */
export interface CsvOptions {
  hasHeader: boolean;
  mapping: ColumnMapping;
  /** By column index, for columns whose rows do not settle the order. */
  dateOrders: Partial<Record<number, DateOrder>>;
  /** For rows without a let-go date. Null leaves them out. */
  defaultLetGoAt: CalendarDate | null;
  /** For prices that name no currency. */
  defaultCurrency: string;
}

export function suggestCsvOptions(table: CsvTable, displayCurrency: string): CsvOptions {
  const firstCells = table.rows[0]?.cells ?? [];
  const hasHeader = isHeaderRow(firstCells);
  const suggestedMapping = hasHeader ? suggestMapping(firstCells) : {};
  return {
    hasHeader,
    mapping: table.columnCount === 1 ? { name: 0 } : suggestedMapping,
    dateOrders: {},
    defaultLetGoAt: null,
    defaultCurrency: displayCurrency,
  };
}
