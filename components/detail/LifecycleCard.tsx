import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { LifecycleTimeline } from '@/domain/exhibits/lifecycleTimeline';
import { useLocale } from '@/hooks/useLocale';

import { LifecycleBar } from './LifecycleBar';

function getAlignmentClass(index: number, milestoneCount: number): string {
  if (index === 0) return 'text-left';
  return index === milestoneCount - 1 ? 'text-right' : 'text-center';
}

export function LifecycleCard({ timeline }: { timeline: LifecycleTimeline }): ReactNode {
  const { t } = useTranslation(['detail', 'common']);
  const { formatDate } = useLocale();
  const isLargeText = useIsLargeText();
  const { periods, milestones, lastUsedFraction } = timeline;
  const hasBoughtDate = milestones.some(({ field }) => field === 'boughtAt');
  return (
    <Card>
      <View className="mb-2 flex-row flex-wrap justify-between gap-x-3">
        {periods.map(({ type, dayCount }) => (
          <Text
            key={type}
            variant="cardTitle"
            tone={type === 'used' ? 'primary' : 'textSecondary'}
            className="max-w-full"
          >
            <Trans
              t={t}
              i18nKey={`lifecycle.${type}`}
              count={dayCount}
              components={{ strong: <Text face="semibold" /> }}
            />
          </Text>
        ))}
      </View>
      <LifecycleBar
        hasBoughtDate={hasBoughtDate}
        lastUsedFraction={lastUsedFraction}
        hasLeader={hasBoughtDate && lastUsedFraction !== null && !isLargeText}
      />
      <View className={isLargeText ? 'mt-1 gap-2' : 'mt-1 flex-row'}>
        {milestones.map(({ field, date }, index) => {
          const alignmentClass = isLargeText
            ? 'text-left'
            : getAlignmentClass(index, milestones.length);
          return (
            <View key={field} accessible className={isLargeText ? '' : 'flex-1 justify-between'}>
              <Text variant="label" tone="emphasis" className={alignmentClass}>
                {t(`common:fields.${field}`)}
              </Text>
              <Text variant="footnote" tone="textSecondary" className={alignmentClass}>
                {formatDate(date)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
