import type { CalendarDate } from '@/domain/dates/calendarDate';
import { getLocalTime, type LocalTime } from '@/domain/dates/localTime';

const DUE_HOUR = 10;
const MINUTE_MS = 60_000;

/** The part of the clock that review states depend on. It changes twice a day. */
export interface ReviewTime {
  today: CalendarDate;
  isDueHourReached: boolean;
}

export function getReviewTime(nowMs: number, timeZone: string): ReviewTime {
  const { date, hour } = getLocalTime(nowMs, timeZone);
  return { today: date, isDueHourReached: hour >= DUE_HOUR };
}

function parseAsUtc({ date, hour, minute }: LocalTime): number {
  return Date.parse(date) + (hour * 60 + minute) * MINUTE_MS;
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  return parseAsUtc(getLocalTime(epochMs, timeZone)) - epochMs;
}

/** Returns the instant of the due hour on `date` in the IANA `timeZone`. */
export function getDueHourMs(date: CalendarDate, timeZone: string): number {
  const wallClockMs = parseAsUtc({ date, hour: DUE_HOUR, minute: 0 });
  // The first offset is read hours away, possibly across a daylight-saving transition.
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getUtcOffsetMs(estimateMs, timeZone);
}
