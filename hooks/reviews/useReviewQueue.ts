import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { ReviewQueueStep } from '@/domain/reviews/reviewQueue';
import { getReviewTime } from '@/domain/reviews/reviewTime';
import { findReviewQueueStep, listQueuedReviewIds } from '@/repositories/reviewQueueRepository';

import { useMuseum } from '../useMuseum';
import { useMuseumQuery } from '../useMuseumQuery';
import { useServices } from '../useServices';

/** Reads the queue once for each mount, so that its length is constant while it is answered. */
export function useQueuedReviewIds(): UseQueryResult<string[]> {
  const { database } = useMuseum();
  const { clock } = useServices();
  return useQuery({
    queryKey: ['queuedReviewIds', useId()],
    queryFn: () =>
      listQueuedReviewIds(database, getReviewTime(clock.getNowMs(), clock.getTimeZone())),
  });
}

/** `queuedIds` must be constant while the caller is mounted. The data is null after the last step. */
export function useReviewQueueStep(
  queuedIds: readonly string[],
): UseQueryResult<ReviewQueueStep | null> {
  return useMuseumQuery(['reviewQueueStep', useId()], (database) =>
    findReviewQueueStep(database, queuedIds),
  );
}
