import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useExhibitName } from '@/components/exhibit/useExhibitName';
import { useSaveErrorToast } from '@/components/exhibit/useSaveErrorToast';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { swapFeaturedId } from '@/domain/yearInReview/featuredExhibits';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';
import { useSaveFeaturedExhibits } from '@/hooks/yearInReview/useYearInReview';

import { FeaturedCandidates } from './FeaturedCandidates';
import { FeaturedStage } from './FeaturedStage';

export function SwappableStage({ summary }: { summary: YearInReview }): ReactNode {
  const { t } = useTranslation('yearInReview');
  const { width } = useWindowDimensions();
  const onError = useSaveErrorToast();
  const getExhibitName = useExhibitName();
  const saveFeaturedExhibits = useSaveFeaturedExhibits();
  const [outgoingExhibit, setOutgoingExhibit] = useState<Exhibit | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canSwap = summary.exhibitCount > 1;

  function openSheet(exhibit: Exhibit): void {
    setOutgoingExhibit(exhibit);
    setIsSheetOpen(true);
  }

  function swapExhibit(outgoingId: string, incomingId: string): void {
    const featuredIds = summary.featuredExhibits.map((exhibit) => exhibit.id);
    setIsSheetOpen(false);
    saveFeaturedExhibits.mutate(
      { year: summary.year, exhibitIds: swapFeaturedId(featuredIds, outgoingId, incomingId) },
      { onError },
    );
  }

  return (
    <View className="gap-2">
      <FeaturedStage
        exhibits={summary.featuredExhibits}
        width={width}
        onExhibitPress={canSwap ? openSheet : undefined}
      />
      {canSwap && (
        <Text
          variant="footnote"
          face="italic"
          tone="onPedestalSecondary"
          className="px-5 text-center"
        >
          {t('featured.hint')}
        </Text>
      )}
      {outgoingExhibit && (
        <Sheet
          isOpen={isSheetOpen}
          title={t('featured.sheetTitle')}
          subtitle={t('featured.sheetSubtitle', { name: getExhibitName(outgoingExhibit) })}
          onClose={() => setIsSheetOpen(false)}
        >
          <FeaturedCandidates
            summary={summary}
            selectedId={outgoingExhibit.id}
            onSelect={(incomingId) => swapExhibit(outgoingExhibit.id, incomingId)}
          />
        </Sheet>
      )}
    </View>
  );
}
