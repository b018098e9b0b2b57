import { computeMedian, findMostCommonReason } from './aggregates';

describe('computeMedian', () => {
  it.each([
    [[7], 7],
    [[100, 9, 20], 20],
    [[1000, 10, 2, 31], 20.5],
  ])('of %j is %f', (values, expected) => {
    expect(computeMedian(values)).toBe(expected);
  });

  it('rejects an empty list', () => {
    expect(() => computeMedian([])).toThrow('Invalid values: expected at least one');
  });
});

describe('findMostCommonReason', () => {
  it.each([
    [2, 1, 'broken'],
    [1, 2, 'duplicate'],
    [2, 2, null],
    [0, 0, null],
  ])('with %i broken and %i duplicate is %s', (brokenCount, duplicateCount, expected) => {
    const reasonCounts = [
      { reasonCode: 'broken', exhibitCount: brokenCount },
      { reasonCode: 'duplicate', exhibitCount: duplicateCount },
    ];

    expect(findMostCommonReason(reasonCounts)).toBe(expected);
  });
});
