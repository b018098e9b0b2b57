import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';

import { createTransition } from './createTransition';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface YearTabsProps<Year> {
  /** In display order. A null entry is the "All years" tab. */
  years: readonly Year[];
  selectedYear: Year;
  onSelect: (year: Year) => void;
}

export function YearTabs<Year extends number | null>({
  years,
  selectedYear,
  onSelect,
}: YearTabsProps<Year>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectYear(year: Year): void {
    haptics.playFeedback('selection');
    onSelect(year);
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <View role="tablist" className="flex-row px-2">
        {years.map((year) => {
          const isSelected = year === selectedYear;
          return (
            <PressableScale
              key={year}
              role="tab"
              aria-selected={isSelected}
              className="min-h-11 px-3"
              onPress={() => selectYear(year)}
            >
              <View className="grow justify-center">
                <Text variant="button" tone={isSelected ? 'textPrimary' : 'textSecondary'}>
                  {year === null ? t('allYears') : t('year', { year: String(year) })}
                </Text>
              </View>
              <Animated.View
                style={[
                  { height: 2, backgroundColor: colors.emphasis, opacity: isSelected ? 1 : 0 },
                  createTransition('opacity'),
                ]}
              />
            </PressableScale>
          );
        })}
      </View>
    </ScrollView>
  );
}
