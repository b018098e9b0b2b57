import { Button as GluestackButton } from '@gluestack-ui/themed';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { type ColorName, RADII } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';
import { usePressFeedback } from './usePressFeedback';
import { useTheme } from './useTheme';

type ButtonVariant = 'filled' | 'outline' | 'plain' | 'destructive' | 'light' | 'plainLight';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  filled: { text: 'onPrimary', fill: 'primary' },
  outline: { text: 'textPrimary', fill: 'surface', border: 'borderStrong' },
  plain: { text: 'emphasis' },
  destructive: { text: 'onPrimary', fill: 'danger' },
  light: { text: 'pedestalBackground', fill: 'onPedestal' },
  plainLight: { text: 'onPedestalSecondary' },
};

const BASE_STYLE: ViewStyle = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 8,
  paddingHorizontal: 12,
  paddingVertical: 8,
  borderRadius: RADII.card,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { feedbackStyle, pressHandlers } = usePressFeedback(isDisabled);
  // A large label needs the whole width.
  const isIconVisible = !useIsLargeText() && !isBusy;
  const { text, fill, border } = VARIANT_COLORS[variant];

  return (
    <Animated.View style={feedbackStyle}>
      <GluestackButton
        aria-label={label}
        aria-busy={isBusy}
        isDisabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={{
          ...BASE_STYLE,
          ...(fill && { backgroundColor: colors[fill] }),
          ...(border && { borderWidth: 1, borderColor: colors[border] }),
        }}
        {...pressHandlers}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
        {icon && isIconVisible && <Icon icon={icon} tone={text} />}
        <Text variant="button" tone={text} className="shrink text-center">
          {label}
        </Text>
      </GluestackButton>
    </Animated.View>
  );
}
