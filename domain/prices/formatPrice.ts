import { getMinorDigitCount } from '@/domain/prices/currencies';
import { getDecimalMark, getNumberFormat } from '@/domain/prices/numberFormats';

function getMajorAmount(amountMinor: number, currencyCode: string): number {
  return amountMinor / 10 ** getMinorDigitCount(currencyCode);
}

function getCurrencyFormat(
  currencyCode: string,
  localeTag: string,
  fractionDigitCount: number,
): Intl.NumberFormat {
  return getNumberFormat(localeTag, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

/** Formats `priceMinor` with all of the currency's minor digits: "$1,284.00". */
export function formatPrice(priceMinor: number, currencyCode: string, localeTag: string): string {
  const amount = getMajorAmount(priceMinor, currencyCode);
  const fractionDigitCount = getMinorDigitCount(currencyCode);
  return getCurrencyFormat(currencyCode, localeTag, fractionDigitCount).format(amount);
}

/** Formats `totalMinor` without a zero fraction: "$1,284", but "$1,284.50". */
export function formatTotal(totalMinor: number, currencyCode: string, localeTag: string): string {
  const amount = getMajorAmount(totalMinor, currencyCode);
  return Number.isInteger(amount)
    ? getCurrencyFormat(currencyCode, localeTag, 0).format(amount)
    : formatPrice(totalMinor, currencyCode, localeTag);
}

/** Returns editable text without symbol or grouping, which `parsePrice` reads as `priceMinor`. */
export function formatPriceInput(
  priceMinor: number,
  currencyCode: string,
  localeTag: string,
): string {
  const amount = getMajorAmount(priceMinor, currencyCode);
  return Number.isInteger(amount)
    ? String(amount)
    : amount.toFixed(getMinorDigitCount(currencyCode)).replace('.', getDecimalMark(localeTag));
}
