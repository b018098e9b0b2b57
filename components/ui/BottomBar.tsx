import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const VERTICAL_PADDING = 10;

interface BottomBarProps extends PropsWithChildren {
  variant?: 'surface' | 'plain';
  className?: string;
}

/** Holds a screen's actions above the home indicator or the keyboard. */
export function BottomBar({
  variant = 'surface',
  className = '',
  children,
}: BottomBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const fillClasses = variant === 'surface' ? 'border-t border-border bg-surface' : '';
  return (
    <View
      className={`px-5 ${fillClasses} ${className}`}
      style={{
        paddingTop: VERTICAL_PADDING,
        paddingBottom: Math.max(bottomInset, VERTICAL_PADDING),
      }}
    >
      {children}
    </View>
  );
}
