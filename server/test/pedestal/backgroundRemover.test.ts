import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { FULL_REGION } from '../../src/modules/pedestal/schemas.js';
import { bookPhoto } from './images.js';
import { createObservedRemover } from './observedRemover.js';

const truncatedPhoto = bookPhoto.subarray(0, bookPhoto.length / 2);
const decodingFailure = {
  code: 'cutout_failed',
  cause: { message: expect.stringMatching(/premature end/i) },
};

afterEach(() => void vi.useRealTimers());

describe('timeout', () => {
  function startBlockedRequest() {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { backgroundRemover, firstChild } = createObservedRemover();
    firstChild.kill('SIGSTOP');
    const failure = backgroundRemover
      .removeBackground(bookPhoto, FULL_REGION)
      .catch((error: unknown) => error);
    return { backgroundRemover, firstChild, failure };
  }

  it('kills a child process that does not respond in 20 seconds', async () => {
    const { firstChild, failure } = startBlockedRequest();

    vi.advanceTimersByTime(20_000);

    expect(await failure).toMatchObject({ code: 'cutout_timeout' });
    expect(firstChild.signalCode).toBe('SIGKILL');
  });

  it('serves the next queued request from a new child process', async () => {
    const { backgroundRemover } = startBlockedRequest();
    const queuedRequest = backgroundRemover.removeBackground(bookPhoto, FULL_REGION);

    vi.advanceTimersByTime(20_000);

    expect(await queuedRequest).toMatchObject({ contentType: 'image/webp' });
  });
});

describe('a crashed child process', () => {
  it('fails only the running request', async () => {
    const { backgroundRemover, firstChild } = createObservedRemover();
    const runningRequest = backgroundRemover.removeBackground(bookPhoto, FULL_REGION);
    const queuedRequest = backgroundRemover.removeBackground(bookPhoto, FULL_REGION);

    firstChild.kill('SIGKILL');

    await expect(runningRequest).rejects.toMatchObject({ code: 'cutout_failed' });
    expect(await queuedRequest).toMatchObject({ contentType: 'image/webp' });
  });

  it('fails no request if it was idle', async () => {
    const { backgroundRemover, firstChild } = createObservedRemover();
    firstChild.kill('SIGKILL');
    await once(firstChild, 'exit');

    const cutout = await backgroundRemover.removeBackground(bookPhoto, FULL_REGION);

    expect(cutout.contentType).toBe('image/webp');
  });
});

it('fails a truncated file without replacing the child process', async () => {
  const { backgroundRemover, children } = createObservedRemover();

  const request = backgroundRemover.removeBackground(truncatedPhoto, FULL_REGION);

  await expect(request).rejects.toMatchObject(decodingFailure);
  expect(children).toHaveLength(1);
});

it('fails running and queued requests on close without forking again', async () => {
  const { backgroundRemover, children } = createObservedRemover();
  const results = Promise.allSettled([
    backgroundRemover.removeBackground(bookPhoto, FULL_REGION),
    backgroundRemover.removeBackground(bookPhoto, FULL_REGION),
  ]);

  await backgroundRemover.close();

  const failure = { reason: { code: 'cutout_failed' } };
  expect(await results).toMatchObject([failure, failure]);
  expect(children).toHaveLength(1);
});

it('ends the child process when its parent receives SIGKILL', async () => {
  const script = `
    import { createBackgroundRemover } from '../../src/modules/pedestal/remover/backgroundRemover.js';
    const region = { x: 0, y: 0, width: 1, height: 1 };
    await createBackgroundRemover().removeBackground(Buffer.of(0), region).catch(() => {});
    console.log('The child process has responded');`;
  const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script], {
    cwd: import.meta.dirname,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(parent.stdout, 'data');

  parent.kill('SIGKILL');

  // The child inherits this pipe, so it ends only when both processes have exited.
  await expect.poll(() => parent.stdout.readableEnded).toBe(true);
});
