import type { Subscribe } from '@/lib/emitter';

export interface Clock {
  getNowMs: () => number;
  /** An IANA name, such as `Europe/Madrid`. */
  getTimeZone: () => string;
  /** Notifies when the minute or the time zone may have changed. */
  subscribe: Subscribe;
}
