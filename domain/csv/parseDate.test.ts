import fc from 'fast-check';

import { isCalendarDate } from '@/domain/dates/calendarDate';

import { listDateReadings, parseDate } from './parseDate';

const dateArbitrary = fc.date({
  min: new Date('1950-01-01'),
  max: new Date('2049-12-31'),
  noInvalidDate: true,
});

describe('parseDate', () => {
  it.each([
    '2024-03-09',
    '2024/3/9',
    '20240309',
    '2024-03-09T23:30:00-08:00',
    '2024-03-09 7:05 PM',
    '9/3/2024',
    '09.03.2024',
    '9/3/24',
    '9 Mar 2024',
    '9-Mar-24',
    '9th of March, 2024',
    'March 9, 2024',
    'Sat, Mar 9, 2024',
    '9 de marzo del 2024',
    '9 mar. 2024',
    '2024年3月9日',
    '２０２４年３月９日（土）',
    '令和6年3月9日',
    'R6.3.9',
    '2024. 3. 9.',
    '2024년 3월 9일',
    '2024. 3. 9. 오후 3:05:00',
    '45360',
  ])('reads %s as 2024-03-09', (text) => {
    expect(parseDate(text, 'dayFirst')).toBe('2024-03-09');
  });

  it.each(['24年3月9日', '24년 3월 9일'])('finds only one reading of %s', (text) => {
    expect(listDateReadings(text)).toEqual([{ date: '2024-03-09', order: null }]);
  });

  it.each([
    ['dayFirst', '2003-02-01'],
    ['monthFirst', '2003-01-02'],
    ['yearFirst', '2001-02-03'],
  ])('reads 01/02/03 in the order %s as %s', (order, expectedDate) => {
    expect(parseDate('01/02/03', order)).toBe(expectedDate);
  });

  it.each([
    '2023-02-29',
    '31/4/2024',
    '31/4/24',
    '25/03/4',
    '13/13/2024',
    '2024',
    'March 2024',
    '3月9日',
    '9/3/202',
    'last spring',
    '1/2/2024 or 3/4/2024',
  ])('finds no date in %s', (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  });

  it.each([
    ['en-US', 'monthFirst'],
    ['en-GB', 'dayFirst'],
    ['en-CA', 'dayFirst'],
    ['es-ES', 'dayFirst'],
    ['es-MX', 'dayFirst'],
    ['ja-JP', 'yearFirst'],
    ['ja-JP-u-ca-japanese', 'yearFirst'],
    ['ko-KR', 'yearFirst'],
  ])('reads any day in every standard format of %s', (localeTag, order) => {
    const formats = ['short', 'medium', 'long', 'full'].map(
      (dateStyle) => new Intl.DateTimeFormat(localeTag, { dateStyle, timeZone: 'UTC' }),
    );

    fc.assert(
      fc.property(dateArbitrary, fc.constantFrom(...formats), (date, format) => {
        expect(parseDate(format.format(date), order)).toBe(date.toISOString().slice(0, 10));
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  it('returns only real days for arbitrary text', () => {
    const unit = fc.constantFrom('1', '2', '30', '0', '2024', '/', '-', '.', ' ', 'feb', '年', 'r');

    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        expect(listDateReadings(text).filter(({ date }) => !isCalendarDate(date))).toEqual([]);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});
