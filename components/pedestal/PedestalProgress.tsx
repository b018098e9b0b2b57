import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTheme } from '@/components/ui/useTheme';

export function PedestalProgress(): ReactNode {
  const { t } = useTranslation('pedestal');
  const { colors } = useTheme();
  useAnnouncement(t('preparing'));
  return (
    <View className="grow items-center justify-center gap-3">
      <ActivityIndicator aria-hidden color={colors.onPedestalSecondary} />
      <Text variant="subtitle" face="italic" tone="onPedestalSecondary" className="text-center">
        {t('preparing')}
      </Text>
    </View>
  );
}
