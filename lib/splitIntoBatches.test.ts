import { splitIntoBatches } from './splitIntoBatches';

it.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splits %j into %j for a batchSize of 2', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});
