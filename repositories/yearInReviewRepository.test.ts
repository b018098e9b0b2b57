import { createTestDatabase } from '@/test/support/database';
import { buildEditContext, buildExhibit } from '@/test/support/factories';

import { storeExhibits } from './exhibitRepository';
import { deleteExhibits } from './exhibitWriteRepository';
import {
  getYearInReview,
  listRankedExhibits,
  saveFeaturedExhibits,
} from './yearInReviewRepository';

const EXHIBITS = [
  { id: 'undated', reasonCode: 'broken', category: 'kitchen' },
  { id: 'one-year', boughtAt: '2025-06-15', priceMinor: 1250, priceCurrency: 'USD' },
  { id: 'ten-years', boughtAt: '2016-06-15', priceMinor: 3000, priceCurrency: 'JPY' },
  { id: 'photo', photoRemoteId: 'photo-1', priceMinor: 500, priceCurrency: 'USD' },
  { id: 'pedestal', photoRemoteId: 'photo-2', cutoutRemoteId: 'cutout-1' },
  { id: 'previous-year', letGoAt: '2025-12-31', priceMinor: 9900, priceCurrency: 'USD' },
].map((overrides, index) => buildExhibit({ number: index + 1, ...overrides }));

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  storeExhibits(database, EXHIBITS);
});

function getFeaturedIds() {
  return getYearInReview(database, 2026).featuredExhibits.map((exhibit) => exhibit.id);
}

describe('listRankedExhibits', () => {
  it('ranks pedestals, then photos, then the longest time together', () => {
    const rankedIds = listRankedExhibits(database, 2026, 10).map((exhibit) => exhibit.id);

    expect(rankedIds).toEqual(['pedestal', 'photo', 'ten-years', 'one-year', 'undated']);
  });
});

describe('getYearInReview', () => {
  it('summarises only the exhibits of the year', () => {
    expect(getYearInReview(database, 2026)).toMatchObject({
      exhibitCount: 5,
      topReasonCode: 'never_used',
      topCategory: 'clothing',
      totalPaid: { currencyCode: 'USD', totalMinor: 1750, pricedCount: 2, otherCurrencyCount: 1 },
    });
  });

  it('returns null for a year without exhibits', () => {
    expect(getYearInReview(database, 2020)).toBeNull();
  });

  it('features the three best ranked exhibits by default', () => {
    expect(getFeaturedIds()).toEqual(['pedestal', 'photo', 'ten-years']);
  });

  describe('with a saved selection', () => {
    beforeEach(() => {
      saveFeaturedExhibits(database, { year: 2026, exhibitIds: ['undated', 'one-year', 'photo'] });
    });

    it('keeps it when the selection of another year is saved', () => {
      saveFeaturedExhibits(database, { year: 2025, exhibitIds: ['previous-year'] });

      expect(getFeaturedIds()).toEqual(['undated', 'one-year', 'photo']);
    });

    it('replaces a deleted exhibit', () => {
      deleteExhibits(database, ['one-year'], buildEditContext());

      expect(getFeaturedIds()).toEqual(['undated', 'pedestal', 'photo']);
    });

    it('replaces an exhibit that moved to another year', () => {
      storeExhibits(database, [{ ...EXHIBITS[0], letGoAt: '2025-01-01' }]);

      expect(getFeaturedIds()).toEqual(['pedestal', 'one-year', 'photo']);
    });
  });
});
