import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { QueryView } from '@/components/ui/QueryView';
import { hasFacets } from '@/domain/gallery/gallery';
import type { ExhibitSelection } from '@/hooks/gallery/useExhibitSelection';
import { useGalleryExhibits } from '@/hooks/gallery/useGalleryExhibits';
import type { GalleryView } from '@/hooks/gallery/useGalleryView';

import { CaptureButton } from './CaptureButton';
import { EmptyResult } from './EmptyResult';
import { ExhibitGrid } from './ExhibitGrid';
import { FilterSheet } from './FilterSheet';
import { GalleryHeader } from './GalleryHeader';
import { GalleryListHeader } from './GalleryListHeader';
import { GridPlaceholder } from './GridPlaceholder';
import { WORDMARK_HEIGHT } from './Wordmark';

interface GalleryBrowserProps {
  view: GalleryView;
  selection: ExhibitSelection;
  /** The years that have exhibits; at least one. */
  exhibitYears: readonly number[];
}

export function GalleryBrowser({ view, selection, exhibitYears }: GalleryBrowserProps): ReactNode {
  const query = useGalleryExhibits(view.filter, view.newExhibitId);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const scrollOffset = useSharedValue(0);
  const isSearching = view.searchText !== null;
  // On a small phone, Capture would cover the buttons that widen a filter without matches.
  const isFilteredEmpty = hasFacets(view.facets) && query.data?.exhibitCount === 0;
  const topInset = isSearching ? 0 : WORDMARK_HEIGHT;

  return (
    <>
      <GalleryHeader
        view={view}
        exhibitYears={exhibitYears}
        selection={selection}
        scrollOffset={scrollOffset}
        onOpenFilters={() => setIsFilterSheetOpen(true)}
      />
      <View className="flex-1">
        <QueryView query={query} placeholder={<GridPlaceholder topInset={topInset} />}>
          {(result) => (
            <ExhibitGrid
              result={result}
              selection={selection}
              newExhibitId={view.newExhibitId}
              topInset={topInset}
              header={
                <GalleryListHeader
                  result={result}
                  onRemoveFacet={(name) =>
                    view.updateView({ facets: { ...view.facets, [name]: undefined } })
                  }
                />
              }
              emptyState={
                <EmptyResult
                  filter={result.filter}
                  latestYear={Math.max(...exhibitYears)}
                  onUpdateView={view.updateView}
                />
              }
              onEndReached={query.loadNextPage}
              // Not an animated handler: Reanimated 4.5 throws when it wraps a FlashList on a phone.
              onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
            />
          )}
        </QueryView>
        {!isSearching && !selection.isSelecting && !isFilteredEmpty && <CaptureButton />}
      </View>
      <FilterSheet
        isOpen={isFilterSheetOpen}
        facets={view.facets}
        exhibitCount={query.data?.exhibitCount ?? 0}
        onChange={(facets) => view.updateView({ facets })}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </>
  );
}
