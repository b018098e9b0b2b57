import { createTestDatabase } from '@/test/support/database';
import { buildExhibit } from '@/test/support/factories';

import { findExhibit, findExhibits, storeExhibits } from './exhibitRepository';

it.each([
  ['text that looks like JSON', { name: '{"a":1}', title: 'null', reasonText: '007' }],
  ['quotes and backslashes', { name: `O'Neill's "best" \\u0041 ?; --` }],
  ['control characters and emoji', { reasonText: 'a\tb\n🧥' }],
  ['a ten-digit price', { priceMinor: 9_999_999_999, priceCurrency: 'KRW' }],
  ['edited flags', { isTitleEdited: true, isCategoryEdited: true }],
])('reads back an exhibit with %s unchanged', async (_description, overrides) => {
  const database = await createTestDatabase();
  const exhibit = buildExhibit(overrides);

  storeExhibits(database, [exhibit]);

  expect(findExhibit(database, exhibit.id)).toEqual(exhibit);
});

it('finds an exhibit once when its id is repeated', async () => {
  const database = await createTestDatabase();
  storeExhibits(database, [buildExhibit({ id: 'lamp' })]);

  expect(findExhibits(database, ['lamp', 'unknown', 'lamp'])).toMatchObject([{ id: 'lamp' }]);
});
