import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

export function ChartCard({ title, caption, children }: ChartCardProps): ReactNode {
  return (
    <Card className="gap-2.5 p-5">
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      <FadeIn>{children}</FadeIn>
    </Card>
  );
}
