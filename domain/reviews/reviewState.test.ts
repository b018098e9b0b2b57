import { getReviewState, getReviewTiming, isReviewAnswerable } from './reviewState';

const OPEN_REVIEW = { dueAt: '2026-07-15', outcome: null };

describe('getReviewState', () => {
  it.each([
    ['scheduled', '2026-07-14', true],
    ['scheduled', '2026-07-15', false],
    ['due', '2026-07-15', true],
    ['retried', '2026-07-16', false],
    ['retried', '2026-07-16', true],
    ['expired', '2026-07-17', false],
  ])('returns %s on %s, due hour reached: %s', (expected, today, isDueHourReached) => {
    expect(getReviewState(OPEN_REVIEW, '2026-06-15', { today, isDueHourReached })).toBe(expected);
  });

  it.each([
    ['due', '2026-07-15'],
    ['retried', '2026-07-16'],
  ])('returns %s for a back-dated exhibit before 10:00 on %s', (expected, today) => {
    const time = { today, isDueHourReached: false };

    expect(getReviewState(OPEN_REVIEW, '2026-06-14', time)).toBe(expected);
  });

  it.each(['answered', 'skipped'] as const)('stays %s after the retry day', (outcome) => {
    const time = { today: '2026-08-01', isDueHourReached: true };

    expect(getReviewState({ ...OPEN_REVIEW, outcome }, '2026-06-15', time)).toBe(outcome);
  });
});

describe('isReviewAnswerable', () => {
  it.each([
    [false, null, '2026-07-14'],
    [true, null, '2026-07-15'],
    [true, null, '2027-01-01'],
    [true, 'skipped', '2026-07-15'],
    [true, 'answered', '2026-07-14'],
  ] as const)('returns %s for outcome %s on %s', (expected, outcome, today) => {
    expect(isReviewAnswerable({ ...OPEN_REVIEW, outcome }, today)).toBe(expected);
  });
});

describe('getReviewTiming', () => {
  it.each([
    ['regular', '2026-07-16'],
    ['late', '2026-07-17'],
  ])('returns %s on %s for an exhibit let go on 2026-06-15', (expected, today) => {
    expect(getReviewTiming('2026-06-15', today)).toBe(expected);
  });
});
