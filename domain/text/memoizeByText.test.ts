import { memoizeByText } from './memoizeByText';

it('computes the result for each text once', () => {
  const getLength = jest.fn((text) => text.length);

  const lengths = ['', 'mug', '', 'mug'].map(memoizeByText(getLength));

  expect(lengths).toEqual([0, 3, 0, 3]);
  expect(getLength).toHaveBeenCalledTimes(2);
});

it('holds at most 10,000 results', () => {
  let callCount = 0;
  const getCallNumber = memoizeByText(() => (callCount += 1));
  for (let index = 0; index <= 10_000; index += 1) getCallNumber(String(index));

  expect(getCallNumber('0')).toBe(10_002);
});
