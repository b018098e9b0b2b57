import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { Logo } from '@/components/artwork/Logo';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { COLORS } from '@/constants/theme';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';

import { getStageWidth } from './featuredLayout';
import { FeaturedStage } from './FeaturedStage';
import type { ShareCardHandlers } from './useShareCard';
import { YearFacts } from './YearFacts';
import { YearHeading } from './YearHeading';

const CARD_SIZE = { width: 360, height: 640 };

interface ShareCardProps extends ShareCardHandlers {
  ref: Ref<View>;
  summary: YearInReview;
  isAmountIncluded: boolean;
}

/** The source of the shared image. It is the same at every text size and in both colour schemes. */
export function ShareCard({
  ref,
  summary,
  isAmountIncluded,
  onLayout,
  onImageLoadEnd,
}: ShareCardProps): ReactNode {
  const { t } = useTranslation(['yearInReview', 'common']);
  const [stageWidth, setStageWidth] = useState(CARD_SIZE.width);

  // Wrapped text leaves less height, and the stage shrinks to fit it.
  function fitStage({ nativeEvent }: LayoutChangeEvent): void {
    setStageWidth(Math.min(getStageWidth(nativeEvent.layout.height), CARD_SIZE.width));
    onLayout();
  }

  return (
    <ThemeScope colorScheme="light">
      <View ref={ref} collapsable={false} className="bg-pedestalBackground p-2.5" style={CARD_SIZE}>
        <View className="flex-1 overflow-hidden border border-borderStrong pt-7">
          <Text
            variant="label"
            tone="onPedestalSecondary"
            allowFontScaling={false}
            className="text-center"
          >
            {t('cardTitle')}
          </Text>
          <YearHeading summary={summary} isCompact allowFontScaling={false} />
          <View testID="share-card-stage" className="flex-1 justify-end" onLayout={fitStage}>
            <FeaturedStage
              exhibits={summary.featuredExhibits}
              width={stageWidth}
              allowFontScaling={false}
              onImageLoadEnd={onImageLoadEnd}
            />
          </View>
          <View className="px-4 pt-4">
            <YearFacts
              summary={summary}
              isAmountIncluded={isAmountIncluded}
              allowFontScaling={false}
            />
          </View>
          <View className="h-[60px] flex-row items-center justify-center gap-1.5">
            <Logo size={20} color={COLORS.light.onPedestalSecondary} />
            <Text variant="heading" face="smallCaps" tone="onPedestal" allowFontScaling={false}>
              {t('common:appName')}
            </Text>
          </View>
        </View>
      </View>
    </ThemeScope>
  );
}
