import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { FocusedStatusBar } from './FocusedStatusBar';
import { useTheme } from './useTheme';

export const ScreenBackgroundContext = createContext<ColorName>('background');

interface ScreenProps extends PropsWithChildren {
  /** `dark` is the pedestal's background in both colour schemes. */
  variant?: 'default' | 'dark';
}

export function Screen({ variant = 'default', children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const isDark = variant === 'dark';
  const colorName = isDark ? 'pedestalBackground' : 'background';
  return (
    <ScreenBackgroundContext value={colorName}>
      <View className="flex-1" style={{ backgroundColor: colors[colorName] }}>
        {isDark && <FocusedStatusBar style="light" />}
        {children}
      </View>
    </ScreenBackgroundContext>
  );
}
