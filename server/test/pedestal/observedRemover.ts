import type { ChildProcess } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { onTestFinished } from 'vitest';

import {
  type BackgroundRemoverOptions,
  createBackgroundRemover,
} from '../../src/modules/pedestal/remover/backgroundRemover.js';

/** Creates the real remover for one test and records the child processes that it forks. */
export function createObservedRemover(options?: BackgroundRemoverOptions) {
  const children: ChildProcess[] = [];
  const recordChild = (message: unknown) =>
    void children.push((message as { process: ChildProcess }).process);
  subscribe('child_process', recordChild);

  const backgroundRemover = createBackgroundRemover(options);
  onTestFinished(async () => {
    unsubscribe('child_process', recordChild);
    await backgroundRemover.close();
  });
  return { backgroundRemover, children, firstChild: children[0]! };
}
