import type { Database } from '../../database/pool.js';
import type { OwnerTransaction } from '../account/ownerLock.js';

interface SessionRow {
  /** Null once the account is deleted. */
  ownerId: string | null;
}

export async function insertSession(
  database: Database,
  tokenHash: Buffer,
  ownerId: string,
): Promise<void> {
  await database.query('INSERT INTO sessions (token_hash, owner_id) VALUES ($1, $2)', [
    tokenHash,
    ownerId,
  ]);
}

export async function findSession(
  database: Database,
  tokenHash: Buffer,
): Promise<SessionRow | undefined> {
  const { rows } = await database.query<SessionRow>(
    'SELECT owner_id AS "ownerId" FROM sessions WHERE token_hash = $1',
    [tokenHash],
  );
  return rows[0];
}

export async function moveSession(target: OwnerTransaction, tokenHash: Buffer): Promise<void> {
  await target.client.query('UPDATE sessions SET owner_id = $2 WHERE token_hash = $1', [
    tokenHash,
    target.ownerId,
  ]);
}

export async function deleteSession(database: Database, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function markSessionsDeleted({ client, ownerId }: OwnerTransaction): Promise<void> {
  await client.query(
    'UPDATE sessions SET owner_id = NULL, account_deleted_at = now() WHERE owner_id = $1',
    [ownerId],
  );
}
