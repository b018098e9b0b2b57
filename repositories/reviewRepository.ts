import { getTableColumns } from 'drizzle-orm';

import { selectRowsByKeys, upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { reviews } from '@/database/schema';
import type { EditContext } from '@/domain/edits/editContext';
import { respondToReview, type Review, type ReviewResponse } from '@/domain/reviews/review';

import { enqueueRecords } from './outboxRepository';

export function findReviews(database: Database, reviewIds: readonly string[]): Review[] {
  return selectRowsByKeys(database, {
    columns: getTableColumns(reviews),
    keyColumn: reviews.id,
    keys: reviewIds,
  });
}

export function findReview(database: Database, reviewId: string): Review | null {
  return findReviews(database, [reviewId])[0] ?? null;
}

/** Writes reviews as given, without queueing them for sync. */
export function storeReviews(database: Database, records: readonly Review[]): void {
  upsertRows(database, reviews, records);
}

export function saveReviews(database: Database, records: readonly Review[]): void {
  database.transaction((transaction) => {
    storeReviews(transaction, records);
    enqueueRecords(
      transaction,
      'review',
      records.map((review) => review.id),
    );
  });
}

export interface ReviewUpdate {
  reviewIds: readonly string[];
  response: ReviewResponse;
}

/** Ignores the ids of deleted reviews. */
export function respondToReviews(
  database: Database,
  { reviewIds, response }: ReviewUpdate,
  { nowMs }: EditContext,
): void {
  const changedReviews = findReviews(database, reviewIds).flatMap((review) => {
    const updatedReview = respondToReview(review, response, nowMs);
    return updatedReview === review ? [] : [updatedReview];
  });
  saveReviews(database, changedReviews);
}
