import { toElapsedTime } from './elapsedTime';

it.each([
  [-5, { unit: 'now', count: 0 }],
  [0, { unit: 'now', count: 0 }],
  [59, { unit: 'minutes', count: 59 }],
  [60, { unit: 'hours', count: 1 }],
  [1439, { unit: 'hours', count: 23 }],
  [2880, { unit: 'days', count: 2 }],
])('expresses %i minutes as %j', (minuteCount, expected) => {
  expect(toElapsedTime(minuteCount)).toEqual(expected);
});
