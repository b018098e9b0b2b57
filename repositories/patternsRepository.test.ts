import { createTestDatabase } from '@/test/support/database';
import { addTestExhibit, buildEditContext } from '@/test/support/factories';

import { deleteExhibits } from './exhibitWriteRepository';
import { getPatterns } from './patternsRepository';
import { respondToReviews } from './reviewRepository';

// Each comment gives the used days, then the days from bought to let go.
const LIFECYCLES = [
  ['Shirt', '2026-01-01', '2026-01-31', '2026-04-11'], // 30, 100
  ['Coat', '2026-01-01', '2026-02-01', '2026-02-20'], // 31, 50
  ['Scarf', '2026-01-01', null, '2026-01-11'], // none, 10
  ['Mug', null, '2026-01-01', '2026-03-01'], // none, none
  ['Novel', null, null, '2026-03-01'], // none, none
  ['Blender', '2024-01-01', '2024-01-01', '2025-01-01'], // 0, 366
  ['Stockpot', '2025-01-01', '2025-04-11', '2025-12-31'], // 100, 364
  ['Teapot', '2024-01-01', '2025-01-01', '2025-01-05'], // 366, 370
];
const DETAILS = {
  Shirt: { priceMinor: 2450, priceCurrency: 'USD', disposalMethod: 'sold' },
  Coat: { priceMinor: 0, priceCurrency: 'USD', disposalMethod: 'sold' },
  Mug: { priceMinor: 900, priceCurrency: 'EUR', reasonCode: 'broken' },
  Blender: { priceMinor: 6000, priceCurrency: 'USD', disposalMethod: 'donated' },
  Teapot: { reasonCode: 'broken' },
};
const RESPONSES = { Shirt: 'no_regret', Coat: 'some_regret', Scarf: 'skip', Blender: 'no_regret' };

let database;
let exhibitIds;

function deleteByName(names) {
  const ids = names.map((name) => exhibitIds[name]);
  deleteExhibits(database, ids, buildEditContext());
}

beforeEach(async () => {
  database = await createTestDatabase();
  exhibitIds = {};
  for (const [name, boughtAt, lastUsedAt, letGoAt] of LIFECYCLES) {
    const input = { name, boughtAt, lastUsedAt, letGoAt, ...DETAILS[name] };
    exhibitIds[name] = addTestExhibit(database, input).id;
  }
  for (const [name, response] of Object.entries(RESPONSES)) {
    respondToReviews(database, { reviewIds: [exhibitIds[name]], response }, buildEditContext());
  }
});

describe('all time', () => {
  it('counts each reason', () => {
    expect(getPatterns(database).reasonCounts).toEqual([
      { reasonCode: 'never_used', exhibitCount: 6 },
      { reasonCode: 'broken', exhibitCount: 2 },
    ]);
  });

  it('counts 0 and 30 used days and a missing last use as barely used, but not 31 days', () => {
    expect(getPatterns(database).barelyUsed).toEqual({ matchCount: 3, totalCount: 6 });
  });

  it('averages time together over the exhibits with a bought date', () => {
    expect(getPatterns(database).timeTogether).toEqual({ meanDays: 210, exhibitCount: 6 });
  });

  it('lists odd-sized and even-sized medians of used days, longest first', () => {
    expect(getPatterns(database).lifespans).toEqual([
      { category: 'kitchen', medianUsedDays: 100, exhibitCount: 3 },
      { category: 'clothing', medianUsedDays: 30.5, exhibitCount: 2 },
    ]);
  });

  it('totals the prices in the display currency', () => {
    expect(getPatterns(database).totalPaid).toEqual({
      currencyCode: 'USD',
      totalMinor: 8450,
      pricedCount: 3,
      otherCurrencyCount: 1,
    });
  });

  it('counts the stated disposal methods, most common first', () => {
    expect(getPatterns(database).disposalCounts).toEqual([
      { disposalMethod: 'sold', exhibitCount: 2 },
      { disposalMethod: 'donated', exhibitCount: 1 },
    ]);
  });

  it('excludes skipped and unanswered reviews from good calls', () => {
    expect(getPatterns(database).goodCalls).toEqual({ matchCount: 2, totalCount: 3 });
  });

  it('excludes the answer of a deleted exhibit from good calls', () => {
    deleteByName(['Coat']);

    expect(getPatterns(database).goodCalls).toEqual({ matchCount: 2, totalCount: 2 });
  });

  it('previews the latest year', () => {
    expect(getPatterns(database).yearPreview).toMatchObject({ year: 2026, exhibitCount: 5 });
  });
});

describe('one year', () => {
  it('covers the exhibits let go from January 1 to December 31', () => {
    expect(getPatterns(database, 2025)).toMatchObject({
      exhibitCount: 3,
      reasonCounts: [{ exhibitCount: 2 }, { exhibitCount: 1 }],
      barelyUsed: { matchCount: 1, totalCount: 3 },
      totalPaid: { totalMinor: 6000, otherCurrencyCount: 0 },
      timeTogether: { meanDays: expect.closeTo(366.67) },
      lifespans: [{ category: 'kitchen' }],
      disposalCounts: [{ disposalMethod: 'donated' }],
      goodCalls: { matchCount: 1, totalCount: 1 },
      yearPreview: { year: 2025 },
    });
  });

  it('falls back to all time for a year without exhibits', () => {
    expect(getPatterns(database, 2020)).toMatchObject({ year: undefined, exhibitCount: 8 });
  });

  it('is not selectable when every exhibit is from the same year', () => {
    deleteByName(['Blender', 'Stockpot', 'Teapot']);

    expect(getPatterns(database).selectableYears).toEqual([]);
  });
});

it('has no usage statistics when no exhibit has a bought date', () => {
  deleteByName(['Shirt', 'Coat', 'Scarf', 'Blender', 'Stockpot', 'Teapot']);

  expect(getPatterns(database)).toMatchObject({
    barelyUsed: { matchCount: 0, totalCount: 0 },
    timeTogether: { meanDays: null, exhibitCount: 0 },
    lifespans: [],
  });
});
