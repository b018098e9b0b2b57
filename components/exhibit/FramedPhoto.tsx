import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, SHADOWS } from '@/constants/theme';

/** `frameWidth` is the combined width of the wooden frame and the mat on each side. */
export function FramedPhoto({
  frameWidth,
  children,
}: PropsWithChildren<{ frameWidth: number }>): ReactNode {
  const borderWidth = Math.ceil(frameWidth * 0.27);
  return (
    <View
      style={{
        padding: frameWidth - borderWidth,
        borderWidth,
        borderRadius: borderWidth / 2,
        borderColor: COLORS.light.emphasis,
        backgroundColor: COLORS.light.surface,
        boxShadow: SHADOWS.dark.floating,
      }}
    >
      {children}
    </View>
  );
}
