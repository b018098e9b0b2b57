import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FadeIn } from './FadeIn';
import { FirstLineIcon } from './FirstLineIcon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <FadeIn>
      <View className="flex-row gap-1.5">
        <FirstLineIcon textVariant="body" icon={CircleAlert} size={17} tone="danger" />
        <Text role="alert" tone="danger" className="shrink">
          {message}
        </Text>
      </View>
    </FadeIn>
  );
}
