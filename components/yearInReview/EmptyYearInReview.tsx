import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BellJarIllustration } from '@/components/artwork/BellJarIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useYearCounts } from '@/hooks/useExhibits';

interface EmptyYearInReviewProps {
  year: number;
  onSelectYear: (year: number) => void;
  onCapture: () => void;
}

export function EmptyYearInReview({
  year,
  onSelectYear,
  onCapture,
}: EmptyYearInReviewProps): ReactNode {
  const { t } = useTranslation(['yearInReview', 'common']);
  const yearCountsQuery = useYearCounts();
  return (
    <QueryView query={yearCountsQuery}>
      {([latest]) => (
        <ScreenBody>
          <EmptyState
            illustration={<BellJarIllustration icon={CalendarDays} />}
            title={t('empty.title', { year })}
            hint={t('empty.hint')}
          >
            {latest ? (
              <Button
                label={t('empty.showYear', { year: latest.year })}
                variant="light"
                onPress={() => onSelectYear(latest.year)}
              />
            ) : (
              <Button
                label={t('common:actions.capture')}
                icon={Plus}
                variant="light"
                onPress={onCapture}
              />
            )}
          </EmptyState>
        </ScreenBody>
      )}
    </QueryView>
  );
}
