import { createEmitter } from '@/lib/emitter';
import type { Clock } from '@/services/clock';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A clock that moves only when it is set or advanced. */
export class FakeClock implements Clock {
  private nowMs: number;
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  constructor(
    timestamp: string,
    private timeZone: string,
  ) {
    this.nowMs = Date.parse(timestamp);
  }

  getNowMs = (): number => this.nowMs;

  getTimeZone = (): string => this.timeZone;

  setNow(timestamp: string): void {
    this.nowMs = Date.parse(timestamp);
    this.changes.emit();
  }

  advanceDays(dayCount: number): void {
    this.nowMs += dayCount * DAY_MS;
    this.changes.emit();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.changes.emit();
  }
}
