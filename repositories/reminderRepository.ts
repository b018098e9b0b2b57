import { z } from 'zod';

import type { Database } from '@/database/database';
import { addDays, type CalendarDate } from '@/domain/dates/calendarDate';
import { getNextReminderDate, planReminders, type ReviewGroup } from '@/domain/reviews/reminders';
import { getDueHourMs, getReviewTime } from '@/domain/reviews/reviewTime';
import type { Clock } from '@/services/clock';
import type { Notifier, ScheduledNotification } from '@/services/notifier';

import { defineLocalState } from './localStateRepository';
import { listDueGroups } from './reviewQueueRepository';
import { getSettings } from './settingsRepository';

interface ReminderContext {
  clock: Clock;
  notifier: Notifier;
  formatTitle: (reminder: ReviewGroup) => string;
}

const reminderZoneState = defineLocalState(
  'reminderZone',
  z.object({ timeZone: z.string(), notifiedDate: z.string().nullable() }),
);

/**
 * Records `timeZone` and returns the last date that was notified in the previous zone. After
 * westward travel, the due hour of that date occurs a second time.
 */
function recordTimeZone(database: Database, timeZone: string, nowMs: number): CalendarDate | null {
  const previous = reminderZoneState.read(database);
  if (previous?.timeZone === timeZone) return previous.notifiedDate;

  const notifiedDate =
    previous && addDays(getNextReminderDate(getReviewTime(nowMs, previous.timeZone)), -1);
  reminderZoneState.write(database, { timeZone, notifiedDate });
  return notifiedDate;
}

function listExpectedNotifications(
  database: Database,
  { clock, formatTitle }: ReminderContext,
): ScheduledNotification[] {
  const nowMs = clock.getNowMs();
  const timeZone = clock.getTimeZone();
  const notifiedDate = recordTimeZone(database, timeZone, nowMs);
  const firstDate = getNextReminderDate(getReviewTime(nowMs, timeZone));

  return planReminders(listDueGroups(database, firstDate), firstDate)
    .filter(({ date }) => date !== notifiedDate)
    .map((reminder) => ({
      reviewId: reminder.reviewId,
      atMs: getDueHourMs(reminder.date, timeZone),
      title: formatTitle(reminder),
    }));
}

function subtractNotifications(
  notifications: readonly ScheduledNotification[],
  excluded: readonly ScheduledNotification[],
): ScheduledNotification[] {
  return notifications.filter(
    ({ reviewId, atMs, title }) =>
      !excluded.some(
        (other) => other.reviewId === reviewId && other.atMs === atMs && other.title === title,
      ),
  );
}

/** Makes the pending notifications match the open reviews. Calls must not overlap. */
export async function reconcileReminders(
  database: Database,
  context: ReminderContext,
): Promise<void> {
  const { notifier } = context;
  const permission = await notifier.permission();
  const scheduled = await notifier.listScheduled();
  const isEnabled = permission === 'granted' && getSettings(database).notificationsOn;
  const expected = isEnabled ? listExpectedNotifications(database, context) : [];

  // Cancelling comes first, to stay within the limit. It removes all notifications of a review.
  const staleIds = new Set(
    subtractNotifications(scheduled, expected).map(({ reviewId }) => reviewId),
  );
  for (const reviewId of staleIds) await notifier.cancel(reviewId);

  const retained = scheduled.filter(({ reviewId }) => !staleIds.has(reviewId));
  for (const { reviewId, atMs, title } of subtractNotifications(expected, retained)) {
    await notifier.schedule(reviewId, atMs, title);
  }
}
