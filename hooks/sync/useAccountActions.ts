import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type {
  DeleteAllDataResult,
  RecoveryCodeResult,
  SignInResult,
  SignOutOptions,
  SignOutResult,
} from '@/domain/sync/account';
import { deletionNoticeState } from '@/repositories/syncStateRepository';
import type { IdentityProvider } from '@/services/identityProvider';

import { useMuseumMutation } from '../useMuseumMutation';
import { useSyncEngine } from './useSyncEngine';

// A refusal or a lost connection is a result. A mutation rejects only when the device fails.

export function useSignIn(): UseMutationResult<SignInResult, Error, IdentityProvider> {
  return useMutation({ mutationFn: useSyncEngine().signIn });
}

export function useRestoreWithRecoveryCode(): UseMutationResult<SignInResult, Error, string> {
  return useMutation({ mutationFn: useSyncEngine().restoreWithRecoveryCode });
}

/** Adds this device's exhibits to the account of a sign-in that returned `confirmation_needed`. */
export function useConfirmAccountSwitch(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSyncEngine().confirmAccountSwitch });
}

/** Revokes the previous code. */
export function useCreateRecoveryCode(): UseMutationResult<RecoveryCodeResult, Error, void> {
  return useMutation({ mutationFn: useSyncEngine().createRecoveryCode });
}

export function useStartNewBackup(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSyncEngine().startNewBackup });
}

export function useSignOut(): UseMutationResult<SignOutResult, Error, SignOutOptions> {
  return useMutation({ mutationFn: useSyncEngine().signOut });
}

export function useDeleteAllData(): UseMutationResult<DeleteAllDataResult, Error, void> {
  return useMutation({ mutationFn: useSyncEngine().deleteAllData });
}

export function useDismissDeletionNotice(): UseMutationResult<void, Error, void> {
  return useMuseumMutation(deletionNoticeState.clear);
}
