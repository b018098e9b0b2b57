import { type Language, LANGUAGES } from '@/domain/locale/locale';
import { CATALOGUES } from '@/locales/catalogues';

import headerSynonyms from './headerSynonyms.json';
import { listDateReadings } from './parseDate';
import { toLookupKey, toLookupKeys } from './vocabulary';

/** In order of priority: a column that suits two fields goes to the earlier one. */
export const CSV_FIELDS = [
  'name',
  'reason',
  'letGoAt',
  'boughtAt',
  'lastUsedAt',
  'price',
  'currency',
  'category',
  'disposalMethod',
  'note',
  'title',
  'kind',
  'answer',
  'id',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

/** The unit or hint in "Price (EUR)" and "価格（円）". */
export const HEADER_SUFFIX_PATTERN = /[(（[]([^()（）[\]]*)[)）\]]$/;

export function getColumnLabels(language: Language): Record<CsvField | 'number' | 'photo', string> {
  const { common, transfer } = CATALOGUES[language];
  return { ...common.fields, ...transfer.columns };
}

const HEADER_KEYS = CSV_FIELDS.map((field) => {
  const labels = LANGUAGES.map((language) => getColumnLabels(language)[field]);
  return { field, keys: toLookupKeys([field, ...labels, ...headerSynonyms[field]]) };
});

export function suggestMapping(headers: readonly string[]): ColumnMapping {
  const availableKeys = headers.map((header) =>
    toLookupKey(header.replace(HEADER_SUFFIX_PATTERN, '')),
  );
  const mapping: ColumnMapping = {};
  for (const { field, keys } of HEADER_KEYS) {
    const matchingKey = keys.find((key) => availableKeys.includes(key));
    if (matchingKey === undefined) continue;
    const columnIndex = availableKeys.indexOf(matchingKey);
    mapping[field] = columnIndex;
    availableKeys[columnIndex] = '';
  }
  return mapping;
}

/** Gives the column to `field` alone. An undefined `columnIndex` leaves `field` without one. */
export function assignColumn(
  mapping: ColumnMapping,
  field: CsvField,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), [field]: columnIndex };
}

function isNumberOrDate(cell: string): boolean {
  return (/\d/.test(cell) && !/\p{L}/u.test(cell)) || listDateReadings(cell).length > 0;
}

/** Counts the known headers. One alone counts only for the name, since "Discarded" is also a value. */
export function scoreHeaderRow(cells: readonly string[]): number {
  const mapping = suggestMapping(cells);
  const fieldCount = Object.keys(mapping).length;
  const isHeader = fieldCount > 1 || mapping.name !== undefined;
  return isHeader && fieldCount > cells.filter(isNumberOrDate).length ? fieldCount : 0;
}

export function isHeaderRow(cells: readonly string[]): boolean {
  return (
    scoreHeaderRow(cells) > 0 || (cells.filter(Boolean).length > 1 && !cells.some(isNumberOrDate))
  );
}
