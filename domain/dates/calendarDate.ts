import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { toTimestamp } from './timestamp';

dayjs.extend(utc);

/** A day as `YYYY-MM-DD`. It is the same day in every time zone, and sorts as text. */
export type CalendarDate = string;

export const MIN_CALENDAR_DATE: CalendarDate = '1900-01-01';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;

// Import calls the next two for every row, and Day.js is several times slower than Date.
export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const year = getYear(text);
  const monthIndex = Number(text.slice(5, 7)) - 1;
  // A day or month that is out of range overflows into another month.
  const date = new Date(Date.UTC(year, monthIndex, Number(text.slice(8))));
  return date.getUTCFullYear() === year && date.getUTCMonth() === monthIndex;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, CALENDAR_DATE_FORMAT.length);
}

export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  return dayjs.utc(date).add(yearCount, 'year').format(CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getYearBounds(year: number): [firstDate: CalendarDate, lastDate: CalendarDate] {
  return [`${year}-01-01`, `${year}-12-31`];
}
