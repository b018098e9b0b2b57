import { cssInterop } from 'nativewind';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePressFeedback } from './usePressFeedback';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
cssInterop(AnimatedPressable, { className: 'style' });

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: ViewStyle;
}

export function PressableScale({ style, ...props }: PressableScaleProps): ReactNode {
  const { feedbackStyle, pressHandlers } = usePressFeedback(props.disabled === true);
  return (
    <AnimatedPressable role="button" style={[style, feedbackStyle]} {...pressHandlers} {...props} />
  );
}
