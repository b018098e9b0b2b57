import { countDaysBetween } from '@/domain/dates/calendarDate';

import type { ExhibitFields } from './exhibit';

export type Lifecycle = Pick<ExhibitFields, 'boughtAt' | 'lastUsedAt' | 'letGoAt'>;

export function getUsedDayCount({ boughtAt, lastUsedAt }: Lifecycle): number | null {
  return boughtAt && lastUsedAt ? countDaysBetween(boughtAt, lastUsedAt) : null;
}

export function getUntouchedDayCount({ lastUsedAt, letGoAt }: Lifecycle): number | null {
  return lastUsedAt ? countDaysBetween(lastUsedAt, letGoAt) : null;
}

export function getOwnedDayCount({ boughtAt, letGoAt }: Lifecycle): number | null {
  return boughtAt ? countDaysBetween(boughtAt, letGoAt) : null;
}
