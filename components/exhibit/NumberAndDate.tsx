import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { ExhibitNumber } from './ExhibitNumber';

/** The line above an exhibit's label on a card. */
export function NumberAndDate({
  number,
  dateText,
}: {
  number: number;
  dateText: string;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1">
      <ExhibitNumber number={number} />
      <Text variant="footnote" tone="textSecondary">
        {dateText}
      </Text>
    </View>
  );
}
