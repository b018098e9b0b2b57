import type { FastifyBaseLogger } from 'fastify';
import type { Pool, PoolClient } from 'pg';

import { withTransaction } from '../../database/transaction.js';
import { ApiError } from '../../errors.js';
import { lockOwner, withOwnerLock } from '../account/ownerLock.js';
import {
  findOwnerIdByRecoveryCodeHash,
  getOwner,
  type Owner,
  setRecoveryCodeHash,
} from '../account/repository.js';
import { mergeOwners } from '../account/service.js';
import type { AppleClient } from './appleClient.js';
import {
  findOwnerIdByIdentity,
  type Identity,
  lockIdentity,
  saveIdentity,
} from './identityRepository.js';
import type { IdentityVerifier } from './identityVerifier.js';
import type { LinkRequest, LinkResponse } from './schemas.js';
import { deriveNonce, generateRecoveryCode, hashRecoveryCode } from './secrets.js';
import { moveSession } from './sessionRepository.js';
import { resolveSession, type Session } from './sessionService.js';

export interface LinkDependencies {
  pool: Pool;
  identityVerifier: IdentityVerifier;
  appleClient: AppleClient | undefined;
  logger: FastifyBaseLogger;
}

/** Locks `targetOwnerId` and attaches `session` to it. Returns the owner merged away, if any. */
async function attachSession(
  client: PoolClient,
  session: Session,
  targetOwnerId: string,
): Promise<Owner | undefined> {
  // A fixed lock order prevents a deadlock between two merges in opposite directions.
  for (const ownerId of [session.ownerId, targetOwnerId].sort()) await lockOwner(client, ownerId);
  if (session.ownerId === targetOwnerId) return undefined;

  const sourceOwner = await getOwner(client, session.ownerId);
  if (sourceOwner.linkedProviders.length > 0) {
    throw new ApiError('identity_conflict', 'The session is signed in to another account');
  }
  const target = { client, ownerId: targetOwnerId };
  await moveSession(target, session.tokenHash);
  await mergeOwners({ client, ownerId: sourceOwner.id }, target);
  return sourceOwner;
}

async function buildLinkResponse(
  client: PoolClient,
  token: string,
  ownerId: string,
  mergedOwner: Owner | undefined,
): Promise<LinkResponse> {
  const { linkedProviders, hasRecoveryCode } = await getOwner(client, ownerId);
  return {
    ownerId,
    token,
    linkedProviders,
    hasRecoveryCode,
    isMerged: mergedOwner !== undefined,
    isRecoveryCodeRevoked: mergedOwner?.hasRecoveryCode ?? false,
  };
}

function linkIdentity(
  pool: Pool,
  token: string,
  identity: Identity,
  refreshToken: string | null,
): Promise<LinkResponse> {
  return withTransaction(pool, async (client) => {
    await lockIdentity(client, identity);
    // A duplicate of this request may have moved the session while this one waited for the lock.
    const session = await resolveSession(client, token);
    const identityOwnerId = await findOwnerIdByIdentity(client, identity);
    const ownerId = identityOwnerId ?? session.ownerId;
    const mergedOwner = await attachSession(client, session, ownerId);

    const { linkedProviders } = await getOwner(client, ownerId);
    if (identityOwnerId === undefined && linkedProviders.includes(identity.provider)) {
      throw new ApiError(
        'identity_conflict',
        `The owner has another ${identity.provider} identity`,
      );
    }
    await saveIdentity({ client, ownerId }, identity, refreshToken);
    return buildLinkResponse(client, token, ownerId, mergedOwner);
  });
}

function linkRecoveryCode(pool: Pool, token: string, recoveryCode: string): Promise<LinkResponse> {
  return withTransaction(pool, async (client) => {
    const ownerId = await findOwnerIdByRecoveryCodeHash(client, hashRecoveryCode(recoveryCode));
    if (ownerId === undefined) throw new ApiError('invalid_identity', 'Unknown recoveryCode');
    const mergedOwner = await attachSession(client, await resolveSession(client, token), ownerId);
    return buildLinkResponse(client, token, ownerId, mergedOwner);
  });
}

/** The refresh token is needed only for revocation, so a failed exchange does not fail sign-in. */
async function fetchRefreshToken(
  { appleClient, logger }: LinkDependencies,
  request: LinkRequest,
): Promise<string | null> {
  if (request.provider !== 'apple' || !request.authorizationCode || !appleClient) return null;
  try {
    return await appleClient.exchangeAuthorizationCode(request.authorizationCode);
  } catch (error) {
    logger.warn({ err: error }, 'Apple authorization code exchange failed');
    return null;
  }
}

/** Attaches the session of the bearer `token` to the owner that `request` identifies. */
export async function linkSession(
  dependencies: LinkDependencies,
  token: string,
  request: LinkRequest,
): Promise<LinkResponse> {
  const { pool, identityVerifier } = dependencies;
  if (request.provider === 'recovery_code') {
    return linkRecoveryCode(pool, token, request.recoveryCode);
  }
  const { provider, identityToken } = request;
  const identity = await identityVerifier.verifyToken(provider, identityToken, deriveNonce(token));
  return linkIdentity(pool, token, identity, await fetchRefreshToken(dependencies, request));
}

export async function replaceRecoveryCode(pool: Pool, ownerId: string): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await withOwnerLock(pool, ownerId, (transaction) =>
    setRecoveryCodeHash(transaction, hashRecoveryCode(recoveryCode)),
  );
  return recoveryCode;
}
