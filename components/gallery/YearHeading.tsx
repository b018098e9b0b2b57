import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function YearHeading({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3">
      <Text role="heading" variant="heading" tone="emphasis">
        {t('year', { year: String(year) })}
      </Text>
      <View className="h-px flex-1 bg-chartMuted opacity-50" />
    </View>
  );
}
