import { validate as isUuid } from 'uuid';

import type { Category } from '@/domain/categories/category';
import { inferCategory } from '@/domain/categories/inferCategory';
import type { CalendarDate } from '@/domain/dates/calendarDate';
import { type ExhibitInput, resolveCategory } from '@/domain/exhibits/exhibitInput';
import { generateTitle } from '@/domain/exhibits/title';
import { DATE_FIELDS, type DateField, validateExhibit } from '@/domain/exhibits/validation';
import type { ReviewAnswer } from '@/domain/reviews/review';
import { CATALOGUES } from '@/locales/catalogues';

import type { ColumnMapping, CsvField } from './columnMapping';
import { getCell } from './csvTable';
import { type DateOrder, parseDate } from './parseDate';
import { parsePriceCells, type PriceFormat } from './priceColumn';
import type { RowProblem } from './rowProblem';
import {
  findAnswer,
  findCategory,
  findDisposalMethod,
  findKind,
  findReasonCode,
  isBlankValue,
  isTotalLabel,
} from './vocabulary';

export interface RowFormat {
  /** Empty for a file without a header. */
  headers: readonly string[];
  mapping: ColumnMapping;
  dateOrders: Partial<Record<DateField, DateOrder>>;
  priceFormat: PriceFormat;
  defaultLetGoAt: CalendarDate | null;
  today: CalendarDate;
}

export interface ParsedRow {
  input: ExhibitInput;
  /** The result of `resolveCategory(input)`, which is too slow to compute twice. */
  category: Category;
  answer: ReviewAnswer | null;
}

type CellReader = (field: CsvField) => string;
type StatedDates = Record<DateField, CalendarDate | null>;

// How databases write "no date": Go's zero time, which Homebox has, and MySQL's zero date.
// A spreadsheet can move the year to the end.
const ZERO_DATE_PATTERN = /^000[01][-/.]|^0?1[-/. ]\w{1,3}[-/. ](?:000)?1$/;

function isBlankDate(text: string): boolean {
  return isBlankValue(text) || ZERO_DATE_PATTERN.test(text);
}

export function hasLetGoDate(cells: readonly string[], mapping: ColumnMapping): boolean {
  return !isBlankDate(getCell(cells, mapping.letGoAt));
}

function parseDates(readCell: CellReader, { dateOrders }: RowFormat): StatedDates | RowProblem {
  const dates: StatedDates = { boughtAt: null, lastUsedAt: null, letGoAt: null };
  for (const field of DATE_FIELDS) {
    const value = readCell(field);
    if (isBlankDate(value)) continue;
    dates[field] = parseDate(value, dateOrders[field] ?? 'dayFirst');
    if (dates[field] === null) return { errorCode: 'invalidDate', field, value };
  }
  return dates;
}

/** Text that names no known reason or disposal method is kept in the note. */
function parseReasonAndDisposal(
  readCell: CellReader,
): Pick<ExhibitInput, 'reasonCode' | 'reasonText' | 'disposalMethod'> {
  const reasonCode = findReasonCode(readCell('reason'));
  const disposalMethod = findDisposalMethod(readCell('disposalMethod'));
  const unknownTexts = [
    reasonCode ? '' : readCell('reason'),
    disposalMethod ? '' : readCell('disposalMethod'),
  ].filter((text) => !isBlankValue(text));
  const reasonText = [...unknownTexts, readCell('note')].filter(Boolean).join(' · ');
  return { reasonCode: reasonCode ?? 'other', reasonText: reasonText || null, disposalMethod };
}

function parseCategory(text: string, inferredCategory: Category): Category {
  return (
    findCategory(text) ?? (inferredCategory === 'other' ? inferCategory(text) : inferredCategory)
  );
}

/** A stated title or category that Vitrine would generate anyway keeps following later edits. */
function parseEditedFields(
  readCell: CellReader,
  fields: Omit<ExhibitInput, 'editedTitle' | 'editedCategory'>,
): Pick<ExhibitInput, 'editedTitle' | 'editedCategory'> & Pick<ParsedRow, 'category'> {
  const inferredCategory = resolveCategory({ ...fields, editedCategory: null });
  const category = parseCategory(readCell('category'), inferredCategory);
  const title = readCell('title');
  const isTitleGenerated =
    title === '' ||
    Object.values(CATALOGUES).some(
      ({ titles }) => generateTitle({ ...fields, category }, titles) === title,
    );
  return {
    category,
    editedTitle: isTitleGenerated ? null : title,
    editedCategory: category === inferredCategory ? null : category,
  };
}

function findShapeProblem(
  cells: readonly string[],
  readCell: CellReader,
  { headers }: RowFormat,
): RowProblem | null {
  const name = readCell('name');
  // An unquoted delimiter inside a cell shifts every later cell into the wrong column.
  if (headers.length > 0 && cells.length > headers.length) return { errorCode: 'extraCells' };
  // Vitrine's own export has rows without a name, for exhibits that have only a photo.
  if (name === '' && !isUuid(readCell('id'))) return { errorCode: 'missingName' };
  if (isBlankValue(readCell('letGoAt')) && isTotalLabel(name)) return { errorCode: 'totalRow' };
  return null;
}

export function parseRow(cells: readonly string[], format: RowFormat): ParsedRow | RowProblem {
  const readCell: CellReader = (field) => getCell(cells, format.mapping[field]);
  const shapeProblem = findShapeProblem(cells, readCell, format);
  if (shapeProblem) return shapeProblem;
  const dates = parseDates(readCell, format);
  if ('errorCode' in dates) return dates;
  const price = parsePriceCells(readCell('price'), readCell('currency'), format.priceFormat);
  if ('errorCode' in price) return price;

  const isSold =
    dates.letGoAt !== null && /sold/i.test(getCell(format.headers, format.mapping.letGoAt));
  const { reasonCode, reasonText, disposalMethod } = parseReasonAndDisposal(readCell);
  const fields = {
    name: readCell('name'),
    kind: findKind(readCell('kind')) ?? 'object',
    reasonCode,
    reasonText,
    disposalMethod: disposalMethod ?? (isSold ? 'sold' : null),
    priceMinor: price.priceMinor,
    priceCurrency: price.priceCurrency,
    boughtAt: dates.boughtAt,
    lastUsedAt: dates.lastUsedAt,
    letGoAt: dates.letGoAt ?? format.defaultLetGoAt ?? format.today,
    photoRemoteId: null,
  };
  const { category, editedTitle, editedCategory } = parseEditedFields(readCell, fields);

  const [issue] = validateExhibit({ title: editedTitle, ...fields }, format.today);
  if (issue) {
    const field = issue.field === 'reasonText' ? 'note' : issue.field;
    return { ...issue, field, value: readCell(field) };
  }
  const input = { editedTitle, editedCategory, ...fields };
  return { input, category, answer: findAnswer(readCell('answer')) };
}
