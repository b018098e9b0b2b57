import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/components/ui/useTheme';

import { useChartProgress } from './useChartProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 104;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** `fraction` is from 0 to 1. `children` are centred in the ring. */
export function RingChart({
  fraction,
  children,
}: PropsWithChildren<{ fraction: number }>): ReactNode {
  const { colors } = useTheme();
  const progress = useChartProgress();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction * progress.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.surfaceMuted} />
          {fraction > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
