import type { OwnerTransaction } from '../account/ownerLock.js';
import { findExhibitsByIds } from './exhibitRepository.js';
import { findReviewsByIds } from './reviewRepository.js';
import type { RecordBatch, RejectedRecord } from './schemas.js';
import type { FilteredBatch } from './validation.js';
import { countRecords } from './versionRepository.js';

/** Rejects the new records past `recordQuota`. Stored records can always be edited and deleted. */
export async function applyRecordQuota(
  transaction: OwnerTransaction,
  batch: RecordBatch,
  { recordQuota, ownerVersion }: { recordQuota: number; ownerVersion: number },
): Promise<FilteredBatch> {
  const { client, ownerId } = transaction;
  const ids = [...batch.exhibits, ...batch.reviews].map((record) => record.id);
  // Every stored record has taken a version, so most pushes need no count.
  if (ownerVersion + ids.length <= recordQuota) return { batch, rejectedRecords: [] };

  let recordCount = await countRecords(transaction);
  const rejectedRecords: RejectedRecord[] = [];
  const message = `Exceeded the quota of ${recordQuota} records`;

  function filterRecords<Fields extends { id: string }>(
    type: RejectedRecord['type'],
    incoming: Fields[],
    stored: Fields[],
  ): Fields[] {
    const storedIds = new Set(stored.map((record) => record.id));
    return incoming.filter(({ id }) => {
      if (storedIds.has(id)) return true;
      recordCount += 1;
      if (recordCount <= recordQuota) return true;
      rejectedRecords.push({ type, id, code: 'quota_exceeded', message });
      return false;
    });
  }

  const storedExhibits = await findExhibitsByIds(client, ownerId, ids);
  const storedReviews = await findReviewsByIds(transaction, ids);
  const exhibits = filterRecords('exhibit', batch.exhibits, storedExhibits);
  const reviews = filterRecords('review', batch.reviews, storedReviews);
  return { batch: { exhibits, reviews, settings: batch.settings }, rejectedRecords };
}
