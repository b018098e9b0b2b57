import { addDays } from '@/domain/dates/calendarDate';
import { getLocalTime } from '@/domain/dates/localTime';

import { getDueHourMs, getReviewTime } from './reviewTime';

describe('getReviewTime', () => {
  it.each([
    ['2026-07-15T09:59:59Z', 'UTC', '2026-07-15', false],
    ['2026-07-15T10:00:00Z', 'UTC', '2026-07-15', true],
    ['2026-07-15T04:30:00Z', 'Asia/Kolkata', '2026-07-15', true],
    ['2026-07-15T15:00:00Z', 'Asia/Tokyo', '2026-07-16', false],
    ['2026-07-15T06:59:00Z', 'America/Los_Angeles', '2026-07-14', true],
  ])('reads %s in %s as %s, due hour reached: %s', (now, timeZone, today, isDueHourReached) => {
    expect(getReviewTime(Date.parse(now), timeZone)).toEqual({ today, isDueHourReached });
  });
});

describe('getDueHourMs', () => {
  it.each([
    ['2026-03-07', 'America/New_York', '2026-03-07T15:00Z'],
    ['2026-03-08', 'America/New_York', '2026-03-08T14:00Z'],
    ['2026-11-01', 'America/New_York', '2026-11-01T15:00Z'],
    ['2026-03-08', 'America/Anchorage', '2026-03-08T18:00Z'],
    ['2026-11-01', 'America/Adak', '2026-11-01T20:00Z'],
    ['2026-03-29', 'Europe/Madrid', '2026-03-29T08:00Z'],
    ['2026-07-15', 'Asia/Kolkata', '2026-07-15T04:30Z'],
    ['2026-07-15', 'Asia/Kathmandu', '2026-07-15T04:15Z'],
    ['2026-03-08', 'America/St_Johns', '2026-03-08T12:30Z'],
    ['2026-10-03', 'Australia/Lord_Howe', '2026-10-02T23:30Z'],
    ['2026-10-04', 'Australia/Lord_Howe', '2026-10-03T23:00Z'],
    ['2027-01-01', 'Pacific/Kiritimati', '2026-12-31T20:00Z'],
    ['2028-02-29', 'Pacific/Pago_Pago', '2028-02-29T21:00Z'],
  ])('returns 10:00 on %s in %s as %s', (date, timeZone, expected) => {
    expect(getDueHourMs(date, timeZone)).toBe(Date.parse(expected));
  });

  it.each(['America/Santiago', 'Pacific/Chatham', 'Africa/Casablanca', 'Antarctica/Troll'])(
    'returns 10:00 on every date of a year in %s',
    (timeZone) => {
      const dates = Array.from({ length: 365 }, (_, index) => addDays('2026-01-01', index));

      const localTimes = dates.map((date) => getLocalTime(getDueHourMs(date, timeZone), timeZone));

      expect(localTimes).toEqual(dates.map((date) => ({ date, hour: 10, minute: 0 })));
    },
  );
});
