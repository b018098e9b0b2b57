import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function MissingDatesHint({ message }: { message: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-surfaceMuted">
        <Icon icon={CalendarDays} tone="emphasis" />
      </View>
      <Text tone="textSecondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
