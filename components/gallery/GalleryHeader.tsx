import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { HeaderBand } from '@/components/ui/HeaderBand';
import { IconButton } from '@/components/ui/IconButton';
import { YearTabs } from '@/components/ui/YearTabs';
import { listYearTabs } from '@/domain/gallery/gallery';
import type { ExhibitSelection } from '@/hooks/gallery/useExhibitSelection';
import type { GalleryView } from '@/hooks/gallery/useGalleryView';

import { CollapsingHeader } from './CollapsingHeader';
import { SearchBar } from './SearchBar';
import { SelectionToolbar } from './SelectionToolbar';

// The actions cover the end of the year tabs once the header has collapsed.
const ACTIONS_WIDTH = 100;

interface GalleryHeaderProps {
  view: GalleryView;
  exhibitYears: readonly number[];
  selection: ExhibitSelection;
  scrollOffset: SharedValue<number>;
  onOpenFilters: () => void;
}

export function GalleryHeader({
  view,
  exhibitYears,
  selection,
  scrollOffset,
  onOpenFilters,
}: GalleryHeaderProps): ReactNode {
  const { t } = useTranslation('gallery');
  const { isSelecting } = selection;
  const selectionToolbar = <SelectionToolbar selection={selection} filter={view.filter} />;
  const filterButton = (
    <IconButton icon={ListFilter} label={t('filters.title')} onPress={onOpenFilters} />
  );

  if (view.searchText !== null) {
    return (
      <HeaderBand>
        <View className="min-h-[66px] justify-center pb-3 pt-1">
          {isSelecting ? (
            selectionToolbar
          ) : (
            <SearchBar
              searchText={view.searchText}
              onChangeText={(searchText) => view.updateView({ searchText })}
              onClose={() => view.updateView({ searchText: null })}
            >
              {filterButton}
            </SearchBar>
          )}
        </View>
      </HeaderBand>
    );
  }

  const actions = (
    <>
      {filterButton}
      <IconButton
        icon={Search}
        label={t('search.open')}
        onPress={() => view.updateView({ searchText: '' })}
      />
    </>
  );
  return (
    <CollapsingHeader scrollOffset={scrollOffset} actions={!isSelecting && actions}>
      {isSelecting ? (
        selectionToolbar
      ) : (
        <YearTabs
          years={listYearTabs(exhibitYears, [view.currentYear, view.year])}
          selectedYear={view.year}
          endInset={ACTIONS_WIDTH}
          onSelect={(year) => view.updateView({ year })}
        />
      )}
    </CollapsingHeader>
  );
}
