import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function AccountSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="px-1">
        <SectionLabel>{title}</SectionLabel>
      </View>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
