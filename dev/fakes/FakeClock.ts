import { createEmitter } from '@/lib/emitter';
import type { Clock } from '@/services/clock';

const DAY_MS = 24 * 60 * 60 * 1000;

/** A clock that runs ahead of `baseClock` by an adjustable offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;
  private timeZone: string | null = null;
  private readonly changes = createEmitter();
  readonly subscribe = this.changes.subscribe;

  constructor(private readonly baseClock: Clock) {
    baseClock.subscribe(this.changes.emit);
  }

  getNowMs = (): number => this.baseClock.getNowMs() + this.offsetMs;

  getTimeZone = (): string => this.timeZone ?? this.baseClock.getTimeZone();

  setNow(timestamp: string): void {
    this.offsetMs = Date.parse(timestamp) - this.baseClock.getNowMs();
    this.changes.emit();
  }

  advanceDays(dayCount: number): void {
    this.offsetMs += dayCount * DAY_MS;
    this.changes.emit();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.changes.emit();
  }
}

/** Returns a clock that moves only when it is set or advanced. */
export function createStoppedClock(timestamp: string, timeZone: string): FakeClock {
  return new FakeClock({
    getNowMs: () => Date.parse(timestamp),
    getTimeZone: () => timeZone,
    subscribe: createEmitter().subscribe,
  });
}
