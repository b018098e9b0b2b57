import { eq } from 'drizzle-orm';

import type { Database } from '@/database/database';
import { pedestalRequests } from '@/database/schema';
import type { ExhibitPedestal } from '@/domain/pedestals/pedestalStatus';

import { findExhibit } from './exhibitRepository';
import { findPedestalRequest } from './pedestalRepository';

export function findExhibitPedestal(database: Database, exhibitId: string): ExhibitPedestal | null {
  const exhibit = findExhibit(database, exhibitId);
  return exhibit && { exhibit, request: findPedestalRequest(database, exhibitId) };
}

/** The exhibit keeps the cut-out that it had before the request. */
export function cancelPedestalRequest(database: Database, exhibitId: string): void {
  database.delete(pedestalRequests).where(eq(pedestalRequests.exhibitId, exhibitId)).run();
}
