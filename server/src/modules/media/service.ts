import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';

import type { Limits } from '../../config.js';
import type { Database } from '../../database/pool.js';
import { ApiError } from '../../errors.js';
import { type OwnerTransaction, withOwnerLock } from '../account/ownerLock.js';
import { isPhotoReferenced } from '../sync/exhibitRepository.js';
import { enqueueFileDeletion } from './cleanup.js';
import { getFileKey, MEDIA_VARIANTS, type MediaStore, type MediaVariant } from './mediaStore.js';
import { type EncodedImage, encodePhoto } from './photo.js';
import { findMedia, getStoredByteCount, insertMedia } from './repository.js';

const ORPHAN_CHECK_DELAY_SECONDS = 3600;

export interface MediaDependencies {
  pool: Pool;
  mediaStore: MediaStore;
  limits: Limits;
}

interface MediaFile {
  contentType: string;
  content: Buffer;
}

async function assertWithinQuota(
  { client, ownerId }: OwnerTransaction,
  addedByteCount: number,
  quotaBytes: number,
): Promise<void> {
  if ((await getStoredByteCount(client, ownerId)) + addedByteCount > quotaBytes) {
    throw new ApiError('quota_exceeded', `Exceeded the storage quota of ${quotaBytes} bytes`);
  }
}

/**
 * Writes the files of `media` without holding a lock, then records them under the owner lock.
 * `attachMedia` runs first in that transaction; it checks or creates the exhibit's reference, and
 * throws to discard the files. Media that is already stored under the same id is kept.
 */
export async function storeMedia(
  { pool, mediaStore, limits }: MediaDependencies,
  ownerId: string,
  media: EncodedImage & { id: string },
  attachMedia: (transaction: OwnerTransaction) => Promise<void>,
): Promise<void> {
  const { id, contentType } = media;
  const byteCount = media.full.length + media.thumbnail.length;
  // The random suffix keeps a pending deletion job away from a later upload of the same id.
  const storageKey = `${ownerId}/${id}-${randomBytes(8).toString('hex')}`;
  // Removes the files if the process dies before their row commits; otherwise it does nothing.
  await enqueueFileDeletion(pool, [storageKey], ORPHAN_CHECK_DELAY_SECONDS);

  let isInserted = false;
  try {
    for (const variant of MEDIA_VARIANTS) {
      await mediaStore.writeFile(getFileKey(storageKey, variant), media[variant]);
    }
    isInserted = await withOwnerLock(pool, ownerId, async (transaction) => {
      await attachMedia(transaction);
      if (await findMedia(transaction.client, ownerId, id)) return false;
      await assertWithinQuota(transaction, byteCount, limits.storageQuotaBytes);
      await insertMedia(transaction, { id, storageKey, contentType, byteCount });
      return true;
    });
  } finally {
    if (!isInserted) await enqueueFileDeletion(pool, [storageKey]);
  }
}

async function assertPhotoReferenced(
  database: Database,
  ownerId: string,
  mediaId: string,
): Promise<void> {
  if (!(await isPhotoReferenced(database, ownerId, mediaId))) {
    throw new ApiError('media_not_referenced', `No live exhibit has photoRemoteId ${mediaId}`);
  }
}

export async function uploadPhoto(
  dependencies: MediaDependencies,
  ownerId: string,
  mediaId: string,
  content: Buffer,
): Promise<void> {
  await assertPhotoReferenced(dependencies.pool, ownerId, mediaId);
  if (await findMedia(dependencies.pool, ownerId, mediaId)) return;

  const photo = await encodePhoto(content);
  // The exhibit may have been deleted or given another photo during encoding.
  await storeMedia(dependencies, ownerId, { id: mediaId, ...photo }, ({ client }) =>
    assertPhotoReferenced(client, ownerId, mediaId),
  );
}

export async function readMedia(
  { pool, mediaStore }: MediaDependencies,
  ownerId: string,
  mediaId: string,
  variant: MediaVariant,
): Promise<MediaFile | undefined> {
  const media = await findMedia(pool, ownerId, mediaId);
  if (!media) return undefined;
  const content = await mediaStore.readFile(getFileKey(media.storageKey, variant));
  return content && { contentType: media.contentType, content };
}
