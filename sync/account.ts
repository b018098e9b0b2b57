import type {
  DeleteAllDataResult,
  RecoveryCodeResult,
  SignOutOptions,
  SignOutResult,
} from '@/domain/sync/account';
import { hasUnsyncedChanges } from '@/repositories/backupRepository';
import { accountState, lastSyncedAtState } from '@/repositories/syncStateRepository';

import { deleteAccount, deleteSession, replaceRecoveryCode } from './api';
import { eraseMuseum } from './eraseMuseum';
import { hasErrorCode, RequestError } from './requestError';
import { withSession } from './session';
import type { Session, SyncContext } from './syncContext';

// Each of these actions requires the sync mutex.

export async function createRecoveryCode(context: SyncContext): Promise<RecoveryCodeResult> {
  const { recoveryCode } = await withSession(context, replaceRecoveryCode);
  const account = accountState.read(context.database);
  if (account) accountState.write(context.database, { ...account, hasRecoveryCode: true });
  return { status: 'created', recoveryCode };
}

/** Clears an account that this device cannot sign in to. The next sync creates a new owner. */
export async function startNewBackup({ database }: SyncContext): Promise<void> {
  if (!accountState.read(database)?.isSignInNeeded) return;
  lastSyncedAtState.clear(database);
  accountState.clear(database);
}

async function deleteSessionIfReachable(session: Session): Promise<void> {
  try {
    await deleteSession(session);
  } catch (error) {
    // The session is unusable in any case once this device has deleted its token.
    if (!(error instanceof RequestError)) throw error;
  }
}

export async function signOut(
  context: SyncContext,
  { isDataLossConfirmed }: SignOutOptions,
): Promise<SignOutResult> {
  const token = await context.tokenStore.readToken();
  if (!isDataLossConfirmed && hasUnsyncedChanges(context.database)) {
    return { status: 'confirmation_needed' };
  }

  // Erasing after the request would also erase an exhibit that the user saves during it.
  await eraseMuseum(context);
  if (token !== null) await deleteSessionIfReachable({ ...context, token });
  return { status: 'erased' };
}

async function deleteAccountIfPresent(session: Session): Promise<void> {
  try {
    await deleteAccount(session);
  } catch (error) {
    if (!hasErrorCode(error, ['account_deleted'])) throw error;
  }
}

export async function deleteAllData(context: SyncContext): Promise<DeleteAllDataResult> {
  const { database, tokenStore } = context;
  const hasOwner = accountState.read(database) !== null || (await tokenStore.readToken()) !== null;
  if (hasOwner) await withSession(context, deleteAccountIfPresent);
  await eraseMuseum(context);
  return { status: 'erased' };
}
