const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface ElapsedTime {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** Expresses a duration in its largest whole unit. */
export function toElapsedTime(minuteCount: number): ElapsedTime {
  if (minuteCount < 1) return { unit: 'now', count: 0 };
  if (minuteCount < MINUTES_PER_HOUR) return { unit: 'minutes', count: minuteCount };
  if (minuteCount < MINUTES_PER_DAY)
    return { unit: 'hours', count: Math.floor(minuteCount / MINUTES_PER_HOUR) };
  return { unit: 'days', count: Math.floor(minuteCount / MINUTES_PER_DAY) };
}
