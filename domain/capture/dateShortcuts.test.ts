import { listDateShortcuts } from './dateShortcuts';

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
