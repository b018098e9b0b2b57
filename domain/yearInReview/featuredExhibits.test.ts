import { resolveFeaturedIds, swapFeaturedId } from './featuredExhibits';

describe('resolveFeaturedIds', () => {
  it.each([
    ['uses the ranking without a choice', [], ['a', 'b', 'c'], ['a', 'b', 'c']],
    ['keeps the choice over the ranking', ['z', 'y', 'x'], ['a', 'b', 'c'], ['z', 'y', 'x']],
    [
      'fills a vacant position without repeating an id',
      ['z', null, 'a'],
      ['a', 'b', 'c'],
      ['z', 'b', 'a'],
    ],
    ['returns two ids for a year of two exhibits', [null, 'b', 'a'], ['a', 'b'], ['b', 'a']],
  ])('%s', (_name, chosenIds, rankedIds, expectedIds) => {
    expect(resolveFeaturedIds(chosenIds, rankedIds)).toEqual(expectedIds);
  });
});

describe('swapFeaturedId', () => {
  it('puts the incoming id at the index of the outgoing id', () => {
    expect(swapFeaturedId(['a', 'b', 'c'], 'b', 'z')).toEqual(['a', 'z', 'c']);
  });

  it('exchanges two featured ids', () => {
    expect(swapFeaturedId(['a', 'b', 'c'], 'a', 'c')).toEqual(['c', 'b', 'a']);
  });
});
