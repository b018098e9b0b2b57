import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitLabel } from '@/components/exhibit/ExhibitLabel';
import { ExhibitNumber } from '@/components/exhibit/ExhibitNumber';
import { Ornament } from '@/components/ui/Ornament';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { SHADOWS } from '@/constants/theme';
import { getYear } from '@/domain/dates/calendarDate';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getUsedDayCount } from '@/domain/exhibits/lifecycle';

export function LabelCard({ exhibit }: { exhibit: Exhibit }): ReactNode {
  const { t } = useTranslation(['pedestal', 'common']);
  const isLargeText = useIsLargeText();
  const usedDayCount = getUsedDayCount(exhibit);
  const years = new Set([exhibit.boughtAt ?? exhibit.letGoAt, exhibit.letGoAt].map(getYear));
  return (
    <ThemeScope colorScheme="light" className={isLargeText ? 'mx-5' : 'w-[228px] self-center'}>
      <View
        className="rounded-plaque bg-surface p-[5px]"
        style={{ boxShadow: SHADOWS.light.floating }}
      >
        <View className="gap-1 border border-chartMuted px-3 py-3.5">
          <ExhibitNumber number={exhibit.number} className="text-center" />
          <ExhibitLabel
            exhibit={exhibit}
            layout="stacked"
            variant="subtitle"
            className="text-center"
          />
          <Ornament />
          <Text variant="caption" tone="textSecondary" className="text-center">
            {t('provenance', {
              category: t(`common:categories.${exhibit.category}`),
              years: [...years].join('–'),
            })}
            {usedDayCount !== null && `\n${t('common:usedForDays', { count: usedDayCount })}`}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}
