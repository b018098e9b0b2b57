import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/lib/emitter';

import type { NotificationPermission, Notifier, ScheduledNotification } from '../notifier';

const CHANNEL_ID = 'reviews';

// iOS stores a date trigger as a countdown, so only the identifier keeps the instant.
function formatIdentifier(reviewId: string, atMs: number): string {
  return `${reviewId}.${atMs}`;
}

function parseRequest(request: Notifications.NotificationRequest): ScheduledNotification {
  const [reviewId = '', atMs] = request.identifier.split('.');
  return { reviewId, atMs: Number(atMs), title: request.content.title ?? '' };
}

// Android 13 reports the status `denied` before its first prompt, and keeps `granted` true for an
// app whose notifications are switched off.
function mapPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

async function listScheduled(): Promise<ScheduledNotification[]> {
  return (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest);
}

function subscribeToTaps(listener: (reviewId: string) => void): Unsubscribe {
  function deliverTap(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(parseRequest(response.notification.request).reviewId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverTap(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // In the foreground the Gallery's banner asks, so a notification would prompt twice.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(reviewId, atMs, title) {
      await Notifications.scheduleNotificationAsync({
        identifier: formatIdentifier(reviewId, atMs),
        content: { title },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: atMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel(reviewId) {
      const pending = (await listScheduled()).filter((entry) => entry.reviewId === reviewId);
      for (const { atMs } of pending) {
        await Notifications.cancelScheduledNotificationAsync(formatIdentifier(reviewId, atMs));
      }
    },
    permission: async () => mapPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => mapPermission(await Notifications.requestPermissionsAsync()),
    listScheduled,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    subscribeToTaps,
  };
}
