import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FocusedStatusBar } from './FocusedStatusBar';

interface ScreenProps extends PropsWithChildren {
  /** `dark` is the pedestal's background in both colour schemes. */
  variant?: 'default' | 'dark';
}

export function Screen({ variant = 'default', children }: ScreenProps): ReactNode {
  const isDark = variant === 'dark';
  return (
    <View className={`flex-1 ${isDark ? 'bg-pedestalBackground' : 'bg-background'}`}>
      {isDark && <FocusedStatusBar style="light" />}
      {children}
    </View>
  );
}
