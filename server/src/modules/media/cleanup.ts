import type { Database } from '../../database/pool.js';
import { enqueueJob } from '../../jobs/queue.js';
import type { OwnerTransaction } from '../account/ownerLock.js';
import { getFileKey, MEDIA_VARIANTS, type MediaStore } from './mediaStore.js';
import { deleteAllMedia, deleteUnreferencedMedia, findUnusedStorageKeys } from './repository.js';

const STORAGE_KEYS_PER_JOB = 200;

export async function enqueueFileDeletion(
  database: Database,
  storageKeys: string[],
  delaySeconds = 0,
): Promise<void> {
  for (let index = 0; index < storageKeys.length; index += STORAGE_KEYS_PER_JOB) {
    const payload = { storageKeys: storageKeys.slice(index, index + STORAGE_KEYS_PER_JOB) };
    await enqueueJob(database, 'deleteMediaFiles', payload, delaySeconds);
  }
}

/** Deletes those of `mediaIds` that no exhibit references, and enqueues their files' deletion. */
export async function releaseUnreferencedMedia(
  transaction: OwnerTransaction,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  const storageKeys = await deleteUnreferencedMedia(transaction, mediaIds);
  await enqueueFileDeletion(transaction.client, storageKeys);
}

export async function releaseAllMedia(transaction: OwnerTransaction): Promise<void> {
  await enqueueFileDeletion(transaction.client, await deleteAllMedia(transaction));
}

/** Deletes the files of each storage key that has no media row. */
export async function deleteMediaFiles(
  database: Database,
  mediaStore: MediaStore,
  storageKeys: string[],
): Promise<void> {
  for (const storageKey of await findUnusedStorageKeys(database, storageKeys)) {
    await Promise.all(
      MEDIA_VARIANTS.map((variant) => mediaStore.deleteFile(getFileKey(storageKey, variant))),
    );
  }
}
