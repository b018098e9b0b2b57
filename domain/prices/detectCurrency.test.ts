import { detectCurrency } from '@/domain/prices/detectCurrency';

it.each([
  ['7,90 €', 'EUR'],
  ['£12', 'GBP'],
  ['US$12', 'USD'],
  ['$12 mxn', 'MXN'],
  ['２，４８０円', 'JPY'],
  ['4만원', 'KRW'],
])('detects the currency of %s as %s', (text, expected) => {
  expect(detectCurrency(text)).toBe(expected);
});

it.each(['', '12', '$12', '¥500', '100 kr', '€12 USD', 'small', 'regalo'])(
  'returns null for %j',
  (text) => {
    expect(detectCurrency(text)).toBeNull();
  },
);
