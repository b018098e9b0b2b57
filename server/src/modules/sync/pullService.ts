import type { Pool } from 'pg';

import type { Database } from '../../database/pool.js';
import { withTransaction } from '../../database/transaction.js';
import { getOwner } from '../account/repository.js';
import { type Cursor, decodeCursorVersion, encodeCursor } from './cursor.js';
import { listExhibits } from './exhibitRepository.js';
import { listReviews } from './reviewRepository.js';
import { MAX_BATCH_SIZE, type PullResponse, type RecordBatch } from './schemas.js';
import { findSettings } from './settingsRepository.js';
import { getEpoch, limitVersionRange, type VersionRange } from './versionRepository.js';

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

async function readPage(
  database: Database,
  ownerId: string,
  since: string | undefined,
): Promise<PullResponse> {
  const { version, linkedProviders, hasRecoveryCode } = await getOwner(database, ownerId);
  const latest: Cursor = { ownerId, epoch: await getEpoch(database), version };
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

/** Reads the page after the cursor `since` from one snapshot, without blocking writers. */
export function pullChanges(
  pool: Pool,
  ownerId: string,
  since: string | undefined,
): Promise<PullResponse> {
  return withTransaction(pool, (client) => readPage(client, ownerId, since), 'REPEATABLE READ');
}
