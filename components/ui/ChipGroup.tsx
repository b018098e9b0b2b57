import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

interface ChipGroupProps extends PropsWithChildren {
  label: string;
  isLabelVisible?: boolean;
  role?: 'radiogroup' | 'group';
}

export function ChipGroup({
  label,
  isLabelVisible = true,
  role = 'radiogroup',
  children,
}: ChipGroupProps): ReactNode {
  return (
    <View className="gap-1">
      {isLabelVisible && <SectionLabel>{label}</SectionLabel>}
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {children}
      </View>
    </View>
  );
}
