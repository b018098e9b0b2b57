import type { Exhibit } from '@/domain/exhibits/exhibit';

/** The first exhibit that awaits an answer, and how many do, including that one. */
export interface ReviewQueueSummary {
  exhibit: Exhibit;
  reviewCount: number;
}

export interface ReviewQueueStep {
  exhibit: Exhibit;
  /** The zero-based index of `exhibit` in the queue. */
  index: number;
  /** The queue's reviews without an outcome, starting with that of `exhibit`. */
  openReviewIds: string[];
}
