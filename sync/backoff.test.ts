import { getRetryDelayMs } from './backoff';

it.each([
  [1, 1_000, 2_000],
  [2, 2_000, 4_000],
  [5, 16_000, 32_000],
  [9, 150_000, 300_000],
  [5000, 150_000, 300_000],
])('after %i failures waits from %i to %i ms', (failureCount, minimumMs, maximumMs) => {
  const delaysMs = [0, 1].map((jitter) =>
    getRetryDelayMs({ failureCount, retryAfterMs: 0, jitter }),
  );

  expect(delaysMs).toEqual([minimumMs, maximumMs]);
});

it('adds jitter to a Retry-After without shortening it', () => {
  expect(getRetryDelayMs({ failureCount: 1, retryAfterMs: 30_000, jitter: 0.5 })).toBe(31_000);
});

it('limits a Retry-After to one hour', () => {
  expect(getRetryDelayMs({ failureCount: 1, retryAfterMs: 1e12, jitter: 0 })).toBe(3_600_000);
});
