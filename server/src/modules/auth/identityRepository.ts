import type { PoolClient } from 'pg';

import type { Database } from '../../database/pool.js';
import type { OwnerTransaction } from '../account/ownerLock.js';
import type { IdentityProvider } from './schemas.js';

export interface Identity {
  provider: IdentityProvider;
  subject: string;
}

/** Serializes sign-ins with one identity. The lock is advisory because the row may not exist. */
export async function lockIdentity(client: PoolClient, identity: Identity): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    identity.provider,
    identity.subject,
  ]);
}

export async function findOwnerIdByIdentity(
  database: Database,
  { provider, subject }: Identity,
): Promise<string | undefined> {
  const { rows } = await database.query<{ ownerId: string }>(
    'SELECT owner_id AS "ownerId" FROM identities WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return rows[0]?.ownerId;
}

/** A null `refreshToken` keeps the stored one. */
export async function saveIdentity(
  { client, ownerId }: OwnerTransaction,
  { provider, subject }: Identity,
  refreshToken: string | null,
): Promise<void> {
  await client.query(
    `INSERT INTO identities (provider, subject, owner_id, refresh_token) VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject)
     DO UPDATE SET refresh_token = coalesce(excluded.refresh_token, identities.refresh_token)`,
    [provider, subject, ownerId, refreshToken],
  );
}

export async function listRefreshTokens({ client, ownerId }: OwnerTransaction): Promise<string[]> {
  const { rows } = await client.query<{ refreshToken: string }>(
    `SELECT refresh_token AS "refreshToken" FROM identities
     WHERE owner_id = $1 AND refresh_token IS NOT NULL`,
    [ownerId],
  );
  return rows.map((row) => row.refreshToken);
}
