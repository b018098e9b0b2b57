import Papa from 'papaparse';

import type { ArchivedExhibit } from '@/domain/archive/manifest';
import type { AppLocale } from '@/domain/locale/locale';
import { formatPriceInput } from '@/domain/prices/formatPrice';
import { getDecimalMark } from '@/domain/prices/numberFormats';
import { CATALOGUES } from '@/locales/catalogues';

import { getColumnLabels } from './columnMapping';
import { FORMULA_PATTERN } from './formulaEscape';

export type CsvLocale = Pick<AppLocale, 'language' | 'localeTag'>;

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

const EXPORTED_COLUMNS = [
  'number',
  'name',
  'title',
  'category',
  'kind',
  'reason',
  'note',
  'disposalMethod',
  'price',
  'currency',
  'boughtAt',
  'lastUsedAt',
  'letGoAt',
  'answer',
  'photo',
  'id',
] as const;

type Cell = string | number | null;

function toCells(exhibit: ArchivedExhibit, { language, localeTag }: CsvLocale): Cell[] {
  const { categories, kinds, reasons, disposalMethods, answers } = CATALOGUES[language].common;
  const { priceMinor, priceCurrency, review } = exhibit;
  const hasPrice = priceMinor !== null && priceCurrency !== null;
  const cells: Record<(typeof EXPORTED_COLUMNS)[number], Cell> = {
    number: exhibit.number,
    name: exhibit.name,
    title: exhibit.title,
    category: categories[exhibit.category],
    kind: kinds[exhibit.kind],
    reason: reasons[exhibit.reasonCode],
    note: exhibit.reasonText,
    disposalMethod: exhibit.disposalMethod && disposalMethods[exhibit.disposalMethod],
    price: hasPrice ? formatPriceInput(priceMinor, priceCurrency, localeTag) : null,
    currency: hasPrice ? priceCurrency : null,
    boughtAt: exhibit.boughtAt,
    lastUsedAt: exhibit.lastUsedAt,
    letGoAt: exhibit.letGoAt,
    answer: review?.answer ? answers[review.answer] : null,
    photo: exhibit.photoPath,
    id: exhibit.id,
  };
  return EXPORTED_COLUMNS.map((column) => cells[column]);
}

function formatLines(rows: Cell[][], localeTag: string): string {
  // Excel splits at semicolons in regions with a decimal comma. A "sep=" line would work
  // everywhere, but it makes Excel ignore the byte order mark.
  const delimiter = getDecimalMark(localeTag) === ',' ? ';' : ',';
  // Excel in another region splits at the other delimiter, which must not start a formula either.
  const shouldQuoteCell = (cell: Cell): boolean => /[,;]\D/.test(String(cell));
  return `${Papa.unparse(rows, { delimiter, quotes: shouldQuoteCell, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatCsvHeader({ language, localeTag }: CsvLocale): string {
  const labels = getColumnLabels(language);
  return (
    BYTE_ORDER_MARK + formatLines([EXPORTED_COLUMNS.map((column) => labels[column])], localeTag)
  );
}

export function formatCsvRows(exhibits: readonly ArchivedExhibit[], locale: CsvLocale): string {
  return formatLines(
    exhibits.map((exhibit) => toCells(exhibit, locale)),
    locale.localeTag,
  );
}
