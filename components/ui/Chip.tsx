import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';

import { createTransition } from './createTransition';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTheme } from './useTheme';

const BASE_STYLE: ViewStyle = {
  minHeight: 38,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  paddingVertical: 4,
  borderRadius: 999,
  borderWidth: 1,
};

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of several, `checkbox` for an independent option, `button` for a shortcut. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: LucideIcon;
  /** Shares the row's remaining width with the other stretched chips. */
  isStretched?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  isStretched = false,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className={`min-w-11 max-w-full py-1 ${isStretched ? 'grow' : ''}`}
      onPress={handlePress}
    >
      <Animated.View
        style={[
          BASE_STYLE,
          {
            paddingHorizontal: isStretched ? 9 : 14,
            backgroundColor: isSelected ? colors.primary : colors.surface,
            borderColor: isSelected ? colors.primary : colors.border,
          },
          createTransition(['backgroundColor', 'borderColor']),
        ]}
      >
        {icon && <Icon icon={icon} size={16} tone={isSelected ? 'onPrimary' : 'emphasis'} />}
        <Text variant="chip" tone={isSelected ? 'onPrimary' : 'textPrimary'} className="shrink">
          {label}
        </Text>
      </Animated.View>
    </PressableScale>
  );
}
