import { CURRENCY_CODES, getMinorDigitCount, isCurrencyCode } from '@/domain/prices/currencies';
import currencyMarkers from '@/domain/prices/currencyMarkers.json';

it.each(['USD', 'XAF', 'XCG', 'ZWG', 'SLE'])('lists the current currency %s', (code) => {
  expect(CURRENCY_CODES).toContain(code);
});

it.each(['ANG', 'BGN', 'HRK', 'ZWL', 'CLF', 'XAU', 'XXX', 'usd', ''])(
  'rejects the code %j',
  (code) => {
    expect(isCurrencyCode(code)).toBe(false);
  },
);

it.each([
  ['USD', 2],
  ['JPY', 0],
  ['KRW', 0],
  ['CLP', 0],
  ['KWD', 3],
  ['ZZZ', 2],
])('gives %s %d minor digits', (code, expected) => {
  expect(getMinorDigitCount(code)).toBe(expected);
});

it('maps currency markers only to listed currencies', () => {
  const codes = Object.values(currencyMarkers).flat();

  expect(codes.filter((code) => !isCurrencyCode(code))).toEqual([]);
});
