import type { OwnerTransaction } from '../account/ownerLock.js';
import { releaseUnreferencedMedia } from '../media/cleanup.js';
import {
  findExhibitsByIds,
  findExhibitsByNumbers,
  getMaxExhibitNumber,
  saveExhibits,
} from './exhibitRepository.js';
import { mergeById, mergeExhibit } from './merge.js';
import { renumberDisplaced, resolveProposals } from './numbering.js';
import type { Exhibit, ExhibitRecord } from './recordSchemas.js';
import { deleteReviews } from './reviewRepository.js';

function listMediaIds(exhibits: ExhibitRecord[]): string[] {
  return exhibits
    .filter((exhibit) => exhibit.deletedAt === null)
    .flatMap((exhibit) => [exhibit.photoRemoteId, exhibit.cutoutRemoteId])
    .filter((mediaId) => mediaId !== null);
}

/** Releases the media that `previous` references and `next` does not. */
async function releaseReplacedMedia(
  transaction: OwnerTransaction,
  previous: ExhibitRecord[],
  next: ExhibitRecord[],
): Promise<void> {
  const keptMediaIds = new Set(listMediaIds(next));
  const removedMediaIds = listMediaIds(previous).filter((mediaId) => !keptMediaIds.has(mediaId));
  await releaseUnreferencedMedia(transaction, removedMediaIds);
}

/** Returns `merged` with final numbers, plus the stored exhibits that `newExhibits` displace. */
async function resolveNumbers(
  transaction: OwnerTransaction,
  merged: ExhibitRecord[],
  newExhibits: ExhibitRecord[],
): Promise<ExhibitRecord[]> {
  if (newExhibits.length === 0) return merged;
  const exhibitsById = new Map(merged.map((exhibit) => [exhibit.id, exhibit]));
  const proposedNumbers = newExhibits.map((exhibit) => exhibit.number);
  const storedHolders = await findExhibitsByNumbers(transaction, proposedNumbers);
  // The same batch may edit or delete a holder.
  const holders = storedHolders.map((holder) => exhibitsById.get(holder.id) ?? holder);
  const proposals = resolveProposals(newExhibits, holders);
  if (proposals.displaced.length === 0) return merged;

  const maxNumber = await getMaxExhibitNumber(transaction);
  for (const exhibit of renumberDisplaced(proposals, maxNumber)) {
    exhibitsById.set(exhibit.id, exhibit);
  }
  return [...exhibitsById.values()];
}

/** Merges and saves `incoming`. Returns the photo ids that the merged exhibits reference. */
export async function storeExhibits(
  transaction: OwnerTransaction,
  incoming: ExhibitRecord[],
): Promise<string[]> {
  if (incoming.length === 0) return [];
  const incomingIds = incoming.map((exhibit) => exhibit.id);
  const stored = await findExhibitsByIds(transaction.client, transaction.ownerId, incomingIds);
  const merged = mergeById(stored, incoming, mergeExhibit);

  const storedIds = new Set(stored.map((exhibit) => exhibit.id));
  const newExhibits = merged.filter((exhibit) => !storedIds.has(exhibit.id));
  const numbered = await resolveNumbers(transaction, merged, newExhibits);
  const areAllNew = numbered.length === newExhibits.length;
  await saveExhibits(transaction, numbered, areAllNew ? 'insert' : 'upsert');
  await releaseReplacedMedia(transaction, stored, numbered);

  const deletedIds = merged.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id);
  await deleteReviews(transaction, deletedIds);
  return merged
    .filter((exhibit) => exhibit.deletedAt === null)
    .flatMap((exhibit) => exhibit.photoRemoteId ?? []);
}

/** `exhibit` must have been read in `transaction`. */
export async function setExhibitCutout(
  transaction: OwnerTransaction,
  exhibit: Exhibit,
  cutoutRemoteId: string | null,
): Promise<void> {
  const updated = { ...exhibit, cutoutRemoteId };
  await saveExhibits(transaction, [updated], 'upsert');
  await releaseReplacedMedia(transaction, [exhibit], [updated]);
}
