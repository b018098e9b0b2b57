import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Review } from '@/domain/reviews/review';
import type { ReviewQueueSummary } from '@/domain/reviews/reviewQueue';
import { findReviewQueueSummary } from '@/repositories/reviewQueueRepository';
import { findReview, respondToReviews, type ReviewUpdate } from '@/repositories/reviewRepository';

import { useMuseumMutation } from '../useMuseumMutation';
import { useMuseumQuery } from '../useMuseumQuery';
import { useReviewTime } from './useReviewTime';

/** The data is null for a review that is deleted, or that a pull has not delivered yet. */
export function useReview(reviewId: string): UseQueryResult<Review | null> {
  return useMuseumQuery(['review', reviewId], (database) => findReview(database, reviewId));
}

/** The data is null when no review awaits an answer. */
export function useReviewQueueSummary(): UseQueryResult<ReviewQueueSummary | null> {
  const time = useReviewTime();
  return useMuseumQuery(['reviewQueueSummary', time], (database) =>
    findReviewQueueSummary(database, time),
  );
}

export function useRespondToReviews(): UseMutationResult<void, Error, ReviewUpdate> {
  return useMuseumMutation(respondToReviews);
}
