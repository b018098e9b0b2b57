import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Exhibit } from '@/domain/exhibits/exhibit';
import { findExhibit, listYearCounts, type YearCount } from '@/repositories/exhibitRepository';
import { deleteExhibits } from '@/repositories/exhibitWriteRepository';

import { useMuseumMutation } from './useMuseumMutation';
import { useMuseumQuery } from './useMuseumQuery';

/** The data is null for a deleted exhibit. */
export function useExhibit(exhibitId: string): UseQueryResult<Exhibit | null> {
  return useMuseumQuery(['exhibit', exhibitId], (database) => findExhibit(database, exhibitId));
}

export function useYearCounts(): UseQueryResult<YearCount[]> {
  return useMuseumQuery(['yearCounts'], listYearCounts);
}

export function useDeleteExhibits(): UseMutationResult<void, Error, readonly string[]> {
  return useMuseumMutation(deleteExhibits);
}
