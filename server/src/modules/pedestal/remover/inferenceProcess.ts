import { fork } from 'node:child_process';
import path from 'node:path';

import type { CutoutRequest, CutoutResponse } from './messages.js';

// The child runs in the same form as this module: TypeScript source or compiled JavaScript.
const MODULE_EXTENSION = path.extname(import.meta.filename);
const CHILD_PATH = path.join(import.meta.dirname, `child${MODULE_EXTENSION}`);
const NODE_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

export interface InferenceProcess {
  isRunning: () => boolean;
  /** Handles one request at a time. Rejects if the process exits before it responds. */
  sendRequest: (request: CutoutRequest) => Promise<CutoutResponse>;
  /** Sends SIGKILL and resolves once the process has exited. */
  kill: () => Promise<void>;
}

/**
 * Inference blocks the event loop, and terminating a worker thread during it aborts the whole
 * process, so only a child process can be stopped safely.
 */
export function startInferenceProcess(threadCount: number): InferenceProcess {
  const child = fork(CHILD_PATH, [String(threadCount)], {
    cwd: import.meta.dirname,
    // With glibc's default of one arena per thread, freed image buffers keep growing the process.
    env: { MALLOC_ARENA_MAX: '2', ...process.env },
    execArgv: NODE_ARGUMENTS,
    serialization: 'advanced',
  });
  let isRunning = true;
  let rejectRequest: ((error: Error) => void) | undefined;

  const termination = new Promise<Error>((resolve) => {
    child.on('error', resolve);
    child.on('exit', (code, signal) => {
      resolve(new Error(`Inference process exited with ${signal ?? `code ${String(code)}`}`));
    });
  }).then((error) => {
    isRunning = false;
    rejectRequest?.(error);
  });

  return {
    isRunning: () => isRunning,
    sendRequest: (request) =>
      new Promise((resolve, reject) => {
        rejectRequest = reject;
        child.once('message', resolve);
        child.send(request);
      }),
    kill: () => {
      isRunning = false;
      child.kill('SIGKILL');
      return termination;
    },
  };
}
