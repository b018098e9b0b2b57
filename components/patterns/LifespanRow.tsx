import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/artwork/categoryIcons';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/useTheme';
import type { CategoryLifespan } from '@/domain/patterns/patterns';
import { useLocale } from '@/hooks/useLocale';

import { AnimatedBar } from './AnimatedBar';

const MARKER_SIZE = 10;

interface LifespanRowProps {
  lifespan: CategoryLifespan;
  maxDays: number;
  onPress: () => void;
}

export function LifespanRow({ lifespan, maxDays, onPress }: LifespanRowProps): ReactNode {
  const { category, medianUsedDays, exhibitCount } = lifespan;
  const { t } = useTranslation(['patterns', 'common']);
  const { formatNumber } = useLocale();
  const { tint, foreground } = useTheme().categoryColors[category];
  const label = t(`common:categories.${category}`);
  const dayCount = Math.round(medianUsedDays);

  return (
    <PressableScale
      aria-label={t('lifespan.rowLabel', {
        label,
        days: t('common:dayCount', { count: dayCount }),
        count: exhibitCount,
      })}
      className="min-h-12 flex-row items-center gap-3 py-1"
      onPress={onPress}
    >
      <View
        className="h-[34px] w-[34px] items-center justify-center rounded-full"
        style={{ backgroundColor: tint }}
      >
        <Icon icon={CATEGORY_ICONS[category]} size={18} color={foreground} />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="cardTitle">{label}</Text>
            <Text variant="footnote" tone="textSecondary">
              {t('lifespan.rowCoverage', { count: exhibitCount })}
            </Text>
          </View>
          <Text variant="cardTitle">{formatNumber(dayCount)}</Text>
        </View>
        <View className="justify-center" style={{ height: MARKER_SIZE }}>
          <View className="absolute h-px w-full bg-border" />
          <AnimatedBar
            fraction={medianUsedDays / maxDays}
            style={{ height: 2, minWidth: MARKER_SIZE, backgroundColor: foreground }}
          >
            <View
              className="absolute -top-1 right-0 rounded-full"
              style={{ width: MARKER_SIZE, height: MARKER_SIZE, backgroundColor: foreground }}
            />
          </AnimatedBar>
        </View>
      </View>
    </PressableScale>
  );
}
