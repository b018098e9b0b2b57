import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { YearPreview } from '@/domain/patterns/patterns';

export function YearPreviewCard({ year, exhibitCount, exhibit }: YearPreview): ReactNode {
  const { t } = useTranslation('patterns');
  const navigation = useNavigation();
  return (
    <PressableScale
      className="flex-row items-center rounded-card border border-border bg-pedestalBackground p-2.5"
      onPress={() => navigation.navigate('YearInReview', { year })}
    >
      <View className="overflow-hidden rounded-b-thumbnail rounded-t-[36px]">
        <ExhibitImage exhibit={exhibit} width={72} height={84} />
      </View>
      <View className="ml-3 flex-1">
        <Text variant="heading" tone="onPedestal">
          {t('yearPreview.title', { year: String(year) })}
        </Text>
        <Text variant="cardTitle" face="italic" tone="onPedestalSecondary">
          {t('yearPreview.caption', { count: exhibitCount })}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="onPedestal" />
    </PressableScale>
  );
}
