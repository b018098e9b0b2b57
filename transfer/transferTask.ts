import type { TransferPhase, TransferProgress } from '@/domain/transfer/progress';
import { TransferError } from '@/domain/transfer/transferError';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

export interface TransferTask {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

const BATCH_SIZE = 250;

/** Lets the screen draw and handle taps, then rejects if the user has cancelled. */
export async function yieldAndCheckCancellation({ signal }: TransferTask): Promise<void> {
  await yieldToEventLoop();
  if (signal.aborted) throw new TransferError('cancelled', 'The signal of the task was aborted');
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
