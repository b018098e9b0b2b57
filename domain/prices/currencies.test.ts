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

it.each(['USD', 'ZZZ'])('gives %s 2 minor digits', (code) => {
  expect(getMinorDigitCount(code)).toBe(2);
});

// As in ISO 4217 after amendment 180, without funds, metals and accounting units.
it('lists 155 currencies', () => {
  expect(CURRENCY_CODES).toHaveLength(155);
});

it.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])('gives %d minor digits to exactly %s', (digitCount, expected) => {
  const codes = CURRENCY_CODES.filter((code) => getMinorDigitCount(code) === digitCount);

  expect(codes.join(' ')).toBe(expected);
});

it('maps currency markers only to listed currencies', () => {
  const codes = Object.values(currencyMarkers).flat();

  expect(codes.filter((code) => !isCurrencyCode(code))).toEqual([]);
});
