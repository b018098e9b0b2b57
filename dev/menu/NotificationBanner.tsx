import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/Notice';
import { useTimeout } from '@/components/ui/useTimeout';
import type { ScheduledNotification } from '@/services/notifier';

import type { FakeNotifier } from '../fakes/FakeNotifier';

const VISIBLE_DURATION_MS = 10_000;

/** Stands in for the system's notification banner. */
export function NotificationBanner({ notifier }: { notifier: FakeNotifier }): ReactNode {
  const insets = useSafeAreaInsets();
  const [notification, setNotification] = useState<ScheduledNotification | null>(null);
  useEffect(() => notifier.deliveries.subscribe(setNotification), [notifier]);
  useTimeout(() => setNotification(null), notification && VISIBLE_DURATION_MS);
  if (notification === null) return null;

  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${notification.title}`}
      testID="dev-notification"
      className="absolute inset-x-2 top-2"
      style={{ marginTop: insets.top }}
      onPress={() => {
        notifier.tapNotification(notification.reviewId);
        setNotification(null);
      }}
    >
      <Notice variant="surface" icon={Bell} title="Vitrine" message={notification.title} />
    </Pressable>
  );
}
