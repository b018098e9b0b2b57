import type { Database } from '@/database/database';
import { type Account, isLinked } from '@/domain/sync/account';
import { accountState } from '@/repositories/syncStateRepository';

import { createAnonymousSession } from './api';
import { eraseMuseum } from './eraseMuseum';
import { ENDED_SESSION_CODES, hasErrorCode, RequestError } from './requestError';
import type { Session, SyncContext } from './syncContext';

/** Stores the owner of a session that the server has just accepted. */
export function storeAccount(
  database: Database,
  { ownerId, linkedProviders, hasRecoveryCode }: Omit<Account, 'isSignInNeeded'>,
): void {
  accountState.write(database, {
    ownerId,
    linkedProviders,
    hasRecoveryCode,
    isSignInNeeded: false,
  });
}

/** Rejects with the code `sign_in_needed` when this device has no session. */
export async function readSession(context: SyncContext): Promise<Session> {
  const token = await context.tokenStore.readToken();
  if (token === null) throw new RequestError('sign_in_needed');
  return { ...context, token };
}

/**
 * Returns the stored session, or creates one. A linked museum never moves to a new owner without
 * the user, so for it a missing session rejects with the code `sign_in_needed`.
 */
export async function openSession(context: SyncContext): Promise<Session> {
  const { database, tokenStore } = context;
  const storedToken = await tokenStore.readToken();
  if (storedToken !== null) return { ...context, token: storedToken };

  const account = accountState.read(database);
  if (account && isLinked(account)) {
    accountState.write(database, { ...account, isSignInNeeded: true });
    throw new RequestError('sign_in_needed');
  }

  // The cursor of a previous owner stays, so that the next pull answers `requiresFullSync`.
  const { ownerId, token } = await createAnonymousSession(context);
  await tokenStore.writeToken(token);
  storeAccount(database, { ownerId, linkedProviders: [], hasRecoveryCode: false });
  return { ...context, token };
}

/** Runs `action`, and once more in a new session after a 401 or a 410. Requires the sync mutex. */
export async function withSession<Result>(
  context: SyncContext,
  action: (session: Session) => Promise<Result>,
): Promise<Result> {
  try {
    return await action(await openSession(context));
  } catch (error) {
    if (!hasErrorCode(error, ENDED_SESSION_CODES)) throw error;
    if (error.code === 'unauthorized') await context.tokenStore.deleteToken();
    else await eraseMuseum(context, { hasDeletionNotice: true });
    return action(await openSession(context));
  }
}
