import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type CSSTransitionProperties, useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

import { createTransition } from './createTransition';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

interface PressFeedback {
  feedbackStyle: Pick<ViewStyle, 'opacity' | 'transform'> & CSSTransitionProperties;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

export function usePressFeedback(isDisabled: boolean): PressFeedback {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  return {
    feedbackStyle: {
      opacity: isDisabled ? DISABLED_OPACITY : enabledOpacity,
      transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
      ...createTransition(['opacity', 'transform'], DURATIONS_MS.press),
    },
    pressHandlers: { onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) },
  };
}
