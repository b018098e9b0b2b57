import type { UseMutationResult } from '@tanstack/react-query';

import { findExhibits } from '@/repositories/exhibitRepository';
import { requestPedestals } from '@/repositories/pedestalRepository';

import { useMuseumMutation } from '../useMuseumMutation';

/**
 * Skips exhibits that have a cut-out, which the user may have adjusted, and those without a photo.
 * The result is the number of pedestals requested.
 */
export function useRequestMissingPedestals(): UseMutationResult<number, Error, readonly string[]> {
  return useMuseumMutation((database, selectedIds: readonly string[]) => {
    const exhibitIds = findExhibits(database, selectedIds)
      .filter((exhibit) => exhibit.cutoutRemoteId === null)
      .map((exhibit) => exhibit.id);
    return requestPedestals(database, { exhibitIds });
  });
}
