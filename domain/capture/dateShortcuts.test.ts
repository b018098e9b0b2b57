import { listDateShortcuts, shouldLastUseFollow } from './dateShortcuts';

describe('listDateShortcuts', () => {
  it.each([
    ['boughtAt', '2028-02-29', ['2027-02-28', '2023-02-28']],
    ['boughtAt', '2025-01-01', ['2023-02-28']],
    ['lastUsedAt', '2020-01-01', ['2020-01-01']],
    ['letGoAt', '2020-01-01', ['2028-02-29', '2028-02-28', '2027-02-28']],
  ] as const)('offers for %s, let go on %s, the dates %j', (field, letGoAt, expectedDates) => {
    const shortcuts = listDateShortcuts(field, { today: '2028-02-29', letGoAt });

    expect(shortcuts.map((shortcut) => shortcut.date)).toEqual(expectedDates);
  });
});

describe('shouldLastUseFollow', () => {
  it.each([
    ['2026-06-15', '2025-06-15', true],
    ['2026-06-15', '2026-06-20', false],
    ['2026-06-14', '2025-06-15', false],
    [null, '2025-06-15', false],
  ])(
    'for a last use on %s, moving the let-go date from 2026-06-15 to %s is %s',
    (lastUsedAt, nextLetGoAt, expected) => {
      expect(shouldLastUseFollow({ lastUsedAt, letGoAt: '2026-06-15' }, nextLetGoAt)).toBe(
        expected,
      );
    },
  );
});
