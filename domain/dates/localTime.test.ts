import { getLocalTime } from './localTime';

it.each([
  ['2026-12-31T15:00:00Z', 'Asia/Tokyo', { date: '2027-01-01', hour: 0, minute: 0 }],
  ['2026-01-01T03:30:00Z', 'America/Mexico_City', { date: '2025-12-31', hour: 21, minute: 30 }],
  ['2026-03-29T01:00:00Z', 'Europe/Madrid', { date: '2026-03-29', hour: 3, minute: 0 }],
  ['2026-06-15T12:00:00Z', 'Asia/Kathmandu', { date: '2026-06-15', hour: 17, minute: 45 }],
])('returns the wall-clock time of %s in %s', (timestamp, timeZone, expected) => {
  expect(getLocalTime(Date.parse(timestamp), timeZone)).toEqual(expected);
});
