import { buildExhibit } from '@/test/support/factories';

import { buildResultRows } from './resultRows';

const match = { exhibit: buildExhibit(), answer: null };
const EMPTY_GROUP = { matches: [], matchCount: 0 };
const EMPTY_RESULT = { similar: EMPTY_GROUP, close: EMPTY_GROUP, sameCategory: null };

it('ends a truncated section with the number of remaining matches', () => {
  const result = { ...EMPTY_RESULT, similar: { matches: [match], matchCount: 4 } };

  expect(buildResultRows(result)).toEqual([
    { type: 'tierHeading', tier: 'similar' },
    { type: 'match', match },
    { type: 'showMore', tier: 'similar', remainingCount: 3 },
  ]);
});

it('ends a truncated category section with a link to the category', () => {
  const sameCategory = { category: 'kitchen', matches: [match], hasMore: true };

  expect(buildResultRows({ ...EMPTY_RESULT, sameCategory })).toEqual([
    { type: 'categoryHeading', category: 'kitchen', hasNameMatches: false },
    { type: 'match', match },
    { type: 'categoryLink', category: 'kitchen' },
  ]);
});
