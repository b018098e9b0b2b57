import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** Covers a card with its outline and check mark. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const outlineClasses = isSelected ? 'border-primary' : 'border-transparent';
  const circleClasses = isSelected ? 'border-surface bg-primary' : 'border-borderStrong bg-surface';
  return (
    <View className={`absolute inset-0 items-end rounded-card border-2 p-1.5 ${outlineClasses}`}>
      <View
        className={`h-7 w-7 items-center justify-center rounded-full border-[1.5px] ${circleClasses}`}
      >
        {isSelected && <Icon icon={Check} size={17} tone="onPrimary" />}
      </View>
    </View>
  );
}
