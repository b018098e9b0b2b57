import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 2;

export async function waitUntil(isSatisfied: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  do {
    if (Date.now() > deadlineMs) throw new Error(`Timeout while waiting until ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  } while (!(await isSatisfied()));
}
