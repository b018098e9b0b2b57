import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <FadeIn>
      <View className="flex-row gap-1.5">
        <View className="pt-[3px]">
          <Icon icon={CircleAlert} size={17} tone="danger" />
        </View>
        <Text role="alert" tone="danger" className="shrink">
          {message}
        </Text>
      </View>
    </FadeIn>
  );
}
