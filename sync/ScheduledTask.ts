import { Mutex } from 'async-mutex';

import { getRetryDelayMs } from './backoff';
import { RequestError } from './requestError';

/** Background work that never overlaps itself, and is retried with backoff when it rejects. */
export class ScheduledTask {
  /** The error of the latest run, or null if that succeeded. */
  lastError: unknown = null;

  private readonly mutex = new Mutex();
  private waitingRun: Promise<void> | null = null;
  private unfinishedRunCount = 0;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private areTimersEnabled = false;
  private isRetryAfterPending = false;

  constructor(
    private readonly runWork: () => Promise<void>,
    private readonly onStateChange: () => void,
  ) {}

  get isRunning(): boolean {
    return this.unfinishedRunCount > 0;
  }

  /**
   * Resolves after a run that starts no earlier than this call; the calls made during one run
   * share the next. It overrides the backoff, but not a `Retry-After`. Never rejects.
   */
  runNow(): Promise<void> {
    if (this.waitingRun) return this.waitingRun;
    const run = this.mutex.runExclusive(async () => {
      this.waitingRun = null;
      if (!this.isRetryAfterPending) await this.attemptWork();
      this.unfinishedRunCount -= 1;
      this.onStateChange();
    });
    this.waitingRun = run;
    this.unfinishedRunCount += 1;
    this.onStateChange();
    return run;
  }

  /** Replaces the scheduled run, unless that waits for a `Retry-After`. */
  scheduleRun(delayMs: number): void {
    if (!this.areTimersEnabled || this.isRetryAfterPending) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.isRetryAfterPending = false;
      void this.runNow();
    }, delayMs);
  }

  enableTimers(): void {
    this.areTimersEnabled = true;
  }

  disableTimers(): void {
    clearTimeout(this.timer);
    this.areTimersEnabled = false;
    this.isRetryAfterPending = false;
  }

  private async attemptWork(): Promise<void> {
    clearTimeout(this.timer);
    try {
      await this.runWork();
      this.lastError = null;
      this.failureCount = 0;
    } catch (error) {
      this.lastError = error;
      this.failureCount += 1;
      this.scheduleRetry(error instanceof RequestError ? error.retryAfterMs : 0);
    }
  }

  private scheduleRetry(retryAfterMs: number): void {
    const { failureCount } = this;
    this.scheduleRun(getRetryDelayMs({ failureCount, retryAfterMs, jitter: Math.random() }));
    this.isRetryAfterPending = this.areTimersEnabled && retryAfterMs > 0;
  }
}
