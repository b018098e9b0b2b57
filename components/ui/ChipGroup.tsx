import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from './SectionLabel';

interface ChipGroupProps extends PropsWithChildren {
  label: string;
  isLabelVisible?: boolean;
  role?: 'radiogroup' | 'group';
  /** Limits a row to three chips if that fills every row, so that none ends up alone. */
  isBalanced?: boolean;
}

export function ChipGroup({
  label,
  isLabelVisible = true,
  role = 'radiogroup',
  isBalanced = false,
  children,
}: ChipGroupProps): ReactNode {
  const isGrid = isBalanced && Children.count(children) % 3 === 0;
  return (
    <View className="gap-1">
      {isLabelVisible && <SectionLabel>{label}</SectionLabel>}
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {isGrid
          ? Children.map(children, (chip) => (
              <View className="min-w-[25%] max-w-full grow">{chip}</View>
            ))
          : children}
      </View>
    </View>
  );
}
