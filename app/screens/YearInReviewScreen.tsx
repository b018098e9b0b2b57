import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DarkScreenHeader } from '@/components/ui/DarkScreenHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { EmptyYearInReview } from '@/components/yearInReview/EmptyYearInReview';
import { YearSummary } from '@/components/yearInReview/YearSummary';
import { useYearInReview } from '@/hooks/yearInReview/useYearInReview';
import type { RootScreenProps } from '@/lib/routes';

export function YearInReviewScreen({
  navigation,
  route,
}: RootScreenProps<'YearInReview'>): ReactNode {
  const { t } = useTranslation('yearInReview');
  const summaryQuery = useYearInReview(route.params.year);
  return (
    <ThemeScope colorScheme="dark" className="flex-1">
      <Screen variant="dark">
        <DarkScreenHeader title={t('title')} onClose={navigation.goBack} />
        <QueryView query={summaryQuery}>
          {(summary) =>
            summary ? (
              <YearSummary summary={summary} />
            ) : (
              <EmptyYearInReview
                year={route.params.year}
                onSelectYear={(year) => navigation.setParams({ year })}
                onCapture={() => navigation.replace('Capture')}
              />
            )
          }
        </QueryView>
      </Screen>
    </ThemeScope>
  );
}
