import { setImmediate } from 'node:timers/promises';

import { createSerialRunner } from './serialRunner';

async function startBlockedRunner() {
  const runSerially = createSerialRunner();
  let finishTask;
  runSerially(() => new Promise((resolve) => (finishTask = resolve)));
  await setImmediate();
  return { runSerially, finishTask };
}

it('starts no task while another is running', async () => {
  const { runSerially } = await startBlockedRunner();
  const task = jest.fn();

  runSerially(task);
  await setImmediate();

  expect(task).not.toHaveBeenCalled();
});

it('runs only the latest of the waiting tasks', async () => {
  const { runSerially, finishTask } = await startBlockedRunner();
  const completedNames: string[] = [];
  runSerially(async () => void completedNames.push('second'));
  runSerially(async () => void completedNames.push('third'));

  finishTask();
  await setImmediate();

  expect(completedNames).toEqual(['third']);
});

it('runs the next task after reporting a failure', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const runSerially = createSerialRunner();
  const task = jest.fn();
  runSerially(() => Promise.reject(new Error('Scheduling failed')));
  await setImmediate();

  runSerially(task);
  await setImmediate();

  expect(logError).toHaveBeenCalledWith(new Error('Scheduling failed'));
  expect(task).toHaveBeenCalledTimes(1);
});
