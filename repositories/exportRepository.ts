import { count, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';

import { selectRows } from '@/database/bulkStatements';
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
  const reviewRows = selectRows(database, { columns: getTableColumns(reviews), from: reviews });
  const reviewsById = new Map(reviewRows.map(({ id, ...review }) => [id, review]));
  const requests = database.select().from(pedestalRequests).all();
  const requestsById = new Map(requests.map((request) => [request.exhibitId, request]));

  return selectRows(database, { columns: exhibitColumns, from: exhibits })
    .sort((left, right) => left.number - right.number)
    .map((exhibit) => {
      const pedestalState = getPedestalState(exhibit, requestsById.get(exhibit.id) ?? null);
      return {
        exhibit,
        review: reviewsById.get(exhibit.id) ?? null,
        isOnPedestal: pedestalState === 'ready' || pedestalState === 'pending',
      };
    });
}
