import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { EmptyMuseum } from '@/components/gallery/EmptyMuseum';
import { GalleryBrowser } from '@/components/gallery/GalleryBrowser';
import { GridPlaceholder } from '@/components/gallery/GridPlaceholder';
import { SelectionActionBar } from '@/components/gallery/SelectionActionBar';
import { SyncRefreshControl } from '@/components/gallery/SyncRefreshControl';
import { Wordmark } from '@/components/gallery/Wordmark';
import { HeaderBand } from '@/components/ui/HeaderBand';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { useExhibitSelection } from '@/hooks/gallery/useExhibitSelection';
import { useGalleryView } from '@/hooks/gallery/useGalleryView';
import { useYearCounts } from '@/hooks/useExhibits';
import type { TabScreenProps } from '@/lib/routes';

export function GalleryScreen({ navigation, route }: TabScreenProps<'Gallery'>): ReactNode {
  const yearCounts = useYearCounts();
  const view = useGalleryView();
  const selection = useExhibitSelection(view.filter);
  const exhibitYears = yearCounts.data?.map(({ year }) => year) ?? [];
  const requestedYear = route.params?.year;
  const showYear = useEffectEvent(view.showYear);

  useEffect(() => {
    if (requestedYear === undefined) return;
    showYear(requestedYear);
    // Cleared, so that a second request for the same year is a change too.
    navigation.setParams({ year: undefined });
  }, [navigation, requestedYear]);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: selection.isSelecting ? 'none' : 'flex' } });
  }, [navigation, selection.isSelecting]);

  return (
    <Screen>
      {exhibitYears.length > 0 ? (
        <GalleryBrowser view={view} selection={selection} exhibitYears={exhibitYears} />
      ) : (
        <>
          <HeaderBand>
            <View className="pb-2">
              <Wordmark />
            </View>
          </HeaderBand>
          <QueryView query={yearCounts} placeholder={<GridPlaceholder />}>
            {() => (
              <ScreenBody refreshControl={<SyncRefreshControl />}>
                <EmptyMuseum />
              </ScreenBody>
            )}
          </QueryView>
        </>
      )}
      <SelectionActionBar selection={selection} />
    </Screen>
  );
}
