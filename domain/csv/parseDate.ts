import { addDays, type CalendarDate, isCalendarDate } from '@/domain/dates/calendarDate';
import { memoizeByText } from '@/domain/text/memoizeByText';
import { normalizeText } from '@/domain/text/normalizeText';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateReading {
  date: CalendarDate;
  /** Null when the notation has only one order, as in "2024-03-09" and "9 Mar 2024". */
  order: DateOrder | null;
}

type DateParts = [year: string, month: string, day: string];

const MAX_DATE_TEXT_LENGTH = 60;
const MAX_DAY_OF_MONTH = 31;

// Excel's own rule: 49 is 2049 and 50 is 1950.
const TWO_DIGIT_YEAR_PIVOT = 50;

// A spreadsheet saves an unformatted date as the number of days since this one.
const SERIAL_DATE_EPOCH = '1899-12-30';
const SERIAL_DATE_PATTERN = /^(\d{5})([.,]\d+)?$/;

const MONTH_NAMES = [
  ['january', 'enero'],
  ['february', 'febrero'],
  ['march', 'marzo'],
  ['april', 'abril'],
  ['may', 'mayo'],
  ['june', 'junio'],
  ['july', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'diciembre'],
];

const JAPANESE_ERAS = [
  { pattern: /^(?:令和|r) ?(\d{1,2}|元)/, yearOffset: 2018 },
  { pattern: /^(?:平成|h) ?(\d{1,2}|元)/, yearOffset: 1988 },
  { pattern: /^(?:昭和|s) ?(\d{1,2}|元)/, yearOffset: 1925 },
];

const TIME_PATTERN = /(?:t| (?:at |a las |오전 |오후 |午前|午後)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN =
  /^(?:mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*|\(.\)$|.(?:曜日|요일)$/;
const FILLER_WORDS = [
  'de',
  'del',
  'of',
  'st',
  'nd',
  'rd',
  'th',
  '年',
  '月',
  '日',
  '년',
  '월',
  '일',
];

function convertJapaneseEra(text: string): string {
  return JAPANESE_ERAS.reduce(
    (result, { pattern, yearOffset }) =>
      result.replace(pattern, (_match, eraYear: string) =>
        String(yearOffset + (eraYear === '元' ? 1 : Number(eraYear))),
      ),
    text,
  );
}

function splitDateTokens(text: string): string[] {
  const dateText = convertJapaneseEra(text)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  return (dateText.match(/\d+|\p{L}+/gu) ?? []).filter((token) => !FILLER_WORDS.includes(token));
}

/** Returns 0 unless `token` is a month's name or an abbreviation of it. */
function findMonthNumber(token: string): number {
  if (!/^[a-z]{3}/.test(token)) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(token))) + 1;
}

function toReadings(order: DateOrder | null, [year, month, day]: DateParts): DateReading[] {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const monthDigits = String(findMonthNumber(month) || month);
  const date = `${fullYear}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? [{ date, order }] : [];
}

/** Returns every day that `cell` can mean. A time of day and its zone are ignored. */
export const listDateReadings = memoizeByText((cell): DateReading[] => {
  if (cell.length > MAX_DATE_TEXT_LENGTH) return [];
  const text = normalizeText(cell);
  const serialDayCount = SERIAL_DATE_PATTERN.exec(text)?.[1];
  if (serialDayCount)
    return [{ date: addDays(SERIAL_DATE_EPOCH, Number(serialDayCount)), order: null }];

  const [first, second, third, ...extraTokens] = splitDateTokens(text);
  if (!first || !second || !third || extraTokens.length > 0) return [];
  if (findMonthNumber(first)) return toReadings(null, [third, first, second]);
  if (first.length === 4 || /[年년]/.test(text)) return toReadings(null, [first, second, third]);
  if (findMonthNumber(second)) return toReadings(null, [third, second, first]);
  return [
    ...toReadings('dayFirst', [third, second, first]),
    ...toReadings('monthFirst', [third, first, second]),
    ...toReadings('yearFirst', [first, second, third]),
  ];
});

/** Falls back on another reading where `cell` has none in `order`. */
export function parseDate(cell: string, order: DateOrder): CalendarDate | null {
  const readings = listDateReadings(cell);
  // "31/4/24" is a mistyped day rather than 24 April 2031.
  const canStartWithDay = parseInt(cell, 10) <= MAX_DAY_OF_MONTH;
  const reading =
    readings.find((candidate) => candidate.order === order) ??
    readings.find((candidate) => candidate.order !== 'yearFirst' || !canStartWithDay);
  return reading?.date ?? null;
}
