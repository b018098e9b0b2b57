import type { TFunction } from 'i18next';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewGroup } from '@/domain/reviews/reminders';
import { reportError } from '@/lib/reportError';
import { createSerialRunner } from '@/lib/serialRunner';
import { listYearCounts } from '@/repositories/exhibitRepository';
import { reconcileReminders } from '@/repositories/reminderRepository';

import { useMuseum } from '../useMuseum';
import { useMuseumChangeListener } from '../useMuseumChangeListener';
import { useServices } from '../useServices';
import { useNotificationPermission } from './useNotificationPermission';

function formatReminderTitle(
  { exhibitTitle: title, reviewCount }: ReviewGroup,
  t: TFunction<'reviews'>,
): string {
  return reviewCount === 1
    ? t('notification.single', { title })
    : t('notification.multiple', { title, count: reviewCount - 1 });
}

/** Reconciles the reminders on launch and after every event that can change them. */
export function useReminderUpdates(): void {
  const { t } = useTranslation('reviews');
  const { database, changes } = useMuseum();
  const { appLifecycle, clock, notifier } = useServices();
  const timeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);
  const permission = useNotificationPermission();
  const [runSerially] = useState(createSerialRunner);

  useEffect(() => {
    notifier.setChannelName(t('notification.channelName')).catch(reportError);
  }, [notifier, t]);

  // The lock screen must not keep showing the titles of an erased museum.
  useMuseumChangeListener(() => {
    if (listYearCounts(database).length === 0) notifier.dismissDelivered().catch(reportError);
  });

  // A run reads the current `timeZone` and `permission` itself; here they only trigger one.
  useEffect(() => {
    const formatTitle = (reminder: ReviewGroup): string => formatReminderTitle(reminder, t);
    function requestRun(): void {
      runSerially(() => reconcileReminders(database, { clock, notifier, formatTitle }));
    }

    requestRun();
    const subscriptions = [
      changes.subscribe(requestRun),
      appLifecycle.subscribeToForeground(requestRun),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, changes, clock, database, notifier, runSerially, t, timeZone, permission]);
}
