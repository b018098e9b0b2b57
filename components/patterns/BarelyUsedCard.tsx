import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_BARELY_USED_DAYS } from '@/domain/patterns/patterns';
import { getRoundedFraction, type Proportion } from '@/domain/patterns/proportion';
import { useLocale } from '@/hooks/useLocale';

import { ChartCard } from './ChartCard';
import { DotChart } from './DotChart';
import { MissingDatesHint } from './MissingDatesHint';

function BarelyUsedChart({ proportion }: { proportion: Proportion }): ReactNode {
  const { t } = useTranslation('patterns');
  const percent = useLocale().formatPercent(getRoundedFraction(proportion));
  const counts = { matchCount: proportion.matchCount, count: proportion.totalCount };
  return (
    <View
      accessible
      role="img"
      aria-label={t('barelyUsed.chartLabel', { percent, ...counts })}
      className="flex-row flex-wrap items-center justify-between gap-3 pt-1.5"
    >
      <View className="max-w-full">
        <Text variant="statistic">{percent}</Text>
        <Text variant="caption" tone="textSecondary">
          {t('barelyUsed.coverage', counts)}
        </Text>
      </View>
      <DotChart proportion={proportion} />
    </View>
  );
}

export function BarelyUsedCard({ barelyUsed }: { barelyUsed: Proportion }): ReactNode {
  const { t } = useTranslation('patterns');
  return (
    <ChartCard
      title={t('barelyUsed.title')}
      caption={t('barelyUsed.caption', { dayCount: MAX_BARELY_USED_DAYS })}
    >
      {barelyUsed.totalCount === 0 ? (
        <MissingDatesHint message={t('barelyUsed.empty')} />
      ) : (
        <BarelyUsedChart proportion={barelyUsed} />
      )}
    </ChartCard>
  );
}
