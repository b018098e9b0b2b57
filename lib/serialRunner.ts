import { reportError } from './reportError';

type Task = () => Promise<void>;

/**
 * Returns a function that runs tasks one at a time and reports their failures. A task that has not
 * started yet is replaced by the next one.
 */
export function createSerialRunner(): (task: Task) => void {
  let waitingTask: Task | null = null;
  let lastRun = Promise.resolve();

  async function runWaitingTask(): Promise<void> {
    const task = waitingTask;
    waitingTask = null;
    await task?.();
  }

  return (task) => {
    waitingTask = task;
    lastRun = lastRun.then(runWaitingTask).catch(reportError);
  };
}
