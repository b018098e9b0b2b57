export const LINKED_PROVIDERS = ['apple', 'google'] as const;
export type LinkedProvider = (typeof LINKED_PROVIDERS)[number];

/** The ways in which another device can reach the museum. */
export interface AccountLinks {
  linkedProviders: LinkedProvider[];
  hasRecoveryCode: boolean;
}

/** The owner that this device last synced with. */
export interface Account extends AccountLinks {
  ownerId: string;
  /** The session of a linked museum has ended. Sync pauses until the user acts. */
  isSignInNeeded: boolean;
}

export function isLinked({ linkedProviders, hasRecoveryCode }: AccountLinks): boolean {
  return linkedProviders.length > 0 || hasRecoveryCode;
}

export type AccountFailureReason =
  'offline' | 'unreachable' | 'refused' | 'conflict' | 'rate_limited' | 'sign_in_needed';

export interface AccountFailure {
  status: 'failed';
  reason: AccountFailureReason;
}

export type SignInResult =
  | { status: 'signed_in'; isMerged: boolean; isRecoveryCodeRevoked: boolean }
  | { status: 'cancelled' }
  // The identity belongs to another owner than the museum on this device.
  | { status: 'confirmation_needed' }
  | AccountFailure;

export type RecoveryCodeResult = { status: 'created'; recoveryCode: string } | AccountFailure;

export interface SignOutOptions {
  /** The user accepts losing the changes that are not backed up. */
  isDataLossConfirmed: boolean;
}

export type SignOutResult = { status: 'erased' } | { status: 'confirmation_needed' };

export type DeleteAllDataResult = { status: 'erased' } | AccountFailure;
