import { Semaphore } from 'async-mutex';

/**
 * Maps at most `concurrency` items at a time. After a failure it starts no more, and rejects once
 * those in progress have settled, so that a retry never overlaps them.
 */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const semaphore = new Semaphore(concurrency);
  const results = items.map((item) => semaphore.runExclusive(() => mapItem(item)));
  try {
    return await Promise.all(results);
  } finally {
    semaphore.cancel();
    await Promise.allSettled(results);
  }
}
