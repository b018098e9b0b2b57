import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyGrid } from '@/components/gallery/EmptyGrid';
import { ExhibitGrid } from '@/components/gallery/ExhibitGrid';
import { GridPlaceholder } from '@/components/gallery/GridPlaceholder';
import { ResultSummary } from '@/components/gallery/ResultSummary';
import { SelectionActionBar } from '@/components/gallery/SelectionActionBar';
import { SelectionToolbar } from '@/components/gallery/SelectionToolbar';
import { useFacetLabels } from '@/components/gallery/useFacetLabels';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExhibitSelection } from '@/hooks/gallery/useExhibitSelection';
import { useGalleryExhibits } from '@/hooks/gallery/useGalleryExhibits';
import type { RootScreenProps } from '@/lib/routes';

export function ExhibitListScreen({
  navigation,
  route,
}: RootScreenProps<'ExhibitList'>): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const { filter } = route.params;
  const query = useGalleryExhibits(filter);
  const selection = useExhibitSelection(filter);
  const title = useFacetLabels(filter)
    .map(({ label }) => label)
    .join(' · ');

  return (
    <Screen>
      {selection.isSelecting ? (
        <HeaderBand>
          <View className="pb-2 pt-1">
            <SelectionToolbar selection={selection} filter={filter} />
          </View>
        </HeaderBand>
      ) : (
        <ScreenHeader title={title || t('common:tabs.gallery')} onBack={navigation.goBack} />
      )}
      <QueryView query={query} placeholder={<GridPlaceholder />}>
        {(result) => (
          <ExhibitGrid
            result={result}
            selection={selection}
            header={<ResultSummary result={result} />}
            emptyState={
              <EmptyGrid icon={Search} title={t('noMatch.title')} hint={t('noMatch.listHint')} />
            }
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
      <SelectionActionBar selection={selection} />
    </Screen>
  );
}
