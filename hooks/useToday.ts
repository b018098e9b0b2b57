import { useSyncExternalStore } from 'react';

import type { CalendarDate } from '@/domain/dates/calendarDate';
import { getLocalTime } from '@/domain/dates/localTime';

import { useServices } from './useServices';

export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(
    clock.subscribe,
    () => getLocalTime(clock.getNowMs(), clock.getTimeZone()).date,
  );
}
