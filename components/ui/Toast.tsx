import { Toast as GluestackToast } from '@gluestack-ui/themed';
import type { ReactNode } from 'react';

import { DURATIONS_MS, RADII } from '@/constants/theme';

import { FadeIn } from './FadeIn';
import { LinkButton } from './LinkButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';
import { useTheme } from './useTheme';
import { useTimeout } from './useTimeout';
import type { ToastOptions } from './useToast';

const MESSAGE_TIMEOUT_MS = 5_000;
const ACTION_TIMEOUT_MS = 8_000;
// The inverse of the screen, so that a toast does not look like one of the cards under it.
const TOAST_COLORS = {
  light: { fill: 'pedestalBackground', message: 'onPedestal', action: 'onPedestalSecondary' },
  dark: { fill: 'onPedestal', message: 'pedestalBackground', action: 'pedestalBackground' },
} as const;

interface ToastProps extends ToastOptions {
  onHide: () => void;
}

export function Toast({ message, action, onHide }: ToastProps): ReactNode {
  const { colors, colorScheme, shadows } = useTheme();
  const colorNames = TOAST_COLORS[colorScheme];
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  useTimeout(onHide, action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <FadeIn offsetY={12} durationMs={DURATIONS_MS.entrance}>
      <GluestackToast
        style={{
          flexDirection: isLargeText ? 'column' : 'row',
          alignItems: isLargeText ? 'stretch' : 'center',
          columnGap: 16,
          paddingBottom: isLargeText && action ? 8 : 0,
          paddingHorizontal: 16,
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: colors.borderStrong,
          backgroundColor: colors[colorNames.fill],
          boxShadow: shadows.floating,
        }}
      >
        <Text
          role="status"
          tone={colorNames.message}
          className={isLargeText ? 'py-3' : 'flex-1 py-3'}
        >
          {message}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            variant="button"
            tone={colorNames.action}
            onPress={runAction}
          />
        )}
      </GluestackToast>
    </FadeIn>
  );
}
