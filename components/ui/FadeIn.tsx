import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

interface FadeInProps extends PropsWithChildren {
  /** The starting offset: a positive value rises into position, a negative one descends. */
  offsetY?: number;
  durationMs?: number;
  isEnabled?: boolean;
  style?: ViewStyle;
}

/** Animates once, on mount or when enabled. With Reduce Motion it is a short fade. */
export function FadeIn({
  offsetY = 0,
  durationMs = DURATIONS_MS.fade,
  isEnabled = true,
  style,
  children,
}: FadeInProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const translateY = isMotionReduced ? 0 : offsetY;
  const keyframes = useMemo(
    () => ({
      from: { opacity: 0, transform: [{ translateY }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    }),
    [translateY],
  );

  return (
    <Animated.View
      style={[
        style,
        isEnabled && {
          animationName: keyframes,
          animationDuration: isMotionReduced ? DURATIONS_MS.fade : durationMs,
          animationTimingFunction: 'ease-out',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
