import { createFormatters } from './formatters';

it.each([
  ['en-US', 'Mar 9, 2024'],
  ['en-GB', '9 Mar 2024'],
  ['es-ES', '9 mar 2024'],
  ['ja-JP', '2024年3月9日'],
  ['ko-KR', '2024년 3월 9일'],
])('formats a date for %s', (localeTag, expected) => {
  expect(createFormatters(localeTag).formatDate('2024-03-09')).toBe(expected);
});

it('formats a Gregorian year in a region with another default calendar', () => {
  expect(createFormatters('th-TH').formatMonthAndYear('2024-03-09')).toBe('มี.ค. 2024');
});

it.each([
  ['es-ES', '12.500'],
  ['es-MX', '12,500'],
])('groups digits by the region of %s', (localeTag, expected) => {
  expect(createFormatters(localeTag).formatNumber(12_500)).toBe(expected);
});
