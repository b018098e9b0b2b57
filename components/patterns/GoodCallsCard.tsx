import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getRoundedFraction, type Proportion } from '@/domain/patterns/proportion';
import { useLocale } from '@/hooks/useLocale';

import { RingChart } from './RingChart';

export function GoodCallsCard({ goodCalls }: { goodCalls: Proportion }): ReactNode {
  const { t } = useTranslation('patterns');
  const { formatPercent } = useLocale();
  const isLargeText = useIsLargeText();
  const { matchCount, totalCount } = goodCalls;
  const hasAnswers = totalCount > 0;
  const fraction = hasAnswers ? getRoundedFraction(goodCalls) : 0;

  function getDescription(): string {
    if (!hasAnswers) return t('goodCalls.empty');
    if (matchCount === 0) return t('goodCalls.none', { count: totalCount });
    return t('goodCalls.summary', { matchCount, count: totalCount });
  }

  return (
    <Card className={`gap-5 p-5 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}>
      <FadeIn>
        <RingChart fraction={fraction}>
          {hasAnswers ? (
            <Text variant="headline" allowFontScaling={false}>
              {formatPercent(fraction)}
            </Text>
          ) : (
            <Icon icon={Hourglass} size={28} tone="emphasis" />
          )}
        </RingChart>
      </FadeIn>
      <View className="shrink gap-1">
        <Text role="heading" variant="heading">
          {t('goodCalls.title')}
        </Text>
        <Text tone="textSecondary">{getDescription()}</Text>
      </View>
    </Card>
  );
}
