import { skipToken, useQuery } from '@tanstack/react-query';

import type { Exhibit } from '@/domain/exhibits/exhibit';
import { type DownloadFullSizeMedia, MEDIA_FIELDS, type MediaKind } from '@/domain/sync/media';

import { useIsOnline } from '../useIsOnline';
import { useSyncEngine } from './useSyncEngine';

const RETRY_COUNT = 3;

export function useMediaDownloader(): DownloadFullSizeMedia {
  return useSyncEngine().downloadFullSizeMedia;
}

/** Downloads a missing full-size file. The change to the museum then refreshes the exhibit. */
export function useFullSizeMedia(exhibit: Exhibit, kind: MediaKind): { isDownloading: boolean } {
  const downloadMedia = useMediaDownloader();
  const isOnline = useIsOnline();
  const fields = MEDIA_FIELDS[kind];
  const isNeeded = isOnline && exhibit[fields.id] !== null && exhibit[fields.full] === null;
  const { isFetching } = useQuery({
    // A thumbnail that arrives shows that another device has uploaded the file in the meantime.
    queryKey: ['fullSizeMedia', exhibit[fields.id], exhibit[fields.thumbnail], isNeeded],
    queryFn: isNeeded ? () => downloadMedia(exhibit.id, kind) : skipToken,
    retry: RETRY_COUNT,
    gcTime: 0,
  });
  return { isDownloading: isFetching };
}
