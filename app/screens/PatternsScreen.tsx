import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { EmptyPatterns } from '@/components/patterns/EmptyPatterns';
import { PatternCards } from '@/components/patterns/PatternCards';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { YearTabs } from '@/components/ui/YearTabs';
import { MIN_PATTERN_EXHIBIT_COUNT } from '@/domain/patterns/patterns';
import { usePatterns } from '@/hooks/patterns/usePatterns';

export function PatternsScreen(): ReactNode {
  const { t } = useTranslation();
  const [requestedYear, setRequestedYear] = useState<number | null>(null);
  const query = usePatterns(requestedYear);
  const years = query.data?.selectableYears ?? [];
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScreenHeader title={t('tabs.patterns')}>
        {years.length > 0 && (
          <YearTabs
            years={[null, ...years]}
            selectedYear={query.data?.year ?? null}
            onSelect={setRequestedYear}
          />
        )}
      </ScreenHeader>
      <QueryView query={query}>
        {(patterns) => (
          <ScreenBody ref={scrollRef}>
            {patterns.exhibitCount < MIN_PATTERN_EXHIBIT_COUNT ? (
              <EmptyPatterns patterns={patterns} onSelectAllYears={() => setRequestedYear(null)} />
            ) : (
              <PatternCards patterns={patterns} />
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
