import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

/** Runs from 0 to 1 once, on mount. With Reduce Motion, Reanimated skips to the end. */
export function useChartProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS_MS.chart, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return progress;
}
