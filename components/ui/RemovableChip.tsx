import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t('ui.remove', { label })}
      className="max-w-full py-1.5"
      onPress={() => onRemove()}
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-primaryMuted pl-3 pr-2.5">
        <Text variant="chip" tone="primary" className="shrink">
          {label}
        </Text>
        <Icon icon={X} size={15} tone="primary" />
      </View>
    </PressableScale>
  );
}
