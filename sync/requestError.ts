import { AxiosError, type AxiosResponse } from 'axios';

import type { components } from '@/lib/api.generated';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** The body of an error status, which may not be the server's. */
export type ErrorBody = Partial<ErrorResponse> | null;

/** The server's code, or the reason why there is no response from it. */
export type RequestErrorCode =
  ErrorResponse['code'] | 'offline' | 'sign_in_needed' | 'cancelled' | 'timeout' | 'unreachable';

export const ENDED_SESSION_CODES: readonly RequestErrorCode[] = ['unauthorized', 'account_deleted'];

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** 0 when the response has no `Retry-After`. */
  readonly retryAfterMs: number;

  constructor(code: RequestErrorCode, retryAfterMs = 0) {
    super(`Request failed with code ${code}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(
  error: unknown,
  codes: readonly RequestErrorCode[],
): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

function getRetryAfterMs({ headers }: AxiosResponse): number {
  const retryAfterSeconds = Number(headers['retry-after']);
  return retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : 0;
}

/** A status without the server's code comes from a proxy or a captive portal, and means nothing. */
export function toRequestError({ code, response }: AxiosError<ErrorBody>): RequestError {
  if (code === AxiosError.ERR_CANCELED) return new RequestError('cancelled');
  if (code === AxiosError.ETIMEDOUT) return new RequestError('timeout');
  if (!response) return new RequestError('unreachable');
  return new RequestError(response.data?.code ?? 'unreachable', getRetryAfterMs(response));
}
