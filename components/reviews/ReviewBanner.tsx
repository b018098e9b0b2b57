import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { useExhibitName } from '@/components/exhibit/useExhibitName';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { RADII } from '@/constants/theme';
import { getReviewTiming } from '@/domain/reviews/reviewState';
import { useReviewQueueSummary } from '@/hooks/reviews/useReviews';
import { useToday } from '@/hooks/useToday';

import { RetryRow } from './RetryRow';

const THUMBNAIL_SIZE = { width: 44, height: 44 };

/** Shows the reviews that await an answer, whatever the notification permission. */
export function ReviewBanner(): ReactNode {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const getExhibitName = useExhibitName();
  const { data: summary, isError, refetch } = useReviewQueueSummary();

  if (isError) {
    return (
      <Card className="mt-3 px-4">
        <RetryRow icon={Hourglass} label={t('row.label')} onRetry={refetch} />
      </Card>
    );
  }
  if (!summary) return null;

  const { exhibit, reviewCount } = summary;
  return (
    <View className="mt-3">
      <PressableScale
        className={`flex-row items-center gap-3 rounded-card bg-primaryMuted ${isLargeText ? 'p-4' : 'p-2.5'}`}
        onPress={() => navigation.navigate('ReviewPrompt')}
      >
        {!isLargeText && (
          <ExhibitImage exhibit={exhibit} borderRadius={RADII.thumbnail} {...THUMBNAIL_SIZE} />
        )}
        <View className="flex-1">
          <Text variant="label" tone="primary">
            {t(`timing.${getReviewTiming(exhibit.letGoAt, today)}`)}
          </Text>
          <Text numberOfLines={isLargeText ? 6 : 4}>
            <Trans
              t={t}
              i18nKey={reviewCount === 1 ? 'banner.single' : 'banner.multiple'}
              count={reviewCount - 1}
              components={{ name: <Text face="semibold">{getExhibitName(exhibit)}</Text> }}
            />
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} tone="primary" />
      </PressableScale>
    </View>
  );
}
