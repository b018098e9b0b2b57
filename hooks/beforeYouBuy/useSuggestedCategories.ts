import type { UseQueryResult } from '@tanstack/react-query';

import type { Category } from '@/domain/categories/category';
import { countExhibitsByCategory } from '@/repositories/statisticsRepository';

import { useMuseumQuery } from '../useMuseumQuery';

const MAX_SUGGESTION_COUNT = 6;

/** The categories with the most exhibits. The data is empty only for an empty museum. */
export function useSuggestedCategories(): UseQueryResult<Category[]> {
  return useMuseumQuery(['suggestedCategories'], (database) =>
    countExhibitsByCategory(database)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ category }) => category),
  );
}
