import type { Pool, PoolClient } from 'pg';

import { withTransaction } from '../../database/transaction.js';
import { ApiError } from '../../errors.js';

/** A transaction that holds the row lock of `ownerId`. Every write to a museum requires one. */
export interface OwnerTransaction {
  client: PoolClient;
  ownerId: string;
}

/**
 * For an owner that was deleted or merged after the request was authenticated. The retry is
 * authenticated again, and so gets 401, 410 or the session's new owner.
 */
export function createOwnerChangedError(): ApiError {
  return new ApiError('service_unavailable', 'The account changed during the request', {
    retryAfterSeconds: 1,
  });
}

/** Returns the highest version that the owner's records have. */
export async function lockOwner(client: PoolClient, ownerId: string): Promise<number> {
  const { rows } = await client.query<{ version: number }>(
    'SELECT version FROM owners WHERE id = $1 FOR UPDATE',
    [ownerId],
  );
  const [owner] = rows;
  if (!owner) throw createOwnerChangedError();
  return owner.version;
}

/** Serializes the writes of one owner, so that record versions commit in ascending order. */
export function withOwnerLock<Result>(
  pool: Pool,
  ownerId: string,
  callback: (transaction: OwnerTransaction, ownerVersion: number) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async (client) => {
    const ownerVersion = await lockOwner(client, ownerId);
    return callback({ client, ownerId }, ownerVersion);
  });
}
