import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';

import { getRegularDueDate, type Review } from './review';
import type { ReviewTime } from './reviewTime';

export type ReviewState = 'scheduled' | 'due' | 'retried' | 'answered' | 'skipped' | 'expired';

export const RETRY_DELAY_DAYS = 1;

export function getRetryDate(dueAt: CalendarDate): CalendarDate {
  return addDays(dueAt, RETRY_DELAY_DAYS);
}

export function getReviewState(
  { dueAt, outcome }: Pick<Review, 'dueAt' | 'outcome'>,
  letGoAt: CalendarDate,
  { today, isDueHourReached }: ReviewTime,
): ReviewState {
  if (outcome !== null) return outcome;
  if (today < dueAt) return 'scheduled';
  if (today > dueAt) return today === getRetryDate(dueAt) ? 'retried' : 'expired';

  const isBackDated = getRegularDueDate(letGoAt) < dueAt;
  return isDueHourReached || isBackDated ? 'due' : 'scheduled';
}

/** An answer can be given or changed from the due day on, also after a skip or expiry. */
export function isReviewAnswerable(
  { dueAt, outcome }: Pick<Review, 'dueAt' | 'outcome'>,
  today: CalendarDate,
): boolean {
  return outcome !== null || today >= dueAt;
}

/** `late` is a review of a back-dated exhibit, or one that is opened after its retry day. */
export function getReviewTiming(letGoAt: CalendarDate, today: CalendarDate): 'regular' | 'late' {
  return today > getRetryDate(getRegularDueDate(letGoAt)) ? 'late' : 'regular';
}
