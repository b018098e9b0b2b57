import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit } from '@/test/support/factories';

import {
  countExhibitsByCategory,
  countExhibitsByReason,
  getTotalPaid,
} from './statisticsRepository';

async function createMuseum(inputs) {
  const database = await createTestDatabase();
  for (const input of inputs) addTestExhibit(database, input);
  return database;
}

describe('countExhibitsByReason', () => {
  it('orders by count, with "other" last in a tie', async () => {
    const database = await createMuseum(
      ['other', 'duplicate', 'broken', 'broken'].map((reasonCode) => ({ reasonCode })),
    );

    expect(countExhibitsByReason(database)).toEqual([
      { reasonCode: 'broken', exhibitCount: 2 },
      { reasonCode: 'duplicate', exhibitCount: 1 },
      { reasonCode: 'other', exhibitCount: 1 },
    ]);
  });
});

describe('countExhibitsByCategory', () => {
  it('counts the first and last day of the year and nothing outside it', async () => {
    const database = await createMuseum(
      ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01'].map((letGoAt) => ({ letGoAt })),
    );

    expect(countExhibitsByCategory(database, 2025)).toEqual([
      { category: 'clothing', exhibitCount: 2 },
    ]);
  });
});

describe('getTotalPaid', () => {
  it('sums one currency, counting free exhibits and not unpriced ones', async () => {
    const database = await createMuseum([
      { priceMinor: 9_999_999_999, priceCurrency: 'KRW' },
      { priceMinor: 30_000, priceCurrency: 'KRW' },
      { priceMinor: 0, priceCurrency: 'KRW' },
      { priceMinor: 1999, priceCurrency: 'USD' },
      {},
    ]);

    expect(getTotalPaid(database, 'KRW')).toEqual({
      currencyCode: 'KRW',
      totalMinor: 10_000_029_999,
      pricedCount: 3,
      otherCurrencyCount: 1,
    });
  });

  it('returns a total of 0 for an empty museum', async () => {
    expect(getTotalPaid(await createMuseum([]), 'USD').totalMinor).toBe(0);
  });
});
