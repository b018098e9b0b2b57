import fc from 'fast-check';

import { CURRENCY_CODES } from '@/domain/prices/currencies';
import { formatPrice, formatPriceInput, formatTotal } from '@/domain/prices/formatPrice';
import { MAX_PRICE_MINOR, parsePrice } from '@/domain/prices/parsePrice';

it.each([
  [128400, 'USD', 'en-US', '$1,284.00'],
  [790, 'EUR', 'es-ES', '7,90\u00a0€'],
  [150050, 'MXN', 'es-MX', '$1,500.50'],
  [2480, 'JPY', 'ja-JP', '￥2,480'],
  [42000, 'KRW', 'ko-KR', '₩42,000'],
  [1250, 'KWD', 'en-US', 'KWD\u00a01.250'],
])('formats the price %d %s in %s as %s', (priceMinor, currencyCode, localeTag, expected) => {
  expect(formatPrice(priceMinor, currencyCode, localeTag)).toBe(expected);
});

it('uses the ISO minor digits where Intl would round', () => {
  expect(formatPrice(1250, 'IQD', 'en-US')).toBe('IQD\u00a01.250');
});

it.each([
  [128400, '$1,284'],
  [128450, '$1,284.50'],
  [0, '$0'],
])('formats the total %d USD as %s', (totalMinor, expected) => {
  expect(formatTotal(totalMinor, 'USD', 'en-US')).toBe(expected);
});

it.each([
  [420010, 'USD', 'en-US', '4200.10'],
  [790, 'EUR', 'es-ES', '7,90'],
  [245000, 'EUR', 'es-ES', '2450'],
  [5, 'KWD', 'en-US', '0.005'],
])('formats the input %d %s in %s as %s', (priceMinor, currencyCode, localeTag, expected) => {
  expect(formatPriceInput(priceMinor, currencyCode, localeTag)).toBe(expected);
});

it.each([
  { format: formatPriceInput, currencyCodes: CURRENCY_CODES },
  { format: formatPrice, currencyCodes: ['USD', 'EUR', 'JPY', 'KRW', 'KWD', 'INR', 'CHF'] },
])('parses the output of $format.name back to the same price', ({ format, currencyCodes }) => {
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(1_000_000), fc.integer({ min: 0, max: MAX_PRICE_MINOR })),
      fc.constantFrom(...currencyCodes),
      fc.constantFrom('en-US', 'en-IN', 'es-ES', 'es-MX', 'ja-JP', 'ko-KR', 'fr-FR', 'de-CH'),
      (priceMinor, currencyCode, localeTag) => {
        const text = format(priceMinor, currencyCode, localeTag);

        expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
