import { Switch as GluestackSwitch } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';

import { createTransition } from './createTransition';
import { Text } from './Text';
import { useTheme } from './useTheme';

// The native track cannot have an outline, so it is transparent and this one is drawn behind it.
const TRACK_STYLE: ViewStyle = {
  minWidth: 48,
  minHeight: 28,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 20,
  borderWidth: 1,
  pointerEvents: 'box-none',
};

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isLabelVisible?: boolean;
}

export function Switch({
  label,
  value,
  onValueChange,
  isLabelVisible = false,
}: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const thumbColor = value ? colors.onPrimary : colors.borderStrong;
  const thumbColors = { thumbColor, activeThumbColor: thumbColor };

  function changeValue(nextValue: boolean): void {
    haptics.playFeedback('selection');
    onValueChange(nextValue);
  }

  return (
    <View className="min-h-11 shrink flex-row items-center gap-2.5">
      {/* Extends the touch target to the label and to the row's height. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="switch-touch-target"
        className="absolute inset-0"
        onPress={() => changeValue(!value)}
      />
      <Animated.View
        style={[
          TRACK_STYLE,
          {
            backgroundColor: value ? colors.primary : colors.surfaceMuted,
            borderColor: value ? colors.primary : colors.borderStrong,
          },
          createTransition(['backgroundColor', 'borderColor']),
        ]}
      >
        <GluestackSwitch
          accessible
          // The native switch does not read `aria-label`.
          accessibilityLabel={label}
          value={value}
          onValueChange={changeValue}
          trackColor={{ false: 'transparent', true: 'transparent' }}
          {...thumbColors}
        />
      </Animated.View>
      {isLabelVisible && (
        <View className="pointer-events-none shrink">
          <Text>{label}</Text>
        </View>
      )}
    </View>
  );
}
