import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title?: string;
  subtitle?: string;
  onClose: () => void;
}

/** Without a title it takes no height, and the Close button overlaps the content's corner. */
export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeButton = (
    <IconButton icon={X} label={t('actions.close')} variant="surface" onPress={onClose} />
  );
  if (title === undefined)
    return <View className="absolute right-5 top-1 z-10">{closeButton}</View>;

  return (
    <View className="mb-4 flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {closeButton}
    </View>
  );
}
