import type { AccountFailure, AccountFailureReason } from '@/domain/sync/account';

import { RequestError, type RequestErrorCode } from './requestError';

const REASONS_BY_CODE: Partial<Record<RequestErrorCode, AccountFailureReason>> = {
  offline: 'offline',
  sign_in_needed: 'sign_in_needed',
  invalid_identity: 'refused',
  invalid_request: 'refused',
  identity_conflict: 'conflict',
  rate_limited: 'rate_limited',
};

/** Rethrows an `error` that is not a request's. */
export function toAccountFailure(error: unknown): AccountFailure {
  if (!(error instanceof RequestError)) throw error;
  return { status: 'failed', reason: REASONS_BY_CODE[error.code] ?? 'unreachable' };
}
