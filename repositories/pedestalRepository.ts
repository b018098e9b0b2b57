import { eq } from 'drizzle-orm';

import { upsertRows } from '@/database/bulkStatements';
import type { Database } from '@/database/database';
import { exhibits, pedestalRequests } from '@/database/schema';
import type { PedestalRequest, PhotoRegion } from '@/domain/pedestals/pedestal';
import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';

import { findExhibit, findExhibits } from './exhibitRepository';

export function findPedestalRequest(database: Database, exhibitId: string): PedestalRequest | null {
  const [request] = database
    .select()
    .from(pedestalRequests)
    .where(eq(pedestalRequests.exhibitId, exhibitId))
    .all();
  return request ?? null;
}

export interface PedestalSelection {
  exhibitIds: readonly string[];
  region?: PhotoRegion | null;
}

/** Queues a cut-out for each of the exhibits that has a photo. Returns how many do. */
export function requestPedestals(
  database: Database,
  { exhibitIds, region = null }: PedestalSelection,
): number {
  const requests = findExhibits(database, exhibitIds)
    .filter((exhibit) => exhibit.photoRemoteId !== null)
    .map(({ id }): PedestalRequest => ({
      exhibitId: id,
      action: 'create',
      region,
      errorCode: null,
    }));
  upsertRows(database, pedestalRequests, requests);
  return requests.length;
}

/** Removes the cut-out from this device at once, and queues its removal from the server. */
export function removePedestal(database: Database, exhibitId: string): void {
  database.transaction((transaction) => {
    transaction
      .update(exhibits)
      .set({ cutoutRemoteId: null, cutoutFileName: null, cutoutThumbnailFileName: null })
      .where(eq(exhibits.id, exhibitId))
      .run();
    upsertRows(transaction, pedestalRequests, [
      { exhibitId, action: 'remove', region: null, errorCode: null },
    ]);
  });
}

export function findExhibitPedestal(database: Database, exhibitId: string): ExhibitPedestal | null {
  const exhibit = findExhibit(database, exhibitId);
  return exhibit && { exhibit, request: findPedestalRequest(database, exhibitId) };
}

/** The exhibit keeps the cut-out that it had before the request. */
export function cancelPedestalRequest(database: Database, exhibitId: string): void {
  database.delete(pedestalRequests).where(eq(pedestalRequests.exhibitId, exhibitId)).run();
}
