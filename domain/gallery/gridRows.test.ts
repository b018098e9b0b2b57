import { buildExhibit } from '@/test/support/factories';

import { buildGridRows } from './gridRows';

const exhibits = ['2026-03-01', '2026-02-01', '2026-01-01', '2025-12-31'].map((letGoAt, index) =>
  buildExhibit({ letGoAt, number: 4 - index }),
);

describe('buildGridRows', () => {
  it.each([
    [1, [[4], [3], [2], [1]]],
    [2, [[4, 3], [2], [1]]],
  ])('fills %i columns without mixing years', (columnCount, expectedNumbers) => {
    const rows = buildGridRows(exhibits, columnCount);

    expect(rows.map((row) => row.exhibits.map(({ number }) => number))).toEqual(expectedNumbers);
  });

  it('marks the first row of each year', () => {
    expect(buildGridRows(exhibits, 2).map((row) => row.isFirstOfYear)).toEqual([true, false, true]);
  });
});
