import type { CSSTransitionProperties } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

/** Returns the style that makes a Reanimated component animate changes to `transitionProperty`. */
export function createTransition(
  transitionProperty: CSSTransitionProperties['transitionProperty'],
  durationMs: number = DURATIONS_MS.fade,
): CSSTransitionProperties {
  return {
    transitionProperty,
    transitionDuration: durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
