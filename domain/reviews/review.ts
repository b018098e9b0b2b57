import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';
import { type Timestamp, toTimestamp } from '@/domain/dates/timestamp';
import type { EditContext } from '@/domain/edits/editContext';
import { getNextEditedAt } from '@/domain/edits/editedAt';
import type { Exhibit } from '@/domain/exhibits/exhibit';

export const REVIEW_ANSWERS = ['no_regret', 'some_regret'] as const;
export type ReviewAnswer = (typeof REVIEW_ANSWERS)[number];

export const REVIEW_OUTCOMES = ['answered', 'skipped'] as const;

export type ReviewResponse = ReviewAnswer | 'skip';

export const REVIEW_DELAY_DAYS = 30;

/** States that depend on time are derived from the clock and never stored. */
export interface Review {
  /** The id of its exhibit. */
  id: string;
  dueAt: CalendarDate;
  outcome: (typeof REVIEW_OUTCOMES)[number] | null;
  answer: ReviewAnswer | null;
  answeredAt: Timestamp | null;
  updatedAt: Timestamp;
  editedAt: { schedule: number; outcome: number };
}

export function getRegularDueDate(letGoAt: CalendarDate): CalendarDate {
  return addDays(letGoAt, REVIEW_DELAY_DAYS);
}

/** A back-dated exhibit is due on the day its date was saved. */
function getDueDate(letGoAt: CalendarDate, today: CalendarDate): CalendarDate {
  const regularDueDate = getRegularDueDate(letGoAt);
  return regularDueDate > today ? regularDueDate : today;
}

export function createReview(
  exhibit: Pick<Exhibit, 'id' | 'letGoAt'>,
  { nowMs, today }: EditContext,
): Review {
  return {
    id: exhibit.id,
    dueAt: getDueDate(exhibit.letGoAt, today),
    outcome: null,
    answer: null,
    answeredAt: null,
    updatedAt: toTimestamp(nowMs),
    editedAt: { schedule: nowMs, outcome: 0 },
  };
}

export function rescheduleReview(
  review: Review,
  letGoAt: CalendarDate,
  { nowMs, today }: EditContext,
): Review {
  return {
    ...review,
    dueAt: getDueDate(letGoAt, today),
    updatedAt: toTimestamp(nowMs),
    editedAt: { ...review.editedAt, schedule: getNextEditedAt(review.editedAt.schedule, nowMs) },
  };
}

/** Returns `review` itself when nothing changes. As on the server, a skip never replaces an answer. */
export function respondToReview(review: Review, response: ReviewResponse, nowMs: number): Review {
  const isSkip = response === 'skip';
  const isUnchanged = isSkip ? review.outcome !== null : review.answer === response;
  if (isUnchanged) return review;

  const now = toTimestamp(nowMs);
  return {
    ...review,
    outcome: isSkip ? 'skipped' : 'answered',
    answer: isSkip ? null : response,
    answeredAt: isSkip ? null : now,
    updatedAt: now,
    editedAt: { ...review.editedAt, outcome: getNextEditedAt(review.editedAt.outcome, nowMs) },
  };
}
