import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';

export function MissingFieldPrompt(rowProps: ComponentProps<typeof ListRow>): ReactNode {
  return (
    <View className="rounded-card border border-dashed border-borderStrong px-4 py-1">
      <ListRow {...rowProps} />
    </View>
  );
}
