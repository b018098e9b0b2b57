import { useEffect, useRef, useState } from 'react';

import { throttleProgress, type TransferProgress } from '@/domain/transfer/progress';
import type { TransferFailure } from '@/domain/transfer/transferError';
import type { TransferTask } from '@/transfer/transferTask';

import { useRemoteErasureListener } from '../sync/useRemoteErasureListener';
import { useServices } from '../useServices';

/** What a screen shows of an export, of reading a file, or of an import. */
export interface TransferState<Result> {
  isRunning: boolean;
  progress: TransferProgress | null;
  result: Result | null;
  failure: TransferFailure | null;
  cancelTask: () => void;
}

interface TaskControls extends Pick<TransferState<unknown>, 'progress' | 'cancelTask'> {
  startTask: () => TransferTask;
}

/** Starting another task, leaving the screen or an erasure of the museum cancels the running one. */
export function useTransferTask(): TaskControls {
  const { clock } = useServices();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
  }

  useRemoteErasureListener(cancelTask);

  function startTask(): TransferTask {
    cancelTask();
    controllerRef.current = new AbortController();
    setProgress(null);
    return {
      signal: controllerRef.current.signal,
      onProgress: throttleProgress(setProgress, clock.getNowMs),
    };
  }

  return { progress, startTask, cancelTask };
}
