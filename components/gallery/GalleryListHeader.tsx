import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReviewBanner } from '@/components/reviews/ReviewBanner';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { RemovableChip } from '@/components/ui/RemovableChip';
import type { Facets, GalleryResult } from '@/domain/gallery/gallery';

import { ResultSummary } from './ResultSummary';
import { useFacetLabels } from './useFacetLabels';

interface GalleryListHeaderProps {
  result: GalleryResult;
  onRemoveFacet: (name: keyof Facets) => void;
}

export function GalleryListHeader({ result, onRemoveFacet }: GalleryListHeaderProps): ReactNode {
  const { t } = useTranslation('gallery');
  const facetLabels = useFacetLabels(result.filter);
  const isNarrowed = facetLabels.length > 0 || result.filter.searchText !== undefined;
  return (
    <View className="pt-1">
      {!isNarrowed && (
        <View className="px-5">
          <ReviewBanner />
        </View>
      )}
      {facetLabels.length > 0 && (
        <View className="-mb-1.5 px-5 pt-1.5">
          <ChipGroup label={t('filters.active')} isLabelVisible={false} role="group">
            {facetLabels.map(({ name, label }) => (
              <RemovableChip key={name} label={label} onRemove={() => onRemoveFacet(name)} />
            ))}
          </ChipGroup>
        </View>
      )}
      <ResultSummary result={result} />
    </View>
  );
}
