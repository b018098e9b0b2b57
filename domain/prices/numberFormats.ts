import { memoizeByText } from '@/domain/text/memoizeByText';

// Constructing an Intl.NumberFormat is a slow platform call on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function getNumberFormat(
  localeTag: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const cacheKey = JSON.stringify([localeTag, options]);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(localeTag, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

// Hermes on iOS has no formatToParts, so the marks are read from sample numbers.
export const getDecimalMark = memoizeByText((localeTag): string =>
  getNumberFormat(localeTag).format(1.5).includes(',') ? ',' : '.',
);

export function isGroupingMark(mark: string, localeTag: string): boolean {
  return getNumberFormat(localeTag).format(1_000_000).includes(mark);
}
