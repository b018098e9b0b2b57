import { useSyncExternalStore } from 'react';

import { getReviewTime, type ReviewTime } from '@/domain/reviews/reviewTime';

import { useServices } from '../useServices';
import { useToday } from '../useToday';

export function useReviewTime(): ReviewTime {
  const { clock } = useServices();
  const isDueHourReached = useSyncExternalStore(
    clock.subscribe,
    () => getReviewTime(clock.getNowMs(), clock.getTimeZone()).isDueHourReached,
  );
  return { today: useToday(), isDueHourReached };
}
