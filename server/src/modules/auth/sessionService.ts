import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';

import type { Database } from '../../database/pool.js';
import { withTransaction } from '../../database/transaction.js';
import { ApiError } from '../../errors.js';
import { insertOwner } from '../account/repository.js';
import type { Credentials } from './schemas.js';
import { generateToken, hashSecret } from './secrets.js';
import { findSession, insertSession } from './sessionRepository.js';

export interface Session {
  ownerId: string;
  tokenHash: Buffer;
}

export async function createAnonymousSession(pool: Pool): Promise<Credentials> {
  const ownerId = randomUUID();
  const token = generateToken();
  await withTransaction(pool, async (client) => {
    await insertOwner(client, ownerId);
    await insertSession(client, hashSecret(token), ownerId);
  });
  return { ownerId, token };
}

export async function resolveSession(database: Database, token: string): Promise<Session> {
  const tokenHash = hashSecret(token);
  const session = await findSession(database, tokenHash);
  if (!session) throw new ApiError('unauthorized', 'Unknown or revoked bearer token');
  if (session.ownerId === null) throw new ApiError('account_deleted', 'The account was deleted');
  return { ownerId: session.ownerId, tokenHash };
}
