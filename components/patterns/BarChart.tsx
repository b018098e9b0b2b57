import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useTheme } from '@/components/ui/useTheme';
import { useLocale } from '@/hooks/useLocale';

import { AnimatedBar } from './AnimatedBar';

const BAR_STYLE: ViewStyle = {
  height: 14,
  minWidth: 8,
  borderTopLeftRadius: 2,
  borderBottomLeftRadius: 2,
  borderTopRightRadius: 7,
  borderBottomRightRadius: 7,
};
const VALUE_GAP = 8;
const DIGIT_WIDTH = 10;

interface Bar {
  label: string;
  exhibitCount: number;
  onPress: () => void;
}

function BarRow({ bar, maxCount }: { bar: Bar; maxCount: number }): ReactNode {
  const { t } = useTranslation('patterns');
  const { colors } = useTheme();
  const { formatNumber } = useLocale();
  const isLargeText = useIsLargeText();
  const isLongest = bar.exhibitCount === maxCount;
  const valueWidth = formatNumber(maxCount).length * DIGIT_WIDTH;
  const value = (
    <Text variant="cardTitle" face={isLongest ? 'semibold' : 'regular'} className="shrink-0">
      {formatNumber(bar.exhibitCount)}
    </Text>
  );
  const shape = (
    <AnimatedBar
      fraction={bar.exhibitCount / maxCount}
      style={{ ...BAR_STYLE, backgroundColor: isLongest ? colors.emphasis : colors.chartMuted }}
    />
  );

  return (
    <PressableScale
      aria-label={t('barLabel', { label: bar.label, count: bar.exhibitCount })}
      className="min-h-11 justify-center"
      onPress={bar.onPress}
    >
      {isLargeText ? (
        <View className="gap-1 py-2">
          <View className="flex-row justify-between gap-2">
            <Text variant="cardTitle" className="shrink">
              {bar.label}
            </Text>
            {value}
          </View>
          {shape}
        </View>
      ) : (
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" className="w-28">
            {bar.label}
          </Text>
          <View
            className="flex-1 flex-row items-center"
            style={{ gap: VALUE_GAP, marginRight: VALUE_GAP + valueWidth }}
          >
            {shape}
            {value}
          </View>
        </View>
      )}
    </PressableScale>
  );
}

export function BarChart({ bars }: { bars: readonly Bar[] }): ReactNode {
  const maxCount = Math.max(...bars.map((bar) => bar.exhibitCount));
  return (
    <View className="-mb-2.5 -mt-1">
      {bars.map((bar) => (
        <BarRow key={bar.label} bar={bar} maxCount={maxCount} />
      ))}
    </View>
  );
}
