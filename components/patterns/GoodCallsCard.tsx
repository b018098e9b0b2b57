import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/components/ui/useIsNarrowWindow';
import { getRoundedFraction, type Proportion } from '@/domain/patterns/proportion';
import { useLocale } from '@/hooks/useLocale';

import { RingChart } from './RingChart';

export function GoodCallsCard({ goodCalls }: { goodCalls: Proportion }): ReactNode {
  const { t } = useTranslation('patterns');
  const { formatPercent } = useLocale();
  const isNarrow = useIsNarrowWindow();
  const alignmentClass = isNarrow ? 'text-center' : 'text-left';
  const { matchCount, totalCount } = goodCalls;
  const hasAnswers = totalCount > 0;
  const fraction = hasAnswers ? getRoundedFraction(goodCalls) : 0;

  function getDescription(): string {
    if (!hasAnswers) return t('goodCalls.empty');
    if (matchCount === 0) return t('goodCalls.none', { count: totalCount });
    return t('goodCalls.summary', { matchCount, count: totalCount });
  }

  return (
    <Card className={`items-center p-5 ${isNarrow ? 'flex-col gap-3' : 'flex-row gap-5'}`}>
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
      <View className="max-w-full shrink gap-1">
        <Text role="heading" variant="heading" className={alignmentClass}>
          {t('goodCalls.title')}
        </Text>
        <Text tone="textSecondary" className={alignmentClass}>
          {getDescription()}
        </Text>
      </View>
    </Card>
  );
}
