import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import type { ExhibitFilter } from '@/domain/exhibits/exhibitFilter';
import type { GalleryResult } from '@/domain/gallery/gallery';
import {
  countGalleryExhibits,
  type GalleryCursor,
  listGalleryPage,
} from '@/repositories/galleryRepository';

import { useMuseum } from '../useMuseum';
import { MUSEUM_QUERY_KEY } from '../useMuseumQuery';

interface GalleryQuery {
  data: GalleryResult | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => void;
}

function mergePages({ pages }: InfiniteData<GalleryResult>): GalleryResult {
  const { filter = {}, exhibitCount = 0 } = pages[0] ?? {};
  return { filter, exhibitCount, exhibits: pages.flatMap((page) => page.exhibits) };
}

/**
 * A change to the museum reads every loaded page again. A new `resetKey` starts over from the
 * first page instead.
 */
export function useGalleryExhibits(filter: ExhibitFilter, resetKey?: string): GalleryQuery {
  const { database } = useMuseum();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [MUSEUM_QUERY_KEY, 'gallery', filter, resetKey],
    queryFn: ({ pageParam }) => ({
      ...listGalleryPage(database, filter, pageParam),
      filter,
      // Counting can scan the table, so only the first page does it.
      exhibitCount: pageParam === null ? countGalleryExhibits(database, filter) : 0,
    }),
    initialPageParam: null as GalleryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    // A disabled query keeps its pages, and with them the scroll position, behind another screen.
    enabled: useIsFocused(),
    gcTime: 0,
  });

  function loadNextPage(): void {
    // Cancelling a refetch would leave the loaded pages stale.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, refetch, loadNextPage };
}
