/**
 * Processes `items` in order, at most `concurrency` at a time. After a failure it starts no more,
 * and rejects once those in progress have settled, so that a retry never overlaps them.
 */
export async function runConcurrently<Item extends object>(
  items: readonly Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const queue = [...items];
  async function runWorker(): Promise<void> {
    try {
      for (let item = queue.shift(); item; item = queue.shift()) await processItem(item);
    } finally {
      queue.length = 0;
    }
  }

  const workers = Array.from({ length: concurrency }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
