import type { Database } from '../../database/pool.js';
import type { IdentityProvider } from '../auth/schemas.js';
import { createOwnerChangedError, type OwnerTransaction } from './ownerLock.js';

export interface Owner {
  id: string;
  version: number;
  /** The epoch in which `version` is valid. */
  epoch: string;
  linkedProviders: IdentityProvider[];
  hasRecoveryCode: boolean;
}

export async function insertOwner(database: Database, ownerId: string): Promise<void> {
  await database.query('INSERT INTO owners (id) VALUES ($1)', [ownerId]);
}

export async function findOwner(database: Database, ownerId: string): Promise<Owner | undefined> {
  const { rows } = await database.query<Owner>(
    `SELECT id, version, (SELECT epoch FROM sync_epoch),
       recovery_code_hash IS NOT NULL AS "hasRecoveryCode",
       ARRAY(SELECT provider FROM identities WHERE owner_id = $1 ORDER BY 1) AS "linkedProviders"
     FROM owners WHERE id = $1`,
    [ownerId],
  );
  return rows[0];
}

export async function getOwner(database: Database, ownerId: string): Promise<Owner> {
  const owner = await findOwner(database, ownerId);
  if (!owner) throw createOwnerChangedError();
  return owner;
}

export async function findOwnerIdByRecoveryCodeHash(
  database: Database,
  codeHash: Buffer,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM owners WHERE recovery_code_hash = $1',
    [codeHash],
  );
  return rows[0]?.id;
}

export async function setRecoveryCodeHash(
  { client, ownerId }: OwnerTransaction,
  codeHash: Buffer,
): Promise<void> {
  await client.query('UPDATE owners SET recovery_code_hash = $2 WHERE id = $1', [
    ownerId,
    codeHash,
  ]);
}

/** Cascades to the owner's sessions, identities and records. */
export async function deleteOwner({ client, ownerId }: OwnerTransaction): Promise<void> {
  await client.query('DELETE FROM owners WHERE id = $1', [ownerId]);
}
