import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { EmptyState } from '@/components/ui/EmptyState';

interface EmptyGridProps extends Omit<ComponentProps<typeof EmptyState>, 'illustration'> {
  icon: LucideIcon;
}

/** Compact enough to stay readable above the keyboard or below the review banner. */
export function EmptyGrid({ icon, ...stateProps }: EmptyGridProps): ReactNode {
  return (
    <View className="px-5 pt-6">
      <EmptyState illustration={<BellJarIllustration icon={icon} isCompact />} {...stateProps} />
    </View>
  );
}
