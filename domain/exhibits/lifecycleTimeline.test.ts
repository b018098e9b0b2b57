import { getLifecycleTimeline } from './lifecycleTimeline';

const letGoAt = '2026-01-21';

describe('getLifecycleTimeline', () => {
  it('returns null with only a let-go date', () => {
    expect(getLifecycleTimeline({ boughtAt: null, lastUsedAt: null, letGoAt })).toBeNull();
  });

  it.each([
    ['2026-01-01', '2026-01-06', ['used 5', 'untouched 15']],
    ['2026-01-01', null, ['owned 20']],
    [null, '2026-01-06', ['untouched 15']],
    [letGoAt, letGoAt, ['used 0', 'untouched 0']],
  ])(
    'gives boughtAt %s and lastUsedAt %s the periods %j',
    (boughtAt, lastUsedAt, expectedPeriods) => {
      const { periods } = getLifecycleTimeline({ boughtAt, lastUsedAt, letGoAt });

      expect(periods.map(({ type, dayCount }) => `${type} ${dayCount}`)).toEqual(expectedPeriods);
    },
  );

  it.each([
    ['2026-01-01', '2026-01-06', 0.25],
    ['2026-01-01', '2026-01-01', 0],
    ['2026-01-01', letGoAt, 1],
    [letGoAt, letGoAt, 0.5],
    [null, '2026-01-06', 0],
    ['2026-01-01', null, null],
  ])(
    'gives boughtAt %s and lastUsedAt %s a lastUsedFraction of %s',
    (boughtAt, lastUsedAt, expectedFraction) => {
      expect(getLifecycleTimeline({ boughtAt, lastUsedAt, letGoAt }).lastUsedFraction).toBe(
        expectedFraction,
      );
    },
  );
});
