import type { Database } from '../../database/pool.js';
import { getSingleRow } from '../../database/rows.js';
import type { OwnerTransaction } from '../account/ownerLock.js';

interface Media {
  id: string;
  storageKey: string;
  contentType: string;
  byteCount: number;
}

export async function findMedia(
  database: Database,
  ownerId: string,
  mediaId: string,
): Promise<Media | undefined> {
  const { rows } = await database.query<Media>(
    `SELECT id, storage_key AS "storageKey", content_type AS "contentType",
       byte_count AS "byteCount"
     FROM media WHERE owner_id = $1 AND id = $2`,
    [ownerId, mediaId],
  );
  return rows[0];
}

export async function findMissingMediaIds(
  database: Database,
  ownerId: string,
  mediaIds: string[],
): Promise<string[]> {
  if (mediaIds.length === 0) return [];
  const { rows } = await database.query<Pick<Media, 'id'>>(
    `SELECT unnest($2::uuid[]) AS id
     EXCEPT SELECT id FROM media WHERE owner_id = $1 AND id = ANY($2)`,
    [ownerId, mediaIds],
  );
  return rows.map((row) => row.id);
}

export async function findUnusedStorageKeys(
  database: Database,
  storageKeys: string[],
): Promise<string[]> {
  const { rows } = await database.query<Pick<Media, 'storageKey'>>(
    `SELECT unnest($1::text[]) AS "storageKey"
     EXCEPT SELECT storage_key FROM media WHERE storage_key = ANY($1)`,
    [storageKeys],
  );
  return rows.map((row) => row.storageKey);
}

export async function getStoredByteCount(database: Database, ownerId: string): Promise<number> {
  const result = await database.query<Pick<Media, 'byteCount'>>(
    'SELECT coalesce(sum(byte_count), 0) AS "byteCount" FROM media WHERE owner_id = $1',
    [ownerId],
  );
  return getSingleRow(result).byteCount;
}

export async function insertMedia(
  { client, ownerId }: OwnerTransaction,
  { id, storageKey, contentType, byteCount }: Media,
): Promise<void> {
  await client.query(
    `INSERT INTO media (owner_id, id, storage_key, content_type, byte_count)
     VALUES ($1, $2, $3, $4, $5)`,
    [ownerId, id, storageKey, contentType, byteCount],
  );
}

/** Reassigns the media that `targetOwnerId` lacks and returns their ids. No file is copied. */
export async function moveMedia(
  source: OwnerTransaction,
  targetOwnerId: string,
): Promise<string[]> {
  const { rows } = await source.client.query<Pick<Media, 'id'>>(
    `UPDATE media SET owner_id = $2
     WHERE owner_id = $1 AND id NOT IN (SELECT id FROM media WHERE owner_id = $2)
     RETURNING id`,
    [source.ownerId, targetOwnerId],
  );
  return rows.map((row) => row.id);
}

/** Returns the storage keys of the deleted rows. */
export async function deleteUnreferencedMedia(
  { client, ownerId }: OwnerTransaction,
  mediaIds: string[],
): Promise<string[]> {
  const { rows } = await client.query<Pick<Media, 'storageKey'>>(
    `DELETE FROM media WHERE owner_id = $1 AND id = ANY(ARRAY(
       SELECT unnest($2::uuid[])
       EXCEPT SELECT photo_remote_id FROM exhibits
         WHERE owner_id = $1 AND photo_remote_id = ANY($2)
       EXCEPT SELECT cutout_remote_id FROM exhibits
         WHERE owner_id = $1 AND cutout_remote_id = ANY($2)
     ))
     RETURNING storage_key AS "storageKey"`,
    [ownerId, mediaIds],
  );
  return rows.map((row) => row.storageKey);
}

/** Returns the storage keys of the deleted rows. */
export async function deleteAllMedia({ client, ownerId }: OwnerTransaction): Promise<string[]> {
  const { rows } = await client.query<Pick<Media, 'storageKey'>>(
    'DELETE FROM media WHERE owner_id = $1 RETURNING storage_key AS "storageKey"',
    [ownerId],
  );
  return rows.map((row) => row.storageKey);
}
