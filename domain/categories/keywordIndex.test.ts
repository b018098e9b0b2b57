import { inferCategory } from '@/domain/categories/inferCategory';
import { getIndexKeys, listKeywordGroups } from '@/domain/categories/keywordIndex';

it('has no keyword in two categories or tables, in any language', () => {
  const locationsByKey = new Map<string, Set<string>>();
  for (const { table, category, keywords } of listKeywordGroups()) {
    for (const key of getIndexKeys(keywords)) {
      locationsByKey.set(key, new Set(locationsByKey.get(key)).add(`${table} ${category}`));
    }
  }

  expect([...locationsByKey].filter(([, locations]) => locations.size > 1)).toEqual([]);
});

it('has no two spellings of one key in a list', () => {
  const repeatedKeys = listKeywordGroups().flatMap(({ keywords }) =>
    getIndexKeys(keywords).filter((key, index, keys) => keys.indexOf(key) !== index),
  );

  expect(repeatedKeys).toEqual([]);
});

it('infers the category of every keyword from the keyword alone', () => {
  const unreachableKeywords = listKeywordGroups().flatMap(({ category, keywords }) =>
    keywords.filter((keyword) => inferCategory(keyword) !== (category ?? 'other')),
  );

  expect(unreachableKeywords).toEqual([]);
});
