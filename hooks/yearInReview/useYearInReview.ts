import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Exhibit } from '@/domain/exhibits/exhibit';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';
import {
  type FeaturedSelection,
  getYearInReview,
  listRankedExhibits,
  saveFeaturedExhibits,
} from '@/repositories/yearInReviewRepository';

import { useMuseumMutation } from '../useMuseumMutation';
import { useMuseumQuery } from '../useMuseumQuery';

/** The data is null for a year without exhibits. */
export function useYearInReview(year: number): UseQueryResult<YearInReview | null> {
  return useMuseumQuery(['yearInReview', year], (database) => getYearInReview(database, year));
}

export function useRankedExhibits(year: number, limit: number): UseQueryResult<Exhibit[]> {
  return useMuseumQuery(['rankedExhibits', year, limit], (database) =>
    listRankedExhibits(database, year, limit),
  );
}

export function useSaveFeaturedExhibits(): UseMutationResult<void, Error, FeaturedSelection> {
  return useMuseumMutation(saveFeaturedExhibits);
}
