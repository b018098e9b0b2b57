import { data as isoCurrencies } from 'currency-codes';

const DEFAULT_MINOR_DIGIT_COUNT = 2;

const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
const ACCOUNTING_UNIT_CODES = ['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'];
const METAL_AND_TEST_CODES = ['XAG', 'XAU', 'XPD', 'XPT', 'XTS', 'XXX'];

// ISO 4217 amendments since 2024-06-25, the edition in currency-codes 2.2.0.
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const ADDED_CURRENCIES = [{ code: 'XCG', digits: 2 }];

const EXCLUDED_CODES = new Set([
  ...FUND_CODES,
  ...ACCOUNTING_UNIT_CODES,
  ...METAL_AND_TEST_CODES,
  ...WITHDRAWN_CODES,
]);

const MINOR_DIGIT_COUNTS = new Map(
  [...isoCurrencies, ...ADDED_CURRENCIES]
    .filter(({ code }) => !EXCLUDED_CODES.has(code))
    .map(({ code, digits }) => [code, digits]),
);

/** The ISO 4217 currencies in circulation, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = [...MINOR_DIGIT_COUNTS.keys()].sort();

export function isCurrencyCode(code: string): boolean {
  return MINOR_DIGIT_COUNTS.has(code);
}

/** Returns 2 for an unlisted `currencyCode`, as Intl does, since another app version may sync one. */
export function getMinorDigitCount(currencyCode: string): number {
  return MINOR_DIGIT_COUNTS.get(currencyCode) ?? DEFAULT_MINOR_DIGIT_COUNT;
}
