import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { HeaderBand } from '@/components/ui/HeaderBand';
import { useTheme } from '@/components/ui/useTheme';

import { Wordmark, WORDMARK_HEIGHT } from './Wordmark';

const ACTIONS_TOP = 4;

interface CollapsingHeaderProps extends PropsWithChildren {
  scrollOffset: SharedValue<number>;
  /** They stay in position while the wordmark scrolls away. */
  actions: ReactNode;
}

/**
 * Overlaps the list below it by `WORDMARK_HEIGHT` and slides up by as much, so that collapsing
 * changes no layout.
 */
export function CollapsingHeader({
  scrollOffset,
  actions,
  children,
}: CollapsingHeaderProps): ReactNode {
  const { colors } = useTheme();
  const progress = useDerivedValue(() => clamp(scrollOffset.get() / WORDMARK_HEIGHT, 0, 1));
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -progress.get() * WORDMARK_HEIGHT }],
  }));
  const wordmarkStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - 2 * progress.get()) }));
  const actionsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (WORDMARK_HEIGHT - ACTIONS_TOP) }],
  }));

  return (
    <Animated.View style={[{ zIndex: 1, marginBottom: -WORDMARK_HEIGHT }, bandStyle]}>
      <HeaderBand>
        <View>
          <Animated.View style={wordmarkStyle}>
            <Wordmark />
          </Animated.View>
          {children}
          <Animated.View
            style={[{ position: 'absolute', top: ACTIONS_TOP, right: 0 }, actionsStyle]}
          >
            {/* The shadow fades out a year tab that the actions cover. */}
            <View
              className="flex-row bg-header pr-3"
              style={{ boxShadow: `-16px 0 8px -4px ${colors.header}` }}
            >
              {actions}
            </View>
          </Animated.View>
        </View>
      </HeaderBand>
    </Animated.View>
  );
}
