import type { CalendarDate } from '@/domain/dates/calendarDate';

import {
  getOwnedDayCount,
  getUntouchedDayCount,
  getUsedDayCount,
  type Lifecycle,
} from './lifecycle';
import { DATE_FIELDS } from './validation';

export interface LifecyclePeriod {
  type: 'used' | 'untouched' | 'owned';
  dayCount: number;
}

export interface LifecycleTimeline {
  periods: LifecyclePeriod[];
  milestones: { field: keyof Lifecycle; date: CalendarDate }[];
  /** The position of the last use, from 0 to 1; null when its date is unknown. */
  lastUsedFraction: number | null;
}

function listPeriods(lifecycle: Lifecycle): LifecyclePeriod[] {
  const candidates = [
    { type: 'used', dayCount: getUsedDayCount(lifecycle) },
    { type: 'untouched', dayCount: getUntouchedDayCount(lifecycle) },
    { type: 'owned', dayCount: lifecycle.lastUsedAt === null ? getOwnedDayCount(lifecycle) : null },
  ] as const;
  return candidates.flatMap(({ type, dayCount }) => (dayCount === null ? [] : { type, dayCount }));
}

function getLastUsedFraction(lifecycle: Lifecycle): number | null {
  if (lifecycle.lastUsedAt === null) return null;

  const usedDayCount = getUsedDayCount(lifecycle);
  const ownedDayCount = getOwnedDayCount(lifecycle);
  if (usedDayCount === null || ownedDayCount === null) return 0;
  // With three equal dates both periods are equally long.
  return ownedDayCount === 0 ? 0.5 : usedDayCount / ownedDayCount;
}

/** Returns null when `letGoAt` is the only known date. */
export function getLifecycleTimeline(lifecycle: Lifecycle): LifecycleTimeline | null {
  const periods = listPeriods(lifecycle);
  if (periods.length === 0) return null;

  return {
    periods,
    milestones: DATE_FIELDS.flatMap((field) => {
      const date = lifecycle[field];
      return date === null ? [] : { field, date };
    }),
    lastUsedFraction: getLastUsedFraction(lifecycle),
  };
}
