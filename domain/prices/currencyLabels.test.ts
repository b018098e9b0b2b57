import { CURRENCY_CODES } from './currencies';
import { formatCurrencyDescription, formatCurrencyLabel } from './currencyLabels';

describe('formatCurrencyLabel', () => {
  it.each([
    ['USD', 'en-US', 'USD $'],
    ['EUR', 'es-ES', 'EUR €'],
    ['CHF', 'en-US', 'CHF'],
  ])('formats %s in %s as %s', (currencyCode, localeTag, expected) => {
    expect(formatCurrencyLabel(currencyCode, localeTag)).toBe(expected);
  });
});

describe('formatCurrencyDescription', () => {
  it.each([
    ['USD', 'en-US', 'USD $ · US dollars'],
    ['MXN', 'es-MX', 'MXN $ · pesos mexicanos'],
    ['EUR', 'ja-JP', 'EUR € · ユーロ'],
    ['KRW', 'ko-KR', 'KRW ₩ · 대한민국 원'],
  ])('formats %s in %s as %s', (currencyCode, localeTag, expected) => {
    expect(formatCurrencyDescription(currencyCode, localeTag)).toBe(expected);
  });

  it.each(['en-US', 'es-ES', 'ja-JP', 'ko-KR'])('leaves no sample amount in %s', (localeTag) => {
    const descriptions = CURRENCY_CODES.map((code) => formatCurrencyDescription(code, localeTag));

    expect(descriptions.filter((description) => /\b5\b/.test(description))).toEqual([]);
  });
});
