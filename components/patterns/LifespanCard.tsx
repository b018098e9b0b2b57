import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Facets } from '@/domain/gallery/gallery';
import { sumExhibitCounts } from '@/domain/patterns/aggregates';
import type { CategoryLifespan } from '@/domain/patterns/patterns';

import { ChartCard } from './ChartCard';
import { LifespanRow } from './LifespanRow';
import { MissingDatesHint } from './MissingDatesHint';

interface LifespanCardProps {
  lifespans: readonly CategoryLifespan[];
  onOpen: (facets: Facets) => void;
}

export function LifespanCard({ lifespans, onOpen }: LifespanCardProps): ReactNode {
  const { t } = useTranslation('patterns');
  if (lifespans.length === 0) {
    return (
      <ChartCard title={t('lifespan.title')}>
        <MissingDatesHint message={t('lifespan.empty')} />
      </ChartCard>
    );
  }

  const maxDays = Math.max(1, ...lifespans.map((lifespan) => lifespan.medianUsedDays));
  return (
    <ChartCard
      title={t('lifespan.title')}
      caption={t('lifespan.caption', { count: sumExhibitCounts(lifespans) })}
    >
      <View className="-mb-1.5">
        {lifespans.map((lifespan) => (
          <LifespanRow
            key={lifespan.category}
            lifespan={lifespan}
            maxDays={maxDays}
            onPress={() => onOpen({ category: lifespan.category })}
          />
        ))}
      </View>
    </ChartCard>
  );
}
