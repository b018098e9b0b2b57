import type { Database } from '../../database/pool.js';
import { getOwner } from '../account/repository.js';
import { type Cursor, decodeCursorVersion, encodeCursor } from './cursor.js';
import { listExhibits } from './exhibitRepository.js';
import { listReviews } from './reviewRepository.js';
import { MAX_BATCH_SIZE, type PullResponse, type RecordBatch } from './schemas.js';
import { findSettings } from './settingsRepository.js';
import { limitVersionRange, type VersionRange } from './versionRepository.js';

export async function listRecords(
  database: Database,
  ownerId: string,
  range: VersionRange,
): Promise<RecordBatch> {
  if (range.after === range.through) return { exhibits: [], reviews: [], settings: null };
  return {
    exhibits: await listExhibits(database, ownerId, range),
    reviews: await listReviews(database, ownerId, range),
    settings: await findSettings(database, ownerId, range),
  };
}

/**
 * Reads the page after the cursor `since`. It needs no lock or snapshot: every version up to the
 * owner's has committed, and a record that changes meanwhile moves past the returned cursor.
 */
export async function pullChanges(
  database: Database,
  ownerId: string,
  since: string | undefined,
): Promise<PullResponse> {
  const { epoch, version, linkedProviders, hasRecoveryCode } = await getOwner(database, ownerId);
  const latest: Cursor = { ownerId, epoch, version };
  const sinceVersion = since ? decodeCursorVersion(since, latest) : 0;
  const pendingRange = { after: sinceVersion ?? 0, through: version };
  const pageRange = await limitVersionRange(database, ownerId, pendingRange, MAX_BATCH_SIZE);
  return {
    ...(await listRecords(database, ownerId, pageRange)),
    cursor: encodeCursor({ ...latest, version: pageRange.through }),
    hasMore: pageRange.through < version,
    remainingCount: version - pageRange.through,
    requiresFullSync: sinceVersion === undefined,
    ownerId,
    linkedProviders,
    hasRecoveryCode,
  };
}
