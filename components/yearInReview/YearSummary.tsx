import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenBody } from '@/components/ui/ScreenBody';
import { Switch } from '@/components/ui/Switch';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';

import { ShareActions } from './ShareActions';
import { ShareCard } from './ShareCard';
import { SwappableStage } from './SwappableStage';
import { useShareCard } from './useShareCard';
import { YearFacts } from './YearFacts';
import { YearHeading } from './YearHeading';

export function YearSummary({ summary }: { summary: YearInReview }): ReactNode {
  const { t } = useTranslation('yearInReview');
  const [isAmountIncluded, setIsAmountIncluded] = useState(true);
  const { cardRef, cardHandlers, isCardReady } = useShareCard(summary.featuredExhibits);
  const hasPrices = summary.totalPaid.pricedCount + summary.totalPaid.otherCurrencyCount > 0;
  return (
    <View className="flex-1 overflow-hidden">
      {/* Only a mounted view can be captured, so the card lies behind the opaque content. */}
      <View aria-hidden className="pointer-events-none absolute left-0 top-0">
        <ShareCard
          ref={cardRef}
          summary={summary}
          isAmountIncluded={isAmountIncluded}
          {...cardHandlers}
        />
      </View>
      <View className="flex-1 bg-pedestalBackground">
        <ScreenBody
          className="justify-evenly gap-2"
          footer={
            <ShareActions
              year={summary.year}
              isAmountIncluded={isAmountIncluded}
              cardRef={cardRef}
              isCardReady={isCardReady}
            />
          }
        >
          <YearHeading summary={summary} />
          <SwappableStage summary={summary} />
          <View className="gap-1 px-5 pt-1">
            <YearFacts summary={summary} isAmountIncluded={isAmountIncluded} />
            {hasPrices && (
              <View className="flex-row justify-center">
                <Switch
                  label={t('includeAmount')}
                  isLabelVisible
                  value={isAmountIncluded}
                  onValueChange={setIsAmountIncluded}
                />
              </View>
            )}
          </View>
        </ScreenBody>
      </View>
    </View>
  );
}
