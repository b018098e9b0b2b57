import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';

import { getRetryDate } from './reviewState';
import type { ReviewTime } from './reviewTime';

// iOS retains at most 64 pending notifications.
export const MAX_REMINDER_COUNT = 32;

/** The open reviews of one date, represented by the first of them. */
export interface ReviewGroup {
  date: CalendarDate;
  reviewId: string;
  exhibitTitle: string;
  reviewCount: number;
}

/** Returns the first date whose due hour is in the future. */
export function getNextReminderDate({ today, isDueHourReached }: ReviewTime): CalendarDate {
  return isDueHourReached ? addDays(today, 1) : today;
}

/**
 * Returns one group for each date from `firstDate` on that has a retry, a due review or both.
 * `dueGroups` are grouped by due date, in ascending order.
 */
export function planReminders(
  dueGroups: readonly ReviewGroup[],
  firstDate: CalendarDate,
): ReviewGroup[] {
  const remindersByDate = new Map<CalendarDate, ReviewGroup>();
  for (const group of dueGroups) {
    const retries = remindersByDate.get(group.date);
    remindersByDate.set(
      group.date,
      retries ? { ...retries, reviewCount: retries.reviewCount + group.reviewCount } : group,
    );
    const retryDate = getRetryDate(group.date);
    remindersByDate.set(retryDate, { ...group, date: retryDate });
  }
  return [...remindersByDate.values()]
    .filter(({ date }) => date >= firstDate)
    .slice(0, MAX_REMINDER_COUNT);
}
