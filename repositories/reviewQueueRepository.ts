import { and, between, count, eq, gt, gte, isNull, lt, or, type SQL, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { selectRowsByKeys } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, openReviewCounts, reviews } from '@/database/schema';
import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';
import { MAX_REMINDER_COUNT, type ReviewGroup } from '@/domain/reviews/reminders';
import { REVIEW_DELAY_DAYS } from '@/domain/reviews/review';
import type { ReviewQueueStep, ReviewQueueSummary } from '@/domain/reviews/reviewQueue';
import { RETRY_DELAY_DAYS } from '@/domain/reviews/reviewState';
import type { ReviewTime } from '@/domain/reviews/reviewTime';

import { findExhibit } from './exhibitRepository';

// The joins omit a review that a pull delivered before its exhibit. `openReviewCounts` includes it.

/** Retries first, then in the order of insertion. It is the order of the index, so nothing sorts. */
const QUEUE_ORDER = [reviews.dueAt, sql`${reviews}.rowid`];
const NO_LIMIT = -1;

function getRetriedDueDate(retryDate: CalendarDate): CalendarDate {
  return addDays(retryDate, -RETRY_DELAY_DAYS);
}

function isBackDated(dueAt: CalendarDate): SQL {
  return lt(exhibits.letGoAt, addDays(dueAt, -REVIEW_DELAY_DAYS));
}

/** Matches the reviews for which `getReviewState` returns `due` or `retried`. */
function isAwaitingAnswer({ today, isDueHourReached }: ReviewTime): SQL | undefined {
  return and(
    isNull(reviews.outcome),
    between(reviews.dueAt, getRetriedDueDate(today), today),
    isDueHourReached ? undefined : or(lt(reviews.dueAt, today), isBackDated(today)),
  );
}

export function listQueuedReviewIds(
  database: Database,
  time: ReviewTime,
  limit = NO_LIMIT,
): string[] {
  return database
    .select({ id: reviews.id })
    .from(reviews)
    .innerJoin(exhibits, eq(exhibits.id, reviews.id))
    .where(isAwaitingAnswer(time))
    .orderBy(...QUEUE_ORDER)
    .limit(limit)
    .all()
    .map(({ id }) => id);
}

function countBackDatedReviews(database: Database, dueAt: CalendarDate): number {
  const [row] = database
    .select({ reviewCount: count() })
    .from(reviews)
    .innerJoin(exhibits, eq(exhibits.id, reviews.id))
    .where(and(isNull(reviews.outcome), eq(reviews.dueAt, dueAt), isBackDated(dueAt)))
    .all();
  return row?.reviewCount ?? 0;
}

function countQueuedReviews(database: Database, time: ReviewTime): number {
  const retriedDueDate = getRetriedDueDate(time.today);
  const lastDueDate = time.isDueHourReached ? time.today : retriedDueDate;
  const [storedCounts] = database
    .select({ total: sum(openReviewCounts.reviewCount).mapWith(Number) })
    .from(openReviewCounts)
    .where(between(openReviewCounts.dueAt, retriedDueDate, lastDueDate))
    .all();
  const backDatedCount = time.isDueHourReached ? 0 : countBackDatedReviews(database, time.today);
  return (storedCounts?.total ?? 0) + backDatedCount;
}

export function findReviewQueueSummary(
  database: Database,
  time: ReviewTime,
): ReviewQueueSummary | null {
  const reviewCount = countQueuedReviews(database, time);
  if (reviewCount === 0) return null;

  const [reviewId] = listQueuedReviewIds(database, time, 1);
  const exhibit = reviewId === undefined ? null : findExhibit(database, reviewId);
  return exhibit && { exhibit, reviewCount };
}

/** Returns null once every review of `queuedIds` has an outcome or is deleted. */
export function findReviewQueueStep(
  database: Database,
  queuedIds: readonly string[],
): ReviewQueueStep | null {
  const openReviews = selectRowsByKeys(database, {
    columns: { id: reviews.id },
    keyColumn: reviews.id,
    keys: queuedIds,
    where: isNull(reviews.outcome),
  });
  const openIds = new Set(openReviews.map(({ id }) => id));
  const openReviewIds = queuedIds.filter((id) => openIds.has(id));
  const [reviewId] = openReviewIds;
  const exhibit = reviewId === undefined ? null : findExhibit(database, reviewId);
  return exhibit && { exhibit, index: queuedIds.indexOf(exhibit.id), openReviewIds };
}

/**
 * Groups by due date the open reviews that are due or retried from `firstDate` on. It reads one
 * review for each date, however many the date has.
 */
export function listDueGroups(database: Database, firstDate: CalendarDate): ReviewGroup[] {
  const { dueAt, reviewCount } = openReviewCounts;
  const firstExhibit = alias(exhibits, 'first_exhibit');
  const firstReviewId = database
    .select({ id: reviews.id })
    .from(reviews)
    .innerJoin(exhibits, eq(exhibits.id, reviews.id))
    .where(and(isNull(reviews.outcome), eq(reviews.dueAt, dueAt)))
    .orderBy(...QUEUE_ORDER)
    .limit(1);

  return database
    .select({
      date: dueAt,
      reviewId: firstExhibit.id,
      exhibitTitle: firstExhibit.title,
      reviewCount,
    })
    .from(openReviewCounts)
    .innerJoin(firstExhibit, eq(firstExhibit.id, firstReviewId))
    .where(and(gte(dueAt, getRetriedDueDate(firstDate)), gt(reviewCount, 0)))
    .orderBy(dueAt)
    .limit(MAX_REMINDER_COUNT)
    .all();
}
