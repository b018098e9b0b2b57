import fc from 'fast-check';

import { MAX_PRICE_MINOR, parsePrice } from '@/domain/prices/parsePrice';

it.each([
  ['7,90', 'EUR', 'es-ES', 790],
  ['7.90', 'EUR', 'es-ES', 790],
  ['7,9', 'USD', 'en-US', 790],
  ["12'50", 'EUR', 'es-ES', 1250],
  ['.5', 'USD', 'en-US', 50],
  ['12.', 'USD', 'en-US', 1200],
])('reads either decimal mark: %s %s in %s is %d', (text, currencyCode, localeTag, priceMinor) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
});

it.each([
  ['0', 'USD', 'en-US', 0],
  ['0.29', 'USD', 'en-US', 29],
  ['19.99', 'USD', 'en-US', 1999],
  ['1.005', 'KWD', 'en-US', 1005],
  ['99999999.99', 'USD', 'en-US', 9999999999],
  ['9999999999', 'KRW', 'ko-KR', 9999999999],
])('is exact: %s %s in %s is %d', (text, currencyCode, localeTag, priceMinor) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
});

it.each([
  ['2.450', 'EUR', 'es-ES', 245000],
  ['2,450', 'MXN', 'es-MX', 245000],
  ['1.234,56', 'EUR', 'en-US', 123456],
  ['1,234,567', 'EUR', 'es-ES', 123456700],
  ['1\u00a0234,56', 'EUR', 'fr-FR', 123456],
  ['1\u202f234\u2009567', 'EUR', 'fr-FR', 123456700],
  ['1’234.50', 'CHF', 'de-CH', 123450],
  ['12,34,567.50', 'INR', 'en-IN', 123456750],
  ['42.000', 'KRW', 'ko-KR', 42000],
])('reads grouping: %s %s in %s is %d', (text, currencyCode, localeTag, priceMinor) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
});

it.each([
  ['1.250', 'KWD', 'en-US', 1250],
  ['1,250', 'KWD', 'en-US', 1250000],
  ['1,250', 'KWD', 'es-ES', 1250],
  ['0.250', 'KWD', 'es-ES', 250],
])(
  'follows the locale for a currency with three minor digits: %s %s in %s is %d',
  (text, currencyCode, localeTag, priceMinor) => {
    expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
  },
);

it.each([
  ['2480.00', 'JPY', 'ja-JP', 2480],
  ['12.5000', 'USD', 'en-US', 1250],
])(
  'accepts zeros beyond the minor digits: %s %s in %s is %d',
  (text, currencyCode, localeTag, priceMinor) => {
    expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
  },
);

it.each([
  ['$4,200.10', 'USD', 'en-US', 420010],
  ['$.99', 'USD', 'en-US', 99],
  ['7,90 €', 'EUR', 'es-ES', 790],
  ['$1,500 MXN', 'MXN', 'es-MX', 150000],
  ['usd 12', 'USD', 'en-US', 1200],
  ['20 dólares', 'USD', 'es-US', 2000],
  ['S/.50', 'PEN', 'es-PE', 5000],
  ['R$ 9,90', 'BRL', 'pt-BR', 990],
  ['￥980', 'JPY', 'ja-JP', 980],
  ['\u200e₩5,000', 'KRW', 'ko-KR', 5000],
])('accepts currency markers: %s %s in %s is %d', (text, currencyCode, localeTag, priceMinor) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
});

it.each([
  ['12,-', 'EUR', 'de-DE', 1200],
  ['¥1,000-', 'JPY', 'ja-JP', 1000],
])('accepts a closing dash: %s %s in %s is %d', (text, currencyCode, localeTag, priceMinor) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
});

it.each([
  ['２，４８０円', 'JPY', 'ja-JP', 2480],
  ['２、４８０', 'JPY', 'ja-JP', 2480],
  ['١٢٫٥', 'KWD', 'ar-KW', 12500],
])('reads non-ASCII digits: %s %s in %s is %d', (text, currencyCode, localeTag, priceMinor) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
});

