import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration?: ReactNode;
  title: string;
  hint?: string;
}

/** Centres itself in the remaining height. `children` are the next steps. */
export function EmptyState({ illustration, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center py-4">
      {illustration && <View className="mb-4">{illustration}</View>}
      <Text role="heading" variant="headline" className="max-w-full text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="textSecondary" className="mt-2.5 max-w-[320px] text-center">
          {hint}
        </Text>
      )}
      {children && <View className="mt-5 min-w-[200px] max-w-full gap-2">{children}</View>}
    </View>
  );
}
