import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

/** A small illustration for a message that has no artwork of its own. */
export function IconCircle({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-header">
      <Icon icon={icon} size={30} tone="emphasis" />
    </View>
  );
}
