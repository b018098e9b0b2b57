import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { type GalleryResult, hasFacets } from '@/domain/gallery/gallery';

/** The count, beside the period it covers or, for a whole year, the link to its review. */
export function ResultSummary({
  result: { filter, exhibitCount },
}: {
  result: GalleryResult;
}): ReactNode {
  const { t } = useTranslation(['common', 'gallery']);
  const navigation = useNavigation();
  const { year } = filter;

  if (exhibitCount === 0) return null;
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-5">
      <Text role="heading" aria-live="polite" variant="heading">
        {t('exhibitCount', { count: exhibitCount })}
      </Text>
      {year === undefined || hasFacets(filter) ? (
        <Text variant="caption" tone="textSecondary">
          {year === undefined ? t('allYears') : t('year', { year: String(year) })}
        </Text>
      ) : (
        <LinkButton
          label={t('gallery:yearInReview')}
          icon={ChevronRight}
          onPress={() => navigation.navigate('YearInReview', { year })}
        />
      )}
    </View>
  );
}
