import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './useTheme';

/** `className` replaces the default padding. */
export function Card({ className = 'p-4', style, ...props }: ViewProps): ReactNode {
  const { shadows } = useTheme();
  return (
    <View
      className={`rounded-card border border-border bg-surface ${className}`}
      style={[{ boxShadow: shadows.card }, style]}
      {...props}
    />
  );
}
