import { count, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/database/database';
import { exhibits, pedestalRequests, reviews } from '@/database/schema';
import type { ArchivedExhibit } from '@/domain/archive/manifest';
import type { Exhibit } from '@/domain/exhibits/exhibit';
import { getPedestalState } from '@/domain/pedestals/pedestal';
import type { TransferCounts } from '@/domain/transfer/results';

import { exhibitColumns } from './exhibitRepository';
import { defineLocalState } from './localStateRepository';

export const lastExportUriState = defineLocalState('lastExportUri', z.string());

export interface ExportRecord extends Pick<ArchivedExhibit, 'review' | 'isOnPedestal'> {
  exhibit: Exhibit;
}

/** `missingPhotoCount` counts the photos that this device does not hold at full size. */
export function countMuseumContents(database: Database): TransferCounts {
  const [counts] = database
    .select({
      exhibitCount: count(),
      photoCount: count(exhibits.photoRemoteId),
      localPhotoCount: count(exhibits.photoFileName),
    })
    .from(exhibits)
    .all();
  const { exhibitCount = 0, photoCount = 0, localPhotoCount = 0 } = counts ?? {};
  return { exhibitCount, photoCount, missingPhotoCount: photoCount - localPhotoCount };
}

export function listExportRecords(database: Database): ExportRecord[] {
  const { id, ...reviewColumns } = getTableColumns(reviews);
  return database
    .select({ exhibit: exhibitColumns, review: reviewColumns, request: pedestalRequests })
    .from(exhibits)
    .leftJoin(reviews, eq(reviews.id, exhibits.id))
    .leftJoin(pedestalRequests, eq(pedestalRequests.exhibitId, exhibits.id))
    .orderBy(exhibits.number)
    .all()
    .map(({ exhibit, review, request }) => ({
      exhibit,
      review,
      isOnPedestal: ['ready', 'pending'].includes(getPedestalState(exhibit, request)),
    }));
}
