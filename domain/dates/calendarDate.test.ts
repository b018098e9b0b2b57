import fc from 'fast-check';

import { addDays, addYears, countDaysBetween, isCalendarDate } from './calendarDate';

describe('isCalendarDate', () => {
  it.each([
    ['2024-02-29', true],
    ['2023-02-29', false],
    ['2024-13-01', false],
    ['2024-3-9', false],
    ['2024-03-09T00:00:00Z', false],
    ['', false],
  ])('of %p is %p', (text, expected) => {
    expect(isCalendarDate(text)).toBe(expected);
  });
});

describe('date arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2024-02-15', 30)).toBe('2024-03-16');
  });

  it('moves a leap day to 28 February of a common year', () => {
    expect(addYears('2024-02-29', -1)).toBe('2023-02-28');
  });

  it('counts exactly the days that were added', () => {
    const property = fc.property(fc.integer({ min: -40_000, max: 40_000 }), (dayCount) => {
      expect(countDaysBetween('2020-06-15', addDays('2020-06-15', dayCount))).toBe(dayCount);
    });

    fc.assert(property, { seed: 1 });
  });
});
