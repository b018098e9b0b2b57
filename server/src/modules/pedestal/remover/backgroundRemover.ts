import PQueue from 'p-queue';

import { ApiError } from '../../../errors.js';
import type { EncodedImage } from '../../media/photo.js';
import type { Region } from '../schemas.js';
import { startInferenceProcess } from './inferenceProcess.js';
import type { CutoutRequest, CutoutResult } from './messages.js';

const RETRY_AFTER_SECONDS = 5;

export interface BackgroundRemover {
  /** Rejects with `no_subject`, `cutout_queue_full`, `cutout_timeout` or `cutout_failed`. */
  removeBackground: (photo: Buffer, region: Region) => Promise<EncodedImage>;
  /** Kills the child process. Requests that are running or waiting fail. */
  close: () => Promise<void>;
}

export interface BackgroundRemoverOptions {
  threadCount?: number;
  /** Measured from the moment a request leaves the queue. */
  timeoutMs?: number;
  /** The number of requests that may wait behind the running one. */
  maxQueueLength?: number;
}

/** Returns at once; the child process loads the model in the background. */
export function createBackgroundRemover({
  threadCount = 2,
  timeoutMs = 20_000,
  maxQueueLength = 8,
}: BackgroundRemoverOptions = {}): BackgroundRemover {
  const queue = new PQueue({ concurrency: 1 });
  let inferenceProcess = startInferenceProcess(threadCount);
  let isClosed = false;

  function replaceExitedProcess(): void {
    if (isClosed || inferenceProcess.isRunning()) return;
    inferenceProcess = startInferenceProcess(threadCount);
  }

  async function runRequest(request: CutoutRequest): Promise<CutoutResult> {
    if (isClosed) throw new ApiError('cutout_failed', 'The background remover is closed');
    replaceExitedProcess();

    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      void inferenceProcess.kill();
    }, timeoutMs);
    try {
      const { result } = await inferenceProcess.sendRequest(request);
      return result;
    } catch (error) {
      if (!hasTimedOut) return { status: 'failed', error };
      throw new ApiError('cutout_timeout', `Background removal exceeded ${timeoutMs} ms`);
    } finally {
      clearTimeout(timer);
      // Only requests trigger a replacement, so a child that cannot start causes no restart loop.
      replaceExitedProcess();
    }
  }

  async function removeBackground(photo: Buffer, region: Region): Promise<EncodedImage> {
    if (queue.pending + queue.size > maxQueueLength) {
      throw new ApiError('cutout_queue_full', `${maxQueueLength} cut-outs are already queued`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    const result = await queue.add(() => runRequest({ photo, region }), { throwOnTimeout: true });
    switch (result.status) {
      case 'ready':
        return result.cutout;
      case 'no_subject':
        throw new ApiError('no_subject', 'The photo has no clear subject');
      case 'failed':
        throw new ApiError('cutout_failed', 'Background removal failed', { cause: result.error });
    }
  }

  async function close(): Promise<void> {
    isClosed = true;
    await inferenceProcess.kill();
  }

  return { removeBackground, close };
}
