import { countCodePoints } from '@/domain/text/countCodePoints';

it.each([
  ['', 0],
  ['mug', 3],
  ['청바지', 3],
  ['𠮷🧸', 2],
  ['👩‍👧', 3],
])('counts %j as %d code points', (text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});
