import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBackgroundContext } from './Screen';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useTheme } from './useTheme';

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
  const screenColor = useTheme().colors[useContext(ScreenBackgroundContext)];
  // The shadow fades out the content that scrolls behind a bar without a border.
  const plainStyle = { backgroundColor: screenColor, boxShadow: `0 0 10px 10px ${screenColor}` };
  return (
    <View
      className={`px-5 ${fillClasses} ${className}`}
      style={{
        ...(variant === 'plain' && plainStyle),
        paddingTop: VERTICAL_PADDING,
        paddingBottom: Math.max(bottomInset, VERTICAL_PADDING),
      }}
    >
      {children}
    </View>
  );
}
