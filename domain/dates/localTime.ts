import type { CalendarDate } from './calendarDate';

export interface LocalTime {
  date: CalendarDate;
  hour: number;
  minute: number;
}

// Constructing a formatter costs far more than using one.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Returns the wall-clock time in the IANA `timeZone` at the instant `epochMs`. */
export function getLocalTime(epochMs: number, timeZone: string): LocalTime {
  const dateTimeFormat = getDateTimeFormat(timeZone);
  const { year, month, day, hour, minute } = Object.fromEntries(
    dateTimeFormat.formatToParts(epochMs).map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) };
}
