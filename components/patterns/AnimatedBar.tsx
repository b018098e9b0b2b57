import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChartProgress } from './useChartProgress';

interface AnimatedBarProps extends PropsWithChildren {
  /** The final width, from 0 to 1 of the parent's. */
  fraction: number;
  style: ViewStyle;
}

export function AnimatedBar({ fraction, style, children }: AnimatedBarProps): ReactNode {
  const progress = useChartProgress();
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction * progress.get() * 100}%` }));
  return <Animated.View style={[style, widthStyle]}>{children}</Animated.View>;
}
