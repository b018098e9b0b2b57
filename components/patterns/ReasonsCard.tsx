import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facets } from '@/domain/gallery/gallery';
import type { ReasonCount } from '@/domain/statistics/statistics';

import { BarChart } from './BarChart';
import { ChartCard } from './ChartCard';

interface ReasonsCardProps {
  reasonCounts: readonly ReasonCount[];
  onOpen: (facets: Facets) => void;
}

export function ReasonsCard({ reasonCounts, onOpen }: ReasonsCardProps): ReactNode {
  const { t } = useTranslation(['patterns', 'common']);
  const bars = reasonCounts.map(({ reasonCode, exhibitCount }) => ({
    label: t(`common:reasons.${reasonCode}`),
    exhibitCount,
    onPress: () => onOpen({ reasonCode }),
  }));
  return (
    <ChartCard title={t('reasonsTitle')}>
      <BarChart bars={bars} />
    </ChartCard>
  );
}
