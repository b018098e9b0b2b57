import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { runConcurrently } from './runConcurrently';

const ITEMS = [{ id: 1 }, { id: 2 }, { id: 3 }];

it('starts an item only when fewer than `concurrency` are in progress', async () => {
  const events: string[] = [];

  await runConcurrently(ITEMS, 2, async ({ id }) => {
    events.push(`start ${id}`);
    await yieldToEventLoop();
    events.push(`end ${id}`);
  });

  expect(events).toEqual(['start 1', 'start 2', 'end 1', 'start 3', 'end 2', 'end 3']);
});

it('after a failure, finishes the items in progress and starts no more', async () => {
  const finishedIds: number[] = [];

  const run = runConcurrently(ITEMS, 2, async ({ id }) => {
    if (id === 1) throw new Error('Item 1 failed');
    await yieldToEventLoop();
    finishedIds.push(id);
  });

  await expect(run).rejects.toThrow('Item 1 failed');
  expect(finishedIds).toEqual([2]);
});
