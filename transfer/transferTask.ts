import type { TransferPhase, TransferProgress } from '@/domain/transfer/progress';
import { TransferError } from '@/domain/transfer/transferError';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

export interface TransferTask {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

const BATCH_SIZE = 250;

function createCancellationError(): TransferError {
  return new TransferError('cancelled', 'The signal of the task was aborted');
}

/** Lets the screen draw and handle taps, then rejects if the user has cancelled. */
export async function yieldAndCheckCancellation({ signal }: TransferTask): Promise<void> {
  await yieldToEventLoop();
  if (signal.aborted) throw createCancellationError();
}

/** Rejects as soon as the user cancels, without waiting for `operation`. */
export function raceWithCancellation<Result>(
  { signal }: TransferTask,
  operation: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createCancellationError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

export function reportProgress(task: TransferTask, progress: TransferProgress): Promise<void> {
  task.onProgress(progress);
  return yieldAndCheckCancellation(task);
}

export async function forEachBatch<Item>(
  items: readonly Item[],
  { task, phase }: { task: TransferTask; phase: TransferPhase },
  processBatch: (batch: Item[], startIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await reportProgress(task, { phase, completedCount: startIndex, totalCount: items.length });
    processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
