import type { Subscribe } from '@/lib/emitter';

/** `undetermined` means that the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  reviewId: string;
  atMs: number;
  title: string;
}

export interface Notifier {
  /** Adds a notification at a future instant. A review can have several. */
  schedule: (reviewId: string, atMs: number, title: string) => Promise<void>;
  /** Removes every pending notification of the review. */
  cancel: (reviewId: string) => Promise<void>;
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  /** Removes the notifications that the system already shows. */
  dismissDelivered: () => Promise<void>;
  /** Creates or renames the Android channel, which must exist before the permission prompt. */
  setChannelName: (name: string) => Promise<void>;
  /** Delivers the review id of each tapped notification, including one that launched the app. */
  subscribeToTaps: Subscribe<string>;
}
