import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A day as `YYYY-MM-DD`. It is the same day in every time zone, and sorts as text. */
export type CalendarDate = string;

export const MIN_CALENDAR_DATE: CalendarDate = '1900-01-01';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format(CALENDAR_DATE_FORMAT) === text;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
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
