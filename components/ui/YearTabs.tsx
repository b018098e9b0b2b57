import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';

import { createTransition } from './createTransition';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTheme } from './useTheme';

// A selected tab that starts further right is scrolled back to this position.
const MAX_SELECTED_TAB_X = 140;

interface YearTabsProps<Year> {
  /** In display order. A null entry is the "All years" tab. */
  years: readonly Year[];
  selectedYear: Year;
  onSelect: (year: Year) => void;
  /** Extra scrolling distance, for controls that cover the end of the row. */
  endInset?: number;
}

export function YearTabs<Year extends number | null>({
  years,
  selectedYear,
  onSelect,
  endInset = 0,
}: YearTabsProps<Year>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<ReadonlyMap<Year, number>>(new Map());
  const scrollOffset = Math.max(0, (tabOffsets.get(selectedYear) ?? 0) - MAX_SELECTED_TAB_X);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function selectYear(year: Year): void {
    haptics.playFeedback('selection');
    onSelect(year);
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={{ paddingRight: endInset }}
      horizontal
      showsHorizontalScrollIndicator={false}
    >
      <View role="tablist" className="flex-row px-2">
        {years.map((year) => {
          const isSelected = year === selectedYear;
          return (
            <PressableScale
              key={year}
              role="tab"
              aria-selected={isSelected}
              className="min-h-11 px-3"
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => new Map(offsets).set(year, layout.x))
              }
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
