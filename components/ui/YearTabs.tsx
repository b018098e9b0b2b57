import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';

import { createTransition } from './createTransition';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useTheme } from './useTheme';

// Leaves part of the next tab in view, as a sign that the row scrolls.
const NEXT_TAB_VISIBLE_WIDTH = 44;
const TAB_PADDING = 12;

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
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [tabEnds, setTabEnds] = useState<ReadonlyMap<Year, number>>(new Map());
  const maxTabEnd = useWindowDimensions().width - Math.max(endInset, NEXT_TAB_VISIBLE_WIDTH);
  const scrollOffset = Math.max(0, (tabEnds.get(selectedYear) ?? 0) - maxTabEnd);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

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
              className="min-h-11"
              style={{ paddingHorizontal: TAB_PADDING }}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabEnds((ends) => new Map(ends).set(year, layout.x + layout.width - TAB_PADDING))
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
