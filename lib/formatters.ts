import type { CalendarDate } from '@/domain/dates/calendarDate';
import { formatPrice, formatTotal } from '@/domain/prices/formatPrice';

export interface Formatters {
  /** "Dec 12, 2026" */
  formatDate: (date: CalendarDate) => string;
  /** "Dec 12" */
  formatMonthAndDay: (date: CalendarDate) => string;
  /** "Dec 2026" */
  formatMonthAndYear: (date: CalendarDate) => string;
  formatNumber: (value: number) => string;
  /** 0.92 is "92%". */
  formatPercent: (fraction: number) => string;
  formatPrice: (priceMinor: number, currencyCode: string) => string;
  /** Like `formatPrice`, without a zero fraction. */
  formatTotal: (totalMinor: number, currencyCode: string) => string;
}

function createDateFormatter(
  localeTag: string,
  options: Intl.DateTimeFormatOptions,
): (date: CalendarDate) => string {
  // Hermes on iOS passes the `calendar` option to NSCalendar, whose identifier is not "gregory".
  const gregorianTag = `${localeTag}-u-ca-gregory`;
  // JavaScript parses `YYYY-MM-DD` as midnight UTC, so only UTC shows the same day everywhere.
  const format = new Intl.DateTimeFormat(gregorianTag, { ...options, timeZone: 'UTC' });
  return (date) => format.format(new Date(date));
}

export function createFormatters(localeTag: string): Formatters {
  const numberFormat = new Intl.NumberFormat(localeTag);
  const percentFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  return {
    formatDate: createDateFormatter(localeTag, { year: 'numeric', month: 'short', day: 'numeric' }),
    formatMonthAndDay: createDateFormatter(localeTag, { month: 'short', day: 'numeric' }),
    formatMonthAndYear: createDateFormatter(localeTag, { year: 'numeric', month: 'short' }),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatPrice: (priceMinor, currencyCode) => formatPrice(priceMinor, currencyCode, localeTag),
    formatTotal: (totalMinor, currencyCode) => formatTotal(totalMinor, currencyCode, localeTag),
  };
}
