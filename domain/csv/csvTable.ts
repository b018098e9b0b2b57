import { cleanText } from '@/domain/text/cleanText';

const MAX_DISPLAYED_LENGTH = 60;

export interface CsvRow {
  /** As a spreadsheet shows it: from 1, counting empty rows and any title. */
  rowNumber: number;
  /** Cleaned text. Only the first row keeps its trailing empty cells. */
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  /** The non-empty rows below any title. The first one may be a header. */
  rows: CsvRow[];
  columnCount: number;
}

export function splitHeader(
  { rows }: CsvTable,
  hasHeader: boolean,
): { headers: string[]; dataRows: CsvRow[] } {
  return hasHeader
    ? { headers: rows[0]?.cells ?? [], dataRows: rows.slice(1) }
    : { headers: [], dataRows: rows };
}

/** Returns empty text for a column that is not mapped or that the row lacks. */
export function getCell(cells: readonly string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Shortens a cell for display, since one can be as long as the file. */
export function truncateCell(cell: string): string {
  if (cell.length <= MAX_DISPLAYED_LENGTH) return cell;
  // `cleanText` removes half of a surrogate pair that the cut leaves.
  return `${cleanText(cell.slice(0, MAX_DISPLAYED_LENGTH))}…`;
}
