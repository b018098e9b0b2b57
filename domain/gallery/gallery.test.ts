import { listYearTabs } from './gallery';

describe('listYearTabs', () => {
  it('adds a required year that has no exhibits', () => {
    expect(listYearTabs([2025, 2023], [2026, 2024])).toEqual([2026, 2025, 2024, 2023, null]);
  });

  it('lists each tab once', () => {
    expect(listYearTabs([2026], [2026, null])).toEqual([2026, null]);
  });
});
