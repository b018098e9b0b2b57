import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { LifecycleTimeline } from '@/domain/exhibits/lifecycleTimeline';
import type { Language } from '@/domain/locale/locale';
import { useLocale } from '@/hooks/useLocale';

import { LifecycleBar } from './LifecycleBar';

// The screen's margins and the card's padding.
const HORIZONTAL_INSET = 74;
// A narrower column would break the longest date.
const MIN_COLUMN_WIDTHS: Record<Language, number> = { en: 80, es: 80, ja: 92, ko: 98 };

function getAlignmentClass(index: number, milestoneCount: number): string {
  if (index === 0) return 'text-left';
  return index === milestoneCount - 1 ? 'text-right' : 'text-center';
}

export function LifecycleCard({ timeline }: { timeline: LifecycleTimeline }): ReactNode {
  const { t } = useTranslation(['detail', 'common']);
  const { language, formatDate } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { periods, milestones, lastUsedFraction } = timeline;
  const hasBoughtDate = milestones.some(({ field }) => field === 'boughtAt');
  const columnWidth = (width - HORIZONTAL_INSET) / milestones.length;
  const isStacked = isLargeText || columnWidth < MIN_COLUMN_WIDTHS[language] * fontScale;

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
        hasLeader={hasBoughtDate && lastUsedFraction !== null && !isStacked}
      />
      <View className={isStacked ? 'mt-1 gap-2' : 'mt-1 flex-row'}>
        {milestones.map(({ field, date }, index) => {
          const alignmentClass = isStacked
            ? 'text-left'
            : getAlignmentClass(index, milestones.length);
          return (
            <View
              key={field}
              accessible
              className={
                isStacked
                  ? 'flex-row flex-wrap items-baseline justify-between gap-x-3'
                  : 'flex-1 justify-between'
              }
            >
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
