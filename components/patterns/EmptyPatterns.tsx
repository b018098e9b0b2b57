import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPatternsIllustration } from '@/components/artwork/EmptyPatternsIllustration';
import { OpenCaptureButton } from '@/components/exhibit/OpenCaptureButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Patterns } from '@/domain/patterns/patterns';

import { GoodCallsCard } from './GoodCallsCard';

// Indexed by exhibit count. Japanese and Korean have no plural forms that could select these.
const HINT_KEYS = ['empty.noExhibits', 'empty.oneExhibit', 'empty.twoExhibits'] as const;

interface EmptyPatternsProps {
  patterns: Patterns;
  onSelectAllYears: () => void;
}

export function EmptyPatterns({ patterns, onSelectAllYears }: EmptyPatternsProps): ReactNode {
  const { t } = useTranslation('patterns');
  const { year, exhibitCount, goodCalls } = patterns;
  const hint =
    year === undefined
      ? t(HINT_KEYS[exhibitCount] ?? 'empty.noExhibits')
      : t('empty.year', { year: String(year), count: exhibitCount });

  return (
    <>
      <EmptyState illustration={<EmptyPatternsIllustration />} title={t('empty.title')} hint={hint}>
        {year === undefined ? (
          <OpenCaptureButton />
        ) : (
          <Button label={t('empty.showAllYears')} variant="outline" onPress={onSelectAllYears} />
        )}
      </EmptyState>
      {goodCalls.totalCount > 0 && <GoodCallsCard goodCalls={goodCalls} />}
    </>
  );
}
