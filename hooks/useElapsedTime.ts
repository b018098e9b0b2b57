import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import { type ElapsedTime, toElapsedTime } from '@/domain/dates/elapsedTime';
import type { Timestamp } from '@/domain/dates/timestamp';

import { useServices } from './useServices';

export function useElapsedTime(since: Timestamp | null): ElapsedTime | null {
  const { clock } = useServices();
  const minuteCount = useSyncExternalStore(clock.subscribe, () =>
    since === null ? null : dayjs(clock.getNowMs()).diff(since, 'minute'),
  );
  return minuteCount === null ? null : toElapsedTime(minuteCount);
}
