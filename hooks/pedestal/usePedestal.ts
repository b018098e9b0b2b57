import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';
import {
  cancelPedestalRequest,
  findExhibitPedestal,
  type PedestalSelection,
  removePedestal,
  requestPedestals,
} from '@/repositories/pedestalRepository';

import { useMuseumMutation } from '../useMuseumMutation';
import { useMuseumQuery } from '../useMuseumQuery';

/** The data is null for a deleted exhibit. */
export function useExhibitPedestal(exhibitId: string): UseQueryResult<ExhibitPedestal | null> {
  return useMuseumQuery(['pedestal', exhibitId], (database) =>
    findExhibitPedestal(database, exhibitId),
  );
}

/** Resolves with the number of selected exhibits that have a photo. */
export function useRequestPedestals(): UseMutationResult<number, Error, PedestalSelection> {
  return useMuseumMutation(requestPedestals);
}

export function useRemovePedestal(): UseMutationResult<void, Error, string> {
  return useMuseumMutation(removePedestal);
}

export function useCancelPedestalRequest(): UseMutationResult<void, Error, string> {
  return useMuseumMutation(cancelPedestalRequest);
}
