import type { SignInResult } from '@/domain/sync/account';
import { accountState, lastSyncedAtState } from '@/repositories/syncStateRepository';
import type { IdentityProvider } from '@/services/identityProvider';

import { toAccountFailure } from './accountFailure';
import { createAnonymousSession, linkSession, type Schemas } from './api';
import { ENDED_SESSION_CODES, hasErrorCode, RequestError } from './requestError';
import { openSession, storeAccount } from './session';
import type { SyncContext, SyncServices } from './syncContext';
import type { SyncScheduler } from './SyncScheduler';

type LinkResponse = Schemas['LinkResponse'];

/** Resolves with null when the user cancels. */
type CreateLinkRequest = (token: string) => Promise<Schemas['LinkRequestInput'] | null>;

export interface SignInActions {
  signIn: (provider: IdentityProvider) => Promise<SignInResult>;
  restoreWithRecoveryCode: (recoveryCode: string) => Promise<SignInResult>;
  /** Completes the sign-in that returned `confirmation_needed`. */
  confirmAccountSwitch: () => Promise<void>;
}

/** After a 401 the token is not stored, so that sync stays paused until the link is accepted. */
async function getLinkToken(context: SyncContext): Promise<string> {
  try {
    return (await openSession(context)).token;
  } catch (error) {
    if (!hasErrorCode(error, ['sign_in_needed'])) throw error;
    return (await createAnonymousSession(context)).token;
  }
}

async function acceptLink(
  { database, tokenStore }: SyncContext,
  link: LinkResponse,
): Promise<void> {
  await tokenStore.writeToken(link.token);
  if (accountState.read(database)?.ownerId !== link.ownerId) lastSyncedAtState.clear(database);
  storeAccount(database, link);
}

export function createSignInActions(
  { crypto, network }: SyncServices,
  scheduler: SyncScheduler,
): SignInActions {
  let unconfirmedLink: LinkResponse | null = null;

  async function attemptLink(createRequest: CreateLinkRequest): Promise<SignInResult> {
    if (!network.isOnline()) throw new RequestError('offline');
    const token = await scheduler.runExclusive(getLinkToken);
    // The provider's prompt can stay open indefinitely, so it does not hold the mutex.
    const request = await createRequest(token);
    if (request === null) return { status: 'cancelled' };

    return scheduler.runExclusive(async (context) => {
      const link = await linkSession({ ...context, token }, request);
      const account = accountState.read(context.database);
      unconfirmedLink = account?.isSignInNeeded && account.ownerId !== link.ownerId ? link : null;
      if (unconfirmedLink) return { status: 'confirmation_needed' };

      await acceptLink(context, link);
      const { isMerged, isRecoveryCodeRevoked } = link;
      return { status: 'signed_in', isMerged, isRecoveryCodeRevoked };
    });
  }

  async function linkAccount(createRequest: CreateLinkRequest): Promise<SignInResult> {
    try {
      return await attemptLink(createRequest);
    } catch (error) {
      if (!hasErrorCode(error, ENDED_SESSION_CODES)) return toAccountFailure(error);
      // A sync replaces the ended session. The nonce depends on the token, so the prompt repeats.
      await scheduler.syncNow();
      return attemptLink(createRequest).catch(toAccountFailure);
    }
  }

  return {
    signIn: (provider) =>
      linkAccount(async (token) => {
        const nonce = await crypto.computeSha256(`nonce:${token}`);
        const credential = await provider.signIn(nonce).catch(() => {
          throw new RequestError('invalid_identity');
        });
        return credential && { provider: provider.name, ...credential };
      }),

    restoreWithRecoveryCode: (recoveryCode) =>
      linkAccount(async () => ({ provider: 'recovery_code', recoveryCode })),

    confirmAccountSwitch: () =>
      scheduler.runExclusive(async (context) => {
        if (!unconfirmedLink) throw new Error('No sign-in has returned confirmation_needed');
        await acceptLink(context, unconfirmedLink);
        unconfirmedLink = null;
      }),
  };
}
