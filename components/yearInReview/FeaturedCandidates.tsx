import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExhibitImage } from '@/components/exhibit/ExhibitImage';
import { PictureGrid } from '@/components/exhibit/PictureGrid';
import { useExhibitName } from '@/components/exhibit/useExhibitName';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import type { YearInReview } from '@/domain/yearInReview/yearInReview';
import { useRankedExhibits } from '@/hooks/yearInReview/useYearInReview';

const PAGE_SIZE = 48;

interface FeaturedCandidatesProps {
  summary: YearInReview;
  selectedId: string;
  onSelect: (exhibitId: string) => void;
}

export function FeaturedCandidates({
  summary,
  selectedId,
  onSelect,
}: FeaturedCandidatesProps): ReactNode {
  const { t } = useTranslation('yearInReview');
  const getExhibitName = useExhibitName();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const candidatesQuery = useRankedExhibits(summary.year, limit);
  return (
    <QueryView query={candidatesQuery}>
      {(exhibits) => (
        <View className="gap-2">
          <PictureGrid
            label={t('featured.sheetTitle')}
            options={exhibits.map((exhibit) => ({
              value: exhibit.id,
              label: getExhibitName(exhibit),
              renderPicture: (width) => (
                <ExhibitImage exhibit={exhibit} width={width} height={width} />
              ),
            }))}
            selectedValue={selectedId}
            onSelect={onSelect}
          />
          {limit < summary.exhibitCount && (
            <Button
              label={t('featured.showMore')}
              variant="plain"
              onPress={() => setLimit(limit + PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}
