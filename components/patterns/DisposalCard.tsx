import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facets } from '@/domain/gallery/gallery';
import { sumExhibitCounts } from '@/domain/patterns/aggregates';
import type { DisposalCount } from '@/domain/patterns/patterns';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

interface DisposalCardProps {
  disposalCounts: readonly DisposalCount[];
  onOpen: (facets: Facets) => void;
}

export function DisposalCard({ disposalCounts, onOpen }: DisposalCardProps): ReactNode {
  const { t } = useTranslation(['patterns', 'common']);
  const bars = disposalCounts.map(({ disposalMethod, exhibitCount }) => ({
    label: t(`common:disposalMethods.${disposalMethod}`),
    exhibitCount,
    onPress: () => onOpen({ disposalMethod }),
  }));
  return (
    <ChartCard
      title={t('disposalTitle')}
      caption={t('coverage', { count: sumExhibitCounts(disposalCounts) })}
    >
      <BarChart bars={bars} />
    </ChartCard>
  );
}
