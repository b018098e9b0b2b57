import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';

import type { GalleryResult } from '@/domain/gallery/gallery';
import { buildGridRows, type GridRow } from '@/domain/gallery/gridRows';
import type { ExhibitSelection } from '@/hooks/gallery/useExhibitSelection';

import { ExhibitRow } from './ExhibitRow';
import { SyncRefreshControl } from './SyncRefreshControl';
import { useEnteringExhibitId } from './useEnteringExhibitId';
import { useGridLayout } from './useGridLayout';
import { YearHeading } from './YearHeading';

// Keeps the last row clear of the floating button and the home indicator.
const BOTTOM_PADDING = 88;
// By default FlashList scrolls to follow the first visible row, which would hide a new exhibit.
const FIXED_SCROLL_POSITION = { disabled: true };

interface ExhibitGridProps extends Pick<FlashListProps<GridRow>, 'onScroll'> {
  result: GalleryResult;
  selection: ExhibitSelection;
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached: () => void;
  newExhibitId?: string;
  /** The height of the list that the screen's header covers. */
  topInset?: number;
}

export function ExhibitGrid({
  result: { exhibits, filter },
  selection,
  header,
  emptyState,
  newExhibitId,
  topInset = 0,
  ...listProps
}: ExhibitGridProps): ReactNode {
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const { columnCount } = useGridLayout();
  const rows = useMemo(() => buildGridRows(exhibits, columnCount), [exhibits, columnCount]);
  const enteringExhibitId = useEnteringExhibitId(exhibits, newExhibitId);
  const hasYearHeadings = filter.year === undefined;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, newExhibitId]);

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) => (
      <>
        {hasYearHeadings && row.isFirstOfYear && <YearHeading year={row.year} />}
        <ExhibitRow
          exhibits={row.exhibits}
          selection={selection}
          enteringExhibitId={enteringExhibitId}
        />
      </>
    ),
    [hasYearHeadings, selection, enteringExhibitId],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingTop: topInset, paddingBottom: BOTTOM_PADDING }}
      refreshControl={<SyncRefreshControl progressViewOffset={topInset} />}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onEndReachedThreshold={2}
      {...listProps}
    />
  );
}
