import { createEmitter } from '@/lib/emitter';
import type { Clock } from '@/services/clock';
import type { NotificationPermission, Notifier, ScheduledNotification } from '@/services/notifier';

import { createBufferedEmitter } from './bufferedEmitter';

/** Records its calls and delivers its notifications when `clock` reaches them. */
export class FakeNotifier implements Notifier {
  currentPermission: NotificationPermission = 'granted';
  /** What the user chooses in the system's prompt. */
  promptResult: NotificationPermission = 'granted';
  channelName: string | null = null;
  scheduled: ScheduledNotification[] = [];
  calls: { method: 'schedule' | 'cancel'; reviewId: string }[] = [];
  readonly delivered: ScheduledNotification[] = [];
  readonly deliveries = createEmitter<ScheduledNotification>();
  private readonly taps = createBufferedEmitter<string>();
  readonly subscribeToTaps = this.taps.subscribe;
  readonly tapNotification = this.taps.emit;

  constructor(private readonly clock: Clock) {
    clock.subscribe(() => this.deliverDueNotifications());
  }

  schedule = async (reviewId: string, atMs: number, title: string): Promise<void> => {
    if (atMs <= this.clock.getNowMs()) {
      throw new Error(`Invalid atMs ${atMs}: expected a future instant`);
    }
    this.calls.push({ method: 'schedule', reviewId });
    this.scheduled.push({ reviewId, atMs, title });
  };

  cancel = async (reviewId: string): Promise<void> => {
    this.calls.push({ method: 'cancel', reviewId });
    this.scheduled = this.scheduled.filter((notification) => notification.reviewId !== reviewId);
  };

  dismissDelivered = async (): Promise<void> => {
    this.delivered.length = 0;
  };

  permission = async (): Promise<NotificationPermission> => {
    return this.currentPermission;
  };

  requestPermission = async (): Promise<NotificationPermission> => {
    if (this.currentPermission === 'undetermined') this.currentPermission = this.promptResult;
    return this.currentPermission;
  };

  listScheduled = async (): Promise<ScheduledNotification[]> => {
    return [...this.scheduled];
  };

  setChannelName = async (name: string): Promise<void> => {
    this.channelName = name;
  };

  private deliverDueNotifications(): void {
    const nowMs = this.clock.getNowMs();
    const dueNotifications = this.scheduled.filter(({ atMs }) => atMs <= nowMs);
    this.scheduled = this.scheduled.filter(({ atMs }) => atMs > nowMs);
    if (this.currentPermission !== 'granted') return;

    this.delivered.push(...dueNotifications);
    dueNotifications.forEach(this.deliveries.emit);
  }
}
