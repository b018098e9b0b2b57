import type { CalendarDate } from '@/domain/dates/calendarDate';

import { DATE_ORDERS, type DateOrder, listDateReadings } from './parseDate';

/** A cell in a notation that does not state its order, with the day that each order gives. */
export interface DateSample {
  text: string;
  readings: { order: DateOrder; date: CalendarDate }[];
}

/** "24/03/09" can start with the year only for someone who writes Japanese or Korean. */
export function listPlausibleOrders(header: string, localeTag: string): readonly DateOrder[] {
  const isJapaneseOrKorean = /^(ja|ko)/.test(localeTag) || /[ぁ-힣]/.test(header);
  return DATE_ORDERS.filter((order) => isJapaneseOrKorean || order !== 'yearFirst');
}

export function toDateSample(text: string, plausibleOrders: readonly DateOrder[]): DateSample {
  const readings = listDateReadings(text).flatMap(({ order, date }) =>
    order && plausibleOrders.includes(order) ? [{ order, date }] : [],
  );
  return { text, readings };
}

/**
 * Returns the order that a column's `samples` settle, or else a sample to ask the user about.
 * Samples that contradict each other settle nothing.
 */
export function detectDateOrder(
  samples: readonly DateSample[],
): { order: DateOrder } | { ambiguousSample: DateSample } {
  const consistentOrders = DATE_ORDERS.filter((order) =>
    samples.every(
      ({ readings }) =>
        readings.length === 0 || readings.some((reading) => reading.order === order),
    ),
  );
  const candidateOrders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;

  for (const sample of samples) {
    const readings = sample.readings.filter(({ order }) => candidateOrders.includes(order));
    if (readings.some(({ date }) => date !== readings[0]?.date)) {
      return { ambiguousSample: { text: sample.text, readings } };
    }
  }
  return { order: consistentOrders[0] ?? 'dayFirst' };
}
