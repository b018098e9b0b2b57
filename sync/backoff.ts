const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;
// The server's longest rate-limit window. A longer `Retry-After` is a proxy's mistake.
const MAX_RETRY_AFTER_MS = 60 * 60_000;

interface RetryState {
  /** Consecutive failures, from 1. */
  failureCount: number;
  /** 0 when the response has no `Retry-After`. */
  retryAfterMs: number;
  /** From 0 to 1. It keeps the devices that failed together from retrying together. */
  jitter: number;
}

export function getRetryDelayMs({ failureCount, retryAfterMs, jitter }: RetryState): number {
  if (retryAfterMs > 0) {
    return Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) + INITIAL_DELAY_MS * jitter;
  }
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
