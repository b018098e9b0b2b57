import type { Pool } from 'pg';

import { enqueueJob } from '../../jobs/queue.js';
import { listRefreshTokens } from '../auth/identityRepository.js';
import { markSessionsDeleted } from '../auth/sessionRepository.js';
import { releaseAllMedia, releaseUnreferencedMedia } from '../media/cleanup.js';
import { moveMedia } from '../media/repository.js';
import { listRecords } from '../sync/pullService.js';
import { storeRecords } from '../sync/pushService.js';
import { ALL_VERSIONS } from '../sync/versionRepository.js';
import { type OwnerTransaction, withOwnerLock } from './ownerLock.js';
import { deleteOwner } from './repository.js';

/**
 * Merges the records and media of `source` into `target` as one batch, then deletes `source` with
 * its remaining sessions and its recovery code. Both locks must belong to one transaction.
 */
export async function mergeOwners(
  source: OwnerTransaction,
  target: OwnerTransaction,
): Promise<void> {
  await storeRecords(target, await listRecords(source.client, source.ownerId, ALL_VERSIONS));
  const movedMediaIds = await moveMedia(source, target.ownerId);
  await releaseUnreferencedMedia(target, movedMediaIds);
  await releaseAllMedia(source);
  await deleteOwner(source);
}

export async function deleteAccount(pool: Pool, ownerId: string): Promise<void> {
  await withOwnerLock(pool, ownerId, async (transaction) => {
    for (const refreshToken of await listRefreshTokens(transaction)) {
      await enqueueJob(transaction.client, 'revokeAppleToken', { refreshToken });
    }
    await releaseAllMedia(transaction);
    await markSessionsDeleted(transaction);
    await deleteOwner(transaction);
  });
}