it.each([
  ['1.5万', 'JPY', 'ja-JP', 15000],
  ['1.234万', 'JPY', 'es-ES', 12340],
  ['1万2000', 'JPY', 'ja-JP', 12000],
  ['1万2,000円', 'JPY', 'ja-JP', 12000],
  ['1,200万', 'JPY', 'ja-JP', 12000000],
  ['1億2千3百万', 'JPY', 'ja-JP', 123000000],
  ['三千五百円', 'JPY', 'ja-JP', 3500],
  ['4만2천원', 'KRW', 'ko-KR', 42000],
  ['4만 2천 원', 'KRW', 'ko-KR', 42000],
  ['만원', 'KRW', 'ko-KR', 10000],
  ['십오만원', 'KRW', 'ko-KR', 150000],
  ['1.5만', 'USD', 'ko-KR', 1500000],
])(
  'reads Japanese and Korean units: %s %s in %s is %d',
  (text, currencyCode, localeTag, priceMinor) => {
    expect(parsePrice(text, currencyCode, localeTag)).toEqual({ priceMinor });
  },
);

it.each(['-5', '−5', '-$5.00', '$-5', '($5.00)', '▲500'])('rejects %j USD as negative', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toEqual({ errorCode: 'negative' });
});

it.each(['100000000', '12345678901', '1億'])('rejects %j USD as tooManyDigits', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toEqual({ errorCode: 'tooManyDigits' });
});

it.each(['1.999', '0.001', '12.3456'])('rejects %j USD as tooManyDecimals', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toEqual({ errorCode: 'tooManyDecimals' });
});

it.each(['2.450', '1,0000', '1234,567', '1万5'])('rejects %j USD as ambiguous', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toEqual({ errorCode: 'ambiguous' });
});

it.each(['€5', '5 MXN', '$5 CAD', '500円', 'R$5'])('rejects %j USD as currencyMismatch', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toEqual({ errorCode: 'currencyMismatch' });
});

it.each([
  '',
  'abc',
  '$',
  '.',
  '5k',
  '1e3',
  '0x10',
  '5-10',
  '5 10',
  '1,2,3',
  '1.2.3',
  '1,234,56',
  '5²',
  '1½',
  '2천3천',
  '1万20000',
  '1.5万2千',
])('rejects %j USD as notANumber', (text) => {
  expect(parsePrice(text, 'USD', 'en-US')).toEqual({ errorCode: 'notANumber' });
});

it.each([
  ['10000000000', 'KRW', 'ko-KR', 'tooManyDigits'],
  ['12.5', 'JPY', 'ja-JP', 'tooManyDecimals'],
  ['1.23456万', 'JPY', 'ja-JP', 'tooManyDecimals'],
  ['2,450', 'EUR', 'es-ES', 'ambiguous'],
  ['1.250', 'TND', 'fr-FR', 'ambiguous'],
  ['$5', 'EUR', 'es-ES', 'currencyMismatch'],
])('rejects %s %s in %s as %s', (text, currencyCode, localeTag, errorCode) => {
  expect(parsePrice(text, currencyCode, localeTag)).toEqual({ errorCode });
});

it('rejects 100,000 digits as tooManyDigits', () => {
  expect(parsePrice('9'.repeat(100_000), 'USD', 'en-US')).toEqual({ errorCode: 'tooManyDigits' });
});

it('returns an error or an integer in range for any text', () => {
  const priceText = fc.string({ unit: fc.constantFrom(..."01259.,' -$万千만") });

  fc.assert(
    fc.property(priceText, fc.constantFrom('USD', 'JPY', 'KWD'), (text, currencyCode) => {
      const result = parsePrice(text, currencyCode, 'en-US');
      if ('errorCode' in result) return true;
      const { priceMinor } = result;
      return Number.isInteger(priceMinor) && priceMinor >= 0 && priceMinor <= MAX_PRICE_MINOR;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
