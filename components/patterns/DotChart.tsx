import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/useTheme';
import { type Proportion, scaleProportion } from '@/domain/patterns/proportion';

import { useChartProgress } from './useChartProgress';

const MAX_DOT_COUNT = 50;
const COLUMN_COUNT = 10;
const DOT_SIZE = 13;
const DOT_GAP = 4;

/** One dot for each exhibit, or `MAX_DOT_COUNT` dots in proportion when there are more. */
export function DotChart({ proportion }: { proportion: Proportion }): ReactNode {
  const { colors } = useTheme();
  const progress = useChartProgress();
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  const dotCount = Math.min(proportion.totalCount, MAX_DOT_COUNT);
  const filledCount = scaleProportion(proportion, dotCount);
  // A few small dots would be lost in the card.
  const dotSize = dotCount <= COLUMN_COUNT / 2 ? 2 * DOT_SIZE : DOT_SIZE;
  const dotStyle = { width: dotSize, height: dotSize, borderRadius: dotSize / 2 };

  return (
    <View
      className="flex-row flex-wrap"
      style={{ gap: DOT_GAP, maxWidth: COLUMN_COUNT * (DOT_SIZE + DOT_GAP) }}
    >
      {Array.from({ length: dotCount }, (_value, index) => (
        <View key={index} style={dotStyle}>
          <View className="absolute inset-0 rounded-full border border-chartMuted" />
          {index < filledCount && (
            <Animated.View style={[dotStyle, { backgroundColor: colors.emphasis }, scaleStyle]} />
          )}
        </View>
      ))}
    </View>
  );
}
