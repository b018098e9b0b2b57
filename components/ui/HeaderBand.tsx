import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface HeaderBandProps extends PropsWithChildren {
  isTransparent?: boolean;
}

/** The top of a screen, extending behind the status bar. */
export function HeaderBand({ isTransparent = false, children }: HeaderBandProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={isTransparent ? 'bg-transparent' : 'bg-header'}
      style={{ paddingTop: insets.top }}
    >
      {children}
    </View>
  );
}
