import { parseSearchQuery } from './searchQuery';

describe('parseSearchQuery', () => {
  it.each([
    '42',
    '042',
    'No. 042',
    'no42',
    'N.º 042',
    'n° 42',
    '№42',
    '#42',
    '４２',
    '42番',
    '42번',
  ])('reads %s as exhibit number 42', (searchText) => {
    expect(parseSearchQuery(searchText).exhibitNumber).toBe(42);
  });

  it.each(['', 'No.', 'size 42', '4 2'])('reads no exhibit number from %j', (searchText) => {
    expect(parseSearchQuery(searchText).exhibitNumber).toBeNull();
  });

  it('splits text into normalized terms', () => {
    expect(parseSearchQuery('  Lámpara,  ROJA ').terms).toEqual(['lampara', 'roja']);
  });
});
