import { getRoundedFraction } from './proportion';

it.each([
  [0, 5, 0],
  [1, 300, 0.01],
  [2, 3, 0.67],
  [299, 300, 0.99],
  [1, 1, 1],
])('rounds %i of %i to %f', (matchCount, totalCount, expected) => {
  expect(getRoundedFraction({ matchCount, totalCount })).toBe(expected);
});
