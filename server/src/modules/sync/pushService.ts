import type { Pool } from 'pg';

import type { Limits } from '../../config.js';
import { type OwnerTransaction, withOwnerLock } from '../account/ownerLock.js';
import { findMissingMediaIds } from '../media/repository.js';
import { findDeletedExhibitIds } from './exhibitRepository.js';
import { storeExhibits } from './exhibitService.js';
import { mergeById, mergeReview, mergeSettings } from './merge.js';
import { applyRecordQuota } from './recordQuota.js';
import type { Review, Settings } from './recordSchemas.js';
import { findReviewsByIds, saveReviews } from './reviewRepository.js';
import type { PushEnvelope, PushResponse, RecordBatch } from './schemas.js';
import { findSettings, saveSettings } from './settingsRepository.js';
import { validateRecords } from './validation.js';
import { ALL_VERSIONS } from './versionRepository.js';

export interface SyncDependencies {
  pool: Pool;
  limits: Limits;
}

/** The review of a deleted exhibit is discarded, not rejected: its sender pulls the tombstone. */
async function storeReviews(transaction: OwnerTransaction, incoming: Review[]): Promise<void> {
  if (incoming.length === 0) return;
  const ids = incoming.map((review) => review.id);
  const stored = await findReviewsByIds(transaction, ids);
  const merged = mergeById(stored, incoming, mergeReview);
  const deletedIds = await findDeletedExhibitIds(transaction, ids);
  const liveReviews = merged.filter((review) => !deletedIds.has(review.id));
  await saveReviews(transaction, liveReviews, stored.length === 0 ? 'insert' : 'upsert');
}

async function storeSettings(transaction: OwnerTransaction, incoming: Settings): Promise<void> {
  const stored = await findSettings(transaction.client, transaction.ownerId, ALL_VERSIONS);
  await saveSettings(transaction, stored ? mergeSettings(stored, incoming) : incoming);
}

/**
 * Merges and saves `batch`, and returns the photo ids that its exhibits reference. A record takes a
 * new version even when the merge changes nothing, so that its sender pulls the merged result.
 */
export async function storeRecords(
  transaction: OwnerTransaction,
  batch: RecordBatch,
): Promise<string[]> {
  const photoIds = await storeExhibits(transaction, batch.exhibits);
  await storeReviews(transaction, batch.reviews);
  if (batch.settings) await storeSettings(transaction, batch.settings);
  return photoIds;
}

export async function pushChanges(
  { pool, limits }: SyncDependencies,
  ownerId: string,
  envelope: PushEnvelope,
): Promise<PushResponse> {
  const validated = validateRecords(envelope);
  const { recordQuota } = limits;
  const result = await withOwnerLock(pool, ownerId, async (transaction, ownerVersion) => {
    const { batch, rejectedRecords } = await applyRecordQuota(transaction, validated.batch, {
      recordQuota,
      ownerVersion,
    });
    return { rejectedRecords, photoIds: await storeRecords(transaction, batch) };
  });
  return {
    rejectedRecords: [...validated.rejectedRecords, ...result.rejectedRecords],
    missingMediaIds: await findMissingMediaIds(pool, ownerId, result.photoIds),
  };
}
