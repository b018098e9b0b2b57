import { getNumberFormat } from './numberFormats';

// Hermes has neither Intl.DisplayNames nor, on iOS, formatToParts, so the amount is removed instead.
function getCurrencyText(
  currencyCode: string,
  localeTag: string,
  currencyDisplay: 'symbol' | 'name',
): string {
  const format = getNumberFormat(localeTag, {
    style: 'currency',
    currency: currencyCode,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return format.format(5).replace('5', '').trim();
}

/** "USD $", or the code alone where the locale has no symbol for the currency. */
export function formatCurrencyLabel(currencyCode: string, localeTag: string): string {
  const symbol = getCurrencyText(currencyCode, localeTag, 'symbol');
  return symbol === currencyCode ? currencyCode : `${currencyCode} ${symbol}`;
}

/** "USD $ · US dollars", or the label alone where the locale has no name for the currency. */
export function formatCurrencyDescription(currencyCode: string, localeTag: string): string {
  const label = formatCurrencyLabel(currencyCode, localeTag);
  const name = getCurrencyText(currencyCode, localeTag, 'name');
  return name === currencyCode ? label : `${label} · ${name}`;
}
