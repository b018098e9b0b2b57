import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Patterns } from '@/domain/patterns/patterns';
import { useLocale } from '@/hooks/useLocale';

import { StatisticTile } from './StatisticTile';
import { getTileLayout } from './tileLayout';

export function StatisticTiles({
  totalPaid: { totalMinor, currencyCode, pricedCount, otherCurrencyCount },
  timeTogether: { meanDays, exhibitCount },
}: Pick<Patterns, 'totalPaid' | 'timeTogether'>): ReactNode {
  const { t } = useTranslation('patterns');
  const amount = useLocale().formatTotal(totalMinor, currencyCode);
  const layout = getTileLayout(amount, useWindowDimensions());

  const priceNotes = [
    pricedCount > 0 ? t('coverage', { count: pricedCount }) : t('paid.empty', { currencyCode }),
    ...(otherCurrencyCount > 0 ? [t('paid.otherCurrencies', { count: otherCurrencyCount })] : []),
  ];
  const duration =
    meanDays === null ? null : (
      <Trans
        t={t}
        i18nKey="timeTogether.value"
        count={Math.round(meanDays)}
        components={{ unit: <Text variant="subtitle" face="italic" /> }}
      />
    );
  const durationNote = duration
    ? t('timeTogether.caption', { count: exhibitCount })
    : t('timeTogether.empty');

  return (
    <View className={layout.isPaired ? 'flex-row gap-3' : 'flex-col gap-4'}>
      <StatisticTile
        label={t('paid.title')}
        value={pricedCount > 0 ? amount : null}
        notes={priceNotes}
        {...layout}
      />
      <StatisticTile
        label={t('timeTogether.title')}
        value={duration}
        notes={[durationNote]}
        {...layout}
      />
    </View>
  );
}
